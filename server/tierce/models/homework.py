from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tierce.models.base import Base, get_current_time


class Homework(Base):
    __tablename__ = "homework"
    __table_args__ = (
        CheckConstraint("(score_title IS NULL) = (score_content IS NULL)", name="score_has_title"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL once the teacher's account is erased: the students keep their work.
    teacher_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # For chosen students, the class that they share, if any.
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("school_classes.id", ondelete="SET NULL"), index=True
    )
    is_for_whole_class: Mapped[bool]
    title: Mapped[str]
    instructions: Mapped[str]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    score_title: Mapped[str | None]
    # MusicXML. It can be megabytes long, so a query has to ask for it.
    score_content: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
    due_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class HomeworkStudent(Base):
    """A chosen recipient of homework that is not for a whole class."""

    __tablename__ = "homework_students"

    homework_id: Mapped[UUID] = mapped_column(
        ForeignKey("homework.id", ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class HomeworkDraft(Base):
    """The score in which a student prepares a submission."""

    __tablename__ = "homework_drafts"

    homework_id: Mapped[UUID] = mapped_column(
        ForeignKey("homework.id", ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # No foreign key: the score may still be in the phone's outbox.
    score_id: Mapped[UUID]


class Submission(Base):
    __tablename__ = "submissions"
    __table_args__ = (
        UniqueConstraint("homework_id", "student_id"),
        Index(None, "student_id", "corrected_at", postgresql_include=["homework_id"]),
        CheckConstraint("(score_content IS NULL) <> (file_id IS NULL)", name="score_or_file"),
        CheckConstraint("mark BETWEEN 0 AND 20", name="mark_range"),
        CheckConstraint("(mark IS NULL) = (corrected_at IS NULL)", name="corrected_has_mark"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    homework_id: Mapped[UUID] = mapped_column(ForeignKey("homework.id", ondelete="CASCADE"))
    student_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Incremented by each resubmission.
    version: Mapped[int] = mapped_column(default=1)
    # A MusicXML snapshot, independent of the student's score.
    score_content: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    submitted_at: Mapped[datetime]
    is_late: Mapped[bool]

    corrector_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    corrected_at: Mapped[datetime | None]
    mark: Mapped[float | None]
    comment: Mapped[str] = mapped_column(default="")
    annotations: Mapped[list[dict[str, Any]]] = mapped_column(
        JSONB, default=list, deferred=True, deferred_raiseload=True
    )
    annotated_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id"), index=True
    )
