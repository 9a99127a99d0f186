from fastapi import APIRouter

from tierce.auth.dependencies import CurrentUser
from tierce.dependencies import DatabaseSession
from tierce.users import service
from tierce.users.schemas import ProfileResponse

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(session: DatabaseSession, user: CurrentUser) -> ProfileResponse:
    return await service.build_profile(session, user)
