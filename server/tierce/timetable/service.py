"""Reads the timetable. `scheduling` changes it."""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, any_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import NotFoundError
from tierce.models import ClassSession, SchoolClass, User
from tierce.school.service import get_school_settings
from tierce.timetable.schemas import ClassSessionResponse, TimetableResponse
from tierce.users.visibility import select_visible_class_ids


def is_session_visible(viewer: User) -> ColumnElement[bool]:
    """The sessions of the viewer's classes, and those that the viewer teaches."""
    # Unlike `IN (subquery)`, an array lets PostgreSQL use an index on each side of the OR.
    class_ids = func.array(select_visible_class_ids(viewer).scalar_subquery())
    return or_(ClassSession.class_id == any_(class_ids), ClassSession.teacher_id == viewer.id)


async def get_timetable(
    session: AsyncSession, viewer: User, first_day: date | None, week_count: int
) -> TimetableResponse:
    """`first_day` is by default the Monday of the current week."""
    time_zone = (await get_school_settings(session)).time_zone
    today = datetime.now(time_zone).date()
    first_day = first_day or today - timedelta(days=today.weekday())
    starts_at = datetime.combine(first_day, time.min, time_zone)
    ends_at = starts_at + timedelta(weeks=week_count)
    condition = and_(
        is_session_visible(viewer),
        ClassSession.starts_at >= starts_at,
        ClassSession.starts_at < ends_at,
    )
    return TimetableResponse(
        first_day=first_day,
        last_day=ends_at.date() - timedelta(days=1),
        sessions=await list_sessions(session, condition, time_zone),
    )


async def get_session(
    session: AsyncSession, viewer: User, session_id: UUID
) -> ClassSessionResponse:
    time_zone = (await get_school_settings(session)).time_zone
    condition = and_(is_session_visible(viewer), ClassSession.id == session_id)
    responses = await list_sessions(session, condition, time_zone)
    if not responses:
        raise NotFoundError(f"session_id={session_id} does not exist")
    return responses[0]


async def list_sessions(
    session: AsyncSession, condition: ColumnElement[bool], time_zone: ZoneInfo
) -> list[ClassSessionResponse]:
    """Return the sessions that meet `condition`, which must include any visibility rule."""
    local_start = func.timezone(time_zone.key, ClassSession.starts_at)
    local_end = func.timezone(time_zone.key, ClassSession.ends_at)
    rows = await session.execute(
        select(
            ClassSession.__table__,
            SchoolClass.name.label("class_name"),
            func.concat_ws(" ", User.first_name, User.last_name).label("teacher_name"),
            func.date(local_start).label("day"),
            func.to_char(local_start, "HH24:MI").label("start_time"),
            func.to_char(local_end, "HH24:MI").label("end_time"),
        )
        .join(SchoolClass, SchoolClass.id == ClassSession.class_id)
        .join(User, User.id == ClassSession.teacher_id)
        .where(condition)
        .order_by(ClassSession.starts_at, ClassSession.id)
    )
    return [ClassSessionResponse.model_validate(row._asdict()) for row in rows]
