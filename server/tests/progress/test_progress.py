from datetime import UTC, datetime, timedelta

import pytest


def build_errors(*rules):
    return [{"position": 0, "rule": rule, "message": ""} for rule in rules]


@pytest.mark.parametrize(("exercise_count", "is_ranked"), [(4, False), (5, True)])
async def test_grade_needs_five_exercises(
    student_client, student, attempt_exercises, compute_grades, exercise_count, is_ranked
):
    await attempt_exercises(student, exercise_count)
    await compute_grades()

    progress = (await student_client.get("/progress")).json()

    assert (progress["exerciseCount"], bool(progress["yearGrade"])) == (exercise_count, is_ranked)


async def test_week_starts_on_monday_in_school_time(
    create_client, student, create_attempt, time_machine
):
    time_machine.move_to(datetime(2026, 3, 10, tzinfo=UTC))
    for score, time in [(40, "08T12:00"), (70, "08T22:59"), (90, "08T23:00")]:
        created_at = datetime.fromisoformat(f"2026-03-{time}Z")
        await create_attempt(student, score=score, created_at=created_at)
    client = await create_client(student)

    weeks = (await client.get("/progress")).json()["weeklyScores"]

    assert [(week["weekStart"], week["averageScore"], week["attemptCount"]) for week in weeks] == [
        ("2026-03-02", 55, 2),
        ("2026-03-09", 90, 1),
    ]


async def test_attempts_of_a_past_year_are_left_out(student_client, student, create_attempt):
    await create_attempt(student, created_at=datetime.now(UTC) - timedelta(days=400))

    progress = (await student_client.get("/progress")).json()

    assert progress["weeklyScores"] == []


async def test_frequent_errors_name_the_exercise_where_each_occurs_most(
    student_client, student, create_attempt
):
    await create_attempt(student, errors=build_errors("voiceRange", "falseRelation", "missingNote"))
    errors = build_errors("falseRelation", "falseRelation")
    await create_attempt(student, exercise_id="modulation-4", errors=errors)

    progress = (await student_client.get("/progress")).json()

    assert progress["frequentErrors"] == [
        {"rule": "falseRelation", "errorCount": 3, "exerciseId": "modulation-4"},
        {"rule": "voiceRange", "errorCount": 1, "exerciseId": "voiceLeading-1"},
    ]


@pytest.mark.parametrize(
    ("relation", "expected_status"),
    [
        ("owner", 200),
        ("teacher", 200),
        ("classmate", 404),
        ("unrelated_teacher", 404),
        ("anonymous", 401),
    ],
)
async def test_progress_visibility(student, create_viewer_client, relation, expected_status):
    viewer_client = await create_viewer_client(relation)

    response = await viewer_client.get("/progress", params={"studentId": str(student.id)})

    assert response.status_code == expected_status
