from datetime import date, datetime

from pydantic import Field

from tierce.models import CohortScope, ExerciseFamily
from tierce.schemas import ApiModel


class YearGradeResponse(ApiModel):
    average_score: float
    grade: int
    rank: int
    cohort_size: int
    computed_at: datetime


class WeeklyScoreResponse(ApiModel):
    week_start: date = Field(description="A Monday, in school time.")
    family: ExerciseFamily
    average_score: float
    attempt_count: int


class FrequentErrorResponse(ApiModel):
    rule: str
    error_count: int
    exercise_id: str = Field(description="The exercise in which the rule was broken most often.")


class ProgressResponse(ApiModel):
    """One student's work in the current school year."""

    school_year: str
    cohort_scope: CohortScope
    min_exercise_count: int
    exercise_count: int = Field(description="The number of distinct exercises attempted.")
    year_grade: YearGradeResponse | None
    weekly_scores: list[WeeklyScoreResponse] = Field(description="Oldest first.")
    frequent_errors: list[FrequentErrorResponse] = Field(description="Most frequent first.")
