from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from heshu.core.schemas import ApiModel, Money
from heshu.sms.models import SmsKind

# Some gateways write ids and phone numbers as JSON numbers.
GatewayIdentifier = Annotated[str, Field(min_length=1, max_length=100, coerce_numbers_to_str=True)]


class InboundSms(ApiModel):
    """A reply. The gateway's `id` identifies a redelivery."""

    sender: Annotated[GatewayIdentifier, Field(validation_alias="from")]
    body: str = Field(max_length=2000, coerce_numbers_to_str=True)
    id: GatewayIdentifier | None = None


class SmsReport(ApiModel):
    """The delivery state of one message. `sent` is not final, and changes nothing."""

    provider_id: GatewayIdentifier
    status: Literal["sent", "delivered", "failed"]
    failure_code: GatewayIdentifier | None = None


class SmsUsage(ApiModel):
    message_count: int
    segment_count: int
    cost: Money


class MonthlySmsUsage(SmsUsage):
    month: str


class KindSmsUsage(SmsUsage):
    kind: SmsKind


class MeetingSmsUsage(SmsUsage):
    meeting_id: UUID
    title: str
    start_at: datetime


class SmsUsageResponse(MonthlySmsUsage):
    """`history` holds the six months that end with `month`. `meetings` and `others` divide the month's totals."""

    history: list[MonthlySmsUsage]
    meetings: list[MeetingSmsUsage]
    others: list[KindSmsUsage]
