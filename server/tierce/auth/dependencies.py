"""FastAPI dependencies that identify the caller."""

from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tierce.auth.service import get_active_session_user
from tierce.auth.tokens import decode_access_token
from tierce.database import acquire_connection_in_order
from tierce.dependencies import AppSettings, DatabaseSession
from tierce.errors import AuthenticationError, ErrorCode, ForbiddenError
from tierce.models import Role, User

bearer_scheme = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_device_session_id(settings: AppSettings, bearer: BearerCredentials) -> UUID:
    """Decode the access token. `get_active_session_user` checks that it is not revoked."""
    if bearer is None:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "Authorization header is missing")
    return decode_access_token(bearer.credentials, settings.secret_key).device_session_id


async def get_current_user(
    session: DatabaseSession, settings: AppSettings, bearer: BearerCredentials
) -> User:
    device_session_id = await get_device_session_id(settings, bearer)
    await acquire_connection_in_order(session)
    return await get_active_session_user(session, device_session_id)


CurrentDeviceSessionId = Annotated[UUID, Depends(get_device_session_id)]
CurrentUser = Annotated[User, Depends(get_current_user)]


def require_role(role: Role) -> Callable[[User], Awaitable[User]]:
    async def check_role(user: CurrentUser) -> User:
        if user.role != role:
            raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={user.role}, expected {role}")
        return user

    return check_role


CurrentStudent = Annotated[User, Depends(require_role(Role.STUDENT))]
CurrentTeacher = Annotated[User, Depends(require_role(Role.TEACHER))]
