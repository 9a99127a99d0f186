"""What phones see of a message."""

from sqlalchemy import Select, select

from tierce.chat.schemas import MessageResponse
from tierce.models import Message, MessageState, Role, User


def select_messages_with_authors() -> Select[Message, User]:
    """The author of a row is None once they have been erased."""
    return select(Message, User).outerjoin(User, User.id == Message.author_id)


def build_message_response(message: Message, author: User | None) -> MessageResponse:
    return MessageResponse(
        id=message.id,
        thread_id=message.thread_id,
        sequence=message.sequence,
        client_id=message.client_id,
        author_id=message.author_id,
        author_name=author.display_name if author else None,
        is_from_teacher=author is not None and author.role == Role.TEACHER,
        text=message.text if message.state == MessageState.SENT else "",
        state=message.state,
        created_at=message.created_at,
    )
