"""Identification of the stored person whom each row describes, and of the conflicts that need a decision."""

from collections import defaultdict

from heshu.directory.models import Person
from heshu.personnel.roster.cells import DepartmentPath, get_name_key
from heshu.personnel.roster.plan import Conflict, RowPlan
from heshu.personnel.roster.schemas import RosterConflictKind, RosterResolution
from heshu.personnel.roster.snapshot import DirectorySnapshot

_NamesakeKey = tuple[DepartmentPath, str]


def match_people(row_plans: list[RowPlan], people_by_phone: dict[str, Person], snapshot: DirectorySnapshot) -> None:
    """Set `person` and `conflict` of each valid row: by its number, or else by its department and name."""
    valid_plans = [row_plan for row_plan in row_plans if not row_plan.error_code]
    for row_plan in valid_plans:
        if phone_holder := people_by_phone.get(row_plan.row.phone):
            _match_phone_holder(row_plan, phone_holder)

    listed_phones = {row_plan.row.phone for row_plan in row_plans}
    namesakes_by_key = _group_namesakes(valid_plans, snapshot)
    for row_plan in valid_plans:
        namesakes = namesakes_by_key.get(_get_namesake_key(row_plan))
        if namesakes and row_plan.row.phone not in people_by_phone:
            _match_namesakes(row_plan, namesakes, listed_phones)


def _match_phone_holder(row_plan: RowPlan, holder: Person) -> None:
    if not holder.active:
        _set_conflict(row_plan, Conflict(RosterConflictKind.PERSON_INACTIVE, holder, list(RosterResolution)))
    elif get_name_key(holder.name) != get_name_key(row_plan.row.name):
        # Only a handover moves an active person's number to a different person.
        _set_conflict(row_plan, Conflict(RosterConflictKind.NAME_DIFFERS, holder, [RosterResolution.CORRECTION]))
    else:
        row_plan.person = holder


def _match_namesakes(row_plan: RowPlan, namesakes: list[Person], listed_phones: set[str]) -> None:
    """The row can correct a number only if exactly one namesake's current number is absent from the file."""
    unlisted_namesakes = [person for person in namesakes if person.phone not in listed_phones]
    if len(unlisted_namesakes) == 1:
        conflict = Conflict(RosterConflictKind.PHONE_DIFFERS, unlisted_namesakes[0], list(RosterResolution))
    else:
        conflict = Conflict(RosterConflictKind.PHONE_DIFFERS, namesakes[0], [RosterResolution.DIFFERENT_PERSON])
    _set_conflict(row_plan, conflict)
    if row_plan.person and row_plan.person.phone:
        # Prevents a later row from correcting the same person.
        listed_phones.add(row_plan.person.phone)


def _set_conflict(row_plan: RowPlan, conflict: Conflict) -> None:
    row_plan.conflict = conflict
    if row_plan.row.resolution is RosterResolution.CORRECTION and not row_plan.is_skipped:
        row_plan.person = conflict.person


def _group_namesakes(row_plans: list[RowPlan], snapshot: DirectorySnapshot) -> dict[_NamesakeKey, list[Person]]:
    """Group people by their department and name after the import, so that a repeat finds the same conflicts."""
    plans_by_person_id = {row_plan.person.id: row_plan for row_plan in row_plans if row_plan.person}
    namesakes_by_key = defaultdict(list)
    for person in snapshot.people:
        if row_plan := plans_by_person_id.get(person.id):
            namesakes_by_key[_get_namesake_key(row_plan)].append(person)
        elif person.active:
            namesakes_by_key[snapshot.get_department_path(person), get_name_key(person.name)].append(person)
    return namesakes_by_key


def _get_namesake_key(row_plan: RowPlan) -> _NamesakeKey:
    return row_plan.department_path, get_name_key(row_plan.row.name)
