"""The interface that every SMS gateway implements."""

from collections.abc import Awaitable, Callable
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Protocol

from heshu.sms.schemas import InboundSms, SmsReport


class SmsGatewayError(Exception):
    def __init__(self, failure_code: str) -> None:
        """`failure_code` is stored and logged, so it must not quote a number or a text."""
        super().__init__(failure_code)
        self.failure_code = failure_code


class SmsRejectedError(SmsGatewayError):
    """The gateway rejected the message, and would reject it again."""


class SmsGatewayUnavailableError(SmsGatewayError):
    """The gateway accepted no part of the message, so a later attempt cannot duplicate it."""


class SmsWindowFullError(SmsGatewayError):
    """The message was not submitted, because earlier messages still fill the window."""


class SmsOutcomeUnknownError(SmsGatewayError):
    """The gateway may have accepted the message."""


@dataclass(frozen=True)
class SmsCallbacks:
    """Each callback returns after its argument is committed, and tolerates a repeated call."""

    record_reply: Callable[[InboundSms], Awaitable[None]]
    record_report: Callable[[SmsReport], Awaitable[None]]


class SmsGateway(Protocol):
    # Whether the phone receives the signature after the body. `send` always takes it in front.
    has_trailing_signature: bool

    def open_connection(self, callbacks: SmsCallbacks) -> AbstractAsyncContextManager[None]:
        """Hold the connection that `send` uses. Entering succeeds even while the gateway is unreachable."""
        ...

    async def send(self, phone: str, text: str) -> str:
        """Submit one message and return the gateway's id for it, or raise a subclass of `SmsGatewayError`.

        Calls are concurrent, and share one `SendWindow`.
        """
        ...
