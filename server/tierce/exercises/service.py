from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import ConflictError, ErrorCode, NotFoundError
from tierce.exercises.schemas import AttemptCreate, AttemptSummaryResponse
from tierce.models import Attempt, Exercise, User
from tierce.users.viewer_query import Viewer, ViewerQuery
from tierce.users.visibility import select_visible_user_ids

# The parameters are those of `SchoolYear.bounds`.
IS_IN_SCHOOL_YEAR = and_(
    Attempt.created_at >= bindparam("year_starts_at"),
    Attempt.created_at < bindparam("year_ends_at"),
)
SELECT_EXERCISES_VERSION = select(func.count(), func.max(Exercise.updated_at))


async def list_exercises(session: AsyncSession) -> Sequence[Exercise]:
    return (await session.scalars(select(Exercise).order_by(Exercise.family, Exercise.level))).all()


async def get_exercises_version(session: AsyncSession) -> str:
    """Return a value that changes whenever the exercise list does."""
    return str((await session.execute(SELECT_EXERCISES_VERSION)).one())


def select_visible_attempts(viewer: Viewer) -> Select[Attempt]:
    return select(Attempt).where(Attempt.user_id.in_(select_visible_user_ids(viewer)))


async def record_attempt(session: AsyncSession, student: User, fields: AttemptCreate) -> Attempt:
    """Store an attempt. A replay of the same `fields.id` returns the stored row unchanged."""
    if await session.scalar(select(Exercise.id).where(Exercise.id == fields.exercise_id)) is None:
        raise NotFoundError(f"exercise_id={fields.exercise_id!r} does not exist")

    values = fields.model_dump(by_alias=False) | {
        "user_id": student.id,
        "created_at": min(fields.created_at, datetime.now(UTC)),
    }
    await session.execute(insert(Attempt).values(values).on_conflict_do_nothing())
    attempt = await session.get_one(Attempt, fields.id)
    if attempt.user_id != student.id:
        detail = f"attempt id={fields.id} belongs to another user"
        raise ConflictError(ErrorCode.ID_CONFLICT, detail)
    return attempt


async def list_attempts(
    session: AsyncSession, viewer: User, student_id: UUID, limit: int, offset: int
) -> Sequence[Attempt]:
    result = await _select_attempt_page.execute(
        session, viewer, student_id=student_id, limit=limit, offset=offset
    )
    return result.scalars().all()


async def summarize_attempts(session: AsyncSession, user: User) -> list[AttemptSummaryResponse]:
    return AttemptSummaryResponse.validate_rows(await _select_summaries.execute(session, user))


@ViewerQuery
def _select_attempt_page(viewer: Viewer) -> Select[Attempt]:
    return (
        select_visible_attempts(viewer)
        .where(Attempt.user_id == bindparam("student_id"))
        .order_by(Attempt.created_at.desc(), Attempt.id)
        .limit(bindparam("limit"))
        .offset(bindparam("offset"))
    )


@ViewerQuery
def _select_summaries(viewer: Viewer) -> Select[str, int, int]:
    return (
        select(
            Attempt.exercise_id,
            func.count().label("attempt_count"),
            func.max(Attempt.score).label("best_score"),
        )
        .where(Attempt.user_id == viewer.id)
        .group_by(Attempt.exercise_id)
        .order_by(Attempt.exercise_id)
    )
