"""Handing in and correcting."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from tierce.errors import ConflictError, ErrorCode, NotFoundError
from tierce.files.service import require_attachable_file
from tierce.homework.schemas import CorrectionSave, SubmissionCreate, SubmissionResponse
from tierce.homework.views import select_submission_summaries
from tierce.homework.visibility import select_visible_homework, select_visible_submissions
from tierce.models import Homework, HomeworkDraft, Submission, User
from tierce.sql_expressions import AnySelect
from tierce.users.viewer_query import Viewer, ViewerQuery


async def get_submission(
    session: AsyncSession, viewer: User, submission_id: UUID
) -> SubmissionResponse:
    """Return a visible submission with its score and annotations."""
    result = await _select_submission.execute(session, viewer, submission_id=submission_id)
    row = result.first()
    if row is None:
        raise NotFoundError(f"submission_id={submission_id} does not exist")
    return SubmissionResponse.model_validate(row._asdict())


@ViewerQuery
def _select_submission(viewer: Viewer) -> AnySelect:
    return (
        select_submission_summaries(viewer)
        .add_columns(Submission.score_content, Submission.annotations)
        .where(Submission.id == bindparam("submission_id"))
    )


async def save_draft(
    session: AsyncSession, student: User, homework_id: UUID, score_id: UUID
) -> None:
    await _lock_received_homework(session, student, homework_id)
    await session.execute(
        insert(HomeworkDraft)
        .values(homework_id=homework_id, student_id=student.id, score_id=score_id)
        .on_conflict_do_update(constraint="pk_homework_drafts", set_={"score_id": score_id})
    )


async def submit_homework(session: AsyncSession, student: User, fields: SubmissionCreate) -> UUID:
    """Store a first submission or replace an uncorrected one, and return its id."""
    now = datetime.now(UTC)
    homework = await _lock_received_homework(session, student, fields.homework_id)
    await require_attachable_file(session, student, fields.file_ref, attached_file_id=None)
    if fields.score_id:
        await save_draft(session, student, homework.id, fields.score_id)

    submission = await session.scalar(
        select(Submission)
        .where(Submission.homework_id == homework.id, Submission.student_id == student.id)
        .options(undefer(Submission.score_content))
        .with_for_update()
    )
    if submission is None:
        submission = Submission(homework_id=homework.id, student_id=student.id, version=0)
        session.add(submission)
    elif submission.corrected_at:
        detail = f"submission_id={submission.id} is corrected"
        raise ConflictError(ErrorCode.SUBMISSION_LOCKED, detail)
    elif (submission.score_content, submission.file_id) == (fields.content, fields.file_ref):
        # A retry after a lost response must not make the work late.
        return submission.id

    submission.version += 1
    submission.score_content = fields.content
    submission.file_id = fields.file_ref
    submission.submitted_at = now
    submission.is_late = now > homework.due_at
    await session.flush()
    return submission.id


async def save_correction(
    session: AsyncSession, teacher: User, submission_id: UUID, correction: CorrectionSave
) -> None:
    """Return a submission to its student, or amend a returned one."""
    submission = await session.scalar(
        select_visible_submissions(teacher)
        .where(Submission.id == submission_id)
        .with_for_update(of=Submission)
    )
    if submission is None:
        raise NotFoundError(f"submission_id={submission_id} does not exist")
    if submission.version != correction.version:
        detail = f"version={correction.version}, expected {submission.version}"
        raise ConflictError(ErrorCode.SUBMISSION_CHANGED, detail)
    await require_attachable_file(
        session, teacher, correction.annotated_ref, attached_file_id=submission.annotated_file_id
    )

    submission.corrector_id = teacher.id
    submission.corrected_at = datetime.now(UTC)
    submission.mark = correction.mark
    submission.comment = correction.comment
    submission.annotated_file_id = correction.annotated_ref
    submission.annotations = [item.model_dump(mode="json") for item in correction.annotations]


async def _lock_received_homework(
    session: AsyncSession, student: User, homework_id: UUID
) -> Homework:
    """The lock orders a submission against a concurrent one, an edit and a deletion."""
    homework = await session.scalar(
        select_visible_homework(student)
        .where(Homework.id == homework_id)
        .with_for_update(of=Homework)
    )
    if homework is None:
        raise NotFoundError(f"homework_id={homework_id} does not exist")
    return homework
