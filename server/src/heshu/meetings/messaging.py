"""The SMS, notifications and audit event that accompany an action on a meeting."""

from collections.abc import Mapping, Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.core.schemas import format_money
from heshu.directory.models import Person
from heshu.meetings.models import Meeting
from heshu.meetings.schemas import InvitationDetail
from heshu.meetings.sms_text import build_sms_preview, compose_message
from heshu.notifications.models import NotificationKind
from heshu.notifications.recording import create_notification, resolve_notifications
from heshu.sms.models import SmsKind, SmsLog
from heshu.sms.outbox import SmsRecipient, delete_queued_sms, enqueue_sms


async def enqueue_meeting_sms(
    db_session: AsyncSession,
    *,
    meeting: Meeting,
    invitations: Sequence[InvitationDetail],
    audit_action: AuditAction,
    actor: Person,
    now: datetime,
    kind: SmsKind = SmsKind.MEETING_NOTICE,
    before: Mapping[str, object] | None = None,
    after: Mapping[str, object] | None = None,
) -> None:
    """Queue one SMS for each invitation, and audit its cost along with the changed values in `before` and `after`."""
    recipients = [
        SmsRecipient(phone=invitation.person.phone, person_id=invitation.person_id, invitation_id=invitation.id)
        for invitation in invitations
        if invitation.person.phone
    ]
    await enqueue_sms(
        db_session,
        kind=kind,
        body=compose_message(meeting, kind),
        recipients=recipients,
        expires_at=meeting.start_at,
        now=now,
        meeting_id=meeting.id,
    )
    preview = await build_sms_preview(db_session, meeting=meeting, kind=kind, recipient_count=len(recipients))
    record_audit_event(
        db_session,
        action=audit_action,
        actor=actor,
        now=now,
        subject_id=meeting.id,
        subject_name=meeting.title,
        before=before,
        after={
            **(after or {}),
            "recipientCount": preview.recipient_count,
            "estimatedCost": format_money(preview.estimated_cost),
        },
    )


def notify_invitees(
    db_session: AsyncSession,
    *,
    meeting: Meeting,
    invitations: Sequence[InvitationDetail],
    kind: NotificationKind,
    now: datetime,
) -> None:
    for invitation in invitations:
        create_notification(
            db_session,
            person_id=invitation.person_id,
            kind=kind,
            subject_id=meeting.id,
            subject_title=meeting.title,
            now=now,
        )


async def discard_outdated_messages(db_session: AsyncSession, *, meeting: Meeting, now: datetime) -> None:
    """Drop the queued SMS and resolve the notifications that an amendment or a cancellation supersedes."""
    await delete_queued_sms(db_session, SmsLog.meeting_id == meeting.id)
    await resolve_notifications(db_session, subject_id=meeting.id, now=now)
