from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from tierce.curriculum.loader import install_curriculum
from tierce.files.storage import store_upload
from tierce.models import Chapter, ChapterExample


@pytest.fixture
async def video(factory, settings):
    source = BytesIO(b"0123456789")
    async with store_upload(
        settings.media_directory, source, name="clip.mp4", uploader_id=None, max_bytes=10
    ) as file:
        return await factory.insert_row(file)


@pytest.fixture
async def chapter(factory, video):
    return await factory.insert_row(
        Chapter(
            order=1,
            title={"fr": "Les retards"},
            video_id=video.id,
            published_at=datetime.now(UTC),
            examples=[ChapterExample(number=1, music_xml="<score-partwise/>")],
        )
    )


@pytest.fixture
async def video_path(student_client, chapter):
    return (await student_client.post(f"/chapters/{chapter.id}/video-link")).json()["path"]


async def list_titles(client):
    return [chapter["title"]["en"] for chapter in (await client.get("/chapters")).json()]


async def put_read_mark(client, chapter_id, is_read=True):
    return await client.put(f"/chapters/{chapter_id}/read", json={"isRead": is_read})


async def test_book_needs_a_sign_in(client):
    assert (await client.get("/chapters")).status_code == 401


async def test_missing_language_falls_back_to_the_other(student_client, chapter):
    assert await list_titles(student_client) == ["Les retards"]


@pytest.mark.parametrize("published_at", [None, datetime(2999, 1, 1, tzinfo=UTC)])
async def test_unpublished_chapter_is_not_listed(student_client, factory, chapter, published_at):
    await factory.update_row(chapter, published_at=published_at)

    assert await list_titles(student_client) == []


@pytest.mark.parametrize(
    ("statements", "expected_status"),
    [
        ([], 304),
        ([update(Chapter).values(order=2)], 200),
        ([update(ChapterExample).values(music_xml="<other/>")], 200),
        ([delete(ChapterExample)], 200),
        ([delete(Chapter)], 200),
    ],
)
async def test_only_an_unchanged_book_answers_304(
    student_client, session_factory, chapter, statements, expected_status
):
    etag = (await student_client.get("/chapters")).headers["ETag"]
    async with session_factory.begin() as session:
        for statement in statements:
            await session.execute(statement)

    response = await student_client.get("/chapters", headers={"If-None-Match": etag})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "statement", [update(Chapter).values(title={"en": "Ours"}), delete(Chapter)]
)
async def test_reloading_the_curriculum_keeps_the_schools_changes(
    student_client, session_factory, curriculum, statement
):
    async with session_factory.begin() as session:
        await session.execute(statement.where(Chapter.order == 1))
    expected_titles = await list_titles(student_client)

    async with session_factory.begin() as session:
        await install_curriculum(session)

    assert await list_titles(student_client) == expected_titles


async def test_replayed_read_mark_is_stored_once(student_client, chapter):
    await put_read_mark(student_client, chapter.id)
    await put_read_mark(student_client, chapter.id)

    assert (await student_client.get("/chapters/reads")).json() == [str(chapter.id)]


async def test_read_mark_can_be_removed(student_client, chapter):
    await put_read_mark(student_client, chapter.id)

    await put_read_mark(student_client, chapter.id, is_read=False)

    assert (await student_client.get("/chapters/reads")).json() == []


async def test_read_mark_is_private(student_client, teacher_client, chapter):
    await put_read_mark(student_client, chapter.id)

    assert (await teacher_client.get("/chapters/reads")).json() == []


async def test_read_mark_of_a_deleted_chapter_is_ignored(student_client):
    assert (await put_read_mark(student_client, uuid4())).status_code == 204


async def test_video_link_serves_ranges_after_the_access_token_expires(
    client, video_path, time_machine
):
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=1))

    response = await client.get(video_path, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


async def test_video_link_expires(client, video_path, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=7))

    assert (await client.get(video_path)).status_code == 401


async def test_video_link_ends_at_deactivation(client, factory, student, video_path):
    await factory.update_row(student, active=False)

    assert (await client.get(video_path)).status_code == 401


async def test_video_link_opens_no_other_file(client, video, video_path):
    response = await client.get(video_path.replace(str(video.id), str(uuid4())))

    assert response.status_code == 401


async def test_video_of_an_unpublished_chapter_is_hidden(client, factory, chapter, video_path):
    await factory.update_row(chapter, published_at=None)

    assert (await client.get(video_path)).status_code == 404
