"""Which students and classes a user may see. Other features build their own rules on these."""

from uuid import UUID

from sqlalchemy import CompoundSelect, Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import ErrorCode, ForbiddenError
from tierce.models import ClassTeacher, Role, User


def select_visible_class_ids(viewer: User) -> Select[UUID] | Select[UUID | None]:
    """A teacher's classes, or a student's own class."""
    if viewer.role == Role.TEACHER:
        return select(ClassTeacher.class_id).where(ClassTeacher.teacher_id == viewer.id)
    return select(User.class_id).where(User.id == viewer.id).correlate(None)


def select_visible_user_ids(viewer: User) -> Select[UUID]:
    """The users whose work `viewer` may read: themself and, for a teacher, their students."""
    is_visible = User.id == viewer.id
    if viewer.role == Role.TEACHER:
        is_in_taught_class = User.class_id.in_(select_visible_class_ids(viewer))
        is_visible = or_(is_visible, User.teacher_id == viewer.id, is_in_taught_class)
    return select(User.id).where(is_visible).correlate(None)


def select_class_member_ids(class_id: UUID) -> CompoundSelect[UUID]:
    """The active students and teachers of a class."""
    active_user_ids = select(User.id).where(User.active)
    return active_user_ids.where(User.class_id == class_id).union_all(
        active_user_ids.join(ClassTeacher).where(ClassTeacher.class_id == class_id)
    )


async def check_class_membership(session: AsyncSession, user: User, class_id: UUID) -> None:
    if class_id not in set(await session.scalars(select_visible_class_ids(user))):
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"not a member of class_id={class_id}")
