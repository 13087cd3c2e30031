from dev.seed.context import SeedContext


async def seed_meetings(context: SeedContext) -> None:
    pass
