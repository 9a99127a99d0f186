from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tierce.models.base import Base, get_current_time


class Thread(Base):
    __tablename__ = "threads"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    class_id: Mapped[UUID] = mapped_column(
        ForeignKey("school_classes.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    last_message_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Also the sequence number of the last message.
    message_count: Mapped[int] = mapped_column(default=0)


class MessageState(StrEnum):
    """A message is "pending" only on the phone, until the server acknowledges it."""

    SENT = "sent"
    HIDDEN = "hidden"


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence", postgresql_include=["author_id"]),
        UniqueConstraint("author_id", "client_id"),
        Index(None, "report_count", postgresql_where="report_count > 0 OR state = 'hidden'"),
        CheckConstraint("char_length(text) <= 2000", name="text_length"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # Counts from 1 within the thread, in commit order.
    sequence: Mapped[int]
    # NULL once the author has been erased.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_id: Mapped[str]
    text: Mapped[str]
    state: Mapped[MessageState] = mapped_column(default=MessageState.SENT)
    # The reports since the last moderation decision.
    report_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class MessageReport(Base):
    """Kept after a message is restored, so that nobody's report counts twice."""

    __tablename__ = "message_reports"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )


class ThreadRead(Base):
    __tablename__ = "thread_reads"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    sequence: Mapped[int]
