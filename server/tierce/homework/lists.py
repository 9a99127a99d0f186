"""The lists of homework and submissions. Each takes two queries at most."""

from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from tierce.homework.schemas import (
    HomeworkCounts,
    HomeworkResponse,
    RecipientResponse,
    SubmissionSummaryResponse,
)
from tierce.homework.visibility import (
    RECIPIENTS,
    is_managed_by,
    is_visible_recipient,
    select_visible_homework,
    select_visible_submissions,
)
from tierce.models import Homework, HomeworkDraft, Submission, User
from tierce.users.schemas import PersonResponse
from tierce.users.visibility import select_visible_user_ids

MAX_HOMEWORK_COUNT = 200
MAX_SUBMISSION_COUNT = 500
EMPTY_COUNTS = HomeworkCounts(student_count=0, submitted_count=0, corrected_count=0)

SUBMISSION_SUMMARY_OPTIONS = (
    joinedload(Submission.homework, innerjoin=True).load_only(Homework.title),
    joinedload(Submission.student, innerjoin=True).load_only(User.first_name, User.last_name),
    joinedload(Submission.corrector).load_only(User.first_name, User.last_name),
    joinedload(Submission.file),
    joinedload(Submission.annotated_file),
)
HOMEWORK_OPTIONS = (
    joinedload(Homework.teacher).load_only(User.first_name, User.last_name),
    joinedload(Homework.school_class),
    joinedload(Homework.attachment),
)


async def list_student_homework(session: AsyncSession, student: User) -> list[HomeworkResponse]:
    submissions = await list_student_submissions(session, student, student.id)
    submissions_by_homework_id = {item.homework_id: item for item in submissions}
    is_own_draft = and_(
        HomeworkDraft.homework_id == Homework.id, HomeworkDraft.student_id == student.id
    )
    rows = await session.execute(
        _select_latest_homework(student)
        .outerjoin(HomeworkDraft, is_own_draft)
        .add_columns(HomeworkDraft.score_id)
    )
    responses = []
    for homework, draft_score_id in rows:
        response = HomeworkResponse.model_validate(homework)
        response.draft_score_id = draft_score_id
        response.submission = submissions_by_homework_id.get(homework.id)
        responses.append(response)
    return responses


async def list_teacher_homework(session: AsyncSession, teacher: User) -> list[HomeworkResponse]:
    is_recipient_submission = and_(
        Submission.homework_id == RECIPIENTS.c.homework_id,
        Submission.student_id == RECIPIENTS.c.student_id,
    )
    rows = await session.execute(
        select(
            RECIPIENTS.c.homework_id,
            func.count().label("student_count"),
            func.count(Submission.id).label("submitted_count"),
            func.count(Submission.corrected_at).label("corrected_count"),
        )
        .outerjoin(Submission, is_recipient_submission)
        .where(is_visible_recipient(teacher))
        .group_by(RECIPIENTS.c.homework_id)
    )
    counts_by_homework_id = {row.homework_id: HomeworkCounts.model_validate(row) for row in rows}
    query = _select_latest_homework(teacher).where(is_managed_by(teacher))
    responses = [HomeworkResponse.model_validate(row) for row in await session.scalars(query)]
    for response in responses:
        response.counts = counts_by_homework_id.get(response.id, EMPTY_COUNTS)
    return responses


async def list_recipients(
    session: AsyncSession, teacher: User, homework_id: UUID
) -> list[RecipientResponse]:
    """The teacher's students who received the homework, by name."""
    recipient_ids = select(RECIPIENTS.c.student_id).where(RECIPIENTS.c.homework_id == homework_id)
    students = await session.scalars(
        select(User)
        .where(User.id.in_(recipient_ids), User.id.in_(select_visible_user_ids(teacher)))
        .order_by(User.last_name, User.first_name)
    )
    query = select_visible_submissions(teacher).where(Submission.homework_id == homework_id)
    submissions = {item.student.id: item for item in await _list_submissions(session, query)}
    return [
        RecipientResponse(
            student=PersonResponse.model_validate(student), submission=submissions.get(student.id)
        )
        for student in students
    ]


async def list_student_submissions(
    session: AsyncSession, viewer: User, student_id: UUID
) -> list[SubmissionSummaryResponse]:
    query = select_visible_submissions(viewer).where(Submission.student_id == student_id)
    return await _list_submissions(session, query.order_by(Submission.submitted_at.desc()))


async def list_pending_submissions(
    session: AsyncSession, teacher: User
) -> list[SubmissionSummaryResponse]:
    query = select_visible_submissions(teacher).where(
        Submission.corrected_at.is_(None), Submission.homework.has(is_managed_by(teacher))
    )
    return await _list_submissions(session, query.order_by(Submission.submitted_at))


def _select_latest_homework(viewer: User) -> Select[Homework]:
    return (
        select_visible_homework(viewer)
        .options(*HOMEWORK_OPTIONS)
        .order_by(Homework.due_at.desc(), Homework.id)
        .limit(MAX_HOMEWORK_COUNT)
    )


async def _list_submissions(
    session: AsyncSession, query: Select[Submission]
) -> list[SubmissionSummaryResponse]:
    rows = await session.scalars(
        query.options(*SUBMISSION_SUMMARY_OPTIONS).limit(MAX_SUBMISSION_COUNT)
    )
    return [SubmissionSummaryResponse.model_validate(row) for row in rows]
