import time
from http import HTTPStatus

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class RequestLogMiddleware:
    """Log each request by its route template. A path or query can hold a reader key or a search for a name."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        started_at = time.perf_counter()
        # The response to an unhandled exception is sent outside this middleware.
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            structlog.get_logger().info(
                "request",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000),
            )
