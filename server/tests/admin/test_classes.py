from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.homework.actions import format_time_from_now
from tierce.models import ClassSession, ClassTeacher, SchoolClass, User

SESSION_FIELDS = {
    "title": "Counterpoint",
    "day": str(datetime.now(UTC).date() + timedelta(days=2)),
    "start_time": "18:00",
    "end_time": "19:30",
    "location": "Room 2",
}


@pytest.fixture
async def weekly_sessions(console, factory, school_class, teacher):
    await console.submit_form(
        f"/classes/{school_class.id}/sessions/new",
        request_id=str(uuid4()),
        teacher_id=str(teacher.id),
        week_count=3,
        **SESSION_FIELDS,
    )
    return sorted(await factory.list_rows(ClassSession), key=lambda session: session.starts_at)


async def move_student(console, student, school_class):
    await console.submit_form(
        f"/classes/{student.class_id}/move",
        student_ids=[str(student.id)],
        class_id=str(school_class.id),
        teacher_id="",
    )


async def test_class_is_created_with_its_teacher(console, factory, teacher):
    await console.submit_form(
        "/classes/new", name="Fugue", school_year="2027-2028", teacher_ids=[str(teacher.id)]
    )

    [school_class] = await factory.list_rows(SchoolClass, name="Fugue")
    assert await factory.list_rows(ClassTeacher, class_id=school_class.id, teacher_id=teacher.id)


async def test_unchecked_teacher_is_removed(console, factory, school_class):
    await console.submit_form(f"/classes/{school_class.id}", name="Fugue", school_year="2026-2027")

    assert await factory.list_rows(ClassTeacher) == []


async def test_class_name_is_unique_within_a_year(console, school_class):
    response = await console.submit_form(
        "/classes/new", name=school_class.name, school_year=school_class.school_year
    )

    assert "already has a class with this name" in response.text


async def test_only_checked_students_are_moved(console, factory, school_class, student):
    await factory.create_user(class_id=school_class.id)
    next_class = await factory.create_class(school_year="2027-2028")

    await move_student(console, student, next_class)

    assert [user.id for user in await factory.list_rows(User, class_id=next_class.id)] == [
        student.id
    ]


async def test_moved_student_owes_no_past_homework(
    console, factory, create_client, school_class, assign_homework
):
    newcomer = await factory.create_user(class_id=(await factory.create_class()).id)
    await assign_homework(title="Over", dueAt=format_time_from_now(days=-1))
    await assign_homework(title="Open")

    await move_student(console, newcomer, school_class)

    response = await (await create_client(newcomer)).get("/homework")
    assert [item["title"] for item in response.json()] == ["Open"]


async def test_timetable_lists_each_week_in_school_time(console, school_class, weekly_sessions):
    text = await console.get_text(f"/classes/{school_class.id}/sessions")

    assert text.count("18:00 – 19:30") == 3


async def test_edit_applies_to_the_following_weeks(console, factory, weekly_sessions):
    fields = SESSION_FIELDS | {"day": str(weekly_sessions[1].starts_at.date()), "location": "Hall"}

    await console.submit_form(
        f"/classes/sessions/{weekly_sessions[1].id}", scope="following", **fields
    )

    assert len(await factory.list_rows(ClassSession, location="Hall")) == 2


async def test_one_session_is_cancelled(console, factory, weekly_sessions):
    session_id = weekly_sessions[0].id

    await console.submit_form(
        f"/classes/sessions/{session_id}/cancellation?is_cancelled=true", scope="single"
    )

    [cancelled_session] = await factory.list_rows(ClassSession, is_cancelled=True)
    assert cancelled_session.id == session_id
