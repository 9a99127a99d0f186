"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import RateLimitError
from tierce.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


async def check_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Raise `RateLimitError` if `subject` has reached `limit`. Counts nothing."""
    expires_at = await session.scalar(
        select(RateLimitCounter.expires_at).where(
            RateLimitCounter.key == _compute_key(limit, subject),
            RateLimitCounter.event_count >= limit.max_count,
            RateLimitCounter.expires_at > datetime.now(UTC),
        )
    )
    if expires_at is not None:
        raise _build_error(limit, expires_at)


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one event for `subject`; raise `RateLimitError` if it exceeds `limit`."""
    now = datetime.now(UTC)
    window_end = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=_compute_key(limit, subject), event_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "event_count": case((is_expired, 1), else_=RateLimitCounter.event_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.event_count, RateLimitCounter.expires_at)
    )
    event_count, expires_at = result.one()
    if event_count > limit.max_count:
        raise _build_error(limit, expires_at)


async def reset_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    key = _compute_key(limit, subject)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


def _compute_key(limit: RateLimit, subject: str) -> str:
    # Subjects contain addresses and typed identifiers; only their digest is stored.
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()


def _build_error(limit: RateLimit, expires_at: datetime) -> RateLimitError:
    retry_after_seconds = math.ceil((expires_at - datetime.now(UTC)).total_seconds())
    detail = f"rate limit {limit.name} exceeded: max_count={limit.max_count} per {limit.window}"
    return RateLimitError(detail, retry_after_seconds)
