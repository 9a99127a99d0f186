from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tierce.models.base import Base

GRADE_COUNT = 7


class YearRanking(Base):
    """The latest computation of a school year's grades. One made after `ends_at` is final."""

    __tablename__ = "year_rankings"

    school_year: Mapped[str] = mapped_column(primary_key=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    computed_at: Mapped[datetime]


class YearGrade(Base):
    __tablename__ = "year_grades"
    __table_args__ = (
        CheckConstraint(f"grade BETWEEN 1 AND {GRADE_COUNT}", name="grade_range"),
        CheckConstraint("rank BETWEEN 1 AND cohort_size", name="rank_range"),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    school_year: Mapped[str] = mapped_column(primary_key=True)
    average_score: Mapped[float]
    grade: Mapped[int]
    rank: Mapped[int]
    cohort_size: Mapped[int]
    computed_at: Mapped[datetime]
