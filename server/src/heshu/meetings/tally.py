"""A meeting's invitations, grouped by response."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import get_entity
from heshu.directory.models import Person
from heshu.meetings.invitations import list_invitation_details
from heshu.meetings.models import InvitationStatus, Meeting
from heshu.meetings.queries import build_meeting_header
from heshu.meetings.resending import MAX_SEND_COUNT, plan_resend
from heshu.meetings.schemas import MeetingTally, ResendEstimate
from heshu.meetings.sms_text import build_sms_preview
from heshu.sms.models import SmsStatus
from heshu.sms.summary import is_sms_stalled


async def get_tally(db_session: AsyncSession, *, meeting_id: UUID, viewer: Person, now: datetime) -> MeetingTally:
    meeting = await get_entity(db_session, Meeting, meeting_id)
    invitations = await list_invitation_details(db_session, meeting_id)
    unconfirmed = [invitation for invitation in invitations if invitation.status is InvitationStatus.UNCONFIRMED]
    resend_recipients, exclusions = plan_resend(unconfirmed, now)
    preview = await build_sms_preview(db_session, meeting=meeting, recipient_count=len(resend_recipients))
    has_queued_sms = any(invitation.sms_status is SmsStatus.QUEUED for invitation in invitations)
    return MeetingTally(
        meeting=build_meeting_header(meeting, viewer=viewer, invitation=None, now=now),
        unconfirmed_leaders=[invitation for invitation in unconfirmed if invitation.person.is_leader],
        unconfirmed_staff=[invitation for invitation in unconfirmed if not invitation.person.is_leader],
        confirmed=[invitation for invitation in invitations if invitation.status is InvitationStatus.CONFIRMED],
        declined=[invitation for invitation in invitations if invitation.status is InvitationStatus.DECLINED],
        max_send_count=MAX_SEND_COUNT,
        resend_estimate=ResendEstimate(
            recipient_count=preview.recipient_count, estimated_cost=preview.estimated_cost, exclusions=exclusions
        ),
        is_sms_stalled=has_queued_sms and await is_sms_stalled(db_session, now=now),
    )
