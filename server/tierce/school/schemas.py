from calendar import monthrange
from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import Field, model_validator

from tierce.models import CohortScope
from tierce.schemas import ApiModel

NON_LEAP_YEAR = 2001


class SchoolSettingsFields(ApiModel):
    time_zone: ZoneInfo = ZoneInfo("Europe/Paris")
    year_start_month: Annotated[int, Field(ge=1, le=12)] = 9
    year_start_day: Annotated[int, Field(ge=1, le=31)] = 1
    min_exercise_count: Annotated[int, Field(ge=1, le=100)] = 5
    cohort_scope: CohortScope = CohortScope.CLASS

    @model_validator(mode="after")
    def check_year_start(self) -> Self:
        _, day_count = monthrange(NON_LEAP_YEAR, self.year_start_month)
        if self.year_start_day > day_count:
            raise ValueError(
                f"year_start_day={self.year_start_day} does not exist every year in "
                f"year_start_month={self.year_start_month}"
            )
        return self
