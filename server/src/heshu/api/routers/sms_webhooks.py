import secrets
from http import HTTPStatus

from fastapi import APIRouter, Depends

from heshu.api.dependencies import BearerCredentials, DbSession, Now, ProcessSettings
from heshu.core.errors import AuthenticationError, CommonErrorCode
from heshu.meetings.replies import record_sms_reply
from heshu.sms.reports import record_sms_report
from heshu.sms.schemas import InboundSms, SmsReport


async def check_webhook_secret(credentials: BearerCredentials, settings: ProcessSettings) -> None:
    expected_secret = settings.sms_webhook_secret.get_secret_value().encode()
    if credentials is None or not secrets.compare_digest(credentials.credentials.encode(), expected_secret):
        raise AuthenticationError(CommonErrorCode.UNAUTHENTICATED, "bearer token is not SMS_WEBHOOK_SECRET")


router = APIRouter(tags=["sms_webhooks"], dependencies=[Depends(check_webhook_secret)])


@router.post("/sms/inbound", status_code=HTTPStatus.NO_CONTENT)
async def receive_sms_reply(body: InboundSms, db_session: DbSession, now: Now) -> None:
    await record_sms_reply(db_session, phone=body.sender, body=body.body, message_id=body.id, now=now)


@router.post("/sms/status", status_code=HTTPStatus.NO_CONTENT)
async def receive_sms_report(body: SmsReport, db_session: DbSession, now: Now) -> None:
    await record_sms_report(db_session, report=body, now=now)
