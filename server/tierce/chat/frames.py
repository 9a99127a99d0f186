"""Answers one frame of a client."""

from contextlib import suppress

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.chat.messages import report_message, store_message
from tierce.chat.schemas import (
    AckFrame,
    ClientFrame,
    ErrorFrame,
    FrameHeader,
    MessageFrame,
    SendFrame,
)
from tierce.errors import DomainError, ErrorCode, InvalidInputError
from tierce.models import User


async def answer_frame(
    session: AsyncSession, user: User, frame_json: str | bytes
) -> AckFrame | MessageFrame:
    try:
        frame = ClientFrame.model_validate_json(frame_json).root
    except ValidationError as error:
        first_error = error.errors()[0]
        detail = f"frame is invalid at {list(first_error['loc'])}: {first_error['type']}"
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, detail) from error

    if isinstance(frame, SendFrame):
        return AckFrame(client_id=frame.client_id, id=await store_message(session, user, frame))
    return MessageFrame.model_validate(await report_message(session, user, frame.message_id))


def build_error_frame(error: DomainError, frame_json: str | bytes) -> ErrorFrame:
    header = FrameHeader()
    with suppress(ValidationError):
        header = FrameHeader.model_validate_json(frame_json)
    return ErrorFrame(client_id=header.client_id, code=error.code, detail=error.detail)
