from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from tierce.auth.dependencies import CurrentStudent, CurrentUser
from tierce.dependencies import DatabaseSession, StudentIdQuery
from tierce.exercises import service
from tierce.exercises.schemas import (
    AttemptCreate,
    AttemptResponse,
    AttemptSummaryResponse,
    ExerciseResponse,
)
from tierce.http_cache import CachedList
from tierce.schemas import NonNegativeInt32

cached_exercises = CachedList(
    ExerciseResponse, service.get_exercises_version, service.list_exercises
)
router = APIRouter(tags=["exercises"])


@router.get("/exercises", response_model=list[ExerciseResponse])
async def list_exercises(request: Request, session: DatabaseSession, _: CurrentUser) -> Response:
    return await cached_exercises.build_response(request, session)


@router.post("/attempts", status_code=HTTPStatus.CREATED)
async def create_attempt(
    body: AttemptCreate, session: DatabaseSession, student: CurrentStudent
) -> AttemptResponse:
    return AttemptResponse.model_validate(await service.record_attempt(session, student, body))


@router.get("/attempts")
async def list_attempts(
    session: DatabaseSession,
    user: CurrentUser,
    student_id: StudentIdQuery = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
    offset: NonNegativeInt32 = 0,
) -> list[AttemptResponse]:
    """The attempts of `studentId` (by default the caller's), newest first."""
    attempts = await service.list_attempts(session, user, student_id or user.id, limit, offset)
    return [AttemptResponse.model_validate(attempt) for attempt in attempts]


@router.get("/attempts/summary")
async def summarize_attempts(
    session: DatabaseSession, user: CurrentUser
) -> list[AttemptSummaryResponse]:
    """The caller's attempt count and best score for each exercise that they attempted."""
    return await service.summarize_attempts(session, user)
