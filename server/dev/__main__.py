"""Run the API and the worker in one process, with the fake SMS gateway and an adjustable clock."""

import asyncio
import socket
from contextlib import ExitStack, suppress
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import select

from dev.clock import AdjustableClock
from dev.database import create_temporary_storage, prepare_storage
from dev.fake_sms_gateway import FakeSmsGateway
from dev.routes import create_dev_router
from dev.seed.agency import seed_demo_agency
from dev.settings import ADMIN_NAME, ADMIN_PHONE, create_dev_settings
from heshu.api.app import create_app
from heshu.cli.processes import KEEP_ALIVE_TIMEOUT_SECONDS
from heshu.core.context import create_app_context
from heshu.core.settings import Settings
from heshu.directory.models import Person
from heshu.directory.people import create_admin
from heshu.worker.runner import run_worker


async def serve_app(settings: Settings, *, host: str, port: int) -> None:
    clock = AdjustableClock()
    sms_gateway = FakeSmsGateway()
    context = create_app_context(settings, clock=clock)
    async with context.db_session_factory.begin() as db_session:
        if not await db_session.scalar(select(Person.id).limit(1)):
            await create_admin(db_session, name=ADMIN_NAME, phone=ADMIN_PHONE, now=clock.get_time())

    app = create_app(context)
    app.include_router(create_dev_router(sms_gateway, clock))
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
        worker_task = task_group.create_task(run_worker(context, sms_gateway, stop_event=asyncio.Event()))
        await server.serve([listener])
        worker_task.cancel()


def run_server(
    port: int = 8000,
    host: str = "127.0.0.1",
    temporary: Annotated[bool, typer.Option(help="Use a new database and files directory, removed on exit.")] = False,
    seed: Annotated[bool, typer.Option(help="Load the demo agency first.")] = False,
) -> None:
    with ExitStack() as exit_stack, suppress(KeyboardInterrupt):
        settings = create_dev_settings()
        if temporary:
            settings = exit_stack.enter_context(create_temporary_storage(settings))
        else:
            prepare_storage(settings)
        if seed:
            asyncio.run(seed_demo_agency(settings))
        asyncio.run(serve_app(settings, host=host, port=port))


if __name__ == "__main__":
    typer.run(run_server)
