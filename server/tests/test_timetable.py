from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tierce.models import ClassTeacher, Role


@pytest.fixture
def fields(school_class):
    return {
        "requestId": str(uuid4()),
        "classId": str(school_class.id),
        "title": "Harmony",
        "day": "2026-03-17",
        "startTime": "18:00",
        "endTime": "19:30",
        "location": "Room 204",
        "weekCount": 3,
    }


@pytest.fixture
async def session_urls(teacher_client, fields):
    """Three Tuesdays; Paris changes to summer time before the third."""
    response = await teacher_client.post("/sessions", json=fields)
    return [f"/sessions/{session_id}" for session_id in response.json()]


async def list_values(client, key):
    response = await client.get("/sessions", params={"firstDay": "2026-03-16"})
    return [session[key] for session in response.json()["sessions"]]


async def test_weekly_session_keeps_its_time_across_daylight_saving(student_client, session_urls):
    assert await list_values(student_client, "startTime") == ["18:00"] * 3
    assert await list_values(student_client, "startsAt") == [
        "2026-03-17T17:00:00Z",
        "2026-03-24T17:00:00Z",
        "2026-03-31T16:00:00Z",
    ]


async def test_default_range_starts_on_monday_in_school_time(create_client, student, time_machine):
    time_machine.move_to(datetime(2026, 3, 22, 23, 30, tzinfo=UTC))
    client = await create_client(student)

    timetable = (await client.get("/sessions")).json()

    assert (timetable["firstDay"], timetable["lastDay"]) == ("2026-03-23", "2026-04-12")


async def test_repeated_request_replaces_its_sessions(teacher_client, fields, session_urls):
    await teacher_client.post("/sessions", json=fields | {"title": "Choir", "weekCount": 2})

    assert await list_values(teacher_client, "title") == ["Choir", "Choir"]


@pytest.mark.parametrize(
    ("scope", "expected"),
    [
        ("single", ["2026-03-17T17:00:00Z", "2026-03-25T16:00:00Z", "2026-03-31T16:00:00Z"]),
        ("following", ["2026-03-17T17:00:00Z", "2026-03-25T16:00:00Z", "2026-04-01T15:00:00Z"]),
    ],
)
async def test_edit_moves_the_sessions_in_scope(
    teacher_client, fields, session_urls, scope, expected
):
    changes = {"day": "2026-03-25", "startTime": "17:00", "scope": scope}

    await teacher_client.put(session_urls[1], json=fields | changes)

    assert await list_values(teacher_client, "startsAt") == expected


@pytest.mark.parametrize(
    ("key", "value"), [("note", "Exam"), ("location", "Hall"), ("startTime", "17:00")]
)
async def test_series_edit_keeps_a_later_exception(
    teacher_client, fields, session_urls, key, value
):
    await teacher_client.put(session_urls[2], json=fields | {"day": "2026-03-31", key: value})
    changes = {"title": "Choir", "note": "Bring a pencil", "scope": "following"}

    await teacher_client.put(session_urls[0], json=fields | changes)

    last_session = (await teacher_client.get(session_urls[2])).json()
    assert (last_session["title"], last_session[key]) == ("Choir", value)


@pytest.mark.parametrize(
    ("scope", "expected"), [("single", [False, True, False]), ("following", [False, True, True])]
)
async def test_cancelled_session_stays_visible(
    teacher_client, student_client, session_urls, scope, expected
):
    body = {"isCancelled": True, "scope": scope}

    await teacher_client.put(f"{session_urls[1]}/cancellation", json=body)

    assert await list_values(student_client, "isCancelled") == expected


@pytest.mark.parametrize(
    ("relation", "expected_statuses"),
    [
        ("teacher", [200, 204, 204, 201]),
        ("owner", [200, 403, 403, 403]),
        ("classmate", [200, 403, 403, 403]),
        ("unrelated_teacher", [404, 404, 404, 403]),
        ("anonymous", [401, 401, 401, 401]),
    ],
)
async def test_session_access(
    create_viewer_client, fields, session_urls, relation, expected_statuses
):
    client = await create_viewer_client(relation)

    responses = [
        await client.get(session_urls[0]),
        await client.put(session_urls[0], json=fields),
        await client.put(f"{session_urls[0]}/cancellation", json={"isCancelled": True}),
        await client.post("/sessions", json=fields),
    ]

    assert [response.status_code for response in responses] == expected_statuses


@pytest.mark.parametrize("role", [Role.STUDENT, Role.TEACHER])
async def test_timetable_omits_other_classes(create_client, factory, session_urls, role):
    client = await create_client(await factory.create_user(role=role))

    assert await list_values(client, "id") == []


async def test_second_teacher_of_the_class_cannot_edit(
    create_client, factory, school_class, fields, session_urls
):
    colleague = await factory.create_user(role=Role.TEACHER)
    await factory.insert_row(ClassTeacher(class_id=school_class.id, teacher_id=colleague.id))
    client = await create_client(colleague)

    response = await client.put(session_urls[0], json=fields)

    assert response.status_code == 403


async def test_session_cannot_move_to_an_unrelated_class(
    teacher_client, factory, fields, session_urls
):
    changes = {"classId": str((await factory.create_class()).id)}

    response = await teacher_client.put(session_urls[0], json=fields | changes)

    assert response.status_code == 403


@pytest.mark.parametrize(
    "changes",
    [
        {"endTime": "18:00"},
        {"startTime": "24:00"},
        {"day": "2026-03-22", "startTime": "02:30", "endTime": "03:00"},
        {"day": "9999-12-31"},
        {"title": " "},
        {"note": "\x00"},
        {"weekCount": 53},
    ],
)
async def test_invalid_session_is_refused(teacher_client, fields, changes):
    response = await teacher_client.post("/sessions", json=fields | changes)

    assert response.json()["code"] == "invalidRequest"
    assert await list_values(teacher_client, "id") == []
