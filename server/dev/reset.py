"""`POST /dev/reset`, which isolates the end-to-end tests that share a temporary server."""

from contextlib import ExitStack

from fastapi import APIRouter

from dev.clock import AdjustableClock
from dev.database import create_temporary_storage, replace_storage
from dev.fake_sms_gateway import FakeSmsGateway
from dev.seed.agency import seed_demo_agency, seed_initial_admin
from dev.worker import SuspendableWorker
from heshu.core.context import AppContext
from heshu.core.schemas import ApiModel
from heshu.core.settings import Settings


class ServerReset(ApiModel):
    has_demo_data: bool


def create_reset_router(
    context: AppContext,
    *,
    sms_gateway: FakeSmsGateway,
    clock: AdjustableClock,
    worker: SuspendableWorker,
    exit_stack: ExitStack,
) -> APIRouter:
    """Create the route. Each of its two templates is seeded on first use, and removed by `exit_stack`."""
    router = APIRouter(prefix="/dev", include_in_schema=False)
    templates: dict[bool, Settings] = {}

    async def get_template(*, has_demo_data: bool) -> Settings:
        if has_demo_data not in templates:
            templates[has_demo_data] = exit_stack.enter_context(create_temporary_storage(context.settings))
            seed_storage = seed_demo_agency if has_demo_data else seed_initial_admin
            await seed_storage(templates[has_demo_data])
        return templates[has_demo_data]

    @router.post("/reset")
    async def reset_server(body: ServerReset) -> None:
        async with worker.suspend_worker():
            replace_storage(context.settings, template=await get_template(has_demo_data=body.has_demo_data))
            await context.engine.dispose()
            sms_gateway.reset_state()
            clock.reset_offset()

    return router
