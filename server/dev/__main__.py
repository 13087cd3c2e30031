"""Run the API and the worker in one process, with the fake SMS gateway and an adjustable clock."""

import asyncio
import socket
from contextlib import ExitStack, suppress
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.database import create_temporary_storage, prepare_storage
from dev.fake_sms_gateway import FakeSmsGateway
from dev.reset import create_reset_router
from dev.routes import create_dev_router
from dev.seed.agency import seed_initial_admin
from dev.settings import ADMIN_PHONE, create_dev_settings
from dev.worker import SuspendableWorker
from heshu.api.app import create_app
from heshu.cli.processes import KEEP_ALIVE_TIMEOUT_SECONDS
from heshu.core.context import create_app_context


async def serve_app(exit_stack: ExitStack, *, host: str, port: int, is_temporary: bool) -> None:
    settings = create_dev_settings()
    if is_temporary:
        settings = exit_stack.enter_context(create_temporary_storage(settings))
    else:
        prepare_storage(settings)
    await seed_initial_admin(settings)

    clock = AdjustableClock()
    sms_gateway = FakeSmsGateway()
    context = create_app_context(settings, clock=clock)
    worker = SuspendableWorker(context, sms_gateway)
    app = create_app(context)
    app.include_router(create_dev_router(sms_gateway, clock))
    if is_temporary:
        app.include_router(
            create_reset_router(context, sms_gateway=sms_gateway, clock=clock, worker=worker, exit_stack=exit_stack)
        )
    # The browser preview is served from another port. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

    # Listening before the announcement lets a client connect as soon as it reads that line.
    listener = socket.create_server((host, port))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    print(f"Server: http://{host}:{port}")
    print(f"Test login: {ADMIN_PHONE}. Sign-in codes and all other SMS are printed here.", flush=True)
    # Under `npm run dev`, Ctrl+C arrives twice, which would cancel the lifespan task with a traceback.
    server = uvicorn.Server(
        uvicorn.Config(app, lifespan="off", log_level="warning", timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS)
    )
    async with asyncio.TaskGroup() as task_group:
        worker_task = task_group.create_task(worker.run_until_cancelled())
        await server.serve([listener])
        worker_task.cancel()


def run_server(
    port: int = 8000,
    host: str = "127.0.0.1",
    temporary: Annotated[bool, typer.Option(help="Use a new database and files directory, removed on exit.")] = False,
) -> None:
    with ExitStack() as exit_stack, suppress(KeyboardInterrupt):
        asyncio.run(serve_app(exit_stack, host=host, port=port, is_temporary=temporary))


if __name__ == "__main__":
    typer.run(run_server)
