from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Date,
    Float,
    Select,
    Subquery,
    Text,
    and_,
    bindparam,
    cast,
    column,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import NotFoundError
from tierce.exercises.service import IS_IN_SCHOOL_YEAR
from tierce.models import Attempt, Exercise, User, YearGrade
from tierce.progress.schemas import (
    FrequentErrorResponse,
    ProgressResponse,
    WeeklyScoreResponse,
    YearGradeResponse,
)
from tierce.school.school_year import get_school_year
from tierce.school.service import get_school_settings
from tierce.sql_expressions import AnySelect
from tierce.users.viewer_query import Viewer, ViewerQuery
from tierce.users.visibility import select_visible_user_ids

MAX_FREQUENT_ERROR_COUNT = 4
# These mark an unfinished answer, which no exercise trains.
OMISSION_RULES = ["missingNote", "unanswered"]
IS_COUNTED_ATTEMPT = and_(Attempt.user_id == bindparam("student_id"), IS_IN_SCHOOL_YEAR)
IS_USER_YEAR_GRADE = and_(
    YearGrade.user_id == User.id, YearGrade.school_year == bindparam("school_year")
)


async def get_progress(session: AsyncSession, viewer: User, student_id: UUID) -> ProgressResponse:
    school = await get_school_settings(session)
    year = get_school_year(school, datetime.now(UTC))
    parameters = year.bounds | {
        "school_year": year.label,
        "student_id": student_id,
        "time_zone": school.time_zone.key,
    }
    row = (await _select_grade_and_exercise_count.execute(session, viewer, **parameters)).first()
    if row is None:
        raise NotFoundError(f"student_id={student_id} does not exist")
    year_grade, exercise_count = row
    weekly_scores = await session.execute(_select_weekly_scores(), parameters)
    frequent_errors = await session.execute(_select_student_errors(), parameters)
    return ProgressResponse(
        school_year=year.label,
        cohort_scope=school.cohort_scope,
        min_exercise_count=school.min_exercise_count,
        exercise_count=exercise_count,
        year_grade=YearGradeResponse.model_validate(year_grade) if year_grade else None,
        weekly_scores=WeeklyScoreResponse.validate_rows(weekly_scores),
        frequent_errors=FrequentErrorResponse.validate_rows(frequent_errors),
    )


def select_frequent_errors(attempts: Subquery) -> Select[Any, int, Any]:
    """`attempts` has the columns `exercise_id` and `errors`."""
    errors = func.jsonb_array_elements(attempts.c.errors).table_valued(column("value", JSONB))
    rule = errors.c.value["rule"].astext.label("rule")
    return (
        select(
            rule,
            func.count().label("error_count"),
            func.mode().within_group(attempts.c.exercise_id).label("exercise_id"),
        )
        .join_from(attempts, errors, true())
        .where(*(rule != omission_rule for omission_rule in OMISSION_RULES))
        .group_by(rule)
        .order_by(func.count().desc(), rule)
        .limit(MAX_FREQUENT_ERROR_COUNT)
    )


@ViewerQuery
def _select_grade_and_exercise_count(viewer: Viewer) -> Select[YearGrade, int]:
    exercise_count = select(func.count(Attempt.exercise_id.distinct())).where(IS_COUNTED_ATTEMPT)
    return (
        select(YearGrade, exercise_count.scalar_subquery())
        .outerjoin_from(User, YearGrade, IS_USER_YEAR_GRADE)
        .where(User.id == bindparam("student_id"), User.id.in_(select_visible_user_ids(viewer)))
    )


@cache
def _select_weekly_scores() -> AnySelect:
    local_time = func.timezone(bindparam("time_zone", type_=Text), Attempt.created_at)
    week_start = cast(func.date_trunc("week", local_time), Date).label("week_start")
    return (
        select(
            week_start,
            Exercise.family,
            func.round(func.avg(Attempt.score), 2).cast(Float).label("average_score"),
            func.count().label("attempt_count"),
        )
        .join_from(Attempt, Exercise)
        .where(IS_COUNTED_ATTEMPT)
        .group_by(week_start, Exercise.family)
        .order_by(week_start, Exercise.family)
    )


@cache
def _select_student_errors() -> Select[Any, int, Any]:
    attempts = select(Attempt.exercise_id, Attempt.errors).where(IS_COUNTED_ATTEMPT)
    return select_frequent_errors(attempts.subquery())
