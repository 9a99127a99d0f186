from uuid import UUID

from sqlalchemy import Select, and_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.chat.message_views import select_message_responses
from tierce.chat.schemas import MessageResponse, ThreadCreate, ThreadResponse
from tierce.errors import ConflictError, ErrorCode
from tierce.models import Message, Thread, ThreadRead, User
from tierce.sql_expressions import AnySelect
from tierce.users.viewer_query import Viewer, ViewerQuery
from tierce.users.visibility import check_class_membership, select_visible_class_ids

# The app shows "99+", so counting further back would only cost time.
MAX_UNREAD_COUNT = 100


def select_visible_threads(viewer: Viewer) -> Select[Thread]:
    return select(Thread).where(Thread.class_id.in_(select_visible_class_ids(viewer)))


@ViewerQuery
def _select_thread(viewer: Viewer) -> Select[Thread]:
    return select_visible_threads(viewer).where(Thread.id == bindparam("thread_id"))


async def find_thread(session: AsyncSession, viewer: User, thread_id: UUID) -> Thread | None:
    return (await _select_thread.execute(session, viewer, thread_id=thread_id)).scalar()


@ViewerQuery
def _select_thread_summaries(viewer: Viewer) -> AnySelect:
    """Each thread with `unread_count` and the columns of its last message."""
    read_sequence = func.greatest(ThreadRead.sequence, Thread.message_count - MAX_UNREAD_COUNT)
    unread_count = select(func.count()).where(
        Message.thread_id == Thread.id,
        Message.sequence > read_sequence,
        Message.author_id != viewer.id,
    )
    message = select_message_responses().subquery()
    is_last = and_(message.c.thread_id == Thread.id, message.c.sequence == Thread.message_count)
    is_own_marker = and_(ThreadRead.thread_id == Thread.id, ThreadRead.user_id == viewer.id)
    return (
        select_visible_threads(viewer)
        .add_columns(unread_count.label("unread_count"), *message.c)
        .outerjoin(message, is_last)
        .outerjoin(ThreadRead, is_own_marker)
        .order_by(Thread.last_message_at.desc())
    )


async def list_threads(session: AsyncSession, viewer: User) -> list[ThreadResponse]:
    return [
        ThreadResponse(
            id=row.Thread.id,
            class_id=row.Thread.class_id,
            title=row.Thread.title,
            last_message_at=row.Thread.last_message_at,
            last_message=MessageResponse.model_validate(row._asdict()) if row.id else None,
            unread_count=row.unread_count,
        )
        for row in await _select_thread_summaries.execute(session, viewer)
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
    thread = await find_thread(session, user, thread_id)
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
