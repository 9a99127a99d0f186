"""The forgotten-password flow.

Both functions open their own transaction: one runs after the response has been sent, and the
other must keep a failed attempt counted although it raises.
"""

import logging
from datetime import timedelta

from tierce.auth.code_mail import build_code_mail
from tierce.auth.codes import issue_code, redeem_code
from tierce.auth.credentials import require_active_user
from tierce.auth.passwords import hash_password
from tierce.auth.schemas import ForgotPasswordRequest, ResetPasswordRequest
from tierce.auth.service import revoke_all_device_sessions
from tierce.config import Settings
from tierce.database import SessionFactory
from tierce.errors import ErrorCode, InvalidInputError, RateLimitError
from tierce.mail import Mailer
from tierce.models import CodePurpose, User
from tierce.rate_limits import RateLimit, consume_rate_limit
from tierce.users.service import find_user_by_identifier

RESET_REQUEST_LIMIT = RateLimit("reset_requests", 5, timedelta(hours=1))

logger = logging.getLogger(__name__)


async def send_reset_code(
    session_factory: SessionFactory,
    settings: Settings,
    mailer: Mailer,
    request: ForgotPasswordRequest,
) -> None:
    try:
        async with session_factory.begin() as session:
            user = await find_user_by_identifier(session, request.identifier)
            if user is None or not user.active:
                return
            await consume_rate_limit(session, RESET_REQUEST_LIMIT, user.identifier)
            code = await issue_code(session, settings, user.id, CodePurpose.RESET)
        await mailer.send_mail(build_code_mail(user, code, CodePurpose.RESET, request.language))
    except (RateLimitError, OSError) as error:
        logger.warning("Reset mail was not sent: error_type=%s", type(error).__name__)


async def reset_password(
    session_factory: SessionFactory, settings: Settings, request: ResetPasswordRequest
) -> User:
    """Set the password of the code's holder and revoke all their device sessions."""
    # Hashed first, so that the duration does not reveal whether the identifier exists.
    password_hash = await hash_password(request.password, settings.bcrypt_cost)
    async with session_factory.begin() as session:
        user = await find_user_by_identifier(session, request.identifier)
        if user and await redeem_code(session, settings, user.id, request.code):
            require_active_user(user)
            user.password_hash = password_hash
            await revoke_all_device_sessions(session, user.id)
            return user
    raise InvalidInputError(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")
