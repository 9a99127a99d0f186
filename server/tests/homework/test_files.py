from datetime import UTC, datetime, timedelta
from urllib.parse import unquote

import pytest

from tests.homework.actions import correct_submission, post_file, submit_homework, upload_file
from tierce.files.cleanup import delete_expired_files
from tierce.files.router import MAX_ATTACHMENT_BYTES

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
MULTIPART_START = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc'

parametrize_relations = pytest.mark.parametrize(
    ("relation", "expected_status"),
    [
        ("owner", 200),
        ("teacher", 200),
        ("classmate", 404),
        ("unrelated_teacher", 404),
        ("anonymous", 401),
    ],
)


@pytest.fixture
def media_directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    return tmp_path


@pytest.fixture
def get_download_status(create_viewer_client):
    async def get_status(relation, file_ref):
        client = await create_viewer_client(relation)
        return (await client.get(f"/files/{file_ref}")).status_code

    return get_status


@parametrize_relations
async def test_attachment_follows_its_homework(
    assign_homework, teacher_client, student, get_download_status, relation, expected_status
):
    file_ref = await upload_file(teacher_client)
    await assign_homework(studentIds=[str(student.id)], attachmentRef=file_ref)

    assert await get_download_status(relation, file_ref) == expected_status


@parametrize_relations
async def test_submitted_file_follows_its_submission(
    student_client, homework_id, get_download_status, relation, expected_status
):
    file_ref = await upload_file(student_client)
    await submit_homework(student_client, homework_id, fileRef=file_ref)

    assert await get_download_status(relation, file_ref) == expected_status


@parametrize_relations
async def test_returned_file_follows_its_submission(
    teacher_client, submission, get_download_status, relation, expected_status
):
    file_ref = await upload_file(teacher_client)
    await correct_submission(teacher_client, submission, annotatedRef=file_ref)

    assert await get_download_status(relation, file_ref) == expected_status


@pytest.mark.parametrize(("relation", "expected_status"), [("owner", 200), ("teacher", 404)])
async def test_unattached_upload_is_private(
    student_client, homework_id, get_download_status, relation, expected_status
):
    await submit_homework(student_client, homework_id, fileRef=await upload_file(student_client))

    assert await get_download_status(relation, await upload_file(student_client)) == expected_status


async def test_student_cannot_attach_another_upload(student_client, teacher_client, homework_id):
    file_ref = await upload_file(teacher_client)

    assert (await submit_homework(student_client, homework_id, fileRef=file_ref)).status_code == 404


async def test_teacher_cannot_attach_another_upload(student_client, teacher_client, submission):
    file_ref = await upload_file(student_client)

    response = await correct_submission(teacher_client, submission, annotatedRef=file_ref)

    assert response.status_code == 404


async def test_download_supports_ranges(student_client):
    file_ref = await upload_file(student_client)

    response = await student_client.get(f"/files/{file_ref}", headers={"Range": "bytes=1-3"})

    assert (response.status_code, response.content) == (206, b"PDF")


async def test_download_keeps_the_name(student_client):
    file_ref = await upload_file(student_client, name="Chœur en fa♯.pdf")

    response = await student_client.get(f"/files/{file_ref}")

    assert unquote(response.headers["Content-Disposition"]).endswith("''Chœur en fa♯.pdf")


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("../scans/a.pdf", "a.pdf"), ("..", "file"), ("é" * 300 + ".pdf", "é" * 125 + ".pdf")],
    ids=["path", "dots", "long"],
)
async def test_name_is_usable_on_a_phone(student_client, name, expected_name):
    assert (await post_file(student_client, name=name)).json()["name"] == expected_name


@pytest.mark.parametrize(("name", "content"), [("a.html", b"<html></html>"), ("a.svg", b"<svg/>")])
async def test_markup_is_never_served_inline(student_client, name, content):
    file_ref = await upload_file(student_client, name=name, content=content)

    headers = (await student_client.get(f"/files/{file_ref}")).headers

    assert headers["Content-Type"] == "application/octet-stream"
    assert headers["Content-Disposition"].startswith("attachment")


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(0, 400), (MAX_ATTACHMENT_BYTES + 1, 413)]
)
async def test_refused_upload_leaves_no_file(
    student_client, media_directory, size_bytes, expected_status
):
    response = await post_file(student_client, content=bytes(size_bytes))

    assert (response.status_code, list(media_directory.iterdir())) == (expected_status, [])


async def test_interrupted_upload_leaves_no_file(student_client, media_directory):
    response = await student_client.post(
        "/files", content=MULTIPART_START, headers=MULTIPART_HEADERS
    )

    assert (response.status_code, list(media_directory.iterdir())) == (422, [])


async def test_anonymous_body_is_not_read(client):
    read_chunks = []

    async def generate_body():
        read_chunks.append(MULTIPART_START)
        yield MULTIPART_START

    response = await client.post("/files", content=generate_body(), headers=MULTIPART_HEADERS)

    assert (response.status_code, read_chunks) == (401, [])


async def test_only_unattached_files_expire(
    student_client, homework_id, session_factory, media_directory
):
    attached_ref = await upload_file(student_client)
    await submit_homework(student_client, homework_id, fileRef=attached_ref)
    await upload_file(student_client)

    async with session_factory.begin() as session:
        await delete_expired_files(session, media_directory, datetime.now(UTC) + timedelta(days=31))

    assert [path.name for path in media_directory.iterdir()] == [attached_ref]
