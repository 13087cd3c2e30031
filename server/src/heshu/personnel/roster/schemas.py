from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import Field

from heshu.core.schemas import ApiModel
from heshu.directory.schemas import PersonSummary

MAX_ROW_COUNT = 20_000
# Empty lines are numbered too. No file within the size limit has this many lines.
MAX_ROW_NUMBER = 10_000_000
# Both exceed the directory's limits, so that an invalid row can be previewed and sent back.
MAX_CELL_LENGTH = 200
MAX_PATH_LENGTH = 20

CellText = Annotated[str, Field(max_length=MAX_CELL_LENGTH)]


class RosterRowAction(StrEnum):
    ADD = auto()
    UPDATE = auto()
    UNCHANGED = auto()
    CONFLICT = auto()
    ERROR = auto()


class RosterRowErrorCode(StrEnum):
    EXTRA_CELLS = auto()
    MIXED_DELIMITERS = auto()
    FORMULA_ERROR = auto()
    INVALID_LEADER_FLAG = auto()
    MISSING_NAME = auto()
    CORRUPTED_NAME = auto()
    NAME_TOO_LONG = auto()
    MISSING_PHONE = auto()
    INVALID_PHONE = auto()
    PHONE_IN_SCIENTIFIC_NOTATION = auto()
    DUPLICATE_PHONE = auto()
    MISSING_DEPARTMENT = auto()
    AMBIGUOUS_DEPARTMENT = auto()
    DEPARTMENT_NAME_TOO_LONG = auto()
    DEPARTMENT_TOO_DEEP = auto()
    TITLE_TOO_LONG = auto()
    OFFICE_PHONE_TOO_LONG = auto()
    DUTIES_TOO_LONG = auto()


class RosterConflictKind(StrEnum):
    NAME_DIFFERS = auto()
    PHONE_DIFFERS = auto()
    PERSON_INACTIVE = auto()


class RosterResolution(StrEnum):
    CORRECTION = auto()
    DIFFERENT_PERSON = auto()


class RosterRow(ApiModel):
    """One person of a file. A null field means that its column is absent, and leaves the stored value alone."""

    row_number: int = Field(default=0, ge=0, le=MAX_ROW_NUMBER)
    # Empty unless the rows come from several sheets.
    sheet_name: CellText = ""
    name: CellText
    phone: CellText
    department_path: Annotated[list[CellText], Field(max_length=MAX_PATH_LENGTH)] | None = None
    title: CellText | None = None
    is_leader: bool | None = None
    office_phone: CellText | None = None
    duties: CellText | None = None
    error_code: RosterRowErrorCode | None = None
    resolution: RosterResolution | None = None


class RosterImport(ApiModel):
    rows: list[RosterRow] = Field(max_length=MAX_ROW_COUNT)


class RosterErrorRow(RosterRow):
    """`reason` is the error in the user's language."""

    reason: CellText


class RosterErrorExport(ApiModel):
    rows: list[RosterErrorRow] = Field(max_length=MAX_ROW_COUNT)


class RosterFieldChange(ApiModel):
    field: Literal["name", "phone", "departmentName", "title", "isLeader", "officePhone", "duties", "active"]
    before: str | bool
    after: str | bool


class RosterConflict(ApiModel):
    kind: RosterConflictKind
    person: PersonSummary
    allowed_resolutions: list[RosterResolution]


class RosterRowPreview(RosterRow):
    action: RosterRowAction
    changes: list[RosterFieldChange]
    # Also set when `resolution` has resolved the conflict.
    conflict: RosterConflict | None
    # The index in `rows` of the earlier row with the same number.
    duplicate_row_index: int | None


class RosterPreview(ApiModel):
    rows: list[RosterRowPreview]
    new_department_paths: list[list[str]]
    reordered_department_paths: list[list[str]]


class RosterFilePreview(RosterPreview):
    ignored_columns: list[str]
    ignored_sheets: list[str]
    # The number of rows whose empty department cell was filled from the row above.
    filled_department_count: int


class RosterImportResponse(ApiModel):
    added_count: int
    updated_count: int
