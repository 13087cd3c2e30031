from datetime import timedelta

from heshu.audit.models import AuditAction, AuditEvent
from tests.helpers import get_body, get_error


async def list_auth_sessions(client):
    return get_body(await client.get("/auth/sessions"))


async def get_auth_session_path(client):
    return f"/auth/sessions/{(await list_auth_sessions(client))[0]['id']}"


async def test_list_has_only_own_devices_with_the_current_one_first(staff_client, admin_client, create_client):
    await create_client(staff_client.person)

    auth_sessions = await list_auth_sessions(staff_client)

    assert [auth_session["isCurrent"] for auth_session in auth_sessions] == [True, False]


async def test_list_omits_an_expired_device(staff_client, create_client, clock):
    clock.advance_time(timedelta(days=31))
    new_device_client = await create_client(staff_client.person)

    assert len(await list_auth_sessions(new_device_client)) == 1


async def test_person_signs_out_only_the_chosen_device(staff_client, create_client):
    lost_device_client = await create_client(staff_client.person)

    await staff_client.delete(await get_auth_session_path(lost_device_client))

    assert get_error(await lost_device_client.get("/me")) == (401, "unauthenticated")
    assert (await staff_client.get("/me")).status_code == 200


async def test_repeated_sign_out_of_a_device_succeeds(staff_client, create_client):
    path = await get_auth_session_path(await create_client(staff_client.person))
    await staff_client.delete(path)

    assert (await staff_client.delete(path)).status_code == 204


async def test_device_of_a_colleague_cannot_be_signed_out(staff_client, admin_client):
    await staff_client.delete(await get_auth_session_path(admin_client))

    assert (await admin_client.get("/me")).status_code == 200


async def test_admin_signs_a_person_out_on_every_device(admin_client, staff_client, create_client):
    second_device_client = await create_client(staff_client.person)

    await admin_client.delete(f"/people/{staff_client.person_id}/auth-sessions")

    assert get_error(await staff_client.get("/me")) == (401, "unauthenticated")
    assert get_error(await second_device_client.get("/me")) == (401, "unauthenticated")


async def test_sign_out_by_an_admin_is_audited(admin_client, staff_client, fetch_rows):
    await admin_client.delete(f"/people/{staff_client.person_id}/auth-sessions")

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.AUTH_SESSIONS_REVOKED)
    assert (event.actor_id, event.subject_id) == (admin_client.person.id, staff_client.person.id)
