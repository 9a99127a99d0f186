"""Every table. Importing this package completes `Base.metadata` for Alembic."""

from tierce.models.auth import CodePurpose, DeviceSession, PasswordCode, RateLimitCounter
from tierce.models.base import Base
from tierce.models.book import Chapter, ChapterExample, ChapterRead, InstalledStarterChapter
from tierce.models.chat import Message, MessageReport, MessageState, Thread, ThreadRead
from tierce.models.diagnostics import CrashGroup
from tierce.models.exercises import Attempt, Exercise, ExerciseFamily
from tierce.models.files import StoredFile
from tierce.models.homework import Homework, HomeworkDraft, HomeworkStudent, Submission
from tierce.models.progress import YearGrade, YearRanking
from tierce.models.school import CohortScope, SchoolSettings
from tierce.models.scores import Score
from tierce.models.timetable import ClassSession
from tierce.models.users import ClassTeacher, Role, SchoolClass, User

__all__ = [
    "Attempt",
    "Base",
    "Chapter",
    "ChapterExample",
    "ChapterRead",
    "ClassSession",
    "ClassTeacher",
    "CodePurpose",
    "CohortScope",
    "CrashGroup",
    "DeviceSession",
    "Exercise",
    "ExerciseFamily",
    "Homework",
    "HomeworkDraft",
    "HomeworkStudent",
    "InstalledStarterChapter",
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
