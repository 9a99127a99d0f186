from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.book.service import list_chapters
from tierce.config import Settings
from tierce.files.storage import store_upload
from tierce.models import ChapterRead, Role, User

# The second example of the chapter on augmented sixths.
VIDEO_PATH = Path(__file__).parent / "german-sixth.mp4"
MAX_VIDEO_BYTES = 1024 * 1024
READ_CHAPTER_COUNT = 8


async def create_book_activity(session: AsyncSession, settings: Settings) -> None:
    """Mark the first chapters read for every student, and give the last one a video."""
    chapters = await list_chapters(session)
    student_ids = await session.scalars(select(User.id).where(User.role == Role.STUDENT))
    session.add_all(
        ChapterRead(user_id=student_id, chapter_id=chapter.id)
        for student_id in student_ids
        for chapter in chapters[:READ_CHAPTER_COUNT]
    )
    with VIDEO_PATH.open("rb") as source:
        async with store_upload(
            settings.media_directory,
            source,
            name=VIDEO_PATH.name,
            uploader_id=None,
            max_bytes=MAX_VIDEO_BYTES,
        ) as video:
            session.add(video)
            await session.flush()
            chapters[-1].video_id = video.id
