"""The commands that a service manager runs."""

import asyncio
import signal
from typing import Annotated

import typer
import uvicorn

from heshu.cli.gateways import create_sms_gateway, load_gateway_settings
from heshu.cli.startup import (
    check_database,
    check_writable_directory,
    exit_on_database_error,
    get_database_revision,
    load_settings,
)
from heshu.cli.transaction import run_with_context
from heshu.core.context import AppContext
from heshu.core.logging import configure_logging, log_exception
from heshu.core.settings import Settings
from heshu.migrations.runner import migrate_database
from heshu.worker.runner import run_worker

# Longer than a proxy's usual 60 seconds, so that the proxy closes an idle connection first.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def apply_migrations() -> None:
    """Create or upgrade the tables of the database."""
    settings = load_settings(Settings)
    previous_revision = get_database_revision(settings)
    with exit_on_database_error("Cannot migrate the database"):
        migrate_database(settings.database_url)
    typer.echo(f"The database is at revision={get_database_revision(settings)}, previously {previous_revision}.")


def start_web_process(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    process_count: Annotated[int, typer.Option("--processes", min=1, help="Number of web processes.")] = 1,
) -> None:
    """Serve the HTTP API."""
    settings = load_settings(Settings)
    # Only the worker uses the gateway, but without one nobody could sign in.
    load_gateway_settings()
    check_writable_directory(settings.files_directory, setting_name="FILES_DIRECTORY")
    check_writable_directory(settings.tmpdir, setting_name="TMPDIR")
    check_database(settings)
    uvicorn.run(
        "heshu.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        # uvicorn's own logs hold paths, queries and exception messages.
        log_config=None,
        access_log=False,
        server_header=False,
        ws="none",
    )


def start_worker_process() -> None:
    """Send queued SMS and run the periodic jobs. SIGTERM or SIGINT stops it after the messages in flight."""
    gateway_settings = load_gateway_settings()

    async def run_until_signal(context: AppContext) -> None:
        configure_logging()
        stop_event = asyncio.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
        await run_worker(context, create_sms_gateway(gateway_settings, context), stop_event)

    try:
        run_with_context(run_until_signal)
    except Exception as error:
        log_exception("worker_failed", error)
        raise typer.Exit(1) from None
