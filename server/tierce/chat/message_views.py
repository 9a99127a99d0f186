"""What phones see of a message."""

from sqlalchemy import case, select

from tierce.models import Message, MessageState, Role, User
from tierce.sql_expressions import AnySelect


def select_message_responses() -> AnySelect:
    """The fields of `MessageResponse`. The author's are NULL once they have been erased."""
    return select(
        Message.id,
        Message.thread_id,
        Message.sequence,
        Message.client_id,
        Message.author_id,
        User.display_name.label("author_name"),
        User.role.is_not_distinct_from(Role.TEACHER).label("is_from_teacher"),
        case((Message.state == MessageState.SENT, Message.text), else_="").label("text"),
        Message.state,
        Message.created_at,
    ).outerjoin_from(Message, User, User.id == Message.author_id)
