import pytest

from heshu.audit.models import AuditAction, AuditEvent
from tests.helpers import get_body, get_error


async def test_new_installation_has_the_default_price_and_signature(admin_client):
    settings = get_body(await admin_client.get("/agency/settings"))

    assert (settings["smsUnitPrice"], settings["smsSignature"]) == ("0.06", "合署")


@pytest.mark.parametrize(("price", "expected_price"), [("0.045", "0.045"), ("0.1", "0.10"), ("1", "1.00")])
async def test_unit_price_keeps_its_precision(admin_client, price, expected_price):
    await admin_client.patch("/agency/settings", json={"smsUnitPrice": price})

    assert get_body(await admin_client.get("/agency/settings"))["smsUnitPrice"] == expected_price


async def test_negative_unit_price_is_rejected(admin_client):
    response = await admin_client.patch("/agency/settings", json={"smsUnitPrice": "-0.01"})

    assert get_error(response) == (422, "validation_failed")


async def test_signature_typed_with_brackets_is_stored_without_them(admin_client):
    response = await admin_client.patch("/agency/settings", json={"smsSignature": "【云溪县政府办】"})

    assert get_body(response)["smsSignature"] == "云溪县政府办"


async def test_anonymous_caller_sees_only_the_name_and_support_phone(admin_client, anonymous_client):
    await admin_client.patch("/agency/settings", json={"name": "云溪县", "supportPhone": "0000-5550100"})

    assert get_body(await anonymous_client.get("/agency")) == {"name": "云溪县", "supportPhone": "0000-5550100"}


async def test_audit_event_holds_only_the_changed_fields(admin_client, fetch_rows):
    await admin_client.patch("/agency/settings", json={"smsUnitPrice": "0.05", "smsSignature": "合署"})

    [event] = await fetch_rows(AuditEvent, AuditEvent.action == AuditAction.SETTINGS_UPDATED)
    assert (event.before, event.after) == ({"smsUnitPrice": "0.06"}, {"smsUnitPrice": "0.05"})
