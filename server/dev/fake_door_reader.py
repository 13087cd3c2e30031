"""A door reader that speaks Vguang's HTTP protocol: `python -m dev.fake_door_reader READER_URL CONTENT`."""

import asyncio
from dataclasses import dataclass
from typing import Annotated

import typer
from httpx import AsyncClient

RESPONSE_TIMEOUT_SECONDS = 2
RELAY_RESPONSES = tuple(f"code={code:04d}" for code in range(9))


def format_reader_message(content: str) -> str:
    return f"vgdecoderesult={content}&&devicenumber=1&&otherparams=\r\n"


@dataclass(frozen=True)
class FakeDoorReader:
    client: AsyncClient
    reader_url: str

    async def scan_code(self, content: str) -> bool:
        """Post the text of a QR code, and return whether the response fires the relay."""
        response = await self.client.post(
            self.reader_url,
            content=format_reader_message(content),
            headers={"Content-Type": "text/html; charset=UTF-8"},
            timeout=RESPONSE_TIMEOUT_SECONDS,
        )
        return response.text.startswith(RELAY_RESPONSES)

    async def send_heartbeat(self) -> bool:
        return await self.scan_code("www.vguang.cn")


def run_reader(
    reader_url: Annotated[str, typer.Argument(help="The reader address that the app shows for a door.")],
    content: Annotated[str, typer.Argument(help="The text of the QR code.")],
) -> None:
    async def scan_code() -> bool:
        async with AsyncClient() as client:
            reader = FakeDoorReader(client, reader_url)
            await reader.send_heartbeat()
            return await reader.scan_code(content)

    print("allowed" if asyncio.run(scan_code()) else "denied")


if __name__ == "__main__":
    typer.run(run_reader)
