"""The interface that every SMS gateway implements."""

from typing import Protocol


class SmsRejectedError(Exception):
    """The gateway rejected the message, so it was neither sent nor billed."""


class SmsGateway(Protocol):
    async def send(self, phone: str, text: str) -> str:
        """Submit one message and return the gateway's id for it."""
        ...
