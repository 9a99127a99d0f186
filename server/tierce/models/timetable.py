from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tierce.models.base import Base


class ClassSession(Base):
    """One occurrence. A weekly series has a row for each week."""

    __tablename__ = "class_sessions"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="ends_after_start"),
        Index(None, "class_id", "starts_at"),
        Index(None, "teacher_id", "starts_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    series_id: Mapped[UUID] = mapped_column(index=True)
    is_weekly: Mapped[bool]
    class_id: Mapped[UUID] = mapped_column(ForeignKey("school_classes.id", ondelete="CASCADE"))
    teacher_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # A room, or the address of an online meeting.
    location: Mapped[str]
    note: Mapped[str]
    is_cancelled: Mapped[bool] = mapped_column(default=False)
