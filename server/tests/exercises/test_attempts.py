import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tierce.models import Role

pytestmark = pytest.mark.usefixtures("curriculum")


def build_attempt(**overrides):
    return {
        "id": str(uuid4()),
        "exerciseId": "voiceLeading-1",
        "seed": 0,
        "graderVersion": 1,
        "answer": '{"soprano":["C5"]}',
        "score": 90,
        "errors": [{"position": 3, "rule": "parallelFifths", "message": "Soprano and bass"}],
        "durationSec": 252,
        "createdAt": "2026-03-10T09:41:00Z",
    } | overrides


async def test_attempt_is_stored_as_sent(student_client, student):
    attempt = build_attempt()
    await student_client.post("/attempts", json=attempt)

    response = await student_client.get("/attempts")

    assert response.json() == [attempt | {"userId": str(student.id)}]


async def test_concurrent_replays_store_one_attempt(student_client):
    attempt = build_attempt()

    await asyncio.gather(*(student_client.post("/attempts", json=attempt) for _ in range(5)))

    assert len((await student_client.get("/attempts")).json()) == 1


async def test_replay_cannot_change_the_score(student_client):
    attempt = build_attempt(score=40)
    await student_client.post("/attempts", json=attempt)

    response = await student_client.post("/attempts", json=attempt | {"score": 100})

    assert response.json()["score"] == 40


async def test_id_of_another_students_attempt_gives_409(student_client, create_viewer_client):
    attempt = build_attempt()
    await student_client.post("/attempts", json=attempt)
    classmate_client = await create_viewer_client("classmate")

    response = await classmate_client.post("/attempts", json=attempt)

    assert response.status_code == 409


async def test_future_completion_time_is_capped_at_server_time(student_client):
    attempt = build_attempt(createdAt="2099-01-01T00:00:00Z")

    response = await student_client.post("/attempts", json=attempt)

    assert datetime.fromisoformat(response.json()["createdAt"]) <= datetime.now(UTC)


async def test_unknown_exercise_gives_404(student_client):
    response = await student_client.post("/attempts", json=build_attempt(exerciseId="fugue-1"))

    assert response.status_code == 404


@pytest.mark.parametrize(
    "overrides",
    [
        {"score": 101},
        {"durationSec": -1},
        {"seed": 2**31},
        {"answer": "\x00"},
        {"createdAt": "0001-01-01T00:00:00+14:00"},
    ],
)
async def test_invalid_field_gives_422(student_client, overrides):
    response = await student_client.post("/attempts", json=build_attempt(**overrides))

    assert response.status_code == 422


async def test_teacher_cannot_record_an_attempt(teacher_client):
    response = await teacher_client.post("/attempts", json=build_attempt())

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("relation", "expected_count"),
    [("owner", 1), ("teacher", 1), ("classmate", 0), ("unrelated_teacher", 0)],
)
async def test_attempt_visibility(
    student_client, student, create_viewer_client, relation, expected_count
):
    await student_client.post("/attempts", json=build_attempt())
    viewer_client = await create_viewer_client(relation)

    response = await viewer_client.get("/attempts", params={"studentId": str(student.id)})

    assert len(response.json()) == expected_count


async def test_assigned_teacher_outside_the_class_sees_attempts(
    student_client, student, factory, create_client
):
    tutor = await factory.create_user(role=Role.TEACHER)
    await factory.update_row(student, teacher_id=tutor.id)
    await student_client.post("/attempts", json=build_attempt())
    tutor_client = await create_client(tutor)

    response = await tutor_client.get("/attempts", params={"studentId": str(student.id)})

    assert len(response.json()) == 1


async def test_summary_gives_count_and_best_score(student_client):
    for score in (40, 90, 70):
        await student_client.post("/attempts", json=build_attempt(score=score))

    response = await student_client.get("/attempts/summary")

    assert response.json() == [{"exerciseId": "voiceLeading-1", "attemptCount": 3, "bestScore": 90}]
