from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tierce.auth.dependencies import CurrentTeacher, CurrentUser
from tierce.dependencies import DatabaseSession
from tierce.timetable import scheduling, service
from tierce.timetable.schemas import (
    MAX_WEEK_COUNT,
    CancellationUpdate,
    ClassSessionCreate,
    ClassSessionResponse,
    ClassSessionUpdate,
    SchoolDay,
    TimetableResponse,
)

DEFAULT_WEEK_COUNT = 3

router = APIRouter(tags=["timetable"])


@router.get("/sessions")
async def get_timetable(
    session: DatabaseSession,
    user: CurrentUser,
    first_day: Annotated[SchoolDay | None, Query(alias="firstDay")] = None,
    week_count: Annotated[
        int, Query(alias="weekCount", ge=1, le=MAX_WEEK_COUNT)
    ] = DEFAULT_WEEK_COUNT,
) -> TimetableResponse:
    """The sessions of `weekCount` weeks from `firstDay`, by default this week's Monday."""
    return await service.get_timetable(session, user, first_day, week_count)


@router.get("/sessions/{session_id}")
async def get_session(
    session_id: UUID, session: DatabaseSession, user: CurrentUser
) -> ClassSessionResponse:
    return await service.get_session(session, user, session_id)


@router.post("/sessions", status_code=HTTPStatus.CREATED)
async def create_sessions(
    body: ClassSessionCreate, session: DatabaseSession, teacher: CurrentTeacher
) -> list[UUID]:
    """Creates a session in each of `weekCount` weeks. Idempotent by `requestId`."""
    return await scheduling.create_sessions(session, teacher, body)


@router.put("/sessions/{session_id}", status_code=HTTPStatus.NO_CONTENT)
async def update_sessions(
    session_id: UUID, body: ClassSessionUpdate, session: DatabaseSession, teacher: CurrentTeacher
) -> None:
    await scheduling.update_sessions(session, teacher, session_id, body)


@router.put("/sessions/{session_id}/cancellation", status_code=HTTPStatus.NO_CONTENT)
async def set_cancellation(
    session_id: UUID, body: CancellationUpdate, session: DatabaseSession, teacher: CurrentTeacher
) -> None:
    """Cancels or restores. A cancelled session stays in the timetable."""
    await scheduling.set_cancellation(session, teacher, session_id, body)
