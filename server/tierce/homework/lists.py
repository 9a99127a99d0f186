"""The lists of homework and submissions. Each takes two queries at most."""

from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.homework.schemas import (
    HomeworkCounts,
    HomeworkResponse,
    RecipientResponse,
    SubmissionSummaryResponse,
)
from tierce.homework.views import select_homework_responses, select_submission_summaries
from tierce.homework.visibility import (
    RECIPIENTS,
    is_managed_by,
    is_visible_recipient,
    select_recipient_states,
)
from tierce.models import Homework, HomeworkDraft, Submission, User
from tierce.sql_expressions import AnySelect, is_in_subquery
from tierce.users.schemas import PersonResponse
from tierce.users.viewer_query import Viewer, ViewerQuery

MAX_HOMEWORK_COUNT = 200
MAX_SUBMISSION_COUNT = 500
EMPTY_COUNTS = HomeworkCounts(student_count=0, submitted_count=0, corrected_count=0)


async def list_student_homework(session: AsyncSession, student: User) -> list[HomeworkResponse]:
    submissions = await list_student_submissions(session, student, student.id)
    submissions_by_homework_id = {item.homework_id: item for item in submissions}
    result = await _select_received_homework.execute(session, student)
    responses = HomeworkResponse.validate_rows(result)
    for response in responses:
        response.submission = submissions_by_homework_id.get(response.id)
    return responses


async def list_teacher_homework(session: AsyncSession, teacher: User) -> list[HomeworkResponse]:
    rows = await _select_counts.execute(session, teacher)
    counts_by_homework_id = {
        row["homework_id"]: HomeworkCounts.model_validate(row) for row in rows.mappings()
    }
    result = await _select_managed_homework.execute(session, teacher)
    responses = HomeworkResponse.validate_rows(result)
    for response in responses:
        response.counts = counts_by_homework_id.get(response.id, EMPTY_COUNTS)
    return responses


async def list_recipients(
    session: AsyncSession, teacher: User, homework_id: UUID
) -> list[RecipientResponse]:
    """The teacher's students who received the homework, by name."""
    students = await _select_recipients.execute(session, teacher, homework_id=homework_id)
    result = await _select_homework_submissions.execute(session, teacher, homework_id=homework_id)
    submissions = {
        item.student.id: item for item in SubmissionSummaryResponse.validate_rows(result)
    }
    return [
        RecipientResponse(student=student, submission=submissions.get(student.id))
        for student in PersonResponse.validate_rows(students)
    ]


async def list_student_submissions(
    session: AsyncSession, viewer: User, student_id: UUID
) -> list[SubmissionSummaryResponse]:
    result = await _select_student_submissions.execute(session, viewer, student_id=student_id)
    return SubmissionSummaryResponse.validate_rows(result)


async def list_pending_submissions(
    session: AsyncSession, teacher: User
) -> list[SubmissionSummaryResponse]:
    result = await _select_pending_submissions.execute(session, teacher)
    return SubmissionSummaryResponse.validate_rows(result)


def _select_latest_homework(viewer: Viewer) -> AnySelect:
    return (
        select_homework_responses(viewer)
        .order_by(Homework.due_at.desc(), Homework.id)
        .limit(MAX_HOMEWORK_COUNT)
    )


@ViewerQuery
def _select_received_homework(student: Viewer) -> AnySelect:
    is_own_draft = and_(
        HomeworkDraft.homework_id == Homework.id, HomeworkDraft.student_id == student.id
    )
    return (
        _select_latest_homework(student)
        .outerjoin(HomeworkDraft, is_own_draft)
        .add_columns(HomeworkDraft.score_id.label("draft_score_id"))
    )


@ViewerQuery
def _select_managed_homework(teacher: Viewer) -> AnySelect:
    return _select_latest_homework(teacher).where(is_managed_by(teacher))


@ViewerQuery
def _select_counts(teacher: Viewer) -> Select[UUID, int, int, int]:
    states = select_recipient_states(teacher).subquery()
    return select(
        states.c.homework_id,
        func.count().label("student_count"),
        func.count().filter(states.c.is_submitted).label("submitted_count"),
        func.count().filter(states.c.is_corrected).label("corrected_count"),
    ).group_by(states.c.homework_id)


@ViewerQuery
def _select_recipients(teacher: Viewer) -> Select[UUID, str]:
    recipient_ids = select(RECIPIENTS.c.student_id).where(
        RECIPIENTS.c.homework_id == bindparam("homework_id"), is_visible_recipient(teacher)
    )
    return (
        select(User.id, User.display_name)
        .where(is_in_subquery(User.id, recipient_ids))
        .order_by(User.last_name, User.first_name)
    )


def _select_summaries(viewer: Viewer) -> AnySelect:
    return select_submission_summaries(viewer).limit(MAX_SUBMISSION_COUNT)


@ViewerQuery
def _select_homework_submissions(teacher: Viewer) -> AnySelect:
    return _select_summaries(teacher).where(Submission.homework_id == bindparam("homework_id"))


@ViewerQuery
def _select_student_submissions(viewer: Viewer) -> AnySelect:
    submissions = _select_summaries(viewer).where(Submission.student_id == bindparam("student_id"))
    return submissions.order_by(Submission.submitted_at.desc())


@ViewerQuery
def _select_pending_submissions(teacher: Viewer) -> AnySelect:
    return (
        _select_summaries(teacher)
        .where(Submission.corrected_at.is_(None), is_managed_by(teacher))
        .order_by(Submission.submitted_at)
    )
