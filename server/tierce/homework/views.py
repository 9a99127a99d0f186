"""The columns that phones see of visible homework and submissions."""

from sqlalchemy import case
from sqlalchemy.orm import aliased

from tierce.homework.visibility import select_visible_homework, select_visible_submissions
from tierce.models import Homework, SchoolClass, StoredFile, Submission, User
from tierce.sql_expressions import AnySelect, NestedColumns
from tierce.users.viewer_query import Viewer

SUBMISSION_STATUS = case(
    (Submission.corrected_at.is_not(None), "corrected"),
    (Submission.is_late, "late"),
    else_="submitted",
)


def select_homework_responses(viewer: Viewer) -> AnySelect:
    """The fields of `HomeworkResponse` that every role receives."""
    return (
        select_visible_homework(viewer)
        .with_only_columns(
            Homework.id,
            Homework.title,
            Homework.instructions,
            Homework.is_for_whole_class,
            Homework.score_title,
            Homework.due_at,
            Homework.created_at,
            _nest_person("teacher", User),
            _nest_file("attachment", StoredFile),
            NestedColumns(
                "school_class", SchoolClass.id, SchoolClass.name, SchoolClass.school_year
            ),
        )
        .outerjoin_from(Homework, User, User.id == Homework.teacher_id)
        .outerjoin(StoredFile, StoredFile.id == Homework.attachment_id)
        .outerjoin(SchoolClass, SchoolClass.id == Homework.class_id)
    )


def select_submission_summaries(viewer: Viewer) -> AnySelect:
    """The fields of `SubmissionSummaryResponse`."""
    corrector, annotated_file = aliased(User), aliased(StoredFile)
    return (
        select_visible_submissions(viewer)
        .with_only_columns(
            Submission.id,
            Submission.homework_id,
            Submission.version,
            Submission.is_late,
            Submission.submitted_at,
            Submission.corrected_at,
            Submission.mark,
            Submission.comment,
            SUBMISSION_STATUS.label("status"),
            Homework.title.label("homework_title"),
            _nest_person("student", User),
            _nest_person("corrector", corrector),
            _nest_file("file", StoredFile),
            _nest_file("annotated_file", annotated_file),
        )
        .join_from(Submission, Homework)
        .join(User, User.id == Submission.student_id)
        .outerjoin(corrector, corrector.id == Submission.corrector_id)
        .outerjoin(StoredFile, StoredFile.id == Submission.file_id)
        .outerjoin(annotated_file, annotated_file.id == Submission.annotated_file_id)
    )


def _nest_person(name: str, person: type[User]) -> NestedColumns:
    return NestedColumns(name, person.id, person.display_name)


def _nest_file(name: str, file: type[StoredFile]) -> NestedColumns:
    return NestedColumns(name, file.id, file.name, file.media_type, file.size_bytes)
