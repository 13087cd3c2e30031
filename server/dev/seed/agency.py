"""Loading of every feature's demo data, in one transaction."""

from datetime import datetime

from sqlalchemy import select

from dev.seed.access import seed_access
from dev.seed.context import SeedContext
from dev.seed.dining import seed_dining
from dev.seed.directory import seed_directory
from dev.seed.documents import seed_documents
from dev.seed.meetings import seed_meetings
from dev.seed.notifications import seed_notifications
from dev.seed.vehicles import seed_vehicles
from dev.settings import ADMIN_NAME, ADMIN_PHONE
from heshu.core.clock import SystemClock
from heshu.core.context import create_app_context
from heshu.core.settings import Settings
from heshu.directory.models import Person
from heshu.directory.people import create_admin

LOGIN_NAMES_BY_ROLE = {
    "Leader": "陈致远",
    "Office administrator": "林晓雯",
    "Staff member": "赵文静",
    "General-affairs manager": "何建华",
    "Driver": "马长顺",
}


async def seed_initial_admin(settings: Settings) -> None:
    """Create the administrator's test login if the directory is empty."""
    app_context = create_app_context(settings, clock=SystemClock())
    async with app_context.db_session_factory.begin() as db_session:
        if not await db_session.scalar(select(Person.id).limit(1)):
            await create_admin(db_session, name=ADMIN_NAME, phone=ADMIN_PHONE, now=app_context.clock.get_time())
    await app_context.engine.dispose()


async def seed_demo_agency(settings: Settings, *, now: datetime | None = None) -> None:
    """Load records that are dated relative to `now`, which defaults to the system time."""
    await seed_initial_admin(settings)
    app_context = create_app_context(settings, clock=SystemClock())
    async with app_context.db_session_factory.begin() as db_session:
        context = SeedContext(db_session, settings, now or app_context.clock.get_time())
        for seed_feature in (seed_directory, seed_documents, seed_meetings, seed_vehicles, seed_dining, seed_access):
            await seed_feature(context)
        await seed_notifications(context)
    await app_context.engine.dispose()

    print("Loaded the demo agency. Test logins:")
    for role, name in LOGIN_NAMES_BY_ROLE.items():
        print(f"  {context.people_by_name[name].phone}  {name}  {role}")
