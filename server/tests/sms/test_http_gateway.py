import pytest

from dev.fake_http_gateway import FakeHttpGateway
from heshu.sms.gateway import SmsGatewayUnavailableError, SmsOutcomeUnknownError, SmsRejectedError
from heshu.worker.callbacks import create_sms_callbacks
from tests.sms.helpers import PHONE

TEXT = "【合署】A&account=other+1"


@pytest.fixture
async def fake_gateway(webhook_client):
    async with FakeHttpGateway(webhook_client) as fake_gateway:
        yield fake_gateway


@pytest.fixture
def send_message(context, fake_gateway, create_adapter):
    async def send_message(status_code, response_body, **environment):
        fake_gateway.fixed_response = (status_code, response_body)
        adapter = create_adapter(fake_gateway, **environment)
        async with adapter.open_connection(create_sms_callbacks(context)):
            return await adapter.send(PHONE, TEXT)

    return send_message


@pytest.mark.parametrize(
    ("body_format", "expected_type"), [("json", "application/json"), ("form", "application/x-www-form-urlencoded")]
)
async def test_request_has_the_configured_fields(fake_gateway, send_message, body_format, expected_type):
    await send_message(
        200,
        {"id": "1"},
        SMS_HTTP_BODY_FORMAT=body_format,
        SMS_HTTP_PHONE_FIELD="mobile",
        SMS_HTTP_TEXT_FIELD="content",
        SMS_HTTP_EXTRA_FIELDS='{"account": "heshu"}',
    )

    [request] = fake_gateway.requests
    assert request.headers.get_content_type() == expected_type
    assert request.fields == {"account": "heshu", "mobile": PHONE, "content": TEXT}


async def test_form_takes_a_numeric_extra_field(fake_gateway, send_message):
    await send_message(200, {"id": "1"}, SMS_HTTP_BODY_FORMAT="form", SMS_HTTP_EXTRA_FIELDS='{"channel": 7}')

    assert fake_gateway.requests[0].fields["channel"] == "7"


async def test_request_has_the_configured_headers(fake_gateway, send_message):
    await send_message(200, {"id": "1"}, SMS_HTTP_HEADERS='{"X-Api-Key": "key"}')

    assert fake_gateway.requests[0].headers["X-Api-Key"] == "key"


async def test_request_goes_to_the_configured_proxy(fake_gateway, send_message, webhook_client):
    async with FakeHttpGateway(webhook_client) as proxy:
        await send_message(200, {"id": "1"}, SMS_HTTP_PROXY_URL=f"http://127.0.0.1:{proxy.port}")

    assert (len(proxy.requests), len(fake_gateway.requests)) == (1, 0)


async def test_provider_id_is_read_from_a_nested_number(send_message):
    assert await send_message(200, {"data": [{"sid": 2**63}]}, SMS_HTTP_ID_FIELD="data.0.sid") == str(2**63)


async def test_boolean_result_matches_its_json_spelling(send_message):
    environment = {"SMS_HTTP_RESULT_FIELD": "success", "SMS_HTTP_SUCCESS_VALUE": "true"}

    assert await send_message(200, {"success": True, "id": "1"}, **environment) == "1"


async def test_other_result_in_a_200_response_is_a_rejection(send_message):
    with pytest.raises(SmsRejectedError, match="result 107"):
        await send_message(200, {"code": 107}, SMS_HTTP_RESULT_FIELD="code")


@pytest.mark.parametrize("response_body", [{}, [], None, {"id": None}, {"id": ""}, {"id": "a\0"}, {"id": "a" * 101}])
async def test_response_without_a_usable_id_is_an_unknown_outcome(send_message, response_body):
    with pytest.raises(SmsOutcomeUnknownError):
        await send_message(200, response_body)


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (302, SmsRejectedError),
        (402, SmsGatewayUnavailableError),
        (422, SmsRejectedError),
        (503, SmsGatewayUnavailableError),
        (504, SmsOutcomeUnknownError),
    ],
)
async def test_status_code_selects_the_error(send_message, status_code, expected_error):
    with pytest.raises(expected_error, match=f"HTTP {status_code}"):
        await send_message(status_code, {})
