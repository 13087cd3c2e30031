from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from heshu.agency.schemas import UnitPrice
from heshu.core.pagination import Page
from heshu.core.schemas import ApiModel, InputInstant, Money
from heshu.directory.schemas import PersonSummary
from heshu.meetings.models import InvitationStatus, MeetingState, ResponseChannel
from heshu.sms.models import SmsFailureReason, SmsKind, SmsStatus
from heshu.sms.text import MAX_SMS_LENGTH

MAX_INVITEE_COUNT = 2000

Place = Annotated[str, Field(min_length=1, max_length=60)]
SmsBody = Annotated[str, Field(min_length=1, max_length=MAX_SMS_LENGTH)]


class MeetingTab(StrEnum):
    UPCOMING = "upcoming"
    UNCONFIRMED = "unconfirmed"
    CREATED = "created"
    PAST = "past"


class MeetingAction(StrEnum):
    RESPOND = "respond"
    ADD_TO_CALENDAR = "addToCalendar"
    VIEW_TALLY = "viewTally"
    RESEND = "resend"
    RETRY_SMS = "retrySms"
    RECORD_RESPONSE = "recordResponse"
    ADD_INVITEES = "addInvitees"
    AMEND = "amend"
    CANCEL = "cancel"


class ResendExclusionReason(StrEnum):
    LIMIT_REACHED = "limitReached"
    QUEUED = "queued"
    RECENTLY_SENT = "recentlySent"


class InviteeSelection(ApiModel):
    person_ids: list[UUID] = Field(default_factory=list, max_length=MAX_INVITEE_COUNT)
    department_ids: list[UUID] = Field(default_factory=list, max_length=500)


class MeetingFields(InviteeSelection):
    title: Annotated[str, Field(min_length=1, max_length=100)]
    start_at: InputInstant
    place: Place
    content: Annotated[str, Field(max_length=2000)] = ""
    sms_body: SmsBody | None = Field(default=None, description="Null generates it from the title, time and place.")


class SmsBodyUpdate(ApiModel):
    sms_body: SmsBody | None = Field(description="Null restores the generated body.")


class MeetingAmendment(ApiModel):
    start_at: InputInstant | None = None
    place: Place | None = None
    sms_body: SmsBody | None = Field(
        default=None, description="The body for later resends and added invitees. Null generates it."
    )


class InvitationResponse(ApiModel):
    """An invitee's response. `declineReason` and `substitute` apply only to a decline."""

    status: Literal[InvitationStatus.CONFIRMED, InvitationStatus.DECLINED]
    decline_reason: Annotated[str, Field(max_length=100)] = ""
    substitute: Annotated[str, Field(max_length=40)] = ""


class ResponsePrecondition(ApiModel):
    """The values that the invitee saw when they responded."""

    start_at: InputInstant
    place: Place
    response_id: UUID | None


class AppInvitationResponse(InvitationResponse):
    id: UUID | None = Field(default=None, description="Becomes the invitation's `responseId`.")
    precondition: ResponsePrecondition | None = None


class InvitationSummary(ApiModel):
    id: UUID
    meeting_id: UUID
    person_id: UUID
    status: InvitationStatus
    channel: ResponseChannel | None
    response_id: UUID | None
    decline_reason: str
    substitute: str
    needs_reconfirmation: bool


class InvitationDetail(InvitationSummary):
    """The `sms` fields describe the latest message. `replies` holds the SMS replies other than 1 and 2."""

    person: PersonSummary
    responded_at: datetime | None
    recorded_by_name: str | None
    needs_call: bool
    unanswered_call_at: datetime | None
    send_count: int
    last_sent_at: datetime | None
    sms_kind: SmsKind | None
    sms_status: SmsStatus | None
    sms_failure_reason: SmsFailureReason | None
    replies: list[str]


class MeetingHeader(ApiModel):
    id: UUID
    title: str
    start_at: datetime
    place: str
    state: MeetingState
    allowed_actions: list[MeetingAction]


class MeetingListItem(MeetingHeader):
    invitation: InvitationSummary | None = Field(description="The caller's own invitation.")
    unconfirmed_count: int | None = Field(description="Set for an officeAdmin while the meeting is open.")


class MeetingPage(Page[MeetingListItem]):
    pass


class MeetingDetail(MeetingHeader):
    content: str
    estimated_end_at: datetime
    created_by: UUID
    organizer: PersonSummary
    sent_at: datetime | None
    amended_at: datetime | None
    sms_text: str
    sms_body: str
    has_custom_sms_body: bool
    invitee_count: int
    invitation: InvitationSummary | None = Field(description="The caller's own invitation.")


class SmsPreview(ApiModel):
    sms_text: str
    character_count: int
    segment_count: int
    excess_character_count: int | None = Field(description="Removing this many characters saves a segment.")
    recipient_count: int
    unit_price: UnitPrice
    estimated_cost: Money


class ResendExclusion(ApiModel):
    person_id: UUID
    name: str
    reason: ResendExclusionReason


class ResendEstimate(ApiModel):
    recipient_count: int
    estimated_cost: Money
    exclusions: list[ResendExclusion]


class ResendResult(ApiModel):
    sent_person_ids: list[UUID]
    excluded_person_ids: list[UUID]
    exclusions: list[ResendExclusion]


class MeetingTally(ApiModel):
    """Each list is in rank order."""

    meeting: MeetingHeader
    unconfirmed_leaders: list[InvitationDetail]
    unconfirmed_staff: list[InvitationDetail]
    confirmed: list[InvitationDetail]
    declined: list[InvitationDetail]
    max_send_count: int
    resend_estimate: ResendEstimate
    is_sms_stalled: bool


class AttendanceReport(ApiModel):
    text: str


class InviteeGroupFields(ApiModel):
    name: Annotated[str, Field(min_length=1, max_length=30)]
    person_ids: list[UUID] = Field(min_length=1, max_length=MAX_INVITEE_COUNT)


class InviteeGroupResponse(ApiModel):
    id: UUID
    name: str
    person_ids: list[UUID] = Field(description="The active members.")
