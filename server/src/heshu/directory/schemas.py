from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from heshu.core.phone import Phone
from heshu.core.schemas import ApiModel
from heshu.directory.models import Role
from heshu.directory.text import normalize_name


def normalize_roles(roles: list[Role]) -> list[Role]:
    """Add the staff role, remove duplicates and sort in declaration order."""
    return [role for role in Role if role is Role.STAFF or role in roles]


_NAME_NORMALIZER = BeforeValidator(lambda value: normalize_name(value) if isinstance(value, str) else value)

DepartmentName = Annotated[str, Field(min_length=1, max_length=40), _NAME_NORMALIZER]
PersonName = Annotated[str, Field(min_length=1, max_length=30), _NAME_NORMALIZER]
JobTitle = Annotated[str, Field(max_length=40)]
OfficePhone = Annotated[str, Field(max_length=30)]
Duties = Annotated[str, Field(max_length=100)]
Roles = Annotated[list[Role], Field(max_length=len(Role)), AfterValidator(normalize_roles)]
OrderedIds = Annotated[list[UUID], Field(max_length=5000)]


class DepartmentCreate(ApiModel):
    name: DepartmentName
    parent_id: UUID | None = None


class DepartmentUpdate(ApiModel):
    """An omitted field is unchanged. A null `parentId` moves the department to the top level."""

    name: DepartmentName | None = None
    parent_id: UUID | None = None


class DepartmentOrder(ApiModel):
    """Every child of `parentId`, or every top-level department, in the new order."""

    parent_id: UUID | None = None
    department_ids: OrderedIds


class DepartmentResponse(ApiModel):
    id: UUID
    name: str
    sort_order: int
    parent_id: UUID | None


class PersonCreate(ApiModel):
    name: PersonName
    phone: Phone
    # The app's validators do not check formats, so `minLength` makes them reject an unselected department.
    department_id: UUID = Field(json_schema_extra={"minLength": 1})
    title: JobTitle = ""
    office_phone: OfficePhone = ""
    duties: Duties = ""
    is_leader: bool = False
    roles: Roles = Field(default_factory=lambda: [Role.STAFF])


class PersonUpdate(ApiModel):
    """An omitted or null field is unchanged."""

    name: PersonName | None = None
    phone: Phone | None = None
    department_id: UUID | None = None
    title: JobTitle | None = None
    office_phone: OfficePhone | None = None
    duties: Duties | None = None
    is_leader: bool | None = None
    roles: Roles | None = None


class PersonOrder(ApiModel):
    """Every active person of the department, highest rank first."""

    person_ids: OrderedIds


class PersonSummary(ApiModel):
    """A person as other features embed them."""

    id: UUID
    name: str
    phone: str | None
    title: str
    department_name: str
    is_leader: bool
    active: bool


class PersonResponse(PersonSummary):
    name_pinyin: list[str]
    department_id: UUID | None
    sort_order: int
    office_phone: str
    duties: str
    roles: list[Role]
    updated_at: datetime


class DirectoryResponse(ApiModel):
    """Departments in depth-first order, and active people in rank order."""

    departments: list[DepartmentResponse]
    people: list[PersonResponse]
