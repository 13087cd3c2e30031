"""The import of previewed rows."""

import asyncio
from collections import Counter
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from heshu.audit.models import AuditAction
from heshu.audit.recording import record_audit_event
from heshu.directory.models import Person
from heshu.personnel.roster import writing
from heshu.personnel.roster.planning import plan_import
from heshu.personnel.roster.schemas import RosterImportResponse, RosterRow, RosterRowAction
from heshu.personnel.roster.snapshot import load_directory_snapshot


async def import_rows(
    db_session: AsyncSession, *, rows: list[RosterRow], actor: Person, now: datetime
) -> RosterImportResponse:
    """Plan the rows against the current directory and apply those without an error or an unresolved conflict."""
    snapshot = await load_directory_snapshot(db_session)
    plan = await asyncio.to_thread(plan_import, rows, snapshot)
    await writing.apply_plan(db_session, plan=plan, snapshot=snapshot, actor=actor, now=now)

    action_counts = Counter(row_plan.action for row_plan in plan.rows)
    result = RosterImportResponse(
        added_count=action_counts[RosterRowAction.ADD], updated_count=action_counts[RosterRowAction.UPDATE]
    )
    if result.added_count or result.updated_count or plan.reordered_people_by_path:
        record_audit_event(
            db_session,
            action=AuditAction.ROSTER_IMPORTED,
            actor=actor,
            # The later time sorts the summary above the import's other events.
            now=now + timedelta(microseconds=1),
            after=result.model_dump(),
        )
    return result
