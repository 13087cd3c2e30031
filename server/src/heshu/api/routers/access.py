from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import PlainTextResponse

from heshu.access import doors, events, export, grants, passes, scans, vguang
from heshu.access.schemas import (
    AccessEventCounts,
    AccessEventFilter,
    AccessEventPage,
    AccessEventPageQuery,
    AccessGrantBatchResponse,
    AccessGrantBatchUpdate,
    AccessGrantResponse,
    AccessGrantUpdate,
    AccessPassResponse,
    DoorFields,
    DoorOverview,
    DoorResponse,
    DoorWithReaderKey,
    ScanRequest,
    ScanResponse,
)
from heshu.api.dependencies import (
    AffairsManager,
    BearerCredentials,
    CurrentAuthSession,
    DbSession,
    Now,
    ProcessSettings,
    get_app_context,
)
from heshu.api.responses import WorkbookResponse
from heshu.core.clock import get_local_date
from heshu.core.errors import AuthenticationError, CommonErrorCode
from heshu.directory.queries import get_person

router = APIRouter(tags=["access"])


async def get_reader_key(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise AuthenticationError(CommonErrorCode.UNAUTHENTICATED, "Authorization header has no reader key")
    return credentials.credentials


ReaderKey = Annotated[str, Depends(get_reader_key)]
EventFilter = Annotated[AccessEventFilter, Query()]


@router.get("/doors")
async def list_doors(db_session: DbSession, _actor: AffairsManager) -> list[DoorOverview]:
    return await doors.list_doors(db_session)


@router.post("/doors", status_code=HTTPStatus.CREATED)
async def create_door(body: DoorFields, db_session: DbSession, actor: AffairsManager, now: Now) -> DoorWithReaderKey:
    return await doors.create_door(db_session, name=body.name, actor=actor, now=now)


@router.patch("/doors/{door_id}")
async def rename_door(
    door_id: UUID, body: DoorFields, db_session: DbSession, actor: AffairsManager, now: Now
) -> DoorResponse:
    door = await doors.rename_door(db_session, door_id=door_id, name=body.name, actor=actor, now=now)
    return DoorResponse.model_validate(door)


@router.post("/doors/{door_id}/rotate-key")
async def rotate_reader_key(door_id: UUID, db_session: DbSession, actor: AffairsManager, now: Now) -> DoorWithReaderKey:
    return await doors.rotate_reader_key(db_session, door_id=door_id, actor=actor, now=now)


@router.get("/doors/{door_id}/grants")
async def list_granted_person_ids(door_id: UUID, db_session: DbSession, _actor: AffairsManager) -> list[UUID]:
    return await grants.list_granted_person_ids(db_session, door_id)


@router.patch("/doors/{door_id}/grants")
async def set_access_grants(
    door_id: UUID, body: AccessGrantBatchUpdate, db_session: DbSession, actor: AffairsManager, now: Now
) -> AccessGrantBatchResponse:
    changed_count = await grants.set_grants(
        db_session, door_id=door_id, person_ids=body.person_ids, active=body.active, actor=actor, now=now
    )
    return AccessGrantBatchResponse(changed_count=changed_count)


@router.put("/doors/{door_id}/grants/{person_id}")
async def set_access_grant(
    door_id: UUID, person_id: UUID, body: AccessGrantUpdate, db_session: DbSession, actor: AffairsManager, now: Now
) -> AccessGrantResponse:
    person = await get_person(db_session, person_id)
    await grants.set_grants(
        db_session, door_id=door_id, person_ids=[person.id], active=body.active, actor=actor, now=now
    )
    return AccessGrantResponse(person_id=person.id, door_id=door_id, active=body.active)


@router.get("/access/pass")
async def get_access_pass(
    db_session: DbSession, auth_session: CurrentAuthSession, settings: ProcessSettings, now: Now
) -> AccessPassResponse:
    return await passes.get_access_pass(db_session, auth_session=auth_session, secret_key=settings.secret_key, now=now)


@router.post("/access/validate")
async def validate_scan(
    body: ScanRequest, reader_key: ReaderKey, db_session: DbSession, settings: ProcessSettings, now: Now
) -> ScanResponse:
    """Decide on a scanned code. The bearer token is the door's reader key."""
    event = await scans.validate_scan(
        db_session, reader_key=reader_key, token_text=body.token, secret_key=settings.secret_key, now=now
    )
    return ScanResponse.model_validate(event)


@router.post("/access/readers/{reader_key}", response_class=PlainTextResponse)
async def handle_reader_message(reader_key: str, request: Request) -> str:
    """Serve a reader that speaks Vguang's protocol. `code=0000` opens the door; any failure returns `code=9999`."""
    body = await request.body()
    return await vguang.handle_reader_message(get_app_context(request), reader_key=reader_key, body=body)


@router.get("/access/events")
async def list_access_events(
    query: Annotated[AccessEventPageQuery, Query()], db_session: DbSession, _actor: AffairsManager
) -> AccessEventPage:
    return await events.list_access_events(db_session, query)


@router.get("/access/events/counts")
async def count_access_events(
    event_filter: EventFilter, db_session: DbSession, _actor: AffairsManager
) -> AccessEventCounts:
    return await events.count_access_events(db_session, event_filter)


@router.get("/access/events/export", response_class=WorkbookResponse)
async def export_access_events(
    event_filter: EventFilter, db_session: DbSession, actor: AffairsManager, now: Now
) -> WorkbookResponse:
    content = await export.export_access_events(db_session, event_filter=event_filter, actor=actor, now=now)
    return WorkbookResponse(content, file_stem=f"通行记录 {get_local_date(now)}导出")
