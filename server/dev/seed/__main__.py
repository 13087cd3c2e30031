"""Load the demo agency into the development database."""

import asyncio

from dev.database import prepare_storage
from dev.seed.agency import seed_demo_agency
from dev.settings import create_dev_settings
from heshu.core.errors import ConflictError

if __name__ == "__main__":
    dev_settings = create_dev_settings()
    prepare_storage(dev_settings)
    try:
        asyncio.run(seed_demo_agency(dev_settings))
    except ConflictError as error:
        raise SystemExit(f"Nothing was loaded, because the demo data conflicts with existing rows: {error}") from None
