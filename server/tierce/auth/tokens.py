"""JSON Web Tokens. Each kind names a `DeviceSession`, which is what makes it revocable."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr

from tierce.errors import AuthenticationError, ErrorCode

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
VIDEO_TOKEN_LIFETIME = timedelta(hours=6)


@dataclass(frozen=True)
class AccessClaims:
    device_session_id: UUID
    expires_at: datetime


def encode_access_token(device_session_id: UUID, secret_key: SecretStr) -> str:
    expires_at = datetime.now(UTC) + ACCESS_TOKEN_LIFETIME
    claims = {"aud": "access", "sub": str(device_session_id), "exp": expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), ALGORITHM)


def encode_refresh_token(device_session_id: UUID, secret_key: SecretStr) -> str:
    """The token has no `exp` claim: `DeviceSession.expires_at` moves with each refresh."""
    claims = {"aud": "refresh", "sub": str(device_session_id)}
    return jwt.encode(claims, secret_key.get_secret_value(), ALGORITHM)


def encode_video_token(device_session_id: UUID, video_id: UUID, secret_key: SecretStr) -> str:
    expires_at = datetime.now(UTC) + VIDEO_TOKEN_LIFETIME
    claims = {"aud": f"video:{video_id}", "sub": str(device_session_id), "exp": expires_at}
    return jwt.encode(claims, secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(token: str, secret_key: SecretStr) -> AccessClaims:
    claims = _decode_claims(token, "access", secret_key)
    return AccessClaims(UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC))


def decode_refresh_token(token: str, secret_key: SecretStr) -> UUID:
    """Return the id of the token's `DeviceSession`."""
    return UUID(_decode_claims(token, "refresh", secret_key)["sub"])


def decode_video_token(token: str, video_id: UUID, secret_key: SecretStr) -> UUID:
    """Return the id of the token's `DeviceSession`, if the token was issued for `video_id`."""
    return UUID(_decode_claims(token, f"video:{video_id}", secret_key)["sub"])


def _decode_claims(token: str, audience: str, secret_key: SecretStr) -> dict[str, Any]:
    try:
        return jwt.decode(token, secret_key.get_secret_value(), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        detail = f"{audience} token is invalid or expired"
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, detail) from error
