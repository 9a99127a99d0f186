from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from tierce.auth.passwords import hash_password, verify_password
from tierce.auth.schemas import ChangePasswordRequest
from tierce.auth.service import get_active_session_user
from tierce.config import Settings
from tierce.database import SessionFactory
from tierce.errors import ErrorCode, InvalidInputError
from tierce.models import DeviceSession, PasswordCode
from tierce.rate_limits import RateLimit, consume_rate_limit

PASSWORD_CHANGE_LIMIT = RateLimit("password_changes", 10, timedelta(minutes=15))


async def change_password(
    session_factory: SessionFactory,
    settings: Settings,
    device_session_id: UUID,
    request: ChangePasswordRequest,
) -> None:
    """Set the caller's password, and revoke their other device sessions and their reset codes.

    It opens its own transactions: a failure must stay counted although it raises, and no
    connection may be held while bcrypt runs.
    """
    async with session_factory.begin() as session:
        user = await get_active_session_user(session, device_session_id)
        await consume_rate_limit(session, PASSWORD_CHANGE_LIMIT, str(user.id))

    if not await verify_password(
        request.current_password, user.password_hash, settings.bcrypt_cost
    ):
        raise InvalidInputError(ErrorCode.WRONG_PASSWORD, "current_password is wrong")
    password_hash = await hash_password(request.new_password, settings.bcrypt_cost)

    async with session_factory.begin() as session:
        # Read again, because the device session can be revoked while bcrypt runs.
        user = await get_active_session_user(session, device_session_id)
        user.password_hash = password_hash
        await session.execute(delete(PasswordCode).where(PasswordCode.user_id == user.id))
        await session.execute(
            delete(DeviceSession).where(
                DeviceSession.user_id == user.id, DeviceSession.id != device_session_id
            )
        )
