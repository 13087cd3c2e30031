from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from heshu.core.database import Base, Entity, create_enum_type
from heshu.core.phone import PHONE_PATTERN


class Role(StrEnum):
    STAFF = "staff"
    OFFICE_ADMIN = "officeAdmin"
    AFFAIRS_MANAGER = "affairsManager"


class Department(Entity):
    __tablename__ = "departments"
    __table_args__ = (UniqueConstraint("parent_id", "name", postgresql_nulls_not_distinct=True),)

    name: Mapped[str]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"))
    # Position among siblings.
    sort_order: Mapped[int]
    # Position in a depth-first traversal of all departments, so that SQL can sort people by rank.
    tree_order: Mapped[int] = mapped_column(default=0)


class Person(Entity):
    __tablename__ = "people"
    __table_args__ = (
        CheckConstraint(f"phone ~ '{PHONE_PATTERN}'", name="phone_format"),
        CheckConstraint("phone IS NOT NULL OR NOT active", name="active_requires_phone"),
        # Partial, so that PostgreSQL does not treat `phone` as a key. Changing a key blocks inserts that reference
        # the person, which would deadlock a handover with a concurrent action on one of its documents.
        Index(None, "phone", unique=True, postgresql_where="phone IS NOT NULL"),
        Index(None, "department_id", "sort_order"),
        # Home counts the active people from this index alone.
        Index(None, "active"),
    )

    # Null after a handover has moved the number to the successor.
    phone: Mapped[str | None]
    name: Mapped[str]
    # One lower-case syllable for each character of `name`.
    name_pinyin: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Null for an administrator who was created on the console.
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id", ondelete="SET NULL"))
    sort_order: Mapped[int] = mapped_column(default=0)
    title: Mapped[str] = mapped_column(default="")
    office_phone: Mapped[str] = mapped_column(default="")
    duties: Mapped[str] = mapped_column(default="")
    is_leader: Mapped[bool] = mapped_column(default=False)
    roles: Mapped[list[Role]] = mapped_column(ARRAY(create_enum_type(Role)))
    active: Mapped[bool] = mapped_column(default=True)
    updated_at: Mapped[datetime]

    department: Mapped[Department | None] = relationship(lazy="raise")

    @property
    def department_name(self) -> str:
        """Requires `department` to be loaded."""
        return self.department.name if self.department else ""


class DirectoryRevision(Base):
    """A single row. Triggers replace its value in each transaction that writes `people` or `departments`."""

    __tablename__ = "directory_revision"

    revision: Mapped[str] = mapped_column(primary_key=True)
