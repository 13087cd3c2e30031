from datetime import timedelta

import pytest

from heshu.cli.gateways import create_sms_gateway, load_gateway_settings
from heshu.sms import outbox
from heshu.sms.models import SmsKind, SmsLog
from tests.helpers import wait_until
from tests.sms.helpers import PHONE


@pytest.fixture
def enqueue_sms(context):
    """Return a function that queues messages which expire in one hour."""

    async def enqueue_sms(phones=(PHONE,), body="测试"):
        now = context.clock.get_time()
        async with context.db_session_factory.begin() as db_session:
            await outbox.enqueue_sms(
                db_session,
                kind=SmsKind.TEST,
                body=body,
                recipients=map(outbox.SmsRecipient, phones),
                expires_at=now + timedelta(hours=1),
                now=now,
            )

    return enqueue_sms


@pytest.fixture
def send_sms(enqueue_sms, send_queued_sms):
    async def send_sms(*arguments):
        await enqueue_sms(*arguments)
        await send_queued_sms()

    return send_sms


@pytest.fixture
def get_sms_log(fetch_rows):
    async def get_sms_log(phone=PHONE):
        [sms_log] = await fetch_rows(SmsLog, SmsLog.phone == phone)
        return sms_log

    return get_sms_log


@pytest.fixture
def wait_for_status(fetch_rows):
    async def wait_for_status(status, phone=PHONE):
        [sms_log] = await wait_until(lambda: fetch_rows(SmsLog, SmsLog.phone == phone, SmsLog.status == status))
        return sms_log

    return wait_for_status


@pytest.fixture
def create_adapter(context, monkeypatch):
    """Return a function that builds a production gateway from environment variables, as `heshu worker` does."""

    def create_adapter(fake_gateway, **environment):
        for name, value in (fake_gateway.get_environment() | environment).items():
            monkeypatch.setenv(name, value)
        return create_sms_gateway(load_gateway_settings(), context)

    return create_adapter
