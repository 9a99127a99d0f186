from uuid import UUID

from fastapi import APIRouter

from tierce.auth.dependencies import CurrentTeacher
from tierce.dependencies import DatabaseSession
from tierce.progress.schemas import FrequentErrorResponse
from tierce.students import service
from tierce.students.schemas import StudentResponse

router = APIRouter(tags=["students"])


@router.get("/students")
async def list_students(session: DatabaseSession, teacher: CurrentTeacher) -> list[StudentResponse]:
    """The caller's active students, by last name."""
    return await service.list_students(session, teacher)


@router.get("/classes/{class_id}/errors")
async def list_class_errors(
    class_id: UUID, session: DatabaseSession, teacher: CurrentTeacher
) -> list[FrequentErrorResponse]:
    """The most frequent errors in the recent attempts of the caller's students in a class."""
    return await service.list_class_errors(session, teacher, class_id)
