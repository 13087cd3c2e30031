import pytest

from heshu.directory.models import Person, Role
from tests.helpers import deactivate_person, get_error
from tests.personnel.roster.helpers import import_lines, list_people, preview_line

OTHER_NAME_LINE = "方园,19900003002,综合办公室"
OTHER_PHONE_LINE = "方圆,19900003009,综合办公室"
SAME_PERSON_LINE = "方圆,19900003002,综合办公室"


@pytest.fixture
async def person(create_person):
    return await create_person(name="方圆", phone="19900003002", roles=[Role.AFFAIRS_MANAGER])


@pytest.fixture
async def deactivated_person(admin_client, person):
    await deactivate_person(admin_client, person)
    return person


@pytest.mark.parametrize(
    ("line", "expected_kind"), [(OTHER_NAME_LINE, "name_differs"), (OTHER_PHONE_LINE, "phone_differs")]
)
async def test_partial_match_is_a_conflict_with_the_stored_person(admin_client, person, line, expected_kind):
    row = await preview_line(admin_client, line)

    assert row["action"] == "conflict"
    assert (row["conflict"]["kind"], row["conflict"]["person"]["id"]) == (expected_kind, str(person.id))


async def test_number_of_a_deactivated_person_is_a_conflict(admin_client, deactivated_person):
    row = await preview_line(admin_client, SAME_PERSON_LINE)

    assert (row["action"], row["conflict"]["kind"]) == ("conflict", "person_inactive")


async def test_same_name_in_another_department_is_a_new_person(admin_client, person):
    row = await preview_line(admin_client, "方圆,19900003009,县水利局")

    assert row["action"] == "add"


async def test_unresolved_conflicts_are_skipped(admin_client, person):
    assert await import_lines(admin_client, OTHER_NAME_LINE, OTHER_PHONE_LINE) == (0, 0)


@pytest.mark.parametrize("line", [OTHER_NAME_LINE, OTHER_PHONE_LINE])
async def test_correction_updates_the_same_person(admin_client, person, line):
    await import_lines(admin_client, line, resolution="correction")

    [stored_person] = await list_people(admin_client, id=str(person.id))
    assert [stored_person["name"], stored_person["phone"]] == line.split(",")[:2]


async def test_corrected_number_signs_the_person_out(admin_client, person, create_client):
    person_client = await create_client(person)

    await import_lines(admin_client, OTHER_PHONE_LINE, resolution="correction")

    assert get_error(await person_client.get("/me")) == (401, "unauthenticated")


async def test_corrected_number_is_reported_to_the_old_number(admin_client, person, send_queued_sms, sms_gateway):
    await import_lines(admin_client, OTHER_PHONE_LINE, resolution="correction")
    await send_queued_sms()

    assert [message.phone for message in sms_gateway.messages] == ["19900003002"]


async def test_only_the_first_row_corrects_a_number(admin_client, person):
    await import_lines(admin_client, OTHER_PHONE_LINE, "方圆,19900003008,综合办公室", resolution="correction")

    assert [person["phone"] for person in await list_people(admin_client, name="方圆")] == ["19900003009"]


async def test_number_that_the_file_also_lists_is_not_corrected(admin_client, person):
    assert await import_lines(admin_client, OTHER_PHONE_LINE, SAME_PERSON_LINE, resolution="correction") == (0, 0)


async def test_namesake_marked_as_a_different_person_is_added(admin_client, person):
    assert await import_lines(admin_client, OTHER_PHONE_LINE, resolution="different_person") == (1, 0)


async def test_different_person_cannot_take_an_active_number(admin_client, person):
    assert await import_lines(admin_client, OTHER_NAME_LINE, resolution="different_person") == (0, 0)


async def test_different_person_takes_the_number_of_a_deactivated_person(admin_client, deactivated_person, fetch_rows):
    await import_lines(admin_client, OTHER_NAME_LINE, resolution="different_person")

    people = await fetch_rows(Person, Person.name.startswith("方"))
    assert {person.name: person.phone for person in people} == {"方圆": None, "方园": "19900003002"}


async def test_correction_reactivates_a_person_without_their_roles(admin_client, deactivated_person):
    await import_lines(admin_client, SAME_PERSON_LINE, resolution="correction")

    [person] = await list_people(admin_client, id=str(deactivated_person.id))
    assert person["roles"] == ["staff"]
