from dev.seed.context import SeedContext


async def seed_dining(context: SeedContext) -> None:
    pass
