"""Assigning and editing homework."""

from uuid import UUID

from sqlalchemy import Select, bindparam, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from tierce.files.service import require_attachable_file
from tierce.homework.schemas import HomeworkSave, HomeworkScore
from tierce.homework.visibility import is_managed_by, select_visible_homework
from tierce.models import ClassTeacher, Homework, HomeworkStudent, Role, Submission, User
from tierce.users.viewer_query import Viewer, ViewerQuery
from tierce.users.visibility import select_visible_user_ids


async def get_homework_score(
    session: AsyncSession, viewer: User, homework_id: UUID
) -> HomeworkScore:
    row = (await _select_homework_score.execute(session, viewer, homework_id=homework_id)).first()
    if row is None:
        raise NotFoundError(f"homework_id={homework_id} does not exist or has no score")
    return HomeworkScore.model_validate(row)


@ViewerQuery
def _select_homework_score(viewer: Viewer) -> Select[str | None, str | None]:
    return (
        select_visible_homework(viewer)
        .where(Homework.id == bindparam("homework_id"), Homework.score_title.is_not(None))
        .with_only_columns(
            Homework.score_title.label("title"), Homework.score_content.label("content")
        )
    )


async def save_homework(
    session: AsyncSession, teacher: User, homework_id: UUID, save: HomeworkSave
) -> None:
    """Create or replace homework. The phone chooses `homework_id`, so a retry is harmless."""
    values = {
        "title": save.title,
        "instructions": save.instructions,
        "due_at": save.due_at,
        "is_for_whole_class": not save.student_ids,
    }
    await session.execute(
        insert(Homework)
        .values(id=homework_id, teacher_id=teacher.id, **values)
        .on_conflict_do_nothing()
    )
    homework = await _lock_managed_homework(session, teacher, homework_id)
    await require_attachable_file(
        session, teacher, save.attachment_ref, attached_file_id=homework.attachment_id
    )
    values["attachment_id"] = save.attachment_ref
    values["class_id"] = await _resolve_class_id(session, teacher, save)
    if "score" in save.model_fields_set:
        values["score_title"] = save.score.title if save.score else None
        values["score_content"] = save.score.content if save.score else None
    await session.execute(update(Homework).where(Homework.id == homework_id).values(values))

    await session.execute(delete(HomeworkStudent).where(HomeworkStudent.homework_id == homework_id))
    session.add_all(
        HomeworkStudent(homework_id=homework_id, student_id=student_id)
        for student_id in set(save.student_ids)
    )
    # An extension clears lateness. An earlier due date never makes a submission late.
    await session.execute(
        update(Submission)
        .where(Submission.homework_id == homework_id, Submission.submitted_at <= save.due_at)
        .values(is_late=False)
    )


async def delete_homework(session: AsyncSession, teacher: User, homework_id: UUID) -> None:
    homework = await _lock_managed_homework(session, teacher, homework_id)
    if await session.scalar(select(exists().where(Submission.homework_id == homework_id))):
        detail = f"homework_id={homework_id} has submissions"
        raise ConflictError(ErrorCode.HOMEWORK_HAS_SUBMISSIONS, detail)
    await session.delete(homework)


async def _lock_managed_homework(
    session: AsyncSession, teacher: User, homework_id: UUID
) -> Homework:
    homework = await session.scalar(
        select_visible_homework(teacher)
        .where(Homework.id == homework_id, is_managed_by(teacher))
        .with_for_update(of=Homework)
    )
    if homework is None:
        detail = f"homework_id={homework_id} is not managed by teacher_id={teacher.id}"
        raise ForbiddenError(ErrorCode.FORBIDDEN, detail)
    return homework


async def _resolve_class_id(
    session: AsyncSession, teacher: User, save: HomeworkSave
) -> UUID | None:
    """Return the class that the recipients share. Refuse any whom `teacher` does not teach."""
    if not save.student_ids:
        if await session.get(ClassTeacher, (save.class_id, teacher.id)) is None:
            detail = f"class_id={save.class_id} is not taught by teacher_id={teacher.id}"
            raise ForbiddenError(ErrorCode.FORBIDDEN, detail)
        return save.class_id

    query = select(User.class_id).where(
        User.id.in_(save.student_ids),
        User.id.in_(select_visible_user_ids(teacher)),
        User.role == Role.STUDENT,
    )
    class_ids = (await session.scalars(query)).all()
    if len(class_ids) != len(set(save.student_ids)):
        detail = f"student_ids contains a user who is not a student of teacher_id={teacher.id}"
        raise ForbiddenError(ErrorCode.FORBIDDEN, detail)
    return class_ids[0] if len(set(class_ids)) == 1 else None
