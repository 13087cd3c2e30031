"""The people in a handover: successor, number, position and roles."""

from uuid import uuid4

import pytest

from heshu.audit.models import AuditAction, AuditEvent
from heshu.auth.codes import issue_code
from tests.directory.helpers import list_person_names, post_handover
from tests.helpers import deactivate_person, get_body, get_error

WORK_PHONE = "19900000010"
OWN_PHONE = "19900000011"


@pytest.fixture
async def predecessor(admin_client, create_person):
    return await create_person(name="周卫东", phone=WORK_PHONE, title="主任", duties="主持全面工作", is_leader=True)


@pytest.fixture
def hand_over_number(admin_client):
    return lambda person, **fields: post_handover(
        admin_client, person, successorName="高明", transferPhone=True, **fields
    )


async def test_new_successor_gets_the_number_and_the_position(hand_over_number, predecessor):
    successor = get_body(await hand_over_number(predecessor))

    expected_fields = {"name": "高明", "phone": WORK_PHONE, "title": "主任", "duties": "主持全面工作", "isLeader": True}
    assert {field: successor[field] for field in expected_fields} == expected_fields


async def test_new_successor_takes_the_predecessors_rank(admin_client, hand_over_number, predecessor, create_person):
    await create_person(name="赵文静")

    await hand_over_number(predecessor)

    assert await list_person_names(admin_client) == [admin_client.person.name, "高明", "赵文静"]


async def test_predecessor_is_left_deactivated_without_a_number(admin_client, hand_over_number, predecessor):
    await hand_over_number(predecessor)

    person = get_body(await admin_client.get(f"/people/{predecessor.id}"))
    assert (person["active"], person["phone"]) == (False, None)


async def test_predecessors_token_stops_working(hand_over_number, staff_client):
    await hand_over_number(staff_client.person)

    assert get_error(await staff_client.get("/me")) == (401, "unauthenticated")


async def test_predecessors_code_does_not_sign_in_the_successor(
    context, anonymous_client, hand_over_number, predecessor
):
    async with context.db_session_factory.begin() as db_session:
        code = await issue_code(
            db_session,
            phone=WORK_PHONE,
            person_id=predecessor.id,
            secret_key=context.settings.secret_key,
            now=context.clock.get_time(),
        )
    await hand_over_number(predecessor)

    response = await anonymous_client.post("/auth/verify", json={"phone": WORK_PHONE, "code": code})

    assert get_error(response) == (401, "invalid_code")


async def test_deactivated_persons_number_can_be_handed_over(admin_client, hand_over_number, predecessor):
    await deactivate_person(admin_client, predecessor)

    assert get_body(await hand_over_number(predecessor))["phone"] == WORK_PHONE


async def test_number_cannot_be_handed_over_twice(hand_over_number, predecessor):
    await hand_over_number(predecessor)

    assert get_error(await hand_over_number(predecessor)) == (409, "phone_already_transferred")


async def test_predecessor_needs_a_new_number_to_be_reactivated(admin_client, hand_over_number, predecessor):
    await hand_over_number(predecessor)

    assert get_error(await admin_client.post(f"/people/{predecessor.id}/reactivate")) == (409, "phone_required")


async def test_predecessor_who_keeps_the_number_stays_signed_in(admin_client, staff_client):
    get_body(await post_handover(admin_client, staff_client.person, successorName="高明", successorPhone=OWN_PHONE))

    assert get_body(await staff_client.get("/me"))["phone"] == staff_client.person.phone


async def test_existing_successor_who_gets_the_number_is_signed_out(admin_client, predecessor, staff_client):
    response = await post_handover(admin_client, predecessor, successorId=staff_client.person_id, transferPhone=True)

    assert get_body(response)["phone"] == WORK_PHONE
    assert get_error(await staff_client.get("/me")) == (401, "unauthenticated")


@pytest.mark.parametrize(("options", "expected_title"), [({}, "科长"), ({"transferPosition": True}, "主任")])
async def test_existing_successor_gets_the_position_on_request(
    admin_client, predecessor, create_person, options, expected_title
):
    successor = await create_person(title="科长")

    response = await post_handover(admin_client, predecessor, successorId=str(successor.id), **options)

    assert get_body(response)["title"] == expected_title


@pytest.mark.parametrize(
    ("options", "expected_roles"), [({}, ["staff"]), ({"transferRoles": True}, ["staff", "affairsManager"])]
)
async def test_successor_gets_roles_on_request(hand_over_number, manager_client, options, expected_roles):
    assert get_body(await hand_over_number(manager_client.person, **options))["roles"] == expected_roles


async def test_predecessor_loses_transferred_roles(admin_client, staff_client):
    await post_handover(admin_client, admin_client.person, successorId=staff_client.person_id, transferRoles=True)

    assert get_body(await admin_client.get("/me"))["roles"] == ["staff"]


async def test_last_admin_can_hand_over_the_number_with_the_role(admin_client, hand_over_number):
    assert "officeAdmin" in get_body(await hand_over_number(admin_client.person, transferRoles=True))["roles"]


async def test_handover_that_leaves_no_admin_is_rolled_back(admin_client, hand_over_number):
    assert get_error(await hand_over_number(admin_client.person)) == (409, "last_admin")
    assert await list_person_names(admin_client) == [admin_client.person.name]


async def test_deactivated_successor_is_rejected(admin_client, predecessor, staff_client):
    await deactivate_person(admin_client, staff_client.person)

    response = await post_handover(admin_client, predecessor, successorId=staff_client.person_id)

    assert get_error(response) == (409, "person_inactive")


async def test_new_successor_needs_a_number(admin_client, predecessor):
    response = await post_handover(admin_client, predecessor, successorName="高明", transferPhone=False)

    assert get_error(response) == (422, "successor_phone_required")


async def test_predecessor_cannot_be_the_successor(admin_client, predecessor):
    response = await post_handover(admin_client, predecessor, successorId=str(predecessor.id))

    assert get_error(response) == (409, "successor_is_predecessor")


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"successorName": "高明", "successorId": str(uuid4()), "transferPhone": True},
        {"successorName": "高明", "successorPhone": OWN_PHONE, "transferPhone": True},
    ],
)
async def test_missing_or_contradictory_successor_fields_are_rejected(admin_client, predecessor, fields):
    assert get_error(await post_handover(admin_client, predecessor, **fields)) == (422, "validation_failed")


async def test_handover_is_audited_with_both_names(hand_over_number, predecessor, fetch_rows):
    await hand_over_number(predecessor)

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.HANDOVER_COMPLETED)
    assert (event.subject_name, event.after["successorName"]) == ("周卫东", "高明")
