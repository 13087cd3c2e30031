"""Console commands for documents."""

from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from heshu.cli.transaction import run_in_transaction
from heshu.core.context import AppContext
from heshu.documents import withdrawal


def purge_document(
    document_id: Annotated[
        UUID, typer.Argument(help="Copied below the document's trail, or read from its routing slip.")
    ],
) -> None:
    """Permanently delete a document's file and end its routing. The trail remains."""

    async def purge_file(db_session: AsyncSession, context: AppContext) -> None:
        await withdrawal.purge_document(
            db_session,
            document_id=document_id,
            files_directory=context.settings.files_directory,
            now=context.clock.get_time(),
        )

    run_in_transaction(purge_file)
    typer.echo(f"Purged document_id={document_id}. Phones delete the file at their next sync; backups still hold it.")
