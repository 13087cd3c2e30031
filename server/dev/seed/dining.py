from datetime import timedelta
from random import Random

from sqlalchemy import insert

from dev.seed.context import SeedContext
from heshu.core.clock import get_local_date, get_week_start
from heshu.dining.menus import publish_menu
from heshu.dining.models import BookingState, Meal, MealBooking, Menu
from heshu.dining.schemas import MenuCreate

# One entry for each weekday, from Monday.
DISHES_BY_MEAL = {
    Meal.BREAKFAST: [
        "小米粥 鲜肉包 茶叶蛋",
        "豆浆 油条 蒸红薯",
        "南瓜粥 花卷 煮鸡蛋",
        "牛肉面 凉拌黄瓜",
        "八宝粥 葱油饼 咸鸭蛋",
        "馄饨 烧麦",
        "白粥 馒头 小菜",
    ],
    Meal.LUNCH: [
        "红烧排骨 清炒菜心 番茄蛋汤",
        "土豆炖牛腩 西兰花 紫菜汤",
        "宫保鸡丁 手撕包菜 冬瓜汤",
        "梅菜扣肉 蒜蓉菠菜 菌菇汤",
        "酸菜鱼 干煸豆角 萝卜汤",
        "青椒肉丝 麻婆豆腐",
        "黄焖鸡 清炒时蔬",
    ],
    Meal.DINNER: [
        "香菇滑鸡 家常豆腐",
        "清蒸鲈鱼 醋溜白菜",
        "鱼香肉丝 地三鲜",
        "三鲜水饺 凉拌木耳",
        "扬州炒饭 丝瓜汤",
        "炸酱面 拍黄瓜",
        "番茄鸡蛋面 卤豆干",
    ],
}
BOOKING_RATES = {Meal.BREAKFAST: 0.37, Meal.LUNCH: 0.77, Meal.DINNER: 0.17}
WEEKEND_RATE_FACTOR = 0.4
PUBLISHED_DAYS_AHEAD = 5
# Their bookings are fixed, by day offset and meal, so that their screens show each state.
FIXED_BOOKING_NAMES = ["陈致远", "赵文静"]
FIXED_BOOKINGS = {(0, Meal.BREAKFAST), (0, Meal.LUNCH), (1, Meal.BREAKFAST), (2, Meal.LUNCH)}


async def seed_dining(context: SeedContext) -> None:
    random = Random(1)
    today = get_local_date(context.now)
    previous_monday_offset = (get_week_start(today) - today).days - 7
    bookings = []
    for day_offset in range(previous_monday_offset, PUBLISHED_DAYS_AHEAD + 1):
        day = today + timedelta(days=day_offset)
        # Tomorrow's meals stay open until the end of today, so that the demo can book them in the evening too.
        cutoff_at = context.get_instant(0, 23, 59) if day_offset == 1 else None
        for meal in Meal:
            items = DISHES_BY_MEAL[meal][day.weekday()].split()
            fields = MenuCreate(date=day, meal=meal, items=items, cutoff_at=cutoff_at)
            menu = await publish_menu(context.db_session, fields)
            bookings += [
                {"menu_id": menu.id, "person_id": context.people_by_name[name].id, "state": BookingState.BOOKED}
                for name in select_diner_names(context, menu, day_offset, random)
            ]
    await context.db_session.execute(insert(MealBooking), bookings)


def select_diner_names(context: SeedContext, menu: Menu, day_offset: int, random: Random) -> list[str]:
    rate = BOOKING_RATES[menu.meal] * (WEEKEND_RATE_FACTOR if menu.date.weekday() >= 5 else 1)
    names = [name for name in context.people_by_name if name not in FIXED_BOOKING_NAMES and random.random() < rate]
    return names + FIXED_BOOKING_NAMES if (day_offset, menu.meal) in FIXED_BOOKINGS else names
