"""Reads the timetable. `scheduling` changes it."""

from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Text, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import NotFoundError
from tierce.models import ClassSession, SchoolClass, User
from tierce.school.service import get_school_settings
from tierce.sql_expressions import AnySelect, is_in_subquery
from tierce.timetable.schemas import ClassSessionResponse, TimetableResponse
from tierce.users.viewer_query import Viewer, ViewerQuery
from tierce.users.visibility import select_visible_class_ids


def select_visible_sessions(viewer: Viewer) -> AnySelect:
    """The sessions of the viewer's classes and those that the viewer teaches, as responses."""
    time_zone = bindparam("time_zone", type_=Text)
    local_start = func.timezone(time_zone, ClassSession.starts_at)
    local_end = func.timezone(time_zone, ClassSession.ends_at)
    is_of_own_class = is_in_subquery(ClassSession.class_id, select_visible_class_ids(viewer))
    return (
        select(
            ClassSession.__table__,
            SchoolClass.name.label("class_name"),
            User.display_name.label("teacher_name"),
            func.date(local_start).label("day"),
            func.to_char(local_start, "HH24:MI").label("start_time"),
            func.to_char(local_end, "HH24:MI").label("end_time"),
        )
        .join(SchoolClass, SchoolClass.id == ClassSession.class_id)
        .join(User, User.id == ClassSession.teacher_id)
        .where(or_(is_of_own_class, ClassSession.teacher_id == viewer.id))
    )


async def get_timetable(
    session: AsyncSession, viewer: User, first_day: date | None, week_count: int
) -> TimetableResponse:
    """`first_day` is by default the Monday of the current week."""
    time_zone = (await get_school_settings(session)).time_zone
    today = datetime.now(time_zone).date()
    first_day = first_day or today - timedelta(days=today.weekday())
    starts_at = datetime.combine(first_day, time.min, time_zone)
    ends_at = starts_at + timedelta(weeks=week_count)
    rows = await _select_period.execute(
        session, viewer, starts_at=starts_at, ends_at=ends_at, time_zone=time_zone.key
    )
    return TimetableResponse(
        first_day=first_day,
        last_day=ends_at.date() - timedelta(days=1),
        sessions=ClassSessionResponse.validate_rows(rows),
    )


async def get_session(
    session: AsyncSession, viewer: User, session_id: UUID
) -> ClassSessionResponse:
    time_zone = (await get_school_settings(session)).time_zone
    rows = await _select_session.execute(session, viewer, id=session_id, time_zone=time_zone.key)
    responses = ClassSessionResponse.validate_rows(rows)
    if not responses:
        raise NotFoundError(f"session_id={session_id} does not exist")
    return responses[0]


@ViewerQuery
def _select_period(viewer: Viewer) -> AnySelect:
    return (
        select_visible_sessions(viewer)
        .where(ClassSession.starts_at >= bindparam("starts_at"))
        .where(ClassSession.starts_at < bindparam("ends_at"))
        .order_by(ClassSession.starts_at, ClassSession.id)
    )


@ViewerQuery
def _select_session(viewer: Viewer) -> AnySelect:
    return select_visible_sessions(viewer).where(ClassSession.id == bindparam("id"))
