from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tierce.models.base import Base, get_current_time


class ChapterExample(Base):
    """A score that the line `[example N]` of the chapter's body embeds, where N is `number`."""

    __tablename__ = "chapter_examples"
    __table_args__ = (
        CheckConstraint("number >= 1", name="number_is_positive"),
        CheckConstraint("num_nonnulls(music_xml, notation) = 1", name="has_one_source"),
    )

    chapter_id: Mapped[UUID] = mapped_column(
        ForeignKey("chapters.id", ondelete="CASCADE"), primary_key=True
    )
    number: Mapped[int] = mapped_column(primary_key=True)
    caption: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    music_xml: Mapped[str | None]
    # In the shape of `book.schemas.ExampleNotation`, which the starter book uses.
    notation: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class Chapter(Base):
    __tablename__ = "chapters"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order: Mapped[int]
    # By language. A language that is absent or blank is served in the other one.
    title: Mapped[dict[str, str]] = mapped_column(JSONB)
    body: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    video_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"))
    exercise_ids: Mapped[list[str]] = mapped_column(JSONB, default=list)
    # The harmony rules whose cards link to this chapter.
    rule_ids: Mapped[list[str]] = mapped_column(JSONB, default=list)
    # Null for a draft. A future time schedules the chapter.
    published_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    examples: Mapped[list[ChapterExample]] = relationship(
        order_by=ChapterExample.number, cascade="all, delete-orphan", lazy="selectin"
    )


class ChapterRead(Base):
    __tablename__ = "chapter_reads"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    chapter_id: Mapped[UUID] = mapped_column(
        ForeignKey("chapters.id", ondelete="CASCADE"), primary_key=True
    )
    read_at: Mapped[datetime] = mapped_column(default=get_current_time)


class InstalledStarterChapter(Base):
    """Outlives the chapter, so that a starter chapter is installed only once."""

    __tablename__ = "installed_starter_chapters"

    key: Mapped[str] = mapped_column(primary_key=True)
