from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import ConflictError, ErrorCode, NotFoundError
from tierce.exercises.schemas import AttemptCreate, AttemptSummaryResponse
from tierce.models import Attempt, Exercise, User
from tierce.school.school_year import SchoolYear
from tierce.users.visibility import select_visible_user_ids


async def list_exercises(session: AsyncSession) -> Sequence[Exercise]:
    return (await session.scalars(select(Exercise).order_by(Exercise.family, Exercise.level))).all()


async def get_exercises_version(session: AsyncSession) -> str:
    """Return a value that changes whenever the exercise list does."""
    result = await session.execute(select(func.count(), func.max(Exercise.updated_at)))
    exercise_count, last_updated_at = result.one()
    return f"{exercise_count} {last_updated_at}"


def select_visible_attempts(viewer: User) -> Select[Attempt]:
    return select(Attempt).where(Attempt.user_id.in_(select_visible_user_ids(viewer)))


def is_in_school_year(year: SchoolYear) -> ColumnElement[bool]:
    return and_(Attempt.created_at >= year.starts_at, Attempt.created_at < year.ends_at)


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
    attempts = await session.scalars(
        select_visible_attempts(viewer)
        .where(Attempt.user_id == student_id)
        .order_by(Attempt.created_at.desc(), Attempt.id)
        .limit(limit)
        .offset(offset)
    )
    return attempts.all()


async def summarize_attempts(session: AsyncSession, user: User) -> list[AttemptSummaryResponse]:
    rows = await session.execute(
        select(
            Attempt.exercise_id,
            func.count().label("attempt_count"),
            func.max(Attempt.score).label("best_score"),
        )
        .where(Attempt.user_id == user.id)
        .group_by(Attempt.exercise_id)
        .order_by(Attempt.exercise_id)
    )
    return [AttemptSummaryResponse.model_validate(row) for row in rows]
