from fastapi import APIRouter, UploadFile

from heshu.api.dependencies import DbSession, Now, OfficeAdmin
from heshu.api.responses import WorkbookResponse
from heshu.core.clock import get_local_date
from heshu.personnel.roster import exporting, importing, preview
from heshu.personnel.roster.limits import MAX_FILE_BYTES
from heshu.personnel.roster.schemas import (
    RosterErrorExport,
    RosterFilePreview,
    RosterImport,
    RosterImportResponse,
    RosterPreview,
)

router = APIRouter(tags=["roster"])


@router.post("/people/import/preview")
async def preview_roster_file(file: UploadFile, db_session: DbSession, _actor: OfficeAdmin) -> RosterFilePreview:
    """Read a CSV, xlsx or xls file of at most 5 MB and 20,000 rows, and report what importing it would change."""
    # One byte past the limit is enough to detect an oversized file.
    return await preview.preview_file(db_session, await file.read(MAX_FILE_BYTES + 1))


@router.post("/people/import/preview-rows")
async def preview_roster_rows(body: RosterImport, db_session: DbSession, _actor: OfficeAdmin) -> RosterPreview:
    """Preview the rows again after a correction or a conflict's resolution."""
    return await preview.preview_rows(db_session, body.rows)


@router.post("/people/import")
async def import_roster(
    body: RosterImport, db_session: DbSession, actor: OfficeAdmin, now: Now
) -> RosterImportResponse:
    """Import the rows in one transaction. Rows with an error or an unresolved conflict are skipped."""
    return await importing.import_rows(db_session, rows=body.rows, actor=actor, now=now)


@router.post("/people/import/error-export", response_class=WorkbookResponse)
async def export_roster_errors(body: RosterErrorExport, _actor: OfficeAdmin, now: Now) -> WorkbookResponse:
    return WorkbookResponse(await exporting.export_error_rows(body.rows), file_stem=f"名单错误行 {get_local_date(now)}")


@router.get("/directory/export", response_class=WorkbookResponse)
async def export_roster(db_session: DbSession, actor: OfficeAdmin, now: Now) -> WorkbookResponse:
    content = await exporting.export_directory(db_session, actor=actor, now=now)
    return WorkbookResponse(content, file_stem=f"通讯录 {get_local_date(now)}")
