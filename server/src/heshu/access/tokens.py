"""The token in a pass's QR code: `P1.<PERSON_ID>.<KEY_ID>.<WINDOW>.<MAC>`. See docs/door-readers.md."""

import hmac
import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import SecretStr

from heshu.core.hashing import compute_keyed_hash

WINDOW_SECONDS = 60
MAC_LENGTH = 32

_TOKEN_PATTERN = re.compile(
    r"(?P<payload>P1\.(?P<person_id>[0-9A-F]{32})\.(?P<key_id>[0-9A-F]{32})\.(?P<window>[0-9]{1,12}))"
    r"\.(?P<mac>[0-9A-F]{32})"
)


@dataclass(frozen=True)
class PassToken:
    person_id: UUID
    auth_session_id: UUID
    window: int
    # The first four fields, which `mac` covers.
    payload: str
    mac: str


def format_key_id(auth_session_id: UUID) -> str:
    return auth_session_id.hex.upper()


def derive_signing_key(secret_key: SecretStr, *, person_id: UUID, auth_session_id: UUID) -> str:
    return compute_keyed_hash(secret_key, "access-pass", person_id, auth_session_id)


def parse_token(text: str) -> PassToken | None:
    match = _TOKEN_PATTERN.fullmatch(text)
    if match is None:
        return None
    return PassToken(
        person_id=UUID(match["person_id"]),
        auth_session_id=UUID(match["key_id"]),
        window=int(match["window"]),
        payload=match["payload"],
        mac=match["mac"],
    )


def has_valid_mac(token: PassToken, secret_key: SecretStr) -> bool:
    signing_key = derive_signing_key(secret_key, person_id=token.person_id, auth_session_id=token.auth_session_id)
    digest = hmac.digest(bytes.fromhex(signing_key), token.payload.encode(), "sha256")
    return hmac.compare_digest(token.mac, digest.hex().upper()[:MAC_LENGTH])


def has_valid_window(token: PassToken, now: datetime) -> bool:
    current_window = int(now.timestamp()) // WINDOW_SECONDS
    return token.window in (current_window, current_window - 1)
