"""Every table. Importing this package completes `Base.metadata` for Alembic."""

from tierce.models.auth import CodePurpose, DeviceSession, PasswordCode, RateLimitCounter
from tierce.models.base import Base
from tierce.models.exercises import Attempt, Exercise, ExerciseFamily
from tierce.models.progress import YearGrade, YearRanking
from tierce.models.school import CohortScope, SchoolSettings
from tierce.models.scores import Score
from tierce.models.users import ClassTeacher, Role, SchoolClass, User

__all__ = [
    "Attempt",
    "Base",
    "ClassTeacher",
    "CodePurpose",
    "CohortScope",
    "DeviceSession",
    "Exercise",
    "ExerciseFamily",
    "PasswordCode",
    "RateLimitCounter",
    "Role",
    "SchoolClass",
    "SchoolSettings",
    "Score",
    "User",
    "YearGrade",
    "YearRanking",
]
