import pytest

from dev.fake_door_reader import FakeDoorReader
from tests.access.helpers import create_token, list_events
from tests.helpers import get_body


@pytest.fixture
def reader(anonymous_client, door):
    return FakeDoorReader(anonymous_client, f"/access/readers/{door['readerKey']}")


async def post_message(reader, body):
    return (await reader.client.post(reader.reader_url, content=body)).text


@pytest.mark.parametrize("suffix", ["", "\r", "\n", "\r\n"])
async def test_valid_token_gets_the_open_code(reader, token, suffix):
    assert await post_message(reader, f"vgdecoderesult={token}{suffix}&&devicenumber=7&&otherparams=") == "code=0000"


@pytest.mark.parametrize("body", [b"", b"\xff\xfe\x00", b"vgdecoderesult=a&&b=c&&devicenumber=1&&otherparams="])
async def test_unreadable_message_gets_the_denial_code_and_is_logged(manager_client, reader, body):
    assert await post_message(reader, body) == "code=9999"
    assert [event["reason"] for event in await list_events(manager_client)] == ["malformed_token"]


async def test_reader_opens_only_for_a_person_with_a_grant(reader, staff_client, token):
    assert await reader.scan_code(token)
    assert not await reader.scan_code(await create_token(staff_client))


async def test_unknown_reader_key_gets_the_denial_code(anonymous_client, token):
    reader = FakeDoorReader(anonymous_client, "/access/readers/unknown")

    assert await post_message(reader, f"vgdecoderesult={token}") == "code=9999"


async def test_failed_commit_gets_the_denial_code(reader, token, fail_next_commit):
    fail_next_commit()

    assert await post_message(reader, f"vgdecoderesult={token}") == "code=9999"


async def test_heartbeat_neither_opens_the_door_nor_is_logged(manager_client, reader):
    assert not await reader.send_heartbeat()
    assert await list_events(manager_client) == []


async def test_heartbeat_shows_in_the_door_list(manager_client, reader):
    await reader.send_heartbeat()

    [door] = get_body(await manager_client.get("/doors"))
    assert door["lastHeartbeatAt"] is not None
