from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tierce.auth.dependencies import CurrentUser
from tierce.chat import messages, threads
from tierce.chat.schemas import MessageResponse, ThreadCreate, ThreadReadRequest, ThreadResponse
from tierce.dependencies import DatabaseSession
from tierce.schemas import NonNegativeInt32

router = APIRouter(prefix="/threads", tags=["chat"])


@router.get("")
async def list_threads(session: DatabaseSession, user: CurrentUser) -> list[ThreadResponse]:
    """The threads of the caller's classes, most recently active first."""
    return await threads.list_threads(session, user)


@router.post("", status_code=HTTPStatus.NO_CONTENT)
async def create_thread(body: ThreadCreate, session: DatabaseSession, user: CurrentUser) -> None:
    await threads.create_thread(session, user, body)


@router.get("/{thread_id}/messages")
async def list_messages(
    thread_id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    before: NonNegativeInt32 | None = None,
) -> list[MessageResponse]:
    """One page of the messages whose sequence number is below `before`, newest first."""
    return await messages.list_messages(session, user, thread_id, before)


@router.put("/{thread_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_thread_read(
    thread_id: UUID, body: ThreadReadRequest, session: DatabaseSession, user: CurrentUser
) -> None:
    await threads.mark_thread_read(session, user, thread_id, body.sequence)
