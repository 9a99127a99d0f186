from sqlalchemy import Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import ConflictError, ErrorCode
from tierce.models import SchoolClass, User
from tierce.school.service import get_school_settings
from tierce.users.schemas import ClassResponse, PersonResponse, ProfileResponse, UserCreate
from tierce.users.viewer_query import Viewer, ViewerQuery
from tierce.users.visibility import select_visible_class_ids

SELECT_USER = select(User).where(User.id == bindparam("id"))


async def create_user(session: AsyncSession, fields: UserCreate) -> User:
    """Create an account without a password."""
    user: User | None = await session.scalar(
        insert(User)
        .values(fields.model_dump(by_alias=False))
        .on_conflict_do_nothing(index_elements=[User.identifier])
        .returning(User)
    )
    if user is None:
        detail = f"identifier={fields.identifier!r} already exists"
        raise ConflictError(ErrorCode.IDENTIFIER_TAKEN, detail)
    return user


async def find_user_by_identifier(session: AsyncSession, identifier: str) -> User | None:
    """`identifier` must be normalised, which the `Identifier` field type does."""
    return await session.scalar(select(User).where(User.identifier == identifier))


async def build_profile(session: AsyncSession, user: User) -> ProfileResponse:
    classes = (await _select_classes.execute(session, user)).scalars()
    teacher = (
        await session.scalar(SELECT_USER, {"id": user.teacher_id}) if user.teacher_id else None
    )
    return ProfileResponse(
        id=user.id,
        identifier=user.identifier,
        email=user.email,
        first_name=user.first_name,
        display_name=user.display_name,
        role=user.role,
        classes=[ClassResponse.model_validate(school_class) for school_class in classes],
        teacher=PersonResponse.model_validate(teacher) if teacher else None,
        time_zone=(await get_school_settings(session)).time_zone.key,
    )


@ViewerQuery
def _select_classes(viewer: Viewer) -> Select[SchoolClass]:
    return (
        select(SchoolClass)
        .where(SchoolClass.id.in_(select_visible_class_ids(viewer)))
        .order_by(SchoolClass.school_year.desc(), SchoolClass.name)
    )
