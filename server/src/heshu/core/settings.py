"""Process settings, read from environment variables."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=2)
    files_directory: Path
    secret_key: SecretStr = Field(min_length=32)
    sms_webhook_secret: SecretStr = Field(min_length=32)
