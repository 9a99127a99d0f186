from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tierce.auth.dependencies import CurrentUser
from tierce.auth.large_body import create_large_body_route
from tierce.dependencies import DatabaseSession, StudentIdQuery
from tierce.schemas import NonNegativeInt32
from tierce.scores import service
from tierce.scores.schemas import (
    MAX_SCORE_BODY_BYTES,
    ScoreResponse,
    ScoreSave,
    ScoreSaveResponse,
    ScoreSummaryResponse,
    ScoreVersionResponse,
)

router = APIRouter(tags=["scores"])
upload_router = APIRouter(route_class=create_large_body_route(MAX_SCORE_BODY_BYTES))


@router.get("/scores")
async def list_scores(
    session: DatabaseSession,
    user: CurrentUser,
    student_id: StudentIdQuery = None,
) -> list[ScoreSummaryResponse]:
    """The scores of `studentId` (by default the caller's), last edited first."""
    scores = await service.list_scores(session, user, student_id or user.id)
    return [ScoreSummaryResponse.model_validate(score) for score in scores]


@router.get("/scores/{score_id}")
async def get_score(score_id: UUID, session: DatabaseSession, user: CurrentUser) -> ScoreResponse:
    return ScoreResponse.model_validate(await service.get_score(session, user, score_id))


@router.get("/scores/{score_id}/version")
async def get_score_version(
    score_id: UUID,
    device_id: Annotated[UUID, Query(alias="deviceId")],
    session: DatabaseSession,
    user: CurrentUser,
) -> ScoreVersionResponse:
    """Lets the owner's device tell a deletion or an update from a restored backup."""
    return await service.get_score_version(session, user, score_id, device_id)


@upload_router.put("/scores/{score_id}")
async def save_score(
    score_id: UUID, body: ScoreSave, session: DatabaseSession, user: CurrentUser
) -> ScoreSaveResponse:
    """After a divergence the later `updatedAt` wins, and the other version becomes a copy."""
    score, conflict_copy = await service.save_score(session, user, score_id, body)
    return ScoreSaveResponse(
        score=ScoreSummaryResponse.model_validate(score),
        is_current=score.device_id == body.device_id,
        is_superseded=service.find_last_save_id(score, body.device_id) != body.save_id,
        conflict_copy=ScoreSummaryResponse.model_validate(conflict_copy) if conflict_copy else None,
    )


@router.delete("/scores/{score_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_score(
    score_id: UUID,
    base_revision: Annotated[NonNegativeInt32, Query(alias="baseRevision")],
    device_id: Annotated[UUID, Query(alias="deviceId")],
    session: DatabaseSession,
    user: CurrentUser,
) -> None:
    """Has no effect if another device has edited the score since `baseRevision`."""
    await service.delete_score(session, user, score_id, base_revision, device_id)


router.include_router(upload_router)
