from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from heshu.api.dependencies import CurrentPerson, DbSession, Now, OfficeAdmin
from heshu.api.responses import WorkbookResponse
from heshu.core.pagination import Cursor
from heshu.directory.schemas import PersonSummary
from heshu.meetings import amendments, cancellation, drafts, groups, queries, reports, resending, responses, sending
from heshu.meetings.invitations import get_invitation_detail
from heshu.meetings.invitees import list_invitees
from heshu.meetings.queries import build_meeting_detail, get_visible_meeting
from heshu.meetings.schemas import (
    AppInvitationResponse,
    AttendanceReport,
    InvitationDetail,
    InvitationResponse,
    InviteeGroupFields,
    InviteeGroupResponse,
    InviteeSelection,
    MeetingAmendment,
    MeetingDetail,
    MeetingFields,
    MeetingPage,
    MeetingTab,
    MeetingTally,
    ResendResult,
    SmsBodyUpdate,
    SmsPreview,
)
from heshu.meetings.tally import get_tally

router = APIRouter(tags=["meetings"])


@router.get("/meetings")
async def list_meetings(
    db_session: DbSession,
    actor: CurrentPerson,
    now: Now,
    tab: MeetingTab = MeetingTab.UPCOMING,
    cursor: Cursor | None = None,
) -> MeetingPage:
    return await queries.list_meetings(db_session, viewer=actor, tab=tab, cursor=cursor, now=now)


@router.post("/meetings", status_code=HTTPStatus.CREATED)
async def create_meeting(body: MeetingFields, db_session: DbSession, actor: OfficeAdmin, now: Now) -> MeetingDetail:
    meeting = await drafts.create_draft(db_session, fields=body, actor=actor, now=now)
    return await build_meeting_detail(db_session, meeting=meeting, viewer=actor, now=now)


@router.get("/meetings/{meeting_id}")
async def get_meeting(meeting_id: UUID, db_session: DbSession, actor: CurrentPerson, now: Now) -> MeetingDetail:
    meeting = await get_visible_meeting(db_session, meeting_id=meeting_id, viewer=actor)
    return await build_meeting_detail(db_session, meeting=meeting, viewer=actor, now=now)


