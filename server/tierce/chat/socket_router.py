"""The WebSocket at `/ws?token=`."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.websockets import WebSocketState

from tierce.auth.service import get_active_session_user
from tierce.auth.tokens import decode_access_token
from tierce.chat.frames import answer_frame, build_error_frame
from tierce.chat.hub import ChatHub
from tierce.chat.subscriber import Subscriber
from tierce.dependencies import AppSessionFactory, AppSettings
from tierce.errors import AuthenticationError, DomainError

router = APIRouter()


@router.websocket("/ws")
async def serve_chat_socket(
    socket: WebSocket, session_factory: AppSessionFactory, settings: AppSettings, token: str = ""
) -> None:
    """Runs until the client leaves, its token expires, or the hub asks to close it."""
    try:
        claims = decode_access_token(token, settings.secret_key)
        async with session_factory.begin() as session:
            await get_active_session_user(session, claims.device_session_id)
    except AuthenticationError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, error.code) from error
    subscriber = Subscriber(claims.device_session_id)

    async def receive_frames() -> None:
        while (event := await socket.receive())["type"] == "websocket.receive":
            frame_json = event.get("text") or event.get("bytes") or ""
            try:
                async with session_factory.begin() as session:
                    user = await get_active_session_user(session, claims.device_session_id)
                    answer_json = (await answer_frame(session, user, frame_json)).model_dump_json()
            except AuthenticationError:
                return
            except DomainError as error:
                answer_json = build_error_frame(error, frame_json).model_dump_json()
            subscriber.enqueue_frame(answer_json)

    async def send_frames() -> None:
        while True:
            await socket.send_text(await subscriber.frames.get())

    hub: ChatHub = socket.app.state.chat_hub
    await hub.listening.wait()
    await socket.accept()
    hub.subscribers.add(subscriber)
    if not hub.listening.is_set():
        # The listener failed during the handshake, so this socket would miss messages.
        subscriber.close_request.set()
    operations = [receive_frames(), send_frames(), subscriber.close_request.wait()]
    tasks = [asyncio.create_task(operation) for operation in operations]
    try:
        timeout_seconds = (claims.expires_at - datetime.now(UTC)).total_seconds()
        finished_tasks, _ = await asyncio.wait(
            tasks, timeout=timeout_seconds, return_when=asyncio.FIRST_COMPLETED
        )
    finally:
        hub.subscribers.discard(subscriber)
        for task in tasks:
            task.cancel()

    with suppress(WebSocketDisconnect):
        await asyncio.gather(*finished_tasks)
        if socket.client_state == WebSocketState.CONNECTED:
            await socket.close(status.WS_1012_SERVICE_RESTART)
