import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from heshu.audit.models import AuditAction, AuditEvent
from heshu.directory.people import create_admin
from heshu.directory.text import normalize_name
from tests.helpers import START_TIME, deactivate_person, get_body, get_error, read_workbook_rows
from tests.personnel.roster.helpers import import_rows, preview_file

# Separators, padding, formula prefixes, XML escapes and rare characters, all of which an administrator can type.
SPECIAL_FRAGMENTS = [*"方圆䶮𠮷Aa1/\\>=+,;\"'<&?·（ \u3000\n", "_x000D_"]
typed_texts = st.lists(st.sampled_from(SPECIAL_FRAGMENTS), max_size=4).map("".join).map(str.strip)
plain_texts = st.text("方圆䶮𠮷局科=,", max_size=4)

# Each example resets the database itself.
round_trip_settings = settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])


def generate_directories(texts):
    """Generate people's fields by department path. Paths have two levels."""
    names = texts.map(normalize_name).filter(bool)
    person_fields = st.fixed_dictionaries(
        {"name": names, "title": texts, "office_phone": texts, "duties": texts, "is_leader": st.booleans()}
    )
    return st.dictionaries(
        st.tuples(names, names), st.lists(person_fields, min_size=1, max_size=3), min_size=1, max_size=3
    )


@pytest.fixture
def reset_installation(reset_state, context, create_client):
    """Return a function that empties the database and signs in an administrator who has no department."""

    async def reset_installation():
        await reset_state()
        async with context.db_session_factory.begin() as db_session:
            admin = await create_admin(db_session, name="管理员", phone="19900000001", now=START_TIME)
        return await create_client(admin)

    return reset_installation


@pytest.fixture
def create_directory(create_department, create_person):
    async def create_directory(people_by_path):
        parent_names = dict.fromkeys(parent_name for parent_name, _ in people_by_path)
        parents_by_name = {name: await create_department(name) for name in parent_names}
        for (parent_name, name), people in people_by_path.items():
            department = await create_department(name, parents_by_name[parent_name].id)
            for fields in people:
                await create_person(**fields, department_id=department.id)

    return create_directory


async def list_exported_fields(client):
    fields = ("name", "phone", "departmentName", "title", "isLeader", "officePhone", "duties")
    return [[person[field] for field in fields] for person in get_body(await client.get("/directory"))["people"]]


@round_trip_settings
@given(people_by_path=generate_directories(typed_texts))
async def test_exported_file_previews_as_unchanged(reset_installation, create_directory, people_by_path):
    client = await reset_installation()
    await create_directory(people_by_path)

    preview = await preview_file(client, (await client.get("/directory/export")).content)

    person_count = 1 + sum(map(len, people_by_path.values()))
    assert [row["action"] for row in preview["rows"]] == ["unchanged"] * person_count
    assert preview["newDepartmentPaths"] == preview["reorderedDepartmentPaths"] == []


@round_trip_settings
@given(people_by_path=generate_directories(plain_texts))
async def test_exported_file_recreates_the_directory_elsewhere(reset_installation, create_directory, people_by_path):
    client = await reset_installation()
    await create_directory(people_by_path)
    expected_people = await list_exported_fields(client)
    content = (await client.get("/directory/export")).content

    client = await reset_installation()
    await import_rows(client, (await preview_file(client, content))["rows"])

    assert await list_exported_fields(client) == expected_people


async def test_export_omits_deactivated_people(admin_client, create_person):
    person = await create_person()
    await deactivate_person(admin_client, person)

    _header, *rows = read_workbook_rows(await admin_client.get("/directory/export"))

    assert [row[0] for row in rows] == [admin_client.person.name]


async def test_export_is_audited(admin_client, fetch_rows):
    await admin_client.get("/directory/export")

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.DIRECTORY_EXPORTED)
    assert (event.actor_id, event.after) == (admin_client.person.id, {"rowCount": 1})


async def test_staff_cannot_export(staff_client):
    assert get_error(await staff_client.get("/directory/export")) == (403, "forbidden")
