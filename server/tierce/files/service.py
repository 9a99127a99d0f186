from uuid import UUID

from sqlalchemy import Select, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.book.service import select_published_chapters
from tierce.errors import NotFoundError
from tierce.homework.visibility import select_visible_homework, select_visible_submissions
from tierce.models import Chapter, Homework, StoredFile, Submission, User
from tierce.users.viewer_query import Viewer, ViewerQuery


def select_visible_files(viewer: Viewer) -> Select[StoredFile]:
    """The viewer's uploads, and the files attached to something that the viewer sees."""
    submissions = select_visible_submissions(viewer)
    conditions = [
        StoredFile.uploader_id == viewer.id,
        select_published_chapters().where(Chapter.video_id == StoredFile.id).exists(),
        select_visible_homework(viewer).where(Homework.attachment_id == StoredFile.id).exists(),
        submissions.where(Submission.file_id == StoredFile.id).exists(),
        submissions.where(Submission.annotated_file_id == StoredFile.id).exists(),
    ]
    return select(StoredFile).where(or_(*conditions))


@ViewerQuery
def _select_file(viewer: Viewer) -> Select[StoredFile]:
    return select_visible_files(viewer).where(StoredFile.id == bindparam("file_id"))


async def get_file(session: AsyncSession, viewer: User, file_id: UUID) -> StoredFile:
    file = (await _select_file.execute(session, viewer, file_id=file_id)).scalar()
    if file is None:
        raise NotFoundError(f"file_id={file_id} does not exist")
    return file


async def require_attachable_file(
    session: AsyncSession, user: User, file_id: UUID | None, *, attached_file_id: UUID | None
) -> None:
    """Refuse a `file_id` that is neither the file already attached nor an upload of `user`."""
    if file_id in (None, attached_file_id):
        return
    file = await session.get(StoredFile, file_id)
    if file is None or file.uploader_id != user.id:
        raise NotFoundError(f"file_id={file_id} is not an upload of user_id={user.id}")
