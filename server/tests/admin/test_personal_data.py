from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from tests.chat.actions import post_message
from tests.database_dump import dump_tables
from tests.homework.actions import correct_submission, submit_homework, upload_file
from tierce.models import Attempt, Score, Submission, Thread

# Every text and file of the `author` fixture contains it.
MARKER = "zyxwv"


@pytest.fixture
async def author(factory, school_class, curriculum):
    user = await factory.create_user(
        identifier=MARKER, last_name=MARKER, email=f"{MARKER}@example.org", class_id=school_class.id
    )
    now = datetime.now(UTC)
    await factory.insert_row(
        Score(owner_id=user.id, title=MARKER, content=f"{MARKER} score", staves=1, updated_at=now)
    )
    await factory.insert_row(
        Attempt(
            id=uuid4(),
            user_id=user.id,
            exercise_id="voiceLeading-1",
            seed=0,
            grader_version=1,
            answer=f"{MARKER} answer",
            score=50,
            errors=[],
            duration_sec=1,
            created_at=now,
        )
    )
    thread = Thread(class_id=school_class.id, title=f"{MARKER} thread", created_by=user.id)
    await post_message(
        factory.session_factory, user, await factory.insert_row(thread), f"{MARKER} message"
    )
    return user


@pytest.fixture
async def author_submissions(create_client, teacher_client, assign_homework, author):
    client = await create_client(author)
    first_id, second_id = [await assign_homework() for _ in range(2)]
    await submit_homework(
        client, first_id, content=f"<score-partwise>{MARKER} snapshot</score-partwise>"
    )
    file_ref = await upload_file(
        client, name=f"{MARKER}.pdf", content=f"%PDF-{MARKER} upload".encode()
    )
    submission = (await submit_homework(client, second_id, fileRef=file_ref)).json()
    annotated_ref = await upload_file(teacher_client, content=f"%PDF-{MARKER} annotated".encode())
    response = await correct_submission(teacher_client, submission, annotatedRef=annotated_ref)
    response.raise_for_status()


async def read_export(console, user):
    response = await console.get_page(f"/people/{user.id}/export")
    with ZipFile(BytesIO(response.content)) as archive:
        return b"".join(map(archive.read, archive.namelist())).decode()


async def test_export_holds_everything_that_the_person_wrote(console, author, author_submissions):
    text = await read_export(console, author)

    kinds = ["score", "answer", "thread", "message", "snapshot", "upload", "annotated"]
    assert [kind for kind in kinds if f"{MARKER} {kind}" not in text] == []


async def test_export_holds_nothing_of_a_classmate(console, student, author_submissions):
    assert MARKER not in await read_export(console, student)


async def test_export_holds_no_password_hash(console, student):
    assert student.password_hash not in await read_export(console, student)


async def test_erasure_leaves_no_text_in_any_table(
    console, database_url, author, author_submissions
):
    await console.submit_form(f"/people/{author.id}/erase")

    assert MARKER not in str(await dump_tables(database_url))


async def test_erasure_leaves_no_file(console, settings, author, author_submissions):
    await console.submit_form(f"/people/{author.id}/erase")

    assert list(settings.media_directory.iterdir()) == []


async def test_erasing_a_teacher_keeps_the_marks(console, factory, teacher, author_submissions):
    await console.submit_form(f"/people/{teacher.id}/erase")

    assert len(await factory.list_rows(Submission, mark=15, corrector_id=None)) == 1
