from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from tierce.chat.message_views import build_message_response
from tierce.chat.schemas import ThreadCreate, ThreadResponse
from tierce.errors import ConflictError, ErrorCode, NotFoundError
from tierce.models import Message, Thread, ThreadRead, User
from tierce.users.visibility import check_class_membership, select_visible_class_ids

# The app shows "99+", so counting further back would only cost time.
MAX_UNREAD_COUNT = 100


def select_visible_threads(viewer: User) -> Select[Thread]:
    return select(Thread).where(Thread.class_id.in_(select_visible_class_ids(viewer)))


async def get_thread(session: AsyncSession, viewer: User, thread_id: UUID) -> Thread:
    thread = await session.scalar(select_visible_threads(viewer).where(Thread.id == thread_id))
    if thread is None:
        raise NotFoundError(f"thread_id={thread_id} does not exist")
    return thread


async def list_threads(session: AsyncSession, viewer: User) -> list[ThreadResponse]:
    unread = aliased(Message)
    read_sequence = func.greatest(ThreadRead.sequence, Thread.message_count - MAX_UNREAD_COUNT)
    unread_count = select(func.count()).where(
        unread.thread_id == Thread.id,
        unread.sequence > read_sequence,
        unread.author_id != viewer.id,
    )
    rows = await session.execute(
        select_visible_threads(viewer)
        .add_columns(Message, User, unread_count.scalar_subquery())
        .outerjoin(
            Message, and_(Message.thread_id == Thread.id, Message.sequence == Thread.message_count)
        )
        .outerjoin(User, User.id == Message.author_id)
        .outerjoin(
            ThreadRead, and_(ThreadRead.thread_id == Thread.id, ThreadRead.user_id == viewer.id)
        )
        .order_by(Thread.last_message_at.desc())
    )
    return [
        ThreadResponse(
            id=thread.id,
            class_id=thread.class_id,
            title=thread.title,
            last_message_at=thread.last_message_at,
            last_message=message and build_message_response(message, author),
            unread_count=count,
        )
        for thread, message, author, count in rows
    ]


async def create_thread(session: AsyncSession, user: User, fields: ThreadCreate) -> None:
    """Idempotent by `fields.id`."""
    await check_class_membership(session, user, fields.class_id)
    values = fields.model_dump(by_alias=False) | {"created_by": user.id}
    await session.execute(insert(Thread).values(values).on_conflict_do_nothing())
    if (await session.get_one(Thread, fields.id)).created_by != user.id:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"thread id={fields.id} belongs to another user")


async def mark_thread_read(
    session: AsyncSession, user: User, thread_id: UUID, sequence: int
) -> None:
    """Never moves the marker back. A marker for a thread that the user has left is ignored."""
    thread = await session.scalar(select_visible_threads(user).where(Thread.id == thread_id))
    if thread is None:
        return
    sequence = min(sequence, thread.message_count)
    await session.execute(
        insert(ThreadRead)
        .values(user_id=user.id, thread_id=thread_id, sequence=sequence)
        .on_conflict_do_update(
            index_elements=["user_id", "thread_id"],
            set_={"sequence": func.greatest(ThreadRead.sequence, sequence)},
        )
    )
