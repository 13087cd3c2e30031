"""Real processes of an installed `heshu` command."""

import asyncio
import os
import socket
from contextlib import suppress

import httpx

from dev.processes import get_required_environment
from tests.helpers import WAIT_TIMEOUT_SECONDS, wait_until

# Four pytest workers, each with its own pool and two processes, must fit PostgreSQL's default 100 connections.
DATABASE_POOL_SIZE = 4


def get_environment(settings):
    return get_required_environment(settings) | {"DATABASE_POOL_SIZE": str(DATABASE_POOL_SIZE)}


def reserve_port():
    """Return a bound socket that does not listen. A server can still bind its port, but no other socket is given it."""
    reservation = socket.socket()
    reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    # macOS shares a port only between different addresses, so this one is the wildcard.
    reservation.bind(("", 0))
    return reservation


class Deployment:
    def __init__(self, command_path, working_directory, environment):
        self.environment = environment
        self._command_path = command_path
        self._working_directory = working_directory
        self._port_reservation = reserve_port()
        _, self._port = self._port_reservation.getsockname()
        self._output_paths = {}
        self._clients = []

    def create_client(self, headers=None):
        client = httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{self._port}", headers=headers, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        )
        self._clients.append(client)
        return client

    async def run_command(self, *arguments):
        process = await self._start_process(*arguments)
        assert await process.wait() == 0, self.read_output(process)

    async def start_web_process(self):
        process = await self._start_process("serve", "--port", str(self._port))
        client = self.create_client()

        async def is_serving():
            assert process.returncode is None, self.read_output(process)
            with suppress(httpx.ConnectError):
                return (await client.get("/health")).is_success

        await wait_until(is_serving)
        return process

    async def start_worker(self, expected_event="worker_active"):
        process = await self._start_process("worker")
        await wait_until(lambda: expected_event in self.read_output(process) or process.returncode is not None)
        assert process.returncode is None, self.read_output(process)
        return process

    def read_output(self, process):
        return self._output_paths[process].read_text(encoding="utf-8")

    async def close(self):
        for client in self._clients:
            await client.aclose()
        for process in self._output_paths:
            with suppress(ProcessLookupError):
                process.kill()
            await process.wait()
        self._port_reservation.close()

    async def _start_process(self, *arguments):
        output_path = self._working_directory / f"process-{len(self._output_paths)}.log"
        with output_path.open("wb") as output_file:
            process = await asyncio.create_subprocess_exec(
                self._command_path,
                *arguments,
                cwd=self._working_directory,
                # Without cached bytecode, every process would spend seconds compiling its dependencies.
                env=os.environ | self.environment | {"PYTHONDONTWRITEBYTECODE": ""},
                stdout=output_file,
                stderr=output_file,
            )
        self._output_paths[process] = output_path
        return process
