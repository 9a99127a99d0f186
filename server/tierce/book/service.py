from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.errors import NotFoundError
from tierce.models import Chapter, ChapterExample, ChapterRead, User
from tierce.sql_expressions import CURRENT_TIME


def select_published_chapters() -> Select[Chapter]:
    """The chapters that every signed-in user sees."""
    return select(Chapter).where(Chapter.published_at <= CURRENT_TIME)


async def list_chapters(session: AsyncSession) -> Sequence[Chapter]:
    statement = select_published_chapters().order_by(Chapter.order, Chapter.id)
    return (await session.scalars(statement)).all()


async def get_book_version(session: AsyncSession) -> str:
    """Return a text that changes whenever the published book does, without loading the book."""
    return str((await session.execute(_select_book_timestamps())).all())


@cache
def _select_book_timestamps() -> Select[UUID, datetime, datetime]:
    return (
        select_published_chapters()
        .outerjoin(ChapterExample)
        .with_only_columns(Chapter.id, Chapter.updated_at, ChapterExample.updated_at)
        .order_by(Chapter.id, ChapterExample.number)
    )


async def get_video_id(session: AsyncSession, chapter_id: UUID) -> UUID:
    chapters = select_published_chapters().where(Chapter.id == chapter_id)
    video_id: UUID | None = await session.scalar(chapters.with_only_columns(Chapter.video_id))
    if video_id is None:
        raise NotFoundError(f"chapter_id={chapter_id} has no published video")
    return video_id


async def list_read_chapter_ids(session: AsyncSession, user: User) -> list[UUID]:
    statement = select(ChapterRead.chapter_id).where(ChapterRead.user_id == user.id)
    return list(await session.scalars(statement))


async def set_read_mark(session: AsyncSession, user: User, chapter_id: UUID, is_read: bool) -> None:
    """Ignores a chapter that is gone, since a phone can replay a mark long after it was made."""
    key = {"user_id": user.id, "chapter_id": chapter_id}
    chapters = select_published_chapters().where(Chapter.id == chapter_id)
    if not is_read:
        await session.execute(delete(ChapterRead).filter_by(**key))
    elif await session.scalar(select(chapters.exists())):
        await session.execute(insert(ChapterRead).values(key).on_conflict_do_nothing())
