"""Conversion of a file's row order to the rank order of each department."""

from collections import defaultdict
from collections.abc import Iterable

from heshu.directory.models import Person
from heshu.personnel.roster.cells import DepartmentPath
from heshu.personnel.roster.plan import RowPlan
from heshu.personnel.roster.snapshot import DirectorySnapshot


def assign_sort_orders(
    row_plans: list[RowPlan], reordered_paths: Iterable[DepartmentPath], snapshot: DirectorySnapshot
) -> dict[Person, int]:
    """Renumber the departments that are reordered or gain a member.

    Set `sort_order` of their rows, and return the sort orders of their members whom the file does not list.
    """
    changed_paths = {*reordered_paths, *(row_plan.department_path for row_plan in row_plans if row_plan.is_newcomer)}
    plans_by_path = defaultdict(list)
    for row_plan in row_plans:
        plans_by_path[row_plan.department_path].append(row_plan)
    transferred_people = {row_plan.person for row_plan in row_plans if row_plan.changes_department}
    members_by_path = defaultdict(list)
    for person in snapshot.people:
        if person not in transferred_people:
            members_by_path[snapshot.get_department_path(person)].append(person)

    unlisted_sort_orders = {}
    for path in changed_paths:
        for sort_order, entry in enumerate(_merge_rank_order(members_by_path[path], plans_by_path[path])):
            if isinstance(entry, RowPlan):
                entry.sort_order = sort_order
            else:
                unlisted_sort_orders[entry] = sort_order
    return unlisted_sort_orders


def find_reordered_people(row_plans: list[RowPlan]) -> dict[DepartmentPath, list[Person]]:
    """Return the listed members of each department in which the file's order differs from their rank order."""
    listed_people_by_path = defaultdict(list)
    for row_plan in row_plans:
        if row_plan.person and not row_plan.changes_department:
            listed_people_by_path[row_plan.department_path].append(row_plan.person)
    return {path: people for path, people in listed_people_by_path.items() if path and people != sort_by_rank(people)}


def sort_by_rank(colleagues: list[Person]) -> list[Person]:
    return sorted(colleagues, key=lambda person: (person.sort_order, person.id))


def _merge_rank_order(members: list[Person], row_plans: list[RowPlan]) -> list[Person | RowPlan]:
    """Return a department's rows and its unlisted members in their new order.

    A file can list part of a department. Listed members exchange positions among themselves, and a newcomer
    precedes the next listed member, or comes last.
    """
    listed_people = {row_plan.person for row_plan in row_plans}
    remaining_plans = iter(row_plans)
    entries: list[Person | RowPlan] = []
    for member in members:
        if member not in listed_people:
            entries.append(member)
            continue
        for row_plan in remaining_plans:
            entries.append(row_plan)
            if not row_plan.is_newcomer:
                break
    return [*entries, *remaining_plans]
