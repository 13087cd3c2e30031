"""A gateway that takes one HTTP POST a message. Replies and reports arrive through the webhooks."""

import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Any, Literal

import aiohttp
from pydantic import Field, HttpUrl
from pydantic_settings import SettingsConfigDict

from heshu.core.settings import EnvironmentSettings
from heshu.sms.gateway import SmsCallbacks, SmsGatewayUnavailableError, SmsOutcomeUnknownError, SmsRejectedError
from heshu.sms.window import SendWindow

MAX_FIELD_LENGTH = 100
# Below the shortest usual server timeout, because a request on a connection that is closing has an unknown outcome.
KEEP_ALIVE_TIMEOUT_SECONDS = 4

# These concern the account or the service, not the message.
_UNAVAILABLE_STATUSES = {
    HTTPStatus.UNAUTHORIZED,
    HTTPStatus.PAYMENT_REQUIRED,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.TOO_MANY_REQUESTS,
    HTTPStatus.SERVICE_UNAVAILABLE,
}
# These are raised before any byte of the request is written.
_CONNECTION_ERRORS = (aiohttp.ClientConnectorError, aiohttp.ClientHttpProxyError, aiohttp.ConnectionTimeoutError)


class HttpGatewaySettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMS_HTTP_")

    url: HttpUrl
    proxy_url: HttpUrl | None = None
    headers: dict[str, str] = Field(default_factory=dict, repr=False)
    body_format: Literal["json", "form"] = "json"
    phone_field: str = "phone"
    text_field: str = "text"
    extra_fields: dict[str, str | int] = Field(default_factory=dict, repr=False)
    # Dotted paths into the JSON response, such as `data.0.id`.
    id_field: str = "id"
    result_field: str | None = None
    success_value: str = "0"
    timeout_seconds: float = Field(default=30, gt=0)


class HttpSmsGateway:
    _http_session: aiohttp.ClientSession

    def __init__(self, settings: HttpGatewaySettings, *, window_size: int) -> None:
        self.has_trailing_signature = False
        self._settings = settings
        self._window = SendWindow(window_size)

    @asynccontextmanager
    async def open_connection(self, callbacks: SmsCallbacks) -> AsyncIterator[None]:
        settings = self._settings
        self._http_session = aiohttp.ClientSession(
            connector=aiohttp.TCPConnector(keepalive_timeout=KEEP_ALIVE_TIMEOUT_SECONDS),
            headers=settings.headers,
            proxy=str(settings.proxy_url) if settings.proxy_url else None,
            timeout=aiohttp.ClientTimeout(connect=settings.timeout_seconds, sock_read=settings.timeout_seconds),
        )
        async with self._http_session:
            yield

    async def send(self, phone: str, text: str) -> str:
        async with self._window.acquire_slot():
            response_content = await self._post_message(phone, text)
        try:
            return self._get_provider_id(json.loads(response_content))
        except (ValueError, LookupError, TypeError) as error:
            raise SmsOutcomeUnknownError("malformed response") from error

    async def _post_message(self, phone: str, text: str) -> str:
        settings = self._settings
        fields = {**settings.extra_fields, settings.phone_field: phone, settings.text_field: text}
        body = aiohttp.FormData(fields) if settings.body_format == "form" else aiohttp.JsonPayload(fields)
        try:
            async with self._http_session.post(str(settings.url), data=body, allow_redirects=False) as response:
                _check_status(response.status)
                return await response.text(errors="replace")
        except _CONNECTION_ERRORS as error:
            raise SmsGatewayUnavailableError(type(error).__name__) from error
        except aiohttp.ClientError as error:
            raise SmsOutcomeUnknownError(type(error).__name__) from error

    def _get_provider_id(self, response_body: object) -> str:
        if self._settings.result_field:
            result = _get_field(response_body, self._settings.result_field)
            if result.casefold() != self._settings.success_value.casefold():
                raise SmsRejectedError(f"result {result}")
        return _get_field(response_body, self._settings.id_field)


def _check_status(status_code: int) -> None:
    failure_code = f"HTTP {status_code}"
    if status_code in _UNAVAILABLE_STATUSES:
        raise SmsGatewayUnavailableError(failure_code)
    if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise SmsOutcomeUnknownError(failure_code)
    if status_code >= HTTPStatus.MULTIPLE_CHOICES:
        raise SmsRejectedError(failure_code)


def _get_field(response_body: object, path: str) -> str:
    value: Any = response_body
    for key in path.split("."):
        value = value[int(key) if isinstance(value, list) else key]
    text = str(value)
    if not (isinstance(value, str | int) and text.isprintable() and 0 < len(text) <= MAX_FIELD_LENGTH):
        raise ValueError(f"path={path} holds neither an integer nor 1 to {MAX_FIELD_LENGTH} printable characters")
    return text
