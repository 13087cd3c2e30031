"""The `/dev` routes, which control the fake gateway and the clock, and run the operator's purge."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response
from httpx import ASGITransport, AsyncClient
from pydantic import Field

from dev.clock import AdjustableClock
from dev.fake_sms_gateway import FakeSmsGateway, RecordedSms
from heshu.api.dependencies import DbSession, Now, ProcessSettings
from heshu.core.schemas import ApiModel
from heshu.documents import withdrawal

MAX_CLOCK_ADVANCE = timedelta(days=36500)


class SmsBehavior(ApiModel):
    failing_phones: set[str] = Field(default_factory=set)
    delay_seconds: float = Field(default=0, ge=0)
    is_unreachable: bool = False


class ClockAdvance(ApiModel):
    seconds: float = Field(ge=0, le=MAX_CLOCK_ADVANCE.total_seconds())


def create_dev_router(sms_gateway: FakeSmsGateway, clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/sms/messages")
    async def list_sms_messages() -> list[RecordedSms]:
        return sms_gateway.messages

    @router.post("/sms/replies")
    async def inject_sms_reply(body: dict[str, Any], request: Request, settings: ProcessSettings) -> Response:
        headers = {"Authorization": f"Bearer {settings.sms_webhook_secret.get_secret_value()}"}
        async with AsyncClient(transport=ASGITransport(request.app), base_url="http://localhost") as client:
            response = await client.post("/sms/inbound", json=body, headers=headers)
        return Response(response.content, response.status_code, media_type="application/json")

    @router.put("/sms/behavior")
    async def set_sms_behavior(body: SmsBehavior) -> SmsBehavior:
        sms_gateway.failing_phones = body.failing_phones
        sms_gateway.delay_seconds = body.delay_seconds
        sms_gateway.is_unreachable = body.is_unreachable
        return body

    @router.post("/clock/advance")
    async def advance_clock(body: ClockAdvance) -> dict[str, datetime]:
        clock.advance_time(timedelta(seconds=body.seconds))
        return {"now": clock.get_time()}

    @router.post("/documents/{document_id}/purge")
    async def purge_document(document_id: UUID, db_session: DbSession, settings: ProcessSettings, now: Now) -> None:
        await withdrawal.purge_document(
            db_session, document_id=document_id, files_directory=settings.files_directory, now=now
        )

    return router
