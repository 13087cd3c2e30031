"""The HTTP protocol of Vguang and compatible readers. See docs/door-readers.md."""

from heshu.access.models import AccessResult
from heshu.access.scans import record_heartbeat, validate_scan
from heshu.core.context import AppContext
from heshu.core.logging import log_exception

HEARTBEAT_CONTENT = "www.vguang.cn"
OPEN_RESPONSE = "code=0000"
# The codes 0001 to 0008 also fire the relay.
DENY_RESPONSE = "code=9999"


async def handle_reader_message(context: AppContext, *, reader_key: str, body: bytes) -> str:
    """Return the reader's response text.

    This runs its own transaction, so that every failure, a failed commit included, becomes a denial.
    """
    content = _parse_content(body)
    now = context.clock.get_time()
    try:
        async with context.db_session_factory.begin() as db_session:
            if content == HEARTBEAT_CONTENT:
                await record_heartbeat(db_session, reader_key=reader_key, now=now)
                return DENY_RESPONSE
            event = await validate_scan(
                db_session, reader_key=reader_key, token_text=content, secret_key=context.settings.secret_key, now=now
            )
    except Exception as error:
        log_exception("reader_message_failed", error)
        return DENY_RESPONSE
    return OPEN_RESPONSE if event.result is AccessResult.ALLOWED else DENY_RESPONSE


def _parse_content(body: bytes) -> str:
    """Return the scanned text of `vgdecoderesult=<content>&&devicenumber=<n>&&otherparams=`, which is not escaped."""
    first_field, _, _ = body.decode(errors="replace").partition("&&devicenumber=")
    return first_field.strip().removeprefix("vgdecoderesult=").strip()
