from sqlalchemy import update

from dev.seed.context import SeedContext
from heshu.notifications.models import Notification


async def seed_notifications(context: SeedContext) -> None:
    """Mark the notifications that the other seeds caused as fetched, so that no SMS follows them."""
    await context.db_session.execute(update(Notification).values(fetched_at=context.now))
