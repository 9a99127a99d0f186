from fastapi import APIRouter

from tierce.auth.dependencies import CurrentUser
from tierce.dependencies import DatabaseSession, StudentIdQuery
from tierce.progress import service
from tierce.progress.schemas import ProgressResponse

router = APIRouter(tags=["progress"])


@router.get("/progress")
async def get_progress(
    session: DatabaseSession, user: CurrentUser, student_id: StudentIdQuery = None
) -> ProgressResponse:
    """The progress of `studentId`, by default the caller's."""
    return await service.get_progress(session, user, student_id or user.id)
