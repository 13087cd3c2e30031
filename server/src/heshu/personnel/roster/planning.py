"""Comparison of a file's rows with the directory. It changes nothing and runs in a thread."""

from heshu.directory.models import Person
from heshu.directory.text import normalize_text
from heshu.personnel.roster.cells import DepartmentPath, get_name_key, parse_department_path
from heshu.personnel.roster.department_index import DepartmentIndex
from heshu.personnel.roster.matching import match_people
from heshu.personnel.roster.plan import RosterPlan, RowPlan
from heshu.personnel.roster.ranking import assign_sort_orders, find_reordered_people
from heshu.personnel.roster.schemas import RosterRow, RosterRowErrorCode
from heshu.personnel.roster.snapshot import DirectorySnapshot
from heshu.personnel.roster.validation import find_field_error, find_path_error, normalize_row


def plan_import(rows: list[RosterRow], snapshot: DirectorySnapshot) -> RosterPlan:
    people_by_phone = {person.phone: person for person in snapshot.people if person.phone}
    department_index = DepartmentIndex(snapshot.departments_by_path)
    row_plans = [
        _validate_row(row, people_by_phone.get(row.phone), snapshot, department_index)
        for row in map(normalize_row, rows)
    ]
    _mark_duplicate_phones(row_plans)
    match_people(row_plans, people_by_phone, snapshot)

    imported_plans = [row_plan for row_plan in row_plans if not row_plan.is_skipped]
    for row_plan in imported_plans:
        if row_plan.person:
            row_plan.changed_values = _get_changed_values(row_plan.row, row_plan.person)
            row_plan.changes_department = row_plan.department_path != snapshot.get_department_path(row_plan.person)
    reordered_people_by_path = find_reordered_people(imported_plans)
    return RosterPlan(
        rows=row_plans,
        new_department_paths=_find_new_paths(imported_plans, snapshot),
        reordered_people_by_path=reordered_people_by_path,
        unlisted_sort_orders=assign_sort_orders(imported_plans, reordered_people_by_path, snapshot),
    )


def _validate_row(
    row: RosterRow, phone_holder: Person | None, snapshot: DirectorySnapshot, department_index: DepartmentIndex
) -> RowPlan:
    """Return a plan that has either the row's error or the full path of its department."""
    if error_code := find_field_error(row, stored_name=phone_holder.name if phone_holder else ""):
        return RowPlan(row, error_code=error_code)

    current_path = snapshot.get_department_path(phone_holder) if phone_holder else ()
    written_path = current_path if row.department_path is None else parse_department_path(row.department_path)
    full_path, *other_full_paths = department_index.find_full_paths(written_path, current_path=current_path)
    if other_full_paths:
        return RowPlan(row, error_code=RosterRowErrorCode.AMBIGUOUS_DEPARTMENT)
    # An administrator who was created on the console can stay without a department.
    keeps_department = phone_holder is not None and phone_holder.active and full_path == current_path
    if not keeps_department and (error_code := find_path_error(full_path)):
        return RowPlan(row, error_code=error_code)
    return RowPlan(row, department_path=full_path)


def _mark_duplicate_phones(row_plans: list[RowPlan]) -> None:
    first_indexes_by_phone: dict[str, int] = {}
    for index, row_plan in enumerate(row_plans):
        if row_plan.error_code:
            continue
        first_index = first_indexes_by_phone.setdefault(row_plan.row.phone, index)
        if first_index != index:
            row_plan.error_code = RosterRowErrorCode.DUPLICATE_PHONE
            row_plan.duplicate_row_index = first_index


def _get_changed_values(row: RosterRow, person: Person) -> dict[str, str | bool]:
    """Stored text is normalized like the row before they are compared, so that an exported file changes nothing."""
    values: dict[str, str | bool] = {}
    if get_name_key(row.name) != get_name_key(person.name):
        values["name"] = row.name
    if row.phone != person.phone:
        values["phone"] = row.phone
    for field in ("title", "office_phone", "duties"):
        text = getattr(row, field)
        if text is not None and text != normalize_text(getattr(person, field)):
            values[field] = text
    if row.is_leader is not None and row.is_leader != person.is_leader:
        values["is_leader"] = row.is_leader
    if not person.active:
        values["active"] = True
    return values


def _find_new_paths(row_plans: list[RowPlan], snapshot: DirectorySnapshot) -> list[DepartmentPath]:
    """Return the departments to create in order of first use, each after its parent."""
    paths = dict.fromkeys(row_plan.department_path for row_plan in row_plans)
    prefixes = dict.fromkeys(path[:length] for path in paths for length in range(1, len(path) + 1))
    return [path for path in prefixes if path not in snapshot.departments_by_path]
