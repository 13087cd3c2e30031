"""Assembly of the HTTP API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from heshu.api.body_limit import BodyLimitMiddleware
from heshu.api.errors import ErrorResponse, add_error_handlers
from heshu.api.response_headers import ResponseHeadersMiddleware
from heshu.api.responses import PdfResponse, WorkbookResponse
from heshu.api.routers import (
    access,
    agency,
    audit,
    auth,
    delegations,
    dining,
    directory,
    documents,
    health,
    home,
    meetings,
    notifications,
    personnel,
    roster,
    route_steps,
    sms_usage,
    sms_webhooks,
    vehicle_requests,
    vehicles,
)
from heshu.core.context import AppContext

# A smaller response fits in one packet.
_MIN_COMPRESSED_BYTES = 1200
_FASTEST_COMPRESSION_LEVEL = 1
_PRECOMPRESSED_MEDIA_TYPES = ("image/*", PdfResponse.media_type, WorkbookResponse.media_type)

_ROUTER_MODULES = (
    access,
    agency,
    audit,
    auth,
    delegations,
    dining,
    directory,
    documents,
    health,
    home,
    meetings,
    notifications,
    personnel,
    roster,
    route_steps,
    sms_usage,
    sms_webhooks,
    vehicle_requests,
    vehicles,
)


def create_app(context: AppContext) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await context.engine.dispose()

    app = FastAPI(
        title="Heshu",
        version=version("heshu"),
        lifespan=manage_lifespan,
        # The interactive pages load their scripts from a public CDN.
        docs_url=None,
        redoc_url=None,
        # Route function names become the function names of the app's generated client.
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.context = context
    app.add_middleware(
        GZipMiddleware,
        minimum_size=_MIN_COMPRESSED_BYTES,
        compresslevel=_FASTEST_COMPRESSION_LEVEL,
        exclude_content_types=_PRECOMPRESSED_MEDIA_TYPES,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    add_error_handlers(app)
    for module in _ROUTER_MODULES:
        app.include_router(module.router)
    return app
