"""The work done once a night: the yearly grades, and the removal of expired rows."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.models import CrashGroup, DeviceSession, PasswordCode, RateLimitCounter, YearRanking
from tierce.progress.ranking import compute_grades, lock_rankings
from tierce.school.service import get_school_settings

# In school time. No European clock change skips or repeats it.
NIGHTLY_RUN_TIME = time(4, 0)


async def run_nightly_job_if_due(session: AsyncSession, now: datetime) -> bool:
    """Run the job unless a worker has since it was last due. Return whether it ran."""
    await lock_rankings(session)
    school = await get_school_settings(session)
    last_run_at = await session.scalar(select(func.max(YearRanking.computed_at)))
    if last_run_at and last_run_at >= _get_last_due_time(now, school.time_zone):
        return False

    await compute_grades(session, now)
    for model in (CrashGroup, DeviceSession, PasswordCode, RateLimitCounter):
        await session.execute(delete(model).where(model.expires_at <= now))
    return True


def _get_last_due_time(now: datetime, time_zone: ZoneInfo) -> datetime:
    due_today_at = datetime.combine(now.astimezone(time_zone).date(), NIGHTLY_RUN_TIME, time_zone)
    return due_today_at if due_today_at <= now else due_today_at - timedelta(days=1)
