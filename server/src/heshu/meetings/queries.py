"""Reading of meetings. An officeAdmin sees all of them, and others see those that were sent to them."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, with_expression

from heshu.core.database import NOW_PARAMETER, build_enum_literal, get_entity
from heshu.core.errors import NotFoundError
from heshu.core.pagination import PagedQuery
from heshu.directory.models import Person, Role
from heshu.directory.queries import get_person
from heshu.meetings.invitations import find_invitation
from heshu.meetings.invitees import count_invitees, select_invitee_count
from heshu.meetings.models import ESTIMATED_DURATION, Invitation, InvitationStatus, Meeting, MeetingState
from heshu.meetings.schemas import MeetingDetail, MeetingHeader, MeetingListItem, MeetingPage, MeetingTab
from heshu.meetings.sms_text import build_sms_preview, get_editable_body
from heshu.meetings.states import build_open_condition, list_allowed_actions

# Rendered inline, because the best join order depends on how many invitations the viewer has.
_VIEWER_ID = bindparam("viewer_id", type_=Uuid, literal_execute=True)
# Meetings with `own_invitation` loaded from an outer join to the Invitation of the bind parameter `viewer_id`.
VIEWER_MEETINGS = (
    select(Meeting)
    .outerjoin(Meeting.own_invitation.and_(Invitation.person_id == _VIEWER_ID, ~Invitation.is_released))
    .options(contains_eager(Meeting.own_invitation))
)
UNCONFIRMED_COUNT = (
    select_invitee_count()
    .where(Invitation.meeting_id == Meeting.id, Invitation.status == build_enum_literal(InvitationStatus.UNCONFIRMED))
    .correlate(Meeting)
    .scalar_subquery()
)


async def get_own_invitation(db_session: AsyncSession, *, meeting: Meeting, person: Person) -> Invitation:
    invitation = await find_invitation(db_session, meeting_id=meeting.id, person_id=person.id)
    if invitation is None or meeting.state is MeetingState.DRAFT:
        raise NotFoundError(f"meeting_id={meeting.id} was not sent to person_id={person.id}")
    return invitation


async def get_visible_meeting(db_session: AsyncSession, *, meeting_id: UUID, viewer: Person) -> Meeting:
    meeting = await get_entity(db_session, Meeting, meeting_id)
    if Role.OFFICE_ADMIN not in viewer.roles:
        await get_own_invitation(db_session, meeting=meeting, person=viewer)
    return meeting


def build_meeting_header(
    meeting: Meeting, *, viewer: Person, invitation: Invitation | None, now: datetime
) -> MeetingHeader:
    return MeetingHeader(
        id=meeting.id,
        title=meeting.title,
        start_at=meeting.start_at,
        place=meeting.place,
        state=meeting.state,
        allowed_actions=list_allowed_actions(meeting, viewer=viewer, is_invited=invitation is not None, now=now),
    )


def build_list_item(meeting: Meeting, *, viewer: Person, now: datetime) -> MeetingListItem:
    header = build_meeting_header(meeting, viewer=viewer, invitation=meeting.own_invitation, now=now)
    return MeetingListItem(
        **dict(header), invitation=meeting.own_invitation, unconfirmed_count=meeting.unconfirmed_count
    )


async def build_meeting_detail(
    db_session: AsyncSession, *, meeting: Meeting, viewer: Person, now: datetime
) -> MeetingDetail:
    invitation = await find_invitation(db_session, meeting_id=meeting.id, person_id=viewer.id)
    return MeetingDetail(
        **dict(build_meeting_header(meeting, viewer=viewer, invitation=invitation, now=now)),
        content=meeting.content,
        estimated_end_at=meeting.estimated_end_at,
        created_by=meeting.created_by,
        organizer=await get_person(db_session, meeting.created_by),
        sent_at=meeting.sent_at,
        amended_at=meeting.amended_at,
        sms_text=(await build_sms_preview(db_session, meeting=meeting)).sms_text,
        sms_body=get_editable_body(meeting),
        has_custom_sms_body=meeting.custom_sms_body is not None,
        invitee_count=await count_invitees(db_session, meeting.id),
        invitation=invitation,
    )


async def list_meetings(
    db_session: AsyncSession, *, viewer: Person, tab: MeetingTab, cursor: str | None, now: datetime
) -> MeetingPage:
    query = _build_list_query(tab, is_admin=Role.OFFICE_ADMIN in viewer.roles)
    parameters = {"viewer_id": viewer.id, "now": now}
    rows, next_cursor = await query.fetch_page(db_session, cursor=cursor, parameters=parameters)
    items = [build_list_item(row["Meeting"], viewer=viewer, now=now) for row in rows]
    return MeetingPage(items=items, next_cursor=next_cursor)


@cache
def _build_list_query(tab: MeetingTab, *, is_admin: bool) -> PagedQuery:
    statement = VIEWER_MEETINGS.where(_build_tab_condition(tab))
    if is_admin:
        unconfirmed_count = case((build_open_condition(NOW_PARAMETER), UNCONFIRMED_COUNT))
        statement = statement.options(with_expression(Meeting.unconfirmed_count, unconfirmed_count))
    else:
        statement = statement.where(Invitation.id.is_not(None), Meeting.state != MeetingState.DRAFT)
    return PagedQuery(
        statement, sort_columns=[Meeting.start_at, Meeting.id], descending=tab in {MeetingTab.CREATED, MeetingTab.PAST}
    )


def _build_tab_condition(tab: MeetingTab) -> ColumnElement[bool]:
    match tab:
        case MeetingTab.UPCOMING:
            return and_(Meeting.state != MeetingState.DRAFT, Meeting.start_at > NOW_PARAMETER - ESTIMATED_DURATION)
        case MeetingTab.UNCONFIRMED:
            return and_(build_open_condition(NOW_PARAMETER), Invitation.status == InvitationStatus.UNCONFIRMED)
        case MeetingTab.CREATED:
            return Meeting.created_by == _VIEWER_ID
        case MeetingTab.PAST:
            return and_(Meeting.state != MeetingState.DRAFT, Meeting.start_at <= NOW_PARAMETER - ESTIMATED_DURATION)
