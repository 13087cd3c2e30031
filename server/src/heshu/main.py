"""The production entry point of the web process."""

import gc
import tempfile

from fastapi import FastAPI

from heshu.api.app import create_app
from heshu.api.request_log import RequestLogMiddleware
from heshu.core.clock import SystemClock
from heshu.core.context import create_app_context
from heshu.core.logging import configure_logging
from heshu.core.settings import Settings

# The default of 700 new objects starts several collections during a single request.
GARBAGE_COLLECTION_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    # Otherwise `tempfile` permanently replaces a directory that is full at the first upload, or fails with ENOENT.
    tempfile.tempdir = str(settings.tmpdir)
    app = create_app(create_app_context(settings, clock=SystemClock()))
    app.add_middleware(RequestLogMiddleware)
    # Modules and routes live as long as the process, so later collections need not scan them.
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    return app
