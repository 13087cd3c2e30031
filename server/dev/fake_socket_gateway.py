"""The base of the fake gateways that the production adapters reach over a loopback socket."""

import asyncio
from abc import ABC, abstractmethod
from contextlib import suppress
from enum import Enum, auto
from typing import Self

from dev.fake_sms_gateway import RecordedSms

LOOPBACK_HOST = "127.0.0.1"


class Fault(Enum):
    """What the gateway does in place of a normal response. All but `REJECT` and `THROTTLE` accept the message."""

    REJECT = auto()
    THROTTLE = auto()
    DISCONNECT = auto()
    NO_RESPONSE = auto()
    MALFORMED_BODY = auto()
    MALFORMED_FRAME = auto()
    EARLY_REPORT = auto()


class FakeSocketGateway(ABC):
    _server: asyncio.Server

    def __init__(self) -> None:
        self.port = 0
        self.messages: list[RecordedSms] = []
        self.faults_by_phone: dict[str, Fault] = {}
        self.delay_seconds = 0.0
        self.max_unanswered_count = 0
        self._unanswered_count = 0
        self._writers: list[asyncio.StreamWriter] = []

    async def __aenter__(self) -> Self:
        await self.start_server()
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        self.stop_server()

    async def start_server(self) -> None:
        """Listen on a free port, or on the same port after `stop_server`."""
        self._server = await asyncio.start_server(self._accept_connection, LOOPBACK_HOST, self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_server(self) -> None:
        self._server.close()
        for writer in self._writers:
            writer.close()

    @abstractmethod
    def get_environment(self) -> dict[str, str]:
        """Return the environment variables that select and configure this gateway."""

    @abstractmethod
    async def send_report(self, provider_id: str, *, is_delivered: bool) -> None:
        """Report a whole message, and return once the report is acknowledged."""

    @abstractmethod
    async def send_reply(self, phone: str, text: str, *, message_id: int) -> None:
        """Deliver a reply, and return once it is acknowledged."""

    @abstractmethod
    async def _serve_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None: ...

    async def _delay_response(self) -> None:
        self._unanswered_count += 1
        self.max_unanswered_count = max(self.max_unanswered_count, self._unanswered_count)
        await asyncio.sleep(self.delay_seconds)
        self._unanswered_count -= 1

    async def _accept_connection(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        self._writers.append(writer)
        try:
            with suppress(ConnectionError, asyncio.IncompleteReadError):
                await self._serve_connection(reader, writer)
        finally:
            self._writers.remove(writer)
            writer.close()
