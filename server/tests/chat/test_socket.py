import asyncio
import json
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from websockets import InvalidStatus, connect

from dev.server_process import run_server_process
from tierce.auth import tokens

TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
def servers(settings):
    with (
        run_server_process(settings) as first,
        run_server_process(settings) as second,
    ):
        yield first, second


@pytest.fixture
async def open_socket(servers, factory):
    async with AsyncExitStack() as stack:

        async def open_for(user, server_index=0):
            token = (await factory.create_tokens(user)).access_token
            url = servers[server_index].build_socket_url(token)
            return await stack.enter_async_context(
                connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS)
            )

        yield open_for


async def send_message(socket, thread, **overrides):
    frame = {"type": "message", "threadId": str(thread.id), "text": "Hello", "clientId": "c1"}
    await socket.send(json.dumps(frame | overrides))


async def receive_frame(socket, frame_type):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (frame := json.loads(await socket.recv()))["type"] != frame_type:
            continue
    return frame


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code


async def test_message_reaches_a_client_of_another_process(open_socket, student, teacher, thread):
    sender, receiver = await open_socket(student, 0), await open_socket(teacher, 1)

    await send_message(sender, thread, text="Chœur en fa♯")

    frame = await receive_frame(receiver, "message")
    assert (frame["text"], frame["authorName"]) == ("Chœur en fa♯", "Léa Moreau")


async def test_concurrent_replay_is_acked_with_the_same_id(open_socket, student, thread):
    sockets = [await open_socket(student, index) for index in (0, 1)]

    await asyncio.gather(*(send_message(socket, thread) for socket in sockets))

    first_ack, second_ack = [await receive_frame(socket, "ack") for socket in sockets]
    assert first_ack == second_ack


async def test_outsider_receives_no_broadcast(open_socket, student, factory, thread):
    sender, outsider = await open_socket(student), await open_socket(await factory.create_user())
    await send_message(sender, thread)
    await receive_frame(sender, "message")

    await send_message(outsider, thread)

    assert json.loads(await outsider.recv())["code"] == "notAMember"


@pytest.mark.parametrize("overrides", [{"text": "x" * 2001}, {"text": "\x00"}, {"type": "edit"}])
async def test_invalid_frame_gets_an_error_with_its_client_id(
    open_socket, student, thread, overrides
):
    socket = await open_socket(student)

    await send_message(socket, thread, **overrides)

    frame = await receive_frame(socket, "error")
    assert (frame["code"], frame["clientId"]) == ("invalidRequest", "c1")


@pytest.mark.parametrize("data", ["{", b"\xff"])
async def test_unparsable_frame_gets_an_error(open_socket, student, data):
    socket = await open_socket(student)

    await socket.send(data)

    assert (await receive_frame(socket, "error"))["code"] == "invalidRequest"


async def test_socket_needs_a_token(servers):
    with pytest.raises(InvalidStatus, match="403"):
        await connect(f"ws://127.0.0.1:{servers[0].port}/ws", proxy=None)


async def test_log_omits_the_token(open_socket, servers, student):
    await open_socket(student)

    assert '"WebSocket /ws" [accepted]' in servers[0].log_path.read_text()


async def test_token_expiry_closes_the_socket(open_socket, student, monkeypatch):
    monkeypatch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=3))

    socket = await open_socket(student)

    assert await wait_for_close_code(socket) == 1012


async def test_deactivation_closes_the_socket(open_socket, student, factory):
    socket = await open_socket(student)

    await factory.update_row(student, active=False)

    assert await wait_for_close_code(socket) == 1012


async def test_delivery_resumes_after_the_database_connections_drop(
    open_socket, factory, student, teacher, thread
):
    old_socket = await open_socket(teacher, 1)
    await factory.drop_database_connections()
    await wait_for_close_code(old_socket)
    sender, receiver = await open_socket(student, 1), await open_socket(teacher, 1)

    await send_message(sender, thread)

    assert (await receive_frame(receiver, "message"))["text"] == "Hello"
