"""Resending of the notice to unconfirmed invitees, and retrying of a failed SMS."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.directory.models import Person
from heshu.meetings.invitations import get_invitation_detail, list_invitation_details
from heshu.meetings.invitees import lock_meeting_with_invitees
from heshu.meetings.messaging import enqueue_meeting_sms
from heshu.meetings.models import InvitationStatus, MeetingState
from heshu.meetings.schemas import InvitationDetail, ResendExclusion, ResendExclusionReason, ResendResult
from heshu.meetings.states import check_is_open, check_not_started
from heshu.sms.models import SmsKind, SmsStatus

MAX_SEND_COUNT = 3
MIN_RESEND_INTERVAL = timedelta(minutes=1)


def plan_resend(
    invitations: Sequence[InvitationDetail], now: datetime
) -> tuple[list[InvitationDetail], list[ResendExclusion]]:
    """Divide the unconfirmed invitations into those that a resend reaches and those that it excludes."""
    recipients = []
    exclusions = []
    for invitation in invitations:
        if invitation.status is not InvitationStatus.UNCONFIRMED:
            continue
        if reason := _get_exclusion_reason(invitation, now):
            exclusions.append(
                ResendExclusion(person_id=invitation.person_id, name=invitation.person.name, reason=reason)
            )
        else:
            recipients.append(invitation)
    return recipients, exclusions


async def resend_notice(db_session: AsyncSession, *, meeting_id: UUID, actor: Person, now: datetime) -> ResendResult:
    meeting = await lock_meeting_with_invitees(db_session, meeting_id)
    check_is_open(meeting, now)
    recipients, exclusions = plan_resend(await list_invitation_details(db_session, meeting_id), now)
    if recipients:
        await enqueue_meeting_sms(
            db_session,
            meeting=meeting,
            invitations=recipients,
            audit_action=AuditAction.MEETING_RESENT,
            actor=actor,
            now=now,
        )
    return ResendResult(
        sent_person_ids=[invitation.person_id for invitation in recipients],
        excluded_person_ids=[exclusion.person_id for exclusion in exclusions],
        exclusions=exclusions,
    )


async def retry_sms(db_session: AsyncSession, *, invitation_id: UUID, actor: Person, now: datetime) -> None:
    """Queue the invitation's latest SMS again if it failed. A repeated request finds it queued and does nothing."""
    meeting_id = (await get_invitation_detail(db_session, invitation_id)).meeting_id
    meeting = await lock_meeting_with_invitees(db_session, meeting_id)
    # The status that was read before the lock may be outdated.
    invitation = await get_invitation_detail(db_session, invitation_id)
    if invitation.sms_kind is None or invitation.sms_status is not SmsStatus.FAILED:
        return
    check_not_started(meeting, now)
    await enqueue_meeting_sms(
        db_session,
        meeting=meeting,
        invitations=[invitation],
        kind=SmsKind.MEETING_CANCELLATION if meeting.state is MeetingState.CANCELLED else invitation.sms_kind,
        audit_action=AuditAction.MEETING_RESENT,
        actor=actor,
        now=now,
    )


def _get_exclusion_reason(invitation: InvitationDetail, now: datetime) -> ResendExclusionReason | None:
    if invitation.send_count >= MAX_SEND_COUNT:
        return ResendExclusionReason.LIMIT_REACHED
    if invitation.sms_status is SmsStatus.QUEUED:
        return ResendExclusionReason.QUEUED
    if invitation.last_sent_at and now - invitation.last_sent_at < MIN_RESEND_INTERVAL:
        return ResendExclusionReason.RECENTLY_SENT
    return None
