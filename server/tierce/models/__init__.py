"""Every table. Importing this package completes `Base.metadata` for Alembic."""

from tierce.models.auth import CodePurpose, DeviceSession, PasswordCode, RateLimitCounter
from tierce.models.base import Base
from tierce.models.chat import Message, MessageReport, MessageState, Thread, ThreadRead
from tierce.models.exercises import Attempt, Exercise, ExerciseFamily
from tierce.models.files import StoredFile
from tierce.models.homework import Homework, HomeworkDraft, HomeworkStudent, Submission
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
    "Homework",
    "HomeworkDraft",
    "HomeworkStudent",
    "Message",
    "MessageReport",
    "MessageState",
    "PasswordCode",
    "RateLimitCounter",
    "Role",
    "SchoolClass",
    "SchoolSettings",
    "Score",
    "StoredFile",
    "Submission",
    "Thread",
    "ThreadRead",
    "User",
    "YearGrade",
    "YearRanking",
]
