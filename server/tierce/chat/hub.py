"""Delivers the messages that any worker stores to the sockets of this worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from tierce.chat.message_views import select_message_responses
from tierce.chat.messages import NOTIFICATION_CHANNEL
from tierce.chat.schemas import MessageFrame
from tierce.chat.subscriber import Subscriber
from tierce.models import DeviceSession, Message, Thread, User
from tierce.users.visibility import is_active_class_member

RECONNECT_DELAY_SECONDS = 1
SESSION_CHECK_INTERVAL_SECONDS = 5
# A dead connection can stay silent; a query that takes this long counts as a lost connection.
QUERY_TIMEOUT_SECONDS = 20
# Read with each message, so that leaving a class or a revocation applies at once.
SELECT_RECIPIENT_IDS = (
    select(DeviceSession.id)
    .join(User)
    .where(is_active_class_member(Thread.class_id))
    .correlate(Thread)
)
SELECT_BROADCAST = (
    select_message_responses()
    .add_columns(func.array(SELECT_RECIPIENT_IDS.scalar_subquery()).label("device_session_ids"))
    .join(Thread, Thread.id == Message.thread_id)
    .where(Message.id == bindparam("message_id"))
)

logger = logging.getLogger(__name__)


class ChatHub:
    def __init__(self, engine: AsyncEngine) -> None:
        self.subscribers: set[Subscriber] = set()
        self.listening = asyncio.Event()
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as tasks:
            task = tasks.create_task(self._listen_forever())
            yield
            task.cancel()

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_on_connection()
            except Exception:
                logger.exception("Chat listener failed; reconnecting")
            # Notifications are being lost, so each client must reconnect and fetch what it missed.
            self.listening.clear()
            for subscriber in self.subscribers:
                subscriber.close_request.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_on_connection(self) -> None:
        message_ids: asyncio.Queue[UUID] = asyncio.Queue()

        def handle_notification(
            _connection: object, _pid: int, _channel: str, payload: str
        ) -> None:
            message_ids.put_nowait(UUID(payload))

        async with self._engine.connect() as connection:
            try:
                driver_connection = (await connection.get_raw_connection()).driver_connection
                assert driver_connection is not None
                await driver_connection.add_listener(NOTIFICATION_CHANNEL, handle_notification)
                self.listening.set()
                await self._process_notifications(AsyncSession(connection), message_ids)
            finally:
                # A listening connection must not return to the pool.
                await connection.invalidate()

    async def _process_notifications(
        self, session: AsyncSession, message_ids: asyncio.Queue[UUID]
    ) -> None:
        loop = asyncio.get_running_loop()
        next_check_time = loop.time()
        while True:
            try:
                async with asyncio.timeout_at(next_check_time):
                    message_id = await message_ids.get()
                operation = self._broadcast_message(session, message_id)
            except TimeoutError:
                next_check_time = loop.time() + SESSION_CHECK_INTERVAL_SECONDS
                operation = self.close_revoked_subscribers(session)
            await asyncio.wait_for(operation, QUERY_TIMEOUT_SECONDS)

    async def _broadcast_message(self, session: AsyncSession, message_id: UUID) -> None:
        for row in await session.execute(SELECT_BROADCAST, {"message_id": message_id}):
            frame_json = MessageFrame.model_validate(row._asdict()).model_dump_json()
            session_ids = set(row.device_session_ids)
            for subscriber in self.subscribers:
                if subscriber.device_session_id in session_ids:
                    subscriber.enqueue_frame(frame_json)

    async def close_revoked_subscribers(self, session: AsyncSession) -> None:
        subscribers = list(self.subscribers)
        open_ids = literal([item.device_session_id for item in subscribers], ARRAY(Uuid))
        valid_ids = set(
            await session.scalars(
                select(DeviceSession.id)
                .join(User)
                .where(DeviceSession.id == any_(open_ids), User.active)
            )
        )
        for subscriber in subscribers:
            if subscriber.device_session_id not in valid_ids:
                subscriber.close_request.set()