@router.put("/meetings/{meeting_id}")
async def update_meeting(
    meeting_id: UUID, body: MeetingFields, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> MeetingDetail:
    meeting = await drafts.update_draft(db_session, meeting_id=meeting_id, fields=body, now=now)
    return await build_meeting_detail(db_session, meeting=meeting, viewer=actor, now=now)


@router.delete("/meetings/{meeting_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_meeting(meeting_id: UUID, db_session: DbSession, _actor: OfficeAdmin) -> None:
    await drafts.delete_draft(db_session, meeting_id)


@router.put("/meetings/{meeting_id}/sms-body")
async def set_meeting_sms_body(
    meeting_id: UUID, body: SmsBodyUpdate, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> MeetingDetail:
    meeting = await drafts.set_sms_body(db_session, meeting_id=meeting_id, sms_body=body.sms_body)
    return await build_meeting_detail(db_session, meeting=meeting, viewer=actor, now=now)


@router.get("/meetings/{meeting_id}/preview")
async def preview_meeting_notice(meeting_id: UUID, db_session: DbSession, _actor: OfficeAdmin) -> SmsPreview:
    return await sending.preview_notice(db_session, meeting_id)


@router.post("/meetings/{meeting_id}/send")
async def send_meeting(meeting_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now) -> MeetingDetail:
    meeting = await sending.send_meeting(db_session, meeting_id=meeting_id, actor=actor, now=now)
    return await build_meeting_detail(db_session, meeting=meeting, viewer=actor, now=now)


@router.post("/meetings/{meeting_id}/resend")
async def resend_meeting_notice(meeting_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now) -> ResendResult:
    return await resending.resend_notice(db_session, meeting_id=meeting_id, actor=actor, now=now)


@router.post("/meetings/{meeting_id}/amend/preview")
async def preview_meeting_amendment(
    meeting_id: UUID, body: MeetingAmendment, db_session: DbSession, _actor: OfficeAdmin, now: Now
) -> SmsPreview:
    return await amendments.preview_amendment(db_session, meeting_id=meeting_id, amendment=body, now=now)


@router.post("/meetings/{meeting_id}/amend")
async def amend_meeting(
    meeting_id: UUID, body: MeetingAmendment, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> MeetingDetail:
    meeting = await amendments.amend_meeting(db_session, meeting_id=meeting_id, amendment=body, actor=actor, now=now)
    return await build_meeting_detail(db_session, meeting=meeting, viewer=actor, now=now)


@router.get("/meetings/{meeting_id}/cancel/preview")
async def preview_meeting_cancellation(
    meeting_id: UUID, db_session: DbSession, _actor: OfficeAdmin, now: Now
) -> SmsPreview:
    return await cancellation.preview_cancellation(db_session, meeting_id=meeting_id, now=now)


@router.post("/meetings/{meeting_id}/cancel")
async def cancel_meeting(meeting_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now) -> MeetingDetail:
    meeting = await cancellation.cancel_meeting(db_session, meeting_id=meeting_id, actor=actor, now=now)
    return await build_meeting_detail(db_session, meeting=meeting, viewer=actor, now=now)


@router.get("/meetings/{meeting_id}/invitees")
async def list_meeting_invitees(meeting_id: UUID, db_session: DbSession, actor: CurrentPerson) -> list[PersonSummary]:
    meeting = await get_visible_meeting(db_session, meeting_id=meeting_id, viewer=actor)
    return [PersonSummary.model_validate(person) for person in await list_invitees(db_session, meeting.id)]


@router.post("/meetings/{meeting_id}/invitees/preview")
async def preview_added_invitees(
    meeting_id: UUID, body: InviteeSelection, db_session: DbSession, _actor: OfficeAdmin, now: Now
) -> SmsPreview:
    return await sending.preview_added_invitees(db_session, meeting_id=meeting_id, selection=body, now=now)


@router.post("/meetings/{meeting_id}/invitees")
async def add_meeting_invitees(
    meeting_id: UUID, body: InviteeSelection, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> MeetingDetail:
    meeting = await sending.add_invitees(db_session, meeting_id=meeting_id, selection=body, actor=actor, now=now)
    return await build_meeting_detail(db_session, meeting=meeting, viewer=actor, now=now)


@router.put("/meetings/{meeting_id}/response")
async def respond_to_meeting(
    meeting_id: UUID, body: AppInvitationResponse, db_session: DbSession, actor: CurrentPerson, now: Now
) -> InvitationDetail:
    invitation = await responses.record_app_response(
        db_session, meeting_id=meeting_id, response=body, actor=actor, now=now
    )
    return await get_invitation_detail(db_session, invitation.id)


@router.get("/meetings/{meeting_id}/tally")
async def get_meeting_tally(meeting_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now) -> MeetingTally:
    return await get_tally(db_session, meeting_id=meeting_id, viewer=actor, now=now)


@router.get("/meetings/{meeting_id}/tally/export", response_class=WorkbookResponse)
async def export_meeting_tally(
    meeting_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> WorkbookResponse:
    meeting = await get_visible_meeting(db_session, meeting_id=meeting_id, viewer=actor)
    workbook = await reports.export_tally(db_session, meeting=meeting, actor=actor, now=now)
    return WorkbookResponse(workbook, file_stem=f"参会统计-{meeting.title}")


@router.get("/meetings/{meeting_id}/tally/report")
async def get_attendance_report(meeting_id: UUID, db_session: DbSession, _actor: OfficeAdmin) -> AttendanceReport:
    return AttendanceReport(text=await reports.build_report_text(db_session, meeting_id))


@router.put("/invitations/{invitation_id}/response")
async def record_phone_response(
    invitation_id: UUID, body: InvitationResponse, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> InvitationDetail:
    await responses.record_phone_response(db_session, invitation_id=invitation_id, response=body, actor=actor, now=now)
    return await get_invitation_detail(db_session, invitation_id)


@router.post("/invitations/{invitation_id}/unanswered-call")
async def record_unanswered_call(
    invitation_id: UUID, db_session: DbSession, _actor: OfficeAdmin, now: Now
) -> InvitationDetail:
    await responses.record_unanswered_call(db_session, invitation_id=invitation_id, now=now)
    return await get_invitation_detail(db_session, invitation_id)


@router.post("/invitations/{invitation_id}/retry")
async def retry_invitation_sms(
    invitation_id: UUID, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> InvitationDetail:
    await resending.retry_sms(db_session, invitation_id=invitation_id, actor=actor, now=now)
    return await get_invitation_detail(db_session, invitation_id)


@router.get("/invitee-groups")
async def list_invitee_groups(db_session: DbSession, _actor: OfficeAdmin) -> list[InviteeGroupResponse]:
    return await groups.list_groups(db_session)


@router.put("/invitee-groups/{group_id}")
async def save_invitee_group(
    group_id: UUID, body: InviteeGroupFields, db_session: DbSession, _actor: OfficeAdmin
) -> InviteeGroupResponse:
    return InviteeGroupResponse.model_validate(await groups.save_group(db_session, group_id=group_id, fields=body))


@router.delete("/invitee-groups/{group_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_invitee_group(group_id: UUID, db_session: DbSession, _actor: OfficeAdmin) -> None:
    await groups.delete_group(db_session, group_id)
