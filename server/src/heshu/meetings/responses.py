"""Responses that an invitee gives in the app, or by phone to an administrator."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import get_entity, lock_entity
from heshu.core.errors import ConflictError
from heshu.directory.models import Person
from heshu.meetings.errors import MeetingErrorCode
from heshu.meetings.models import Invitation, InvitationStatus, Meeting, ResponseChannel
from heshu.meetings.queries import get_own_invitation
from heshu.meetings.schemas import AppInvitationResponse, InvitationResponse, ResponsePrecondition
from heshu.meetings.states import check_is_open, is_meeting_open
from heshu.notifications.recording import resolve_notifications


async def store_response(
    db_session: AsyncSession,
    *,
    invitation: Invitation,
    response: InvitationResponse,
    channel: ResponseChannel,
    now: datetime,
) -> None:
    """Replace the invitation's response and clear its follow-up marks. The caller holds the meeting's lock."""
    invitation.status, invitation.decline_reason, invitation.substitute = _get_stored_values(response)
    invitation.channel = channel
    invitation.response_id = uuid4()
    invitation.responded_at = now
    invitation.recorded_by_name = None
    invitation.needs_reconfirmation = False
    invitation.needs_call = False
    invitation.unanswered_call_at = None
    await resolve_notifications(
        db_session, subject_id=invitation.meeting_id, person_ids=[invitation.person_id], now=now
    )


async def record_app_response(
    db_session: AsyncSession, *, meeting_id: UUID, response: AppInvitationResponse, actor: Person, now: datetime
) -> Invitation:
    meeting = await lock_entity(db_session, Meeting, meeting_id)
    invitation = await get_own_invitation(db_session, meeting=meeting, person=actor)
    if _is_repetition(response, invitation=invitation, meeting=meeting, now=now):
        return invitation
    check_is_open(meeting, now)
    precondition = response.precondition
    if precondition:
        _check_precondition(precondition, invitation=invitation, meeting=meeting)

    await store_response(db_session, invitation=invitation, response=response, channel=ResponseChannel.APP, now=now)
    invitation.response_id = response.id or invitation.response_id
    invitation.needs_reconfirmation = precondition is not None and precondition.place != meeting.place
    return invitation


async def record_phone_response(
    db_session: AsyncSession, *, invitation_id: UUID, response: InvitationResponse, actor: Person, now: datetime
) -> None:
    invitation = await _lock_open_invitation(db_session, invitation_id, now)
    await store_response(db_session, invitation=invitation, response=response, channel=ResponseChannel.PHONE, now=now)
    invitation.recorded_by_name = actor.name


async def record_unanswered_call(db_session: AsyncSession, *, invitation_id: UUID, now: datetime) -> None:
    invitation = await _lock_open_invitation(db_session, invitation_id, now)
    invitation.unanswered_call_at = now


def _get_stored_values(response: InvitationResponse) -> tuple[InvitationStatus, str, str]:
    """Return the status, the decline reason and the substitute."""
    if response.status is InvitationStatus.CONFIRMED:
        return response.status, "", ""
    return response.status, response.decline_reason, response.substitute


def _is_repetition(response: AppInvitationResponse, *, invitation: Invitation, meeting: Meeting, now: datetime) -> bool:
    if _get_stored_values(response) != (invitation.status, invitation.decline_reason, invitation.substitute):
        return False
    if response.id == invitation.response_id or not is_meeting_open(meeting, now):
        return True
    if response.precondition:
        # An invitee who saw the stored response and gives it again reconfirms it.
        return response.precondition.response_id != invitation.response_id
    return invitation.channel is ResponseChannel.APP and not invitation.needs_reconfirmation


def _check_precondition(precondition: ResponsePrecondition, *, invitation: Invitation, meeting: Meeting) -> None:
    """Reject a delayed response by comparing what the invitee saw, so that the phone's clock is irrelevant."""
    if precondition.start_at != meeting.start_at:
        raise ConflictError(
            MeetingErrorCode.MEETING_TIME_CHANGED,
            f"precondition start_at={precondition.start_at} differs from start_at={meeting.start_at}",
        )
    if invitation.response_id not in {None, precondition.response_id}:
        raise ConflictError(
            MeetingErrorCode.NEWER_RESPONSE_EXISTS,
            f"precondition response_id={precondition.response_id} differs from response_id={invitation.response_id}",
        )


async def _lock_open_invitation(db_session: AsyncSession, invitation_id: UUID, now: datetime) -> Invitation:
    meeting_id = (await get_entity(db_session, Invitation, invitation_id)).meeting_id
    check_is_open(await lock_entity(db_session, Meeting, meeting_id), now)
    return await lock_entity(db_session, Invitation, invitation_id)
