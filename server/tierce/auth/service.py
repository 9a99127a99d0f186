"""Device sessions: starting, refreshing, resolving and revoking them."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.auth.credentials import require_active_user
from tierce.auth.schemas import TokenResponse
from tierce.auth.tokens import (
    decode_refresh_token,
    encode_access_token,
    encode_refresh_token,
)
from tierce.config import Settings
from tierce.errors import AuthenticationError, ErrorCode
from tierce.models import DeviceSession, User
from tierce.sql_expressions import CURRENT_TIME
from tierce.users.service import build_profile

DEVICE_SESSION_LIFETIME = timedelta(days=30)
SELECT_SESSION_USER = (
    select(User)
    .join(DeviceSession)
    .where(
        DeviceSession.id == bindparam("device_session_id"), DeviceSession.expires_at > CURRENT_TIME
    )
)


async def create_device_session(session: AsyncSession, user: User, lifetime: timedelta) -> UUID:
    """Refused if the password has changed since `user` was read, such as while bcrypt ran."""
    # The lock makes a concurrent password change wait, and then revoke the new row too.
    password_hash = await session.scalar(
        select(User.password_hash).where(User.id == user.id).with_for_update(read=True)
    )
    if password_hash != user.password_hash:
        raise AuthenticationError(ErrorCode.INVALID_CREDENTIALS, "the password has changed")
    device_session = DeviceSession(user_id=user.id, expires_at=datetime.now(UTC) + lifetime)
    session.add(device_session)
    await session.flush()
    return device_session.id


async def start_device_session(
    session: AsyncSession, settings: Settings, user: User
) -> TokenResponse:
    device_session_id = await create_device_session(session, user, DEVICE_SESSION_LIFETIME)
    return await _build_token_response(session, settings, user, device_session_id)


async def refresh_device_session(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> TokenResponse:
    """Extend the session. The refresh token is not rotated, so a lost response is harmless."""
    device_session_id = decode_refresh_token(refresh_token, settings.secret_key)
    user = await get_session_user(session, device_session_id)
    require_active_user(user)
    await session.execute(
        update(DeviceSession)
        .where(DeviceSession.id == device_session_id)
        .values(expires_at=datetime.now(UTC) + DEVICE_SESSION_LIFETIME)
    )
    return await _build_token_response(session, settings, user, device_session_id)


async def get_active_session_user(session: AsyncSession, device_session_id: UUID) -> User:
    user = await get_session_user(session, device_session_id)
    if not user.active:
        # 401 makes the app refresh, and the refresh's 403 tells it why the session ended.
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "the account has active=false")
    return user


async def revoke_device_session(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> None:
    device_session_id = decode_refresh_token(refresh_token, settings.secret_key)
    await session.execute(delete(DeviceSession).where(DeviceSession.id == device_session_id))


async def revoke_all_device_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(DeviceSession).where(DeviceSession.user_id == user_id))


async def get_session_user(session: AsyncSession, device_session_id: UUID) -> User:
    user = await session.scalar(SELECT_SESSION_USER, {"device_session_id": device_session_id})
    if user is None:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "device session is revoked or expired")
    return user


async def _build_token_response(
    session: AsyncSession, settings: Settings, user: User, device_session_id: UUID
) -> TokenResponse:
    return TokenResponse(
        access_token=encode_access_token(device_session_id, settings.secret_key),
        refresh_token=encode_refresh_token(device_session_id, settings.secret_key),
        user=await build_profile(session, user),
    )
