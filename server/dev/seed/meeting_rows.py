"""Creation of a demo meeting's rows. They bypass the outbox, so that no SMS is left to send."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from dev.seed.context import SeedContext
from heshu.meetings.models import Invitation, InvitationStatus, Meeting, MeetingState, ResponseChannel
from heshu.meetings.sms_text import build_sms_preview
from heshu.sms.models import SmsFailureReason, SmsKind, SmsLog, SmsStatus

ORGANIZER_NAME = "林晓雯"


@dataclass(frozen=True)
class MeetingSeed:
    """Everyone in `names` has confirmed, unless they are listed as unconfirmed or declined."""

    title: str
    start_at: datetime
    place: str
    names: Sequence[str]
    content: str = ""
    state: MeetingState = MeetingState.SENT
    unconfirmed_names: Collection[str] = ()
    declined_names: Collection[str] = ()
    unreachable_names: Collection[str] = ()


async def add_meeting(context: SeedContext, seed: MeetingSeed) -> tuple[Meeting, dict[str, Invitation]]:
    """Return the meeting, and its invitations by the invitee's name."""
    meeting = Meeting(
        title=seed.title,
        start_at=seed.start_at,
        place=seed.place,
        content=seed.content,
        state=seed.state,
        created_by=context.people_by_name[ORGANIZER_NAME].id,
    )
    context.db_session.add(meeting)
    await context.db_session.flush()
    invitations = {
        name: Invitation(id=uuid4(), meeting_id=meeting.id, person_id=context.people_by_name[name].id)
        for name in seed.names
    }
    context.db_session.add_all(invitations.values())
    if seed.state is MeetingState.DRAFT:
        return meeting, invitations

    meeting.sent_at = min(seed.start_at - timedelta(hours=20), context.now - timedelta(hours=3))
    _set_responses(seed, invitations, meeting.sent_at)
    sms_logs = await add_sms_logs(context, meeting, invitations, SmsKind.MEETING_NOTICE, meeting.sent_at)
    for name in seed.unreachable_names:
        sms_logs[name].status = SmsStatus.FAILED
        sms_logs[name].failure_reason = SmsFailureReason.UNDELIVERED
    if seed.state is MeetingState.CANCELLED:
        await add_sms_logs(
            context, meeting, invitations, SmsKind.MEETING_CANCELLATION, meeting.sent_at + timedelta(hours=2)
        )
    return meeting, invitations


async def add_sms_logs(
    context: SeedContext, meeting: Meeting, invitations: Mapping[str, Invitation], kind: SmsKind, sent_at: datetime
) -> dict[str, SmsLog]:
    preview = await build_sms_preview(context.db_session, meeting=meeting, kind=kind)
    sms_logs = {
        name: SmsLog(
            kind=kind,
            phone=context.people_by_name[name].phone,
            text=preview.sms_text,
            person_id=invitation.person_id,
            meeting_id=meeting.id,
            invitation_id=invitation.id,
            segments=preview.segment_count,
            unit_price=preview.unit_price,
            status=SmsStatus.DELIVERED,
            created_at=sent_at,
            expires_at=meeting.start_at,
            sent_at=sent_at,
        )
        for name, invitation in invitations.items()
    }
    context.db_session.add_all(sms_logs.values())
    return sms_logs


def _set_responses(seed: MeetingSeed, invitations: Mapping[str, Invitation], sent_at: datetime) -> None:
    for index, (name, invitation) in enumerate(invitations.items(), start=1):
        if name not in seed.unconfirmed_names:
            invitation.status = InvitationStatus.DECLINED if name in seed.declined_names else InvitationStatus.CONFIRMED
            invitation.channel = ResponseChannel.SMS if index % 3 else ResponseChannel.APP
            invitation.response_id = uuid4()
            invitation.responded_at = sent_at + timedelta(minutes=index)
