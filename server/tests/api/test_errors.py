import errno
from tempfile import SpooledTemporaryFile

from heshu.api.body_limit import MAX_BODY_BYTES
from tests.helpers import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_returns_the_error_format(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_validation_error_names_the_field_without_its_value(anonymous_client):
    response = await anonymous_client.post("/auth/request-code", json={"phone": "29900000001"})

    assert list(response.json()["details"]["fields"]) == ["body.phone"]
    assert "29900000001" not in response.text


async def test_malformed_json_is_rejected(anonymous_client):
    response = await anonymous_client.post("/auth/request-code", content=b"{", headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_null_character_is_rejected(admin_client):
    response = await admin_client.patch("/agency/settings", json={"name": "财政\0局"})

    assert get_error(response) == (422, "validation_failed")


async def test_oversized_chunked_body_returns_the_error_format(anonymous_client):
    async def generate_chunks():
        yield bytes(MAX_BODY_BYTES)
        yield b"0"

    response = await anonymous_client.post("/auth/request-code", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


async def test_failed_commit_is_not_reported_as_success(admin_client, fail_next_commit):
    fail_next_commit()

    assert get_error(await admin_client.post("/departments", json={"name": "财政局"})) == (503, "database_unavailable")


async def test_full_temporary_directory_gives_storage_full(staff_client, monkeypatch):
    def fail_write(self, content):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(SpooledTemporaryFile, "write", fail_write)

    response = await staff_client.post("/documents", files={"file": ("通知.pdf", b"%PDF")})

    assert get_error(response) == (507, "storage_full")
