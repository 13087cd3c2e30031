"""The production entry point of the web process."""

from fastapi import FastAPI

from heshu.api.app import create_app
from heshu.api.request_log import RequestLogMiddleware
from heshu.core.clock import SystemClock
from heshu.core.context import create_app_context
from heshu.core.logging import configure_logging
from heshu.core.settings import Settings


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(create_app_context(Settings(), clock=SystemClock()))
    app.add_middleware(RequestLogMiddleware)
    return app
