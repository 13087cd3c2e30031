from sqlalchemy.ext.asyncio import AsyncSession

from heshu.core.database import acquire_transaction_lock


async def lock_directory(db_session: AsyncSession) -> None:
    """Serialize changes to people and departments. Every such change calls this before it reads.

    Their invariants span many rows: an acyclic department tree, rank order, at least one officeAdmin.
    """
    await acquire_transaction_lock(db_session, "directory")
