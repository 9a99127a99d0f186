from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from tierce.exercises.service import is_in_school_year
from tierce.homework.visibility import RECIPIENTS
from tierce.models import Attempt, Homework, Role, SchoolClass, Submission, User, YearGrade
from tierce.progress.schemas import FrequentErrorResponse
from tierce.progress.service import list_frequent_errors
from tierce.school.school_year import get_school_year
from tierce.school.service import get_school_settings
from tierce.students.schemas import StudentResponse
from tierce.users.schemas import ClassResponse
from tierce.users.visibility import select_visible_user_ids

# The same number for each student, so that the most active one does not speak for the class.
RECENT_ATTEMPT_COUNT = 10


async def list_students(session: AsyncSession, teacher: User) -> list[StudentResponse]:
    now = datetime.now(UTC)
    year = get_school_year(await get_school_settings(session), now)
    result = await session.execute(
        select(User, SchoolClass, YearGrade.grade)
        .options(load_only(User.first_name, User.last_name))
        .outerjoin(SchoolClass, SchoolClass.id == User.class_id)
        .outerjoin(
            YearGrade, and_(YearGrade.user_id == User.id, YearGrade.school_year == year.label)
        )
        .where(_is_student_of(teacher))
        .order_by(User.last_name, User.first_name, User.id)
    )
    rows = result.all()
    overdue_counts = await _count_overdue_homework(session, [row.User.id for row in rows], now)
    return [
        StudentResponse(
            id=student.id,
            display_name=student.display_name,
            school_class=ClassResponse.model_validate(school_class) if school_class else None,
            grade=grade,
            overdue_count=overdue_counts.get(student.id, 0),
        )
        for student, school_class, grade in rows
    ]


async def list_class_errors(
    session: AsyncSession, teacher: User, class_id: UUID
) -> list[FrequentErrorResponse]:
    year = get_school_year(await get_school_settings(session), datetime.now(UTC))
    recent_attempts = (
        select(Attempt.id)
        .where(Attempt.user_id == User.id, is_in_school_year(year))
        .order_by(Attempt.created_at.desc())
        .limit(RECENT_ATTEMPT_COUNT)
        .correlate(User)
        .lateral()
    )
    attempt_ids = (
        select(recent_attempts.c.id)
        .join_from(User, recent_attempts, true())
        .where(User.class_id == class_id, _is_student_of(teacher))
    )
    return await list_frequent_errors(session, Attempt.id.in_(attempt_ids))


async def _count_overdue_homework(
    session: AsyncSession, student_ids: list[UUID], now: datetime
) -> dict[UUID, int]:
    received = select(RECIPIENTS).where(RECIPIENTS.c.student_id.in_(student_ids))
    submitted = select(Submission.homework_id, Submission.student_id).where(
        Submission.student_id.in_(student_ids)
    )
    missing = received.except_(submitted).subquery()
    due_at = select(Homework.due_at).where(Homework.id == missing.c.homework_id).scalar_subquery()
    rows = await session.execute(
        select(missing.c.student_id, func.count().filter(due_at < now)).group_by(
            missing.c.student_id
        )
    )
    return dict(rows.all())


def _is_student_of(teacher: User) -> ColumnElement[bool]:
    is_visible = User.id.in_(select_visible_user_ids(teacher))
    return and_(is_visible, User.role == Role.STUDENT, User.active)
