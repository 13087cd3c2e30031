from dev.seed.context import SeedContext


async def seed_access(context: SeedContext) -> None:
    pass
