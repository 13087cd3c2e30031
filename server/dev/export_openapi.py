"""Write openapi.json, from which the app's client is generated."""

import json
from pathlib import Path

from dev.settings import create_dev_settings
from heshu.api.app import create_app
from heshu.core.clock import SystemClock
from heshu.core.context import create_app_context

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    app = create_app(create_app_context(create_dev_settings(), clock=SystemClock()))
    OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8")
