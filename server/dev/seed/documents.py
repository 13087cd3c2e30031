from dev.seed.context import SeedContext


async def seed_documents(context: SeedContext) -> None:
    pass
