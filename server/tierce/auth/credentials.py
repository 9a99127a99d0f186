"""Checks an identifier and password under the sign-in limits."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from tierce.auth.passwords import verify_password
from tierce.auth.schemas import LoginRequest
from tierce.config import Settings
from tierce.database import SessionFactory
from tierce.errors import AuthenticationError, ErrorCode, ForbiddenError
from tierce.models import User
from tierce.rate_limits import RateLimit, check_rate_limit, consume_rate_limit, reset_rate_limit
from tierce.users.service import find_user_by_identifier

ADDRESS_LIMIT = RateLimit("failed_sign_ins_per_address", 10, timedelta(minutes=15))
IDENTIFIER_LIMIT = RateLimit("failed_sign_ins_per_identifier", 100, timedelta(hours=1))


async def authenticate_user(
    session_factory: SessionFactory, settings: Settings, login: LoginRequest, client_address: str
) -> User:
    """Return the active user that `login` identifies.

    Unlike other services this one opens its own transactions: a failure must stay counted
    although it raises, and no connection may be held while bcrypt runs.
    """
    limits = _list_limits(login.identifier, client_address)
    async with session_factory.begin() as session:
        for limit, subject in limits:
            await check_rate_limit(session, limit, subject)
        user = await find_user_by_identifier(session, login.identifier)

    password_hash = user.password_hash if user else None
    is_password_correct = await verify_password(login.password, password_hash, settings.bcrypt_cost)

    # Applied again after bcrypt, so that concurrent guesses get no more verdicts than the limit.
    apply_limit = check_rate_limit if is_password_correct else consume_rate_limit
    async with session_factory.begin() as session:
        for limit, subject in limits:
            await apply_limit(session, limit, subject)

    if user is None or not is_password_correct:
        raise AuthenticationError(ErrorCode.INVALID_CREDENTIALS, "identifier or password is wrong")
    require_active_user(user)
    return user


def require_active_user(user: User) -> None:
    if not user.active:
        raise ForbiddenError(ErrorCode.ACCOUNT_INACTIVE, "the account has active=false")


async def reset_sign_in_limits(session: AsyncSession, identifier: str, client_address: str) -> None:
    for limit, subject in _list_limits(identifier, client_address):
        await reset_rate_limit(session, limit, subject)


def _list_limits(identifier: str, client_address: str) -> list[tuple[RateLimit, str]]:
    return [(ADDRESS_LIMIT, f"{client_address} {identifier}"), (IDENTIFIER_LIMIT, identifier)]
