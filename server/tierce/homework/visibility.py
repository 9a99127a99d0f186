"""Who receives homework, and who may see it and its submissions."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    false,
    func,
    or_,
    select,
    true,
    union_all,
)

from tierce.models import Homework, HomeworkStudent, Submission, User
from tierce.sql_expressions import is_in_subquery
from tierce.users.viewer_query import Viewer
from tierce.users.visibility import select_visible_user_ids

NO_SUBMISSION = (false().label("is_submitted"), false().label("is_corrected"))
# One row for each reason why a student has homework. A newcomer does not owe what was over before
# they enrolled, and a student who changes class keeps what they handed in.
RECIPIENTS = union_all(
    select(
        Submission.homework_id,
        Submission.student_id,
        true().label("is_submitted"),
        Submission.corrected_at.is_not(None).label("is_corrected"),
    ).correlate(None),
    select(HomeworkStudent.homework_id, HomeworkStudent.student_id, *NO_SUBMISSION),
    select(Homework.id, User.id, *NO_SUBMISSION)
    .join(User, User.class_id == Homework.class_id)
    .correlate(None)
    .where(
        Homework.is_for_whole_class,
        User.active,
        User.enrolled_at <= func.greatest(Homework.created_at, Homework.due_at),
    ),
).subquery("recipients")


def is_visible_recipient(viewer: Viewer) -> ColumnElement[bool]:
    return is_in_subquery(RECIPIENTS.c.student_id, select_visible_user_ids(viewer))


def select_recipient_states(viewer: Viewer) -> Select[UUID, UUID, bool, bool]:
    """One row for each piece of homework and each of its recipients whom `viewer` sees."""
    return (
        select(
            RECIPIENTS.c.homework_id,
            RECIPIENTS.c.student_id,
            func.bool_or(RECIPIENTS.c.is_submitted).label("is_submitted"),
            func.bool_or(RECIPIENTS.c.is_corrected).label("is_corrected"),
        )
        .where(is_visible_recipient(viewer))
        .group_by(RECIPIENTS.c.homework_id, RECIPIENTS.c.student_id)
    )


def select_visible_homework(viewer: Viewer) -> Select[Homework]:
    """What a student has received; what a teacher has assigned or their students have received."""
    received_ids = select(RECIPIENTS.c.homework_id).where(is_visible_recipient(viewer))
    return select(Homework).where(
        or_(Homework.teacher_id == viewer.id, is_in_subquery(Homework.id, received_ids.distinct()))
    )


def select_visible_submissions(viewer: Viewer) -> Select[Submission]:
    return select(Submission).where(
        is_in_subquery(Submission.student_id, select_visible_user_ids(viewer))
    )


def is_managed_by(teacher: Viewer) -> ColumnElement[bool]:
    """Among visible homework: the teacher's own, and that of a colleague who has left."""
    is_author_active = select(User.active).where(User.id == Homework.teacher_id).correlate(Homework)
    return or_(Homework.teacher_id == teacher.id, is_author_active.scalar_subquery().is_not(True))
