import pytest

from tierce.curriculum.loader import install_curriculum
from tierce.models import Chapter, StoredFile

MP4_CONTENT = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom" + bytes(1024 * 1024)
MUSIC_XML = "<score-partwise><part-list/><part id='P1'><measure/></part></score-partwise>"


@pytest.fixture
async def chapter_id(console):
    response = await console.submit_form("/book/new", title_en="Suspensions", is_published="y")
    return response.url.path.rpartition("/")[2]


async def list_chapters(client):
    return (await client.get("/chapters")).json()


async def list_titles(client):
    return [chapter["title"]["en"] for chapter in await list_chapters(client)]


async def test_only_published_chapters_reach_the_app(console, student_client, chapter_id):
    await console.submit_form("/book/new", title_en="Draft")

    assert await list_titles(student_client) == ["Suspensions"]


async def test_chapter_moves_down(console, student_client, chapter_id):
    await console.submit_form("/book/new", title_en="Pedals", is_published="y")

    await console.submit_form(f"/book/{chapter_id}/move/down")

    assert await list_titles(student_client) == ["Pedals", "Suspensions"]


async def test_preview_renders_markdown_but_no_html(console):
    response = await console.submit_form("/book/new", body_en="**Bass** <i>line</i>", preview="1")

    assert "<strong>Bass</strong> &lt;i&gt;line&lt;/i&gt;" in response.text


async def test_preview_saves_nothing(console, factory):
    await console.submit_form("/book/new", title_en="Pedals", preview="1")

    assert await factory.list_rows(Chapter) == []


async def test_uploaded_video_streams_to_the_app(console, student_client, chapter_id):
    await console.submit_form(f"/book/{chapter_id}/video/new", file=("clip.mp4", MP4_CONTENT))

    link = (await student_client.post(f"/chapters/{chapter_id}/video-link")).json()

    assert (await student_client.get(link["path"])).content == MP4_CONTENT


async def test_replaced_video_is_deleted(console, factory, chapter_id):
    for name in ("first.mp4", "second.mp4"):
        await console.submit_form(f"/book/{chapter_id}/video/new", file=(name, MP4_CONTENT))

    assert [file.name for file in await factory.list_rows(StoredFile)] == ["second.mp4"]


async def test_video_must_be_an_mp4(console, chapter_id):
    response = await console.submit_form(f"/book/{chapter_id}/video/new", file=("a.mp4", b"%PDF-"))

    assert "This file is not an MP4 video." in response.text


async def test_example_reaches_the_app(console, student_client, chapter_id):
    file = ("example.musicxml", MUSIC_XML.encode("utf-16"))

    await console.submit_form(f"/book/{chapter_id}/examples/new", file=file, caption_en="A 4–3")

    [chapter] = await list_chapters(student_client)
    assert chapter["examples"][0]["caption"]["en"] == "A 4–3"


async def test_example_must_be_music_xml(console, chapter_id):
    file = ("example.xml", b"<html/>")

    response = await console.submit_form(f"/book/{chapter_id}/examples/new", file=file)

    assert "This is not a MusicXML score" in response.text


async def test_deleted_chapter_leaves_the_app(console, student_client, chapter_id):
    await console.submit_form(f"/book/{chapter_id}/delete")

    assert await list_titles(student_client) == []


async def test_curriculum_reload_keeps_an_edit(
    console, student_client, session_factory, curriculum
):
    chapter_id = (await list_chapters(student_client))[0]["id"]
    await console.submit_form(f"/book/{chapter_id}", title_en="Our own start", is_published="y")

    async with session_factory.begin() as session:
        await install_curriculum(session)

    assert (await list_titles(student_client))[0] == "Our own start"
