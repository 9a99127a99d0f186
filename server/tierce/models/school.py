from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tierce.models.base import Base

SCHOOL_SETTINGS_ID = 1


class CohortScope(StrEnum):
    """Among whom a student is ranked."""

    CLASS = "class"
    SCHOOL = "school"


class SchoolSettings(Base):
    """At most one row. Until it is saved, the defaults of `SchoolSettingsFields` apply."""

    __tablename__ = "school_settings"
    __table_args__ = (CheckConstraint(f"id = {SCHOOL_SETTINGS_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(
        primary_key=True, autoincrement=False, default=SCHOOL_SETTINGS_ID
    )
    time_zone: Mapped[str]
    year_start_month: Mapped[int]
    year_start_day: Mapped[int]
    min_exercise_count: Mapped[int]
    cohort_scope: Mapped[CohortScope]
