from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.exercises.service import IS_IN_SCHOOL_YEAR
from tierce.homework.visibility import select_recipient_states
from tierce.models import Attempt, Homework, Role, SchoolClass, User, YearGrade
from tierce.progress.schemas import FrequentErrorResponse
from tierce.progress.service import IS_USER_YEAR_GRADE, select_frequent_errors
from tierce.school.school_year import get_school_year
from tierce.school.service import get_school_settings
from tierce.sql_expressions import CURRENT_TIME, is_in_subquery
from tierce.students.schemas import StudentResponse
from tierce.users.schemas import ClassResponse
from tierce.users.viewer_query import Viewer, ViewerQuery
from tierce.users.visibility import select_visible_user_ids

# The same number for each student, so that the most active one does not speak for the class.
RECENT_ATTEMPT_COUNT = 10


async def list_students(session: AsyncSession, teacher: User) -> list[StudentResponse]:
    year = get_school_year(await get_school_settings(session), datetime.now(UTC))
    rows = await _select_students.execute(session, teacher, school_year=year.label)
    overdue_counts = dict((await _select_overdue_counts.execute(session, teacher)).all())
    return [
        StudentResponse(
            id=student_id,
            display_name=display_name,
            school_class=ClassResponse.model_validate(school_class) if school_class else None,
            grade=grade,
            overdue_count=overdue_counts.get(student_id, 0),
        )
        for student_id, display_name, school_class, grade in rows
    ]


async def list_class_errors(
    session: AsyncSession, teacher: User, class_id: UUID
) -> list[FrequentErrorResponse]:
    year = get_school_year(await get_school_settings(session), datetime.now(UTC))
    rows = await _select_class_errors.execute(session, teacher, class_id=class_id, **year.bounds)
    return FrequentErrorResponse.validate_rows(rows)


@ViewerQuery
def _select_students(teacher: Viewer) -> Select[UUID, str, SchoolClass, int]:
    return (
        select(User.id, User.display_name, SchoolClass, YearGrade.grade)
        .outerjoin_from(User, SchoolClass, SchoolClass.id == User.class_id)
        .outerjoin(YearGrade, IS_USER_YEAR_GRADE)
        .where(_is_student_of(teacher))
        .order_by(User.last_name, User.first_name, User.id)
    )


@ViewerQuery
def _select_overdue_counts(teacher: Viewer) -> Select[UUID, int]:
    states = select_recipient_states(teacher).subquery()
    due_at = select(Homework.due_at).where(Homework.id == states.c.homework_id).scalar_subquery()
    return (
        select(states.c.student_id, func.count().filter(due_at < CURRENT_TIME))
        .where(~states.c.is_submitted)
        .group_by(states.c.student_id)
    )


@ViewerQuery
def _select_class_errors(teacher: Viewer) -> Select[Any, int, Any]:
    recent_attempts = (
        select(Attempt.exercise_id, Attempt.errors)
        .where(Attempt.user_id == User.id, IS_IN_SCHOOL_YEAR)
        .order_by(Attempt.created_at.desc())
        .limit(RECENT_ATTEMPT_COUNT)
        .correlate(User)
        .lateral()
    )
    class_attempts = (
        select(recent_attempts)
        .join_from(User, recent_attempts, true())
        .where(User.class_id == bindparam("class_id"), _is_student_of(teacher))
    )
    return select_frequent_errors(class_attempts.subquery())


def _is_student_of(teacher: Viewer) -> ColumnElement[bool]:
    is_visible = is_in_subquery(User.id, select_visible_user_ids(teacher))
    return and_(is_visible, User.role == Role.STUDENT, User.active)
