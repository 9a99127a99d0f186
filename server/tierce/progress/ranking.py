"""The yearly grade and rank. `docs/grading.md` states the formula."""

from datetime import datetime

from sqlalchemy import delete, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.exercises.service import IS_IN_SCHOOL_YEAR
from tierce.models import Attempt, CohortScope, Role, User, YearGrade, YearRanking
from tierce.models.progress import GRADE_COUNT
from tierce.school.schemas import SchoolSettingsFields
from tierce.school.school_year import SchoolYear, get_school_year
from tierce.school.service import get_school_settings
from tierce.sql_expressions import AnySelect

# PostgreSQL chooses the scale of a quotient from its operands; a fixed one keeps ties equal.
AVERAGE_DECIMAL_PLACES = 6


async def lock_rankings(session: AsyncSession) -> None:
    """Wait until no other transaction is computing grades, and exclude them until commit."""
    await session.execute(
        select(func.pg_advisory_xact_lock(func.hashtext(YearRanking.__tablename__)))
    )


async def compute_grades(session: AsyncSession, now: datetime) -> None:
    """Rank the current school year, and once more any year that ended since the last run."""
    await lock_rankings(session)
    school = await get_school_settings(session)
    current_year = get_school_year(school, now)
    years_by_label = {current_year.label: current_year}
    for ranking in await session.scalars(select(YearRanking).where(YearRanking.ends_at <= now)):
        label = ranking.school_year
        if ranking.computed_at >= ranking.ends_at:
            years_by_label.pop(label, None)
        else:
            years_by_label.setdefault(label, SchoolYear(label, ranking.starts_at, ranking.ends_at))

    for year in years_by_label.values():
        grades = _select_grades(school, year, now)
        await session.execute(delete(YearGrade).where(YearGrade.school_year == year.label))
        await session.execute(insert(YearGrade).from_select(grades.selected_columns.keys(), grades))
        await session.merge(
            YearRanking(
                school_year=year.label,
                starts_at=year.starts_at,
                ends_at=year.ends_at,
                computed_at=now,
            )
        )


def _select_grades(school: SchoolSettingsFields, year: SchoolYear, now: datetime) -> AnySelect:
    best_scores = (
        select(Attempt.user_id, func.max(Attempt.score).label("score"))
        .where(IS_IN_SCHOOL_YEAR)
        .params(year.bounds)
        .group_by(Attempt.user_id, Attempt.exercise_id)
        .subquery()
    )
    averages = (
        select(
            best_scores.c.user_id,
            func.round(func.avg(best_scores.c.score), AVERAGE_DECIMAL_PLACES).label("score"),
        )
        .group_by(best_scores.c.user_id)
        .having(func.count() >= school.min_exercise_count)
        .subquery()
    )
    is_ranked_by_class = school.cohort_scope == CohortScope.CLASS
    cohort = User.class_id if is_ranked_by_class else None
    cohort_size = func.count().over(partition_by=cohort)
    # The default window frame includes the rows that tie with the current one.
    at_or_below_count = func.count().over(partition_by=cohort, order_by=averages.c.score)
    grades = (
        select(
            averages.c.user_id,
            literal(year.label).label("school_year"),
            averages.c.score.label("average_score"),
            func.ceil(GRADE_COUNT * at_or_below_count / cohort_size).label("grade"),
            func.rank().over(partition_by=cohort, order_by=averages.c.score.desc()).label("rank"),
            cohort_size.label("cohort_size"),
            literal(now).label("computed_at"),
        )
        .join_from(averages, User, User.id == averages.c.user_id)
        .where(User.active, User.role == Role.STUDENT)
    )
    return grades.where(User.class_id.is_not(None)) if is_ranked_by_class else grades
