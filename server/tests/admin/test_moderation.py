import pytest

from tests.chat.actions import post_message, post_reports


@pytest.fixture
async def reporters(factory, school_class):
    return [await factory.create_user(class_id=school_class.id) for _ in range(3)]


@pytest.fixture
async def hidden_message_id(session_factory, student, thread, reporters):
    message_id = await post_message(session_factory, student, thread, "A harsh remark")
    await post_reports(session_factory, message_id, reporters)
    return message_id


async def get_last_text(client):
    return (await client.get("/threads")).json()[0]["lastMessage"]["text"]


async def test_hidden_message_is_listed(console, hidden_message_id):
    assert "A harsh remark" in await console.get_text("/moderation")


async def test_reported_message_is_shown_with_its_neighbours(
    console, session_factory, teacher, thread, hidden_message_id
):
    await post_message(session_factory, teacher, thread, "Let us stay calm")

    assert "Let us stay calm" in await console.get_text(f"/moderation/{hidden_message_id}")


async def test_restored_message_is_visible(console, student_client, hidden_message_id):
    await console.submit_form(f"/moderation/{hidden_message_id}/sent")

    assert await get_last_text(student_client) == "A harsh remark"


async def test_message_can_be_kept_hidden(console, student_client, hidden_message_id):
    await console.submit_form(f"/moderation/{hidden_message_id}/hidden")

    assert await get_last_text(student_client) == ""


async def test_old_reporters_cannot_hide_a_restored_message(
    console, student_client, session_factory, teacher, reporters, hidden_message_id
):
    await console.submit_form(f"/moderation/{hidden_message_id}/sent")

    await post_reports(session_factory, hidden_message_id, [*reporters, teacher])

    assert await get_last_text(student_client) == "A harsh remark"
