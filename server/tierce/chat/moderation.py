from sqlalchemy.ext.asyncio import AsyncSession

from tierce.chat.messages import publish_message
from tierce.models import Message, MessageState


async def moderate_message(session: AsyncSession, message: Message, state: MessageState) -> None:
    """Decide on a reported message. Its reports stay stored, so they cannot count again."""
    message.state = state
    message.report_count = 0
    await publish_message(session, message.id)
