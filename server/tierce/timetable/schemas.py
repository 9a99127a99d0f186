from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tierce.schemas import ApiModel, ShortText, StorableText

MAX_WEEK_COUNT = 52

SchoolDay = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 1, 1))]
SchoolTime = Annotated[
    str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:MM, in school time.")
]
# `following` is a session and the later ones of its series.
SeriesScope = Literal["single", "following"]


class ClassSessionFields(ApiModel):
    class_id: UUID
    title: ShortText
    day: SchoolDay
    start_time: SchoolTime
    end_time: SchoolTime
    location: Annotated[
        StorableText, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)
    ]
    note: Annotated[StorableText, StringConstraints(strip_whitespace=True, max_length=2000)] = ""


class ClassSessionCreate(ClassSessionFields):
    request_id: UUID
    week_count: Annotated[int, Field(ge=1, le=MAX_WEEK_COUNT)] = 1


class ClassSessionUpdate(ClassSessionFields):
    scope: SeriesScope = "single"


class CancellationUpdate(ApiModel):
    is_cancelled: bool
    scope: SeriesScope = "single"


class ClassSessionResponse(ApiModel):
    id: UUID
    class_id: UUID
    class_name: str
    teacher_id: UUID
    teacher_name: str
    title: str
    starts_at: datetime
    ends_at: datetime
    day: date
    start_time: SchoolTime
    end_time: SchoolTime
    location: str
    note: str
    is_weekly: bool
    is_cancelled: bool


class TimetableResponse(ApiModel):
    first_day: date
    last_day: date
    sessions: list[ClassSessionResponse] = Field(description="Earliest first.")
