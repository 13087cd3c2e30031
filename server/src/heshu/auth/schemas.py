from datetime import datetime
from uuid import UUID

from pydantic import Field

from heshu.core.phone import Phone
from heshu.core.schemas import ApiModel
from heshu.directory.schemas import PersonResponse


class CodeRequest(ApiModel):
    phone: Phone


class CodeRequestResponse(ApiModel):
    expires_in_seconds: int
    retry_after_seconds: int


class CodeVerification(ApiModel):
    phone: Phone
    code: str = Field(pattern=r"^[0-9]{6}$", max_length=6)
    device_name: str = Field(default="", max_length=100)


class SignInResponse(ApiModel):
    token: str
    person: PersonResponse


class AuthSessionResponse(ApiModel):
    id: UUID
    device_name: str
    created_at: datetime
    last_used_at: datetime
    is_current: bool
