from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tierce.auth.dependencies import CurrentStudent, CurrentTeacher, CurrentUser
from tierce.auth.large_body import create_large_body_route
from tierce.dependencies import DatabaseSession, StudentIdQuery
from tierce.homework import lists, service, submissions
from tierce.homework.schemas import (
    CorrectionSave,
    DraftSave,
    HomeworkResponse,
    HomeworkSave,
    HomeworkScore,
    RecipientResponse,
    SubmissionCreate,
    SubmissionResponse,
    SubmissionSummaryResponse,
)
from tierce.models import Role
from tierce.scores.schemas import MAX_SCORE_BODY_BYTES

router = APIRouter(tags=["homework"])
upload_router = APIRouter(route_class=create_large_body_route(MAX_SCORE_BODY_BYTES))


@router.get("/homework")
async def list_homework(session: DatabaseSession, user: CurrentUser) -> list[HomeworkResponse]:
    """What a student has received or a teacher manages, last due first."""
    if user.role == Role.TEACHER:
        return await lists.list_teacher_homework(session, user)
    return await lists.list_student_homework(session, user)


@upload_router.put("/homework/{homework_id}", status_code=HTTPStatus.NO_CONTENT)
async def save_homework(
    homework_id: UUID, body: HomeworkSave, session: DatabaseSession, teacher: CurrentTeacher
) -> None:
    await service.save_homework(session, teacher, homework_id, body)


@router.delete("/homework/{homework_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_homework(
    homework_id: UUID, session: DatabaseSession, teacher: CurrentTeacher
) -> None:
    """Refused once a student has handed in."""
    await service.delete_homework(session, teacher, homework_id)


@router.get("/homework/{homework_id}/score")
async def get_homework_score(
    homework_id: UUID, session: DatabaseSession, user: CurrentUser
) -> HomeworkScore:
    return await service.get_homework_score(session, user, homework_id)


@router.get("/homework/{homework_id}/recipients")
async def list_recipients(
    homework_id: UUID, session: DatabaseSession, teacher: CurrentTeacher
) -> list[RecipientResponse]:
    return await lists.list_recipients(session, teacher, homework_id)


@router.put("/homework/{homework_id}/draft", status_code=HTTPStatus.NO_CONTENT)
async def save_draft(
    homework_id: UUID, body: DraftSave, session: DatabaseSession, student: CurrentStudent
) -> None:
    await submissions.save_draft(session, student, homework_id, body.score_id)


@router.get("/submissions")
async def list_submissions(
    session: DatabaseSession,
    user: CurrentUser,
    student_id: StudentIdQuery = None,
) -> list[SubmissionSummaryResponse]:
    """The submissions of `studentId` (by default the caller's), newest first."""
    return await lists.list_student_submissions(session, user, student_id or user.id)


@router.get("/submissions/pending")
async def list_pending_submissions(
    session: DatabaseSession, teacher: CurrentTeacher
) -> list[SubmissionSummaryResponse]:
    """The submissions that await the caller's correction, oldest first."""
    return await lists.list_pending_submissions(session, teacher)


@router.get("/submissions/{submission_id}")
async def get_submission(
    submission_id: UUID, session: DatabaseSession, user: CurrentUser
) -> SubmissionResponse:
    return await submissions.get_submission(session, user, submission_id)


@upload_router.post("/submissions", status_code=HTTPStatus.CREATED)
async def submit_homework(
    body: SubmissionCreate, session: DatabaseSession, student: CurrentStudent
) -> SubmissionSummaryResponse:
    """Replaces the caller's earlier submission, unless that one is corrected."""
    submission_id = await submissions.submit_homework(session, student, body)
    return await submissions.get_submission(session, student, submission_id)


@upload_router.put("/submissions/{submission_id}/correction", status_code=HTTPStatus.NO_CONTENT)
async def save_correction(
    submission_id: UUID, body: CorrectionSave, session: DatabaseSession, teacher: CurrentTeacher
) -> None:
    """Refused if the student has resubmitted since `version`."""
    await submissions.save_correction(session, teacher, submission_id, body)


router.include_router(upload_router)
