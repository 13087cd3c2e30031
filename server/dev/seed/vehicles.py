from dev.seed.context import SeedContext


async def seed_vehicles(context: SeedContext) -> None:
    pass
