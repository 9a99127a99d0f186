"""FastAPI dependencies that identify the caller."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tierce.auth.service import resolve_access_token
from tierce.dependencies import AppSettings, DatabaseSession
from tierce.errors import AuthenticationError, ErrorCode, ForbiddenError
from tierce.models import Role, User

bearer_scheme = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_current_user(
    session: DatabaseSession, settings: AppSettings, bearer: BearerCredentials
) -> User:
    if bearer is None:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "Authorization header is missing")
    return await resolve_access_token(session, settings, bearer.credentials)


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_role(role: Role) -> Callable[[User], Awaitable[User]]:
    async def check_role(user: CurrentUser) -> User:
        if user.role != role:
            raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={user.role}, expected {role}")
        return user

    return check_role


CurrentStudent = Annotated[User, Depends(require_role(Role.STUDENT))]
CurrentTeacher = Annotated[User, Depends(require_role(Role.TEACHER))]
