"""What a meeting's state and start time allow. A meeting is open while it is sent and has not started."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_

from heshu.core.errors import ConflictError, InvalidInputError
from heshu.directory.models import Person, Role
from heshu.meetings.errors import MeetingErrorCode
from heshu.meetings.models import Meeting, MeetingState
from heshu.meetings.schemas import MeetingAction

OPEN_MEETING_ADMIN_ACTIONS = [
    MeetingAction.RESEND,
    MeetingAction.RECORD_RESPONSE,
    MeetingAction.ADD_INVITEES,
    MeetingAction.AMEND,
    MeetingAction.CANCEL,
]
ERROR_CODES_BY_UNEXPECTED_STATE = {
    MeetingState.DRAFT: MeetingErrorCode.MEETING_NOT_SENT,
    MeetingState.SENT: MeetingErrorCode.MEETING_ALREADY_SENT,
    MeetingState.CANCELLED: MeetingErrorCode.MEETING_CANCELLED,
}


def is_meeting_open(meeting: Meeting, now: datetime) -> bool:
    return meeting.state is MeetingState.SENT and meeting.start_at > now


def build_open_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    return and_(Meeting.state == MeetingState.SENT, Meeting.start_at > now)


def check_state(meeting: Meeting, expected_state: MeetingState) -> None:
    if meeting.state is not expected_state:
        raise ConflictError(
            ERROR_CODES_BY_UNEXPECTED_STATE[meeting.state],
            f"meeting_id={meeting.id} has state={meeting.state}, expected state={expected_state}",
        )


def check_not_started(meeting: Meeting, now: datetime) -> None:
    if meeting.start_at <= now:
        raise ConflictError(MeetingErrorCode.MEETING_STARTED, f"meeting_id={meeting.id} started at {meeting.start_at}")


def check_is_open(meeting: Meeting, now: datetime) -> None:
    check_state(meeting, MeetingState.SENT)
    check_not_started(meeting, now)


def validate_start_time(start_at: datetime, now: datetime) -> None:
    if start_at <= now:
        raise InvalidInputError(MeetingErrorCode.MEETING_TIME_IN_PAST, f"start_at={start_at} is not after now={now}")


def list_allowed_actions(meeting: Meeting, *, viewer: Person, is_invited: bool, now: datetime) -> list[MeetingAction]:
    is_open = is_meeting_open(meeting, now)
    actions = [MeetingAction.ADD_TO_CALENDAR] if is_open else []
    if is_open and is_invited:
        actions.append(MeetingAction.RESPOND)
    if Role.OFFICE_ADMIN not in viewer.roles or meeting.state is MeetingState.DRAFT:
        return actions
    actions.append(MeetingAction.VIEW_TALLY)
    if meeting.start_at > now:
        actions.append(MeetingAction.RETRY_SMS)
    if is_open:
        actions.extend(OPEN_MEETING_ADMIN_ACTIONS)
    return actions
