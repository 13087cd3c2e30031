"""Reading of invitations with their people, SMS history and replies, in one statement."""

from uuid import UUID

from sqlalchemy import bindparam, func, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import build_enum_literal, fetch_all, get_schema_columns
from heshu.core.errors import NotFoundError
from heshu.directory.models import Person
from heshu.directory.queries import RANK_ORDER, bundle_person_summary
from heshu.meetings.models import Invitation, SmsReply
from heshu.meetings.schemas import InvitationDetail
from heshu.sms.models import SmsKind, SmsLog, SmsStatus

_IS_NOT_FAILED = SmsLog.status != build_enum_literal(SmsStatus.FAILED)
# The window aggregates cover all of the invitation's messages, so that one index scan also yields the totals.
_LATEST_SMS = (
    select(
        SmsLog.kind,
        SmsLog.status,
        SmsLog.failure_reason,
        func.count().filter(_IS_NOT_FAILED, SmsLog.kind == SmsKind.MEETING_NOTICE).over().label("send_count"),
        func.max(func.coalesce(SmsLog.sent_at, SmsLog.created_at)).filter(_IS_NOT_FAILED).over().label("last_sent_at"),
    )
    .where(SmsLog.invitation_id == Invitation.id)
    .order_by(SmsLog.created_at.desc())
    .limit(literal_column("1"))
    .lateral()
)
_UNRECOGNIZED_REPLIES = (
    select(SmsReply.body)
    .where(SmsReply.invitation_id == Invitation.id, ~SmsReply.is_recognized, SmsReply.body != "")
    .order_by(SmsReply.received_at)
    .scalar_subquery()
)
_INVITATION_DETAILS = (
    select(
        *get_schema_columns(Invitation, InvitationDetail),
        bundle_person_summary("person"),
        _LATEST_SMS.c.kind.label("sms_kind"),
        _LATEST_SMS.c.status.label("sms_status"),
        _LATEST_SMS.c.failure_reason.label("sms_failure_reason"),
        _LATEST_SMS.c.last_sent_at,
        func.coalesce(_LATEST_SMS.c.send_count, 0).label("send_count"),
        func.array(_UNRECOGNIZED_REPLIES).label("replies"),
    )
    .select_from(Invitation)
    .join(Person)
    .outerjoin(Person.department)
    .outerjoin(_LATEST_SMS, true())
    .where(~Invitation.is_released)
    .order_by(*RANK_ORDER)
)
_DETAILS_BY_MEETING_ID = _INVITATION_DETAILS.where(Invitation.meeting_id == bindparam("meeting_id"))


async def list_invitation_details(db_session: AsyncSession, meeting_id: UUID) -> list[InvitationDetail]:
    """Return a meeting's invitations in rank order."""
    return await fetch_all(db_session, InvitationDetail, _DETAILS_BY_MEETING_ID, {"meeting_id": meeting_id})


async def get_invitation_detail(db_session: AsyncSession, invitation_id: UUID) -> InvitationDetail:
    result = await db_session.execute(_INVITATION_DETAILS.where(Invitation.id == invitation_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"invitation_id={invitation_id} does not exist or is released")
    return InvitationDetail.model_validate(row)


async def find_invitation(db_session: AsyncSession, *, meeting_id: UUID, person_id: UUID) -> Invitation | None:
    statement = select(Invitation).filter_by(meeting_id=meeting_id, person_id=person_id, is_released=False)
    return await db_session.scalar(statement)
