from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Date, and_, cast, column, func, select, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import NotFoundError
from tierce.exercises.service import is_in_school_year
from tierce.models import Attempt, Exercise, User, YearGrade
from tierce.progress.schemas import (
    FrequentErrorResponse,
    ProgressResponse,
    WeeklyScoreResponse,
    YearGradeResponse,
)
from tierce.school.school_year import get_school_year
from tierce.school.service import get_school_settings
from tierce.users.visibility import select_visible_user_ids

MAX_FREQUENT_ERROR_COUNT = 4
# These mark an unfinished answer, which no exercise trains.
OMISSION_RULES = ["missingNote", "unanswered"]


async def get_progress(session: AsyncSession, viewer: User, student_id: UUID) -> ProgressResponse:
    school = await get_school_settings(session)
    year = get_school_year(school, datetime.now(UTC))
    is_counted = and_(Attempt.user_id == student_id, is_in_school_year(year))
    count_exercises = select(func.count(Attempt.exercise_id.distinct())).where(is_counted)
    result = await session.execute(
        select(YearGrade, count_exercises.scalar_subquery())
        .select_from(User)
        .outerjoin(
            YearGrade, and_(YearGrade.user_id == User.id, YearGrade.school_year == year.label)
        )
        .where(User.id == student_id, User.id.in_(select_visible_user_ids(viewer)))
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"student_id={student_id} does not exist")

    year_grade, exercise_count = row
    return ProgressResponse(
        school_year=year.label,
        cohort_scope=school.cohort_scope,
        min_exercise_count=school.min_exercise_count,
        exercise_count=exercise_count,
        year_grade=YearGradeResponse.model_validate(year_grade) if year_grade else None,
        weekly_scores=await _list_weekly_scores(session, is_counted, school.time_zone),
        frequent_errors=await list_frequent_errors(session, is_counted),
    )


async def _list_weekly_scores(
    session: AsyncSession, is_counted: ColumnElement[bool], time_zone: ZoneInfo
) -> list[WeeklyScoreResponse]:
    local_time = func.timezone(time_zone.key, Attempt.created_at)
    week_start = cast(func.date_trunc("week", local_time), Date).label("week_start")
    rows = await session.execute(
        select(
            week_start,
            Exercise.family,
            func.round(func.avg(Attempt.score), 2).label("average_score"),
            func.count().label("attempt_count"),
        )
        .join_from(Attempt, Exercise)
        .where(is_counted)
        .group_by(week_start, Exercise.family)
        .order_by(week_start, Exercise.family)
    )
    return [WeeklyScoreResponse.model_validate(row._asdict()) for row in rows]


async def list_frequent_errors(
    session: AsyncSession, is_counted: ColumnElement[bool]
) -> list[FrequentErrorResponse]:
    errors = func.jsonb_array_elements(Attempt.errors).table_valued(column("value", JSONB))
    rule = errors.c.value["rule"].astext.label("rule")
    rows = await session.execute(
        select(
            rule,
            func.count().label("error_count"),
            func.mode().within_group(Attempt.exercise_id).label("exercise_id"),
        )
        .join_from(Attempt, errors, true())
        .where(is_counted, rule.not_in(OMISSION_RULES))
        .group_by(rule)
        .order_by(func.count().desc(), rule)
        .limit(MAX_FREQUENT_ERROR_COUNT)
    )
    return [FrequentErrorResponse.model_validate(row._asdict()) for row in rows]
