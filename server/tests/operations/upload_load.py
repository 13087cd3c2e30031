import asyncio
from contextlib import suppress
from uuid import uuid4

import httpx

from tests.helpers import get_body, get_error, wait_until
from tests.operations.deployment import DATABASE_POOL_SIZE
from tests.operations.helpers import upload_scan

CLIENT_COUNT = 4


class UploadLoad:
    """Concurrent clients that upload until the block ends or their connection fails."""

    def __init__(self, client, recipient_client):
        self.acknowledged_ids = set()
        self.attempted_ids = set()
        self.errors = set()
        self._client = client
        self._recipient_client = recipient_client
        self._is_running = True

    async def __aenter__(self):
        self._tasks = [asyncio.create_task(self._upload_repeatedly()) for _ in range(CLIENT_COUNT)]
        return self

    async def __aexit__(self, *_exception_info):
        self._is_running = False
        await self.wait_for_clients_to_stop()

    async def wait_for_clients_to_stop(self):
        await asyncio.gather(*self._tasks)

    async def wait_for_progress(self):
        """Wait until enough uploads that started after this call have succeeded to use every pooled connection."""
        expected_count = len(self.acknowledged_ids) + CLIENT_COUNT + DATABASE_POOL_SIZE
        await wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    async def retry_unacknowledged_uploads(self):
        for document_id in self.attempted_ids - self.acknowledged_ids:
            get_body(await upload_scan(self._client, self._recipient_client, document_id))

    async def _upload_repeatedly(self):
        with suppress(httpx.TransportError):
            while self._is_running:
                document_id = str(uuid4())
                self.attempted_ids.add(document_id)
                response = await upload_scan(self._client, self._recipient_client, document_id)
                if response.is_success:
                    self.acknowledged_ids.add(document_id)
                else:
                    self.errors.add(get_error(response))
