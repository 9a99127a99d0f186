from uuid import uuid4

from tierce.chat.messages import report_message, store_message
from tierce.chat.schemas import SendFrame


async def post_message(session_factory, author, thread, text="Hello"):
    frame = SendFrame(type="message", thread_id=thread.id, text=text, client_id=str(uuid4()))
    async with session_factory.begin() as session:
        return await store_message(session, author, frame)


async def post_reports(session_factory, message_id, reporters):
    for reporter in reporters:
        async with session_factory.begin() as session:
            await report_message(session, reporter, message_id)
