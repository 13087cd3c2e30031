"""A gateway that takes one HTTP POST a message. Replies and reports arrive through the webhooks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Any, Literal

import httpx
from pydantic import Field, HttpUrl
from pydantic_settings import SettingsConfigDict

from heshu.core.settings import EnvironmentSettings
from heshu.sms.gateway import SmsCallbacks, SmsGatewayUnavailableError, SmsOutcomeUnknownError, SmsRejectedError

MAX_FIELD_LENGTH = 100

# These concern the account or the service, not the message.
_UNAVAILABLE_STATUSES = {
    HTTPStatus.UNAUTHORIZED,
    HTTPStatus.PAYMENT_REQUIRED,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.TOO_MANY_REQUESTS,
    HTTPStatus.SERVICE_UNAVAILABLE,
}


class HttpGatewaySettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMS_HTTP_")

    url: HttpUrl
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
    def __init__(self, settings: HttpGatewaySettings, *, window_size: int) -> None:
        self._settings = settings
        self._window = asyncio.Semaphore(window_size)
        self._ssl_context = httpx.create_ssl_context()
        # Each request in flight has its own client, because the CPU time of httpx's pool is quadratic in its size.
        self._idle_clients: list[httpx.AsyncClient] = []

    @asynccontextmanager
    async def open_connection(self, callbacks: SmsCallbacks) -> AsyncIterator[None]:
        try:
            yield
        finally:
            while self._idle_clients:
                await self._idle_clients.pop().aclose()

    async def send(self, phone: str, text: str) -> str:
        async with self._window:
            response = await self._post_message(phone, text)
        _check_status(response)
        try:
            return self._get_provider_id(response.json())
        except (ValueError, LookupError, TypeError) as error:
            raise SmsOutcomeUnknownError("malformed response") from error

    async def _post_message(self, phone: str, text: str) -> httpx.Response:
        settings = self._settings
        fields = {**settings.extra_fields, settings.phone_field: phone, settings.text_field: text}
        client = self._idle_clients.pop() if self._idle_clients else self._create_client()
        try:
            if settings.body_format == "form":
                return await client.post(str(settings.url), data=fields)
            return await client.post(str(settings.url), json=fields)
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout, httpx.ProxyError) as error:
            raise SmsGatewayUnavailableError(type(error).__name__) from error
        except httpx.HTTPError as error:
            raise SmsOutcomeUnknownError(type(error).__name__) from error
        finally:
            self._idle_clients.append(client)

    def _create_client(self) -> httpx.AsyncClient:
        settings = self._settings
        return httpx.AsyncClient(headers=settings.headers, timeout=settings.timeout_seconds, verify=self._ssl_context)

    def _get_provider_id(self, response_body: object) -> str:
        if self._settings.result_field:
            result = _get_field(response_body, self._settings.result_field)
            if result.casefold() != self._settings.success_value.casefold():
                raise SmsRejectedError(f"result {result}")
        return _get_field(response_body, self._settings.id_field)


def _check_status(response: httpx.Response) -> None:
    failure_code = f"HTTP {response.status_code}"
    if response.status_code in _UNAVAILABLE_STATUSES:
        raise SmsGatewayUnavailableError(failure_code)
    if response.is_server_error:
        raise SmsOutcomeUnknownError(failure_code)
    if not response.is_success:
        raise SmsRejectedError(failure_code)


def _get_field(response_body: object, path: str) -> str:
    value: Any = response_body
    for key in path.split("."):
        value = value[int(key) if isinstance(value, list) else key]
    text = str(value)
    if not (isinstance(value, str | int) and text.isprintable() and 0 < len(text) <= MAX_FIELD_LENGTH):
        raise ValueError(f"path={path} holds neither an integer nor 1 to {MAX_FIELD_LENGTH} printable characters")
    return text
