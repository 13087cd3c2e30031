from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from heshu.api.dependencies import AffairsManager, CurrentPerson, DbSession, Now
from heshu.api.responses import WorkbookResponse
from heshu.core.clock import get_local_date, get_week_start
from heshu.core.schemas import InputDate
from heshu.dining import bookings, counts, export, menus
from heshu.dining.export import MealCountPeriod
from heshu.dining.schemas import (
    MealBookingResponse,
    MealBookingUpdate,
    MealCountsResponse,
    MenuCopyRequest,
    MenuCopyResponse,
    MenuCreate,
    MenuListResponse,
    MenuResponse,
    MenuUpdate,
    PersonMealCounts,
)

router = APIRouter(tags=["dining"])


@router.get("/menus")
async def list_menus(
    db_session: DbSession,
    actor: CurrentPerson,
    now: Now,
    start_date: Annotated[InputDate | None, Query(alias="startDate")] = None,
) -> MenuListResponse:
    """Return the menus of the four weeks from `startDate`, which defaults to this week's Monday."""
    start_date = start_date or get_week_start(get_local_date(now))
    return MenuListResponse(
        menus=await menus.list_menus(db_session, person=actor, start_date=start_date), server_time=now
    )


@router.post("/menus", status_code=HTTPStatus.CREATED)
async def publish_menu(body: MenuCreate, db_session: DbSession, _actor: AffairsManager) -> MenuResponse:
    return MenuResponse.model_validate(await menus.publish_menu(db_session, body))


@router.post("/menus/copy-previous-week")
async def copy_previous_week_menus(
    body: MenuCopyRequest, db_session: DbSession, _actor: AffairsManager, now: Now
) -> MenuCopyResponse:
    return MenuCopyResponse(copied_count=await menus.copy_previous_week(db_session, target_date=body.date, now=now))


@router.patch("/menus/{menu_id}")
async def update_menu(menu_id: UUID, body: MenuUpdate, db_session: DbSession, _actor: AffairsManager) -> MenuResponse:
    return MenuResponse.model_validate(await menus.update_menu(db_session, menu_id=menu_id, changes=body))


@router.delete("/menus/{menu_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_menu(menu_id: UUID, db_session: DbSession, actor: AffairsManager, now: Now) -> None:
    await menus.delete_menu(db_session, menu_id=menu_id, actor=actor, now=now)


@router.put("/menus/{menu_id}/booking")
async def set_meal_booking(
    menu_id: UUID, body: MealBookingUpdate, db_session: DbSession, actor: CurrentPerson, now: Now
) -> MealBookingResponse:
    return await bookings.set_booking(db_session, menu_id=menu_id, state=body.state, actor=actor, now=now)


@router.get("/meal-counts")
async def get_meal_counts(date: InputDate, db_session: DbSession, _actor: AffairsManager) -> MealCountsResponse:
    return await counts.count_meals(db_session, date)


@router.get("/meal-counts/diners")
async def list_diners(date: InputDate, db_session: DbSession, _actor: AffairsManager) -> list[PersonMealCounts]:
    return await counts.list_diners(db_session, date)


@router.get("/meal-counts/export", response_class=WorkbookResponse)
async def export_meal_counts(
    date: InputDate, period: MealCountPeriod, db_session: DbSession, actor: AffairsManager, now: Now
) -> WorkbookResponse:
    days = export.list_period_days(date, period)
    content = await export.export_meal_counts(db_session, days=days, actor=actor, now=now)
    period_name = str(date) if period is MealCountPeriod.DAY else f"{days[0]}至{days[-1]}"
    return WorkbookResponse(content, file_stem=f"就餐统计 {period_name}")
