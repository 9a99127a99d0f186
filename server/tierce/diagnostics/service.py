import hashlib
from datetime import UTC, datetime, time, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.diagnostics.schemas import CrashReport
from tierce.models import CrashGroup
from tierce.rate_limits import RateLimit, consume_rate_limit

ADDRESS_LIMIT = RateLimit("crash_reports_per_address", 30, timedelta(hours=1))
# Bounds the table's growth, since the route needs no sign-in.
TOTAL_LIMIT = RateLimit("crash_reports", 1000, timedelta(days=1))
CRASH_GROUP_LIFETIME = timedelta(days=90)


async def record_crash(session: AsyncSession, report: CrashReport, client_address: str) -> None:
    await consume_rate_limit(session, ADDRESS_LIMIT, client_address)
    await consume_rate_limit(session, TOTAL_LIMIT, "all")
    today = datetime.now(UTC).date()
    latest_values = {
        "last_seen_on": today,
        "expires_at": datetime.combine(today, time.min, UTC) + CRASH_GROUP_LIFETIME,
    }
    await session.execute(
        insert(CrashGroup)
        .values(
            fingerprint=hashlib.sha256(report.model_dump_json().encode()).hexdigest(),
            report_count=1,
            first_seen_on=today,
            **report.model_dump(by_alias=False),
            **latest_values,
        )
        .on_conflict_do_update(
            index_elements=[CrashGroup.fingerprint],
            set_={"report_count": CrashGroup.report_count + 1, **latest_values},
        )
    )
