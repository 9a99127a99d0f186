from pathlib import Path

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.chat.messages import publish_message
from tierce.files.cleanup import delete_unattached_files
from tierce.models import Homework, Message, MessageState, StoredFile, Submission, Thread, User
from tierce.personal_data.export import select_personal_files
from tierce.users.administration import require_other_admin

ERASED_THREAD_TITLE = "…"


async def erase_user(session: AsyncSession, media_directory: Path, user: User) -> None:
    """Delete `user` and what they wrote or uploaded.

    Their messages stay as empty rows, which keeps each thread's sequence numbers. A teacher's
    homework instructions, marks and comments are the students' records, and stay without a name.
    """
    await require_other_admin(session, user)
    file_ids = [file.id for file in await session.scalars(select_personal_files(user))]

    message_ids = await session.scalars(
        update(Message)
        .filter_by(author_id=user.id)
        .values(text="", state=MessageState.HIDDEN, report_count=0)
        .returning(Message.id)
    )
    for message_id in message_ids.all():
        await publish_message(session, message_id)
    for statement in (
        update(Thread).filter_by(created_by=user.id).values(title=ERASED_THREAD_TITLE),
        update(Homework).filter_by(teacher_id=user.id).values(score_title=None, score_content=None),
        update(Homework).where(Homework.attachment_id.in_(file_ids)).values(attachment_id=None),
        update(Submission)
        .where(Submission.annotated_file_id.in_(file_ids))
        .values(annotated_file_id=None),
        # The foreign keys delete the scores, attempts, submissions and every other owned row.
        delete(User).filter_by(id=user.id),
    ):
        await session.execute(statement)
    await delete_unattached_files(session, media_directory, StoredFile.id.in_(file_ids))
