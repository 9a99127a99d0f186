from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints

from tierce.models import MessageState
from tierce.schemas import ApiModel, ErrorResponse, NonNegativeInt32, ShortText, StorableText

MAX_MESSAGE_LENGTH = 2_000


class MessageResponse(ApiModel):
    id: UUID
    thread_id: UUID
    sequence: int
    client_id: str
    author_id: UUID | None
    author_name: str | None
    is_from_teacher: bool
    text: str = Field(description="Empty while the message is hidden.")
    state: MessageState
    created_at: datetime


class ThreadCreate(ApiModel):
    id: UUID
    class_id: UUID
    title: ShortText


class ThreadResponse(ThreadCreate):
    last_message_at: datetime
    last_message: MessageResponse | None
    unread_count: int


class ThreadReadRequest(ApiModel):
    sequence: NonNegativeInt32


class FrameHeader(ApiModel):
    """What can be read from a frame that is otherwise invalid."""

    client_id: ShortText | None = None


class SendFrame(ApiModel):
    type: Literal["message"]
    thread_id: UUID
    text: Annotated[
        StorableText,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH),
    ]
    client_id: ShortText


class ReportFrame(ApiModel):
    type: Literal["report"]
    message_id: UUID


class AckFrame(ApiModel):
    type: Literal["ack"] = "ack"
    client_id: str
    id: UUID


class MessageFrame(MessageResponse):
    """Broadcast when a message is sent, hidden or restored. It also answers a report."""

    type: Literal["message"] = "message"


class ErrorFrame(ErrorResponse):
    type: Literal["error"] = "error"
    client_id: str | None


class ClientFrame(RootModel[SendFrame | ReportFrame]):
    root: SendFrame | ReportFrame = Field(discriminator="type")


class ServerFrame(RootModel[AckFrame | MessageFrame | ErrorFrame]):
    pass
