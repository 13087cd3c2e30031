from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import acquire_transaction_lock


async def lock_fleet(db_session: AsyncSession) -> None:
    """Serialize assignments and changes to vehicles and drivers. Call it before locking a request's row.

    Without it, concurrent conflicting approvals can deadlock on the exclusion constraints, and a vehicle can be
    retired while it is being assigned.
    """
    await acquire_transaction_lock(db_session, "fleet")
