"""Fixtures shared by all tests. Requests go through HTTP to a migrated PostgreSQL database and really commit."""

import shutil
from itertools import count

import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, select, text
from sqlalchemy.exc import OperationalError

from dev.clock import AdjustableClock
from dev.database import create_temporary_storage
from dev.fake_cmpp_gateway import FakeCmppGateway
from dev.fake_sms_gateway import FakeSmsGateway
from dev.settings import create_dev_settings
from heshu.api.app import create_app
from heshu.auth.sessions import create_auth_session
from heshu.core.context import create_app_context
from heshu.core.database import Base
from heshu.directory import departments, people
from heshu.directory.models import Role
from heshu.directory.schemas import DepartmentCreate, PersonCreate
from heshu.worker import sms_sender
from tests.helpers import START_TIME, PersonClient

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    try:
        with create_temporary_storage(create_dev_settings()) as temporary_settings:
            yield temporary_settings
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
async def context(settings):
    context = create_app_context(settings, clock=AdjustableClock())
    yield context
    await context.engine.dispose()


@pytest.fixture(scope="session")
def app(context):
    return create_app(context)


@pytest.fixture(scope="session")
async def reset_state(context):
    """Return a function that restores the clock, the empty files directory and the freshly migrated database."""
    tables = Base.metadata.sorted_tables
    async with context.engine.connect() as connection:
        initial_rows = {table: (await connection.execute(select(table))).mappings().all() for table in tables}

    async def reset_state():
        shutil.rmtree(context.settings.files_directory)
        context.settings.files_directory.mkdir()
        async with context.engine.begin() as connection:
            # The audit log's trigger rejects every deletion.
            await connection.execute(text("ALTER TABLE audit_events DISABLE TRIGGER USER"))
            await connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in reversed(tables))))
            await connection.execute(text("ALTER TABLE audit_events ENABLE TRIGGER USER"))
            for table, rows in initial_rows.items():
                if rows:
                    await connection.execute(table.insert(), [dict(row) for row in rows])
        context.clock.set_time(START_TIME)

    return reset_state


@pytest.fixture(autouse=True)
async def isolate_test(reset_state):
    await reset_state()


@pytest.fixture
def clock(context):
    return context.clock


@pytest.fixture
def sms_gateway():
    return FakeSmsGateway()


@pytest.fixture
async def fake_gateway():
    async with FakeCmppGateway("3.0") as fake_gateway:
        yield fake_gateway


@pytest.fixture
def send_queued_sms(context, sms_gateway):
    return lambda: sms_sender.send_queued_sms(context, sms_gateway)


@pytest.fixture
def fetch_rows(context):
    """Return a function that reads a model's rows, for effects that no route exposes."""

    async def fetch_rows(model, *conditions):
        async with context.db_session_factory() as db_session:
            return list(await db_session.scalars(select(model).where(*conditions)))

    return fetch_rows


@pytest.fixture
def fail_next_commit(context):
    """Return a function after which the next commit fails as on a lost connection."""

    def fail_commit(connection):
        connection.connection.rollback()
        raise OperationalError("COMMIT", None, ConnectionError())

    return lambda: event.listen(context.engine.sync_engine, "commit", fail_commit, once=True)


@pytest.fixture
def create_department(context):
    async def create_department(name, parent_id=None):
        fields = DepartmentCreate(name=name, parent_id=parent_id)
        async with context.db_session_factory.begin() as db_session:
            return await departments.create_department(db_session, fields=fields, actor=None, now=START_TIME)

    return create_department


@pytest.fixture
async def department(create_department):
    return await create_department("综合办公室")


@pytest.fixture
def create_person(context, department):
    """Return a function that takes any fields of `PersonCreate` and returns the new `Person`."""
    sequence = count(1)

    async def create_person(**overrides):
        index = next(sequence)
        defaults = {"name": f"职员{index}", "phone": f"1990001{index:04d}", "department_id": department.id}
        fields = PersonCreate(**defaults | overrides)
        async with context.db_session_factory.begin() as db_session:
            return await people.create_person(db_session, fields=fields, actor=None, now=START_TIME)

    return create_person


@pytest.fixture
def create_client(app, context, create_person):
    """Return a function that signs in `person`, or a new person with the given fields."""

    async def create_client(person=None, **overrides):
        person = person or await create_person(**overrides)
        async with context.db_session_factory.begin() as db_session:
            token = create_auth_session(db_session, person=person, device_name="Test", now=context.clock.get_time())
        return PersonClient(app, person, token)

    return create_client


@pytest.fixture
def anonymous_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://localhost")


@pytest.fixture
def webhook_client(app, settings):
    headers = {"Authorization": f"Bearer {settings.sms_webhook_secret.get_secret_value()}"}
    return AsyncClient(transport=ASGITransport(app), base_url="http://localhost", headers=headers)


@pytest.fixture
async def staff_client(create_client):
    return await create_client()


@pytest.fixture
async def admin_client(create_client):
    return await create_client(roles=[Role.OFFICE_ADMIN])


@pytest.fixture
async def manager_client(create_client):
    return await create_client(roles=[Role.AFFAIRS_MANAGER])
