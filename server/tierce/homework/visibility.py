"""Who receives homework, and who may see it and its submissions."""

from sqlalchemy import ColumnElement, Select, any_, func, or_, select, union

from tierce.models import Homework, HomeworkStudent, Submission, User
from tierce.users.visibility import select_visible_user_ids

# The pairs (homework_id, student_id). A newcomer does not owe what was over before they enrolled,
# and a student who changes class keeps what they handed in.
RECIPIENTS = union(
    select(HomeworkStudent.homework_id, HomeworkStudent.student_id),
    select(Submission.homework_id, Submission.student_id).correlate(None),
    select(Homework.id, User.id)
    .join(User, User.class_id == Homework.class_id)
    .correlate(None)
    .where(
        Homework.is_for_whole_class,
        User.active,
        User.enrolled_at <= func.greatest(Homework.created_at, Homework.due_at),
    ),
).subquery("recipients")


def is_visible_recipient(viewer: User) -> ColumnElement[bool]:
    # PostgreSQL pushes an array into the branches of the union, where indexes apply. With `IN`
    # it would compute the recipients of the whole school first.
    user_ids = func.array(select_visible_user_ids(viewer).scalar_subquery())
    return RECIPIENTS.c.student_id == any_(user_ids)


def select_visible_homework(viewer: User) -> Select[Homework]:
    """What a student has received; what a teacher has assigned or their students have received."""
    received_ids = select(RECIPIENTS.c.homework_id).where(is_visible_recipient(viewer))
    return select(Homework).where(
        or_(Homework.teacher_id == viewer.id, Homework.id.in_(received_ids))
    )


def select_visible_submissions(viewer: User) -> Select[Submission]:
    return select(Submission).where(Submission.student_id.in_(select_visible_user_ids(viewer)))


def is_managed_by(teacher: User) -> ColumnElement[bool]:
    """Among visible homework: the teacher's own, and that of a colleague who has left."""
    return or_(Homework.teacher_id == teacher.id, ~Homework.teacher.has(User.active.is_(True)))
