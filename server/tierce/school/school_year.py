from dataclasses import dataclass
from datetime import datetime

from tierce.school.schemas import SchoolSettingsFields


@dataclass(frozen=True)
class SchoolYear:
    # Such as `2026-2027`.
    label: str
    starts_at: datetime
    # Exclusive.
    ends_at: datetime

    @property
    def bounds(self) -> dict[str, object]:
        return {"year_starts_at": self.starts_at, "year_ends_at": self.ends_at}


def get_school_year(school: SchoolSettingsFields, instant: datetime) -> SchoolYear:
    """Return the school year that contains `instant`."""

    def get_start(year: int) -> datetime:
        return datetime(
            year, school.year_start_month, school.year_start_day, tzinfo=school.time_zone
        )

    calendar_year = instant.astimezone(school.time_zone).year
    start_year = calendar_year if get_start(calendar_year) <= instant else calendar_year - 1
    return SchoolYear(
        f"{start_year}-{start_year + 1}", get_start(start_year), get_start(start_year + 1)
    )
