"""The counterparts of the webhooks, for a gateway that receives replies and reports over its own connection."""

from functools import partial

from heshu.core.context import AppContext
from heshu.meetings.replies import record_sms_reply
from heshu.sms.gateway import SmsCallbacks
from heshu.sms.reports import record_sms_report
from heshu.sms.schemas import InboundSms, SmsReport
from heshu.sms.transactions import commit_with_retry


def create_sms_callbacks(context: AppContext) -> SmsCallbacks:
    async def record_reply(reply: InboundSms) -> None:
        now = context.clock.get_time()
        await commit_with_retry(
            context, partial(record_sms_reply, phone=reply.sender, body=reply.body, message_id=reply.id, now=now)
        )

    async def record_report(report: SmsReport) -> None:
        await commit_with_retry(context, partial(record_sms_report, report=report, now=context.clock.get_time()))

    return SmsCallbacks(record_reply=record_reply, record_report=record_report)
