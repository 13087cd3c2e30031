"""Hashes for stored credentials."""

import hashlib
import hmac

from pydantic import SecretStr


def hash_token(token: str) -> str:
    """Hash a long random token. Its entropy makes a key unnecessary."""
    return hashlib.sha256(token.encode()).hexdigest()


def compute_keyed_hash(secret_key: SecretStr, purpose: str, *values: object) -> str:
    """Return the hexadecimal HMAC-SHA256 of `values`. `purpose` separates the uses of the one secret key."""
    message = ":".join([purpose, *map(str, values)])
    return hmac.new(secret_key.get_secret_value().encode(), message.encode(), hashlib.sha256).hexdigest()
