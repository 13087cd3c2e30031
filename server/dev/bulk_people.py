"""Generated people for the fault tests and the SMS benchmark."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.directory.departments import create_department
from heshu.directory.models import Person, Role
from heshu.directory.schemas import DepartmentCreate


async def create_large_department(db_session: AsyncSession, *, person_count: int, now: datetime) -> UUID:
    department = await create_department(db_session, fields=DepartmentCreate(name="各乡镇"), actor=None, now=now)
    db_session.add_all(
        Person(
            name=f"干部{index}",
            name_pinyin=[],
            phone=f"199005{index:05d}",
            department_id=department.id,
            sort_order=index,
            roles=[Role.STAFF],
            updated_at=now,
        )
        for index in range(person_count)
    )
    return department.id
