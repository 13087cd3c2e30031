"""What the tests and the benchmarks need to start the `heshu` command."""

import socket

from heshu.core.settings import Settings


def get_required_environment(settings: Settings) -> dict[str, str]:
    return {
        "DATABASE_URL": settings.database_url,
        "FILES_DIRECTORY": str(settings.files_directory),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMS_WEBHOOK_SECRET": settings.sms_webhook_secret.get_secret_value(),
    }


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])
