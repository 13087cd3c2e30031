"""What an import would change. The preview shows a plan and the import applies one."""

from dataclasses import dataclass, field

from heshu.directory.models import Person
from heshu.personnel.roster.cells import DepartmentPath
from heshu.personnel.roster.schemas import (
    RosterConflictKind,
    RosterResolution,
    RosterRow,
    RosterRowAction,
    RosterRowErrorCode,
)


@dataclass(frozen=True)
class Conflict:
    kind: RosterConflictKind
    person: Person
    allowed_resolutions: list[RosterResolution]


@dataclass
class RowPlan:
    row: RosterRow
    # The full path of the person's department after the import.
    department_path: DepartmentPath = ()
    error_code: RosterRowErrorCode | None = None
    duplicate_row_index: int | None = None
    conflict: Conflict | None = None
    # The stored person whom the row describes. None for a new person and for a skipped row.
    person: Person | None = None
    # The values that differ from those of `person`, by attribute name.
    changed_values: dict[str, str | bool] = field(default_factory=dict)
    changes_department: bool = False
    # None if the department's rank order stays as it is.
    sort_order: int | None = None

    @property
    def action(self) -> RosterRowAction:
        if self.error_code:
            return RosterRowAction.ERROR
        if self.conflict and self.row.resolution not in self.conflict.allowed_resolutions:
            return RosterRowAction.CONFLICT
        if self.person is None:
            return RosterRowAction.ADD
        if self.changed_values or self.changes_department:
            return RosterRowAction.UPDATE
        return RosterRowAction.UNCHANGED

    @property
    def is_newcomer(self) -> bool:
        """Whether the person joins the department, by addition or by transfer."""
        return self.person is None or self.changes_department

    @property
    def is_skipped(self) -> bool:
        return self.action in (RosterRowAction.ERROR, RosterRowAction.CONFLICT)


@dataclass(frozen=True)
class RosterPlan:
    rows: list[RowPlan]
    new_department_paths: list[DepartmentPath]
    # For each department whose members change order, the listed members in their new order.
    reordered_people_by_path: dict[DepartmentPath, list[Person]]
    unlisted_sort_orders: dict[Person, int]
