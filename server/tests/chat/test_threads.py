from uuid import uuid4

import pytest

from tests.chat.actions import post_message, post_reports
from tierce.chat.subscriber import MAX_QUEUED_FRAMES, Subscriber
from tierce.errors import ForbiddenError, RateLimitError


@pytest.fixture
def post_messages(session_factory, thread):
    async def post_messages(author, count):
        return [await post_message(session_factory, author, thread) for _ in range(count)]

    return post_messages


@pytest.mark.parametrize(
    ("relation", "expected_status"),
    [
        ("owner", 200),
        ("classmate", 200),
        ("teacher", 200),
        ("unrelated_teacher", 404),
        ("anonymous", 401),
    ],
)
async def test_message_visibility(create_viewer_client, thread, relation, expected_status):
    client = await create_viewer_client(relation)

    response = await client.get(f"/threads/{thread.id}/messages")

    assert response.status_code == expected_status


async def test_replayed_thread_is_created_once(student_client, school_class):
    body = {"id": str(uuid4()), "classId": str(school_class.id), "title": "Cadences"}
    await student_client.post("/threads", json=body)

    await student_client.post("/threads", json=body)

    assert [row["title"] for row in (await student_client.get("/threads")).json()] == ["Cadences"]


async def test_thread_cannot_be_started_in_another_class(student_client, factory):
    body = {"id": str(uuid4()), "classId": str((await factory.create_class()).id), "title": "Hi"}

    response = await student_client.post("/threads", json=body)

    assert response.status_code == 403


async def test_history_continues_before_a_page(student_client, student, thread, post_messages):
    await post_messages(student, 52)
    url = f"/threads/{thread.id}/messages"
    first_page = (await student_client.get(url)).json()

    response = await student_client.get(url, params={"before": first_page[-1]["sequence"]})

    assert [message["sequence"] for message in response.json()] == [2, 1]


async def test_unread_count_leaves_out_read_and_own_messages(
    student_client, student, teacher, thread, post_messages
):
    await post_messages(teacher, 3)
    await post_messages(student, 1)

    await student_client.put(f"/threads/{thread.id}/read", json={"sequence": 1})

    assert (await student_client.get("/threads")).json()[0]["unreadCount"] == 2


async def test_three_reporters_hide_the_text(
    student_client, student, factory, school_class, thread, post_messages, session_factory
):
    [message_id] = await post_messages(student, 1)
    reporters = [await factory.create_user(class_id=school_class.id) for _ in range(3)]

    await post_reports(session_factory, message_id, reporters)

    [message] = (await student_client.get(f"/threads/{thread.id}/messages")).json()
    assert (message["state"], message["text"]) == ("hidden", "")


async def test_one_reporter_counts_once(
    student_client, student, teacher, post_messages, session_factory
):
    [message_id] = await post_messages(student, 1)

    await post_reports(session_factory, message_id, [teacher] * 3)

    assert (await student_client.get("/threads")).json()[0]["lastMessage"]["state"] == "sent"


async def test_outsider_cannot_report(student, factory, post_messages, session_factory):
    [message_id] = await post_messages(student, 1)
    outsider = await factory.create_user()

    with pytest.raises(ForbiddenError):
        await post_reports(session_factory, message_id, [outsider])


async def test_61st_message_of_a_minute_is_refused(student, post_messages):
    await post_messages(student, 60)

    with pytest.raises(RateLimitError):
        await post_messages(student, 1)


def test_slow_subscriber_is_closed_instead_of_blocking():
    subscriber = Subscriber(uuid4())

    for _ in range(MAX_QUEUED_FRAMES + 1):
        subscriber.enqueue_frame("{}")

    assert subscriber.close_request.is_set()
