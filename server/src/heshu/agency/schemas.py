from decimal import Decimal
from typing import Annotated

from pydantic import BeforeValidator, Field, PlainSerializer, WithJsonSchema

from heshu.agency.models import SmsFallbackScope
from heshu.core.schemas import ApiModel


def format_unit_price(price: Decimal) -> str:
    """Format with two to four decimals: gateways quote prices such as 0.045."""
    return f"{price:.4f}".removesuffix("0").removesuffix("0")


UnitPrice = Annotated[
    Decimal,
    Field(ge=0, lt=10, decimal_places=4),
    PlainSerializer(format_unit_price, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9](\.[0-9]{1,4})?$", "maxLength": 6}),
]

# The signature is stored without the brackets that every message adds.
SmsSignature = Annotated[
    str,
    Field(min_length=2, max_length=20, pattern=r"^[^【】]*$"),
    BeforeValidator(lambda value: value.strip().strip("【】[]") if isinstance(value, str) else value),
]


class AgencyResponse(ApiModel):
    """The settings that the sign-in screen shows to anyone. Both are empty until an administrator sets them."""

    name: str
    support_phone: str


class AgencySettingsResponse(AgencyResponse):
    sms_signature: str
    sms_unit_price: UnitPrice
    sms_fallback_scope: SmsFallbackScope


class AgencySettingsUpdate(ApiModel):
    name: Annotated[str, Field(max_length=30)] | None = None
    support_phone: Annotated[str, Field(max_length=20, pattern=r"^[0-9+() -]*$")] | None = None
    sms_signature: SmsSignature | None = None
    sms_unit_price: UnitPrice | None = None
    sms_fallback_scope: SmsFallbackScope | None = None
