import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from apscheduler.events import EVENT_JOB_EXECUTED
from sqlalchemy import func, select

from tierce.models import DeviceSession, PasswordCode, RateLimitCounter, YearRanking
from tierce.nightly.job import run_nightly_job_if_due
from tierce.nightly.scheduler import create_scheduler

NOW = datetime(2026, 3, 10, 3, tzinfo=UTC)


@pytest.fixture
def run_job(session_factory):
    async def run_job(now=NOW):
        async with session_factory.begin() as session:
            return await run_nightly_job_if_due(session, now)

    return run_job


async def count_rows(session_factory, model):
    async with session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_concurrent_workers_run_the_job_once(run_job):
    results = await asyncio.gather(*(run_job() for _ in range(4)))

    assert results.count(True) == 1


@pytest.mark.parametrize(("elapsed_hours", "is_due"), [(23.9, False), (24, True), (60, True)])
async def test_job_is_due_from_four_in_the_morning_school_time(run_job, elapsed_hours, is_due):
    await run_job()

    assert await run_job(NOW + timedelta(hours=elapsed_hours)) == is_due


@pytest.mark.parametrize(("remaining_seconds", "expected_count"), [(0, 0), (1, 1)])
async def test_job_deletes_only_expired_rows(
    run_job, factory, session_factory, student, remaining_seconds, expected_count
):
    expires_at = NOW + timedelta(seconds=remaining_seconds)
    rows = [
        DeviceSession(user_id=student.id, expires_at=expires_at),
        PasswordCode(user_id=student.id, purpose="reset", code_hash="", expires_at=expires_at),
        RateLimitCounter(key="key", event_count=1, expires_at=expires_at),
    ]
    for row in rows:
        await factory.insert_row(row)

    await run_job()

    assert {await count_rows(session_factory, type(row)) for row in rows} == {expected_count}


async def test_scheduler_runs_a_missed_job_at_start_up(tmp_path, session_factory):
    scheduler = create_scheduler(session_factory, tmp_path)
    executed = asyncio.Event()
    scheduler.add_listener(lambda _: executed.set(), EVENT_JOB_EXECUTED)

    scheduler.start()
    await asyncio.wait_for(executed.wait(), timeout=10)
    scheduler.shutdown()

    assert await count_rows(session_factory, YearRanking) == 1
