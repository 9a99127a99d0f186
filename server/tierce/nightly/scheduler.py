from datetime import UTC, datetime
from pathlib import Path

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tierce.database import SessionFactory
from tierce.files.cleanup import delete_expired_files
from tierce.nightly.job import run_nightly_job_if_due


def create_scheduler(session_factory: SessionFactory, media_directory: Path) -> AsyncIOScheduler:
    """Check at start-up and every quarter hour whether the nightly job is due.

    The database decides, so a missed night, a failed run and a new time zone need no special case.
    """

    async def check_nightly_job() -> None:
        async with session_factory.begin() as session:
            now = datetime.now(UTC)
            if await run_nightly_job_if_due(session, now):
                await delete_expired_files(session, media_directory, now)

    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        check_nightly_job,
        "cron",
        minute="*/15",
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    return scheduler
