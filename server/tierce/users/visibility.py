"""Which students and classes a user may see. Other features build their own rules on these."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import ErrorCode, ForbiddenError
from tierce.models import ClassTeacher, Role, User
from tierce.sql_expressions import is_in_subquery
from tierce.users.viewer_query import Viewer


def select_visible_class_ids(viewer: Viewer) -> Select[UUID] | Select[UUID | None]:
    """A teacher's classes, or a student's own class."""
    if viewer.role == Role.TEACHER:
        return select(ClassTeacher.class_id).where(ClassTeacher.teacher_id == viewer.id)
    return select(User.class_id).where(User.id == viewer.id).correlate(None)


def select_visible_user_ids(viewer: Viewer) -> Select[UUID]:
    """The users whose work `viewer` may read: themself and, for a teacher, their students."""
    is_visible = User.id == viewer.id
    if viewer.role == Role.TEACHER:
        is_in_taught_class = is_in_subquery(User.class_id, select_visible_class_ids(viewer))
        is_visible = or_(is_visible, User.teacher_id == viewer.id, is_in_taught_class)
    return select(User.id).where(is_visible).correlate(None)


def is_active_class_member(class_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Whether a `User` row is an active student or teacher of `class_id`."""
    teacher_ids = select(ClassTeacher.teacher_id).where(ClassTeacher.class_id == class_id)
    is_teacher = is_in_subquery(User.id, teacher_ids.correlate_except(ClassTeacher))
    return and_(User.active, or_(User.class_id == class_id, is_teacher))


async def check_class_membership(session: AsyncSession, user: User, class_id: UUID) -> None:
    if class_id not in set(await session.scalars(select_visible_class_ids(user))):
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"not a member of class_id={class_id}")
