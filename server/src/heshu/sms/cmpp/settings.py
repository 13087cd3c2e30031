from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict

from heshu.core.settings import EnvironmentSettings

CmppVersion = Literal["2.0", "3.0"]
# Who adds the signature: this server, or the gateway at the start or the end of the text.
SignatureMode = Literal["sender", "gateway_prefix", "gateway_suffix"]


class CmppSettings(EnvironmentSettings):
    """The lengths of the ASCII settings are the widths of their packet fields."""

    model_config = SettingsConfigDict(env_prefix="SMS_CMPP_")

    host: str
    port: int = Field(default=7890, ge=1, le=65535)
    version: CmppVersion
    account: str = Field(pattern=r"^[!-~]{1,6}$")
    secret: SecretStr
    access_number: str = Field(pattern=r"^[0-9]{1,21}$")
    # Defaults to `account`.
    enterprise_code: str | None = Field(default=None, pattern=r"^[!-~]{1,6}$")
    service_id: str = Field(default="", pattern=r"^[!-~]{0,10}$")
    signature_mode: SignatureMode = "sender"
    reports_each_part: bool = True
    verifies_gateway: bool = False
    submits_per_second: float = Field(default=50, gt=0)
    response_timeout_seconds: float = Field(default=60, gt=0)
    heartbeat_interval_seconds: float = Field(default=30, gt=0)
