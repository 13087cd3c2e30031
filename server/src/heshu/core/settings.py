"""Process settings, read from environment variables."""

from contextlib import suppress
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

DEFAULT_SMS_WINDOW_SIZE = 16
MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 8
# The longest six calendar months.
MIN_ACCESS_EVENT_RETENTION_DAYS = 184


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(f"expected at least {MIN_SECRET_LENGTH} random characters, as from `openssl rand -hex 32`")
    return secret


def check_database_url(database_url: str) -> str:
    # The parser's own message can quote the password.
    with suppress(ArgumentError, ValueError):
        if make_url(database_url).get_backend_name() in ("postgres", "postgresql"):
            return database_url
    raise ValueError("expected postgresql://[user[:password]@][host[:port]]/database")


StrongSecret = Annotated[SecretStr, AfterValidator(check_secret_strength)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    database_url: Annotated[str, AfterValidator(check_database_url)] = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)
    files_directory: Path
    # Uploads over 1 MB are spooled here. The usual default, /tmp, can be in memory.
    tmpdir: Path = Path("/var/tmp")
    secret_key: StrongSecret
    sms_webhook_secret: StrongSecret
    # The number of messages, or CMPP parts, that may await the gateway's response.
    sms_window_size: int = Field(default=DEFAULT_SMS_WINDOW_SIZE, ge=1, le=100)
    # Comma-separated addresses or networks whose X-Forwarded-For header gives the client address.
    trusted_proxies: str = "127.0.0.1"
    access_event_retention_days: int | None = Field(default=None, ge=MIN_ACCESS_EVENT_RETENTION_DAYS, le=36500)
    # A TrueType or OpenType file for characters that the routing slip's own fonts lack.
    slip_extra_font: FilePath | None = None
