from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.chat.message_views import select_message_responses
from tierce.chat.schemas import MessageResponse, SendFrame
from tierce.chat.threads import find_thread, select_visible_threads
from tierce.errors import ErrorCode, ForbiddenError, NotFoundError
from tierce.models import Message, MessageReport, MessageState, Thread, User
from tierce.rate_limits import RateLimit, consume_rate_limit

NOTIFICATION_CHANNEL = "chat_messages"
PAGE_SIZE = 50
HIDING_REPORT_COUNT = 3
MESSAGE_LIMIT = RateLimit("messages", 60, timedelta(minutes=1))
SELECT_MESSAGE_PAGE = (
    select_message_responses()
    .where(Message.thread_id == bindparam("thread_id"), Message.sequence < bindparam("before"))
    .order_by(Message.sequence.desc())
    .limit(PAGE_SIZE)
)


async def list_messages(
    session: AsyncSession, viewer: User, thread_id: UUID, before: int | None
) -> list[MessageResponse]:
    thread = await find_thread(session, viewer, thread_id)
    if thread is None:
        raise NotFoundError(f"thread_id={thread_id} does not exist")
    before = thread.message_count + 1 if before is None else before
    rows = await session.execute(SELECT_MESSAGE_PAGE, {"thread_id": thread_id, "before": before})
    return MessageResponse.validate_rows(rows)


async def store_message(session: AsyncSession, author: User, frame: SendFrame) -> UUID:
    """Return the id of the message. A replay of `frame.client_id` stores nothing."""
    # The lock orders concurrent messages, and makes a concurrent replay wait for the original.
    thread = await session.scalar(
        select_visible_threads(author)
        .where(Thread.id == frame.thread_id)
        .with_for_update(key_share=True)
    )
    if thread is None:
        raise ForbiddenError(ErrorCode.NOT_A_MEMBER, f"not a member of thread_id={frame.thread_id}")
    stored_id = await session.scalar(
        select(Message.id).filter_by(author_id=author.id, client_id=frame.client_id)
    )
    if stored_id:
        return stored_id

    await consume_rate_limit(session, MESSAGE_LIMIT, str(author.id))
    thread.message_count += 1
    thread.last_message_at = datetime.now(UTC)
    message = Message(
        thread_id=thread.id,
        sequence=thread.message_count,
        author_id=author.id,
        client_id=frame.client_id,
        text=frame.text,
        created_at=thread.last_message_at,
    )
    session.add(message)
    await session.flush()
    await publish_message(session, message.id)
    return message.id


async def report_message(
    session: AsyncSession, reporter: User, message_id: UUID
) -> MessageResponse:
    visible_thread_ids = select_visible_threads(reporter).with_only_columns(Thread.id)
    message = await session.scalar(
        select(Message)
        .where(Message.id == message_id, Message.thread_id.in_(visible_thread_ids))
        .with_for_update(of=Message)
    )
    if message is None:
        raise ForbiddenError(ErrorCode.NOT_A_MEMBER, f"message_id={message_id} is not visible")

    if await session.get(MessageReport, (message_id, reporter.id)) is None:
        session.add(MessageReport(message_id=message_id, reporter_id=reporter.id))
        message.report_count += 1
        if message.report_count >= HIDING_REPORT_COUNT and message.state == MessageState.SENT:
            message.state = MessageState.HIDDEN
            await publish_message(session, message_id)
    result = await session.execute(select_message_responses().where(Message.id == message_id))
    return MessageResponse.model_validate(result.one())


async def publish_message(session: AsyncSession, message_id: UUID) -> None:
    """Have every worker broadcast the message's state once this transaction commits."""
    await session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, str(message_id))))
