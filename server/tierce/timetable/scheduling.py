"""Changes the timetable on behalf of `teacher`, who need not be the caller."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import ErrorCode, ForbiddenError, InvalidInputError
from tierce.models import ClassSession, User
from tierce.school.service import get_school_settings
from tierce.timetable.schemas import (
    CancellationUpdate,
    ClassSessionCreate,
    ClassSessionResponse,
    ClassSessionUpdate,
    SeriesScope,
)
from tierce.timetable.service import get_session
from tierce.users.visibility import check_class_membership

COLUMN_FIELDS = {"class_id", "title", "location", "note"}


async def create_sessions(
    session: AsyncSession, teacher: User, fields: ClassSessionCreate
) -> list[UUID]:
    """Return one id per week. A repeated `fields.request_id` replaces the sessions it created."""
    await check_class_membership(session, teacher, fields.class_id)
    time_zone = (await get_school_settings(session)).time_zone
    series_id = uuid5(teacher.id, str(fields.request_id))
    session_ids = [uuid5(series_id, str(index)) for index in range(fields.week_count)]
    shared_values = fields.model_dump(by_alias=False, include=COLUMN_FIELDS) | {
        "series_id": series_id,
        "teacher_id": teacher.id,
        "is_weekly": fields.week_count > 1,
    }
    rows = []
    for week_index, session_id in enumerate(session_ids):
        day = fields.day + timedelta(weeks=week_index)
        starts_at, ends_at = _resolve_period(day, fields.start_time, fields.end_time, time_zone)
        rows.append(shared_values | {"id": session_id, "starts_at": starts_at, "ends_at": ends_at})
    await session.execute(delete(ClassSession).where(ClassSession.series_id == series_id))
    await session.execute(insert(ClassSession).on_conflict_do_nothing(), rows)
    return session_ids


async def update_sessions(
    session: AsyncSession, teacher: User, session_id: UUID, fields: ClassSessionUpdate
) -> None:
    """Later sessions receive only what changed, and keep a note of their own."""
    previous = await _lock_own_session(session, teacher, session_id)
    if fields.class_id != previous.class_id:
        await check_class_membership(session, teacher, fields.class_id)
    time_zone = (await get_school_settings(session)).time_zone
    is_retimed = (fields.start_time, fields.end_time) != (previous.start_time, previous.end_time)

    for row in await _lock_sessions(session, session_id, fields.scope):
        if fields.class_id != previous.class_id:
            row.class_id = fields.class_id
        if fields.title != previous.title:
            row.title = fields.title
        if fields.location != previous.location:
            row.location = fields.location
        if row.note in (previous.note, "") and fields.note != previous.note:
            row.note = fields.note
        local_start = row.starts_at.astimezone(time_zone)
        local_end = row.ends_at.astimezone(time_zone)
        row.starts_at, row.ends_at = _resolve_period(
            local_start.date() + (fields.day - previous.day),
            fields.start_time if is_retimed else f"{local_start:%H:%M}",
            fields.end_time if is_retimed else f"{local_end:%H:%M}",
            time_zone,
        )


async def set_cancellation(
    session: AsyncSession, teacher: User, session_id: UUID, fields: CancellationUpdate
) -> None:
    await _lock_own_session(session, teacher, session_id)
    for row in await _lock_sessions(session, session_id, fields.scope):
        row.is_cancelled = fields.is_cancelled


async def _lock_own_session(
    session: AsyncSession, teacher: User, session_id: UUID
) -> ClassSessionResponse:
    await session.get(ClassSession, session_id, with_for_update=True)
    class_session = await get_session(session, teacher, session_id)
    if class_session.teacher_id != teacher.id:
        detail = f"session_id={session_id} belongs to another teacher"
        raise ForbiddenError(ErrorCode.FORBIDDEN, detail)
    return class_session


async def _lock_sessions(
    session: AsyncSession, session_id: UUID, scope: SeriesScope
) -> Sequence[ClassSession]:
    first_row = await session.get_one(ClassSession, session_id)
    if scope == "single":
        return [first_row]
    rows = await session.scalars(
        select(ClassSession)
        .where(
            ClassSession.series_id == first_row.series_id,
            ClassSession.starts_at >= first_row.starts_at,
        )
        .order_by(ClassSession.starts_at)
        .with_for_update()
    )
    return rows.all()


def _resolve_period(
    day: date, start_time: str, end_time: str, time_zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Convert wall-clock times to UTC, with the offset that `time_zone` has on `day`."""
    starts_at = datetime.combine(day, time.fromisoformat(start_time), time_zone).astimezone(UTC)
    ends_at = datetime.combine(day, time.fromisoformat(end_time), time_zone).astimezone(UTC)
    if ends_at <= starts_at:
        detail = f"end_time={end_time} is not after start_time={start_time} on day={day}"
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, detail)
    return starts_at, ends_at
