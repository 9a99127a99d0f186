from datetime import UTC, datetime, timedelta

import pytest

from tests.progress.test_progress import build_errors
from tierce.models import Homework, Role, Submission


async def list_values(client, url, key):
    return [item[key] for item in (await client.get(url)).json()]


async def test_list_has_active_students_of_classes_and_personal_students(
    teacher_client, factory, teacher, school_class, student
):
    await factory.create_user(first_name="Amira", last_name="Aziz", teacher_id=teacher.id)
    await factory.create_user(class_id=school_class.id, active=False)
    await factory.create_user()

    names = await list_values(teacher_client, "/students", "displayName")

    assert names == ["Amira Aziz", "Léa Moreau"]


async def test_list_has_the_yearly_grade(
    teacher_client, student, attempt_exercises, compute_grades
):
    await attempt_exercises(student)
    await compute_grades()

    assert await list_values(teacher_client, "/students", "grade") == [7]


@pytest.mark.parametrize(("days_until_due", "expected_counts"), [(-1, [0, 1]), (1, [0, 0])])
async def test_overdue_homework_is_past_due_and_not_handed_in(
    teacher_client, factory, school_class, student, days_until_due, expected_counts
):
    now = datetime.now(UTC)
    await factory.create_user(last_name="Sato", class_id=school_class.id)
    homework = await factory.insert_row(
        Homework(
            class_id=school_class.id,
            is_for_whole_class=True,
            title="Chorale",
            instructions="",
            due_at=now + timedelta(days=days_until_due),
        )
    )
    await factory.insert_row(
        Submission(
            homework_id=homework.id,
            student_id=student.id,
            score_content="<score-partwise/>",
            submitted_at=now,
            is_late=False,
        )
    )

    assert await list_values(teacher_client, "/students", "overdueCount") == expected_counts


async def test_class_errors_add_up_the_students_of_that_class(
    teacher_client, factory, teacher, school_class, student, create_attempt
):
    classmate = await factory.create_user(class_id=school_class.id)
    personal_student = await factory.create_user(teacher_id=teacher.id)
    for user in (student, classmate, personal_student):
        await create_attempt(user, errors=build_errors("voiceRange"))

    counts = await list_values(teacher_client, f"/classes/{school_class.id}/errors", "errorCount")

    assert counts == [2]


async def test_class_errors_count_the_last_ten_attempts_of_a_student(
    teacher_client, school_class, student, create_attempt
):
    for rule in ["falseRelation"] + ["voiceRange"] * 10:
        await create_attempt(student, errors=build_errors(rule))

    rules = await list_values(teacher_client, f"/classes/{school_class.id}/errors", "rule")

    assert rules == ["voiceRange"]


@pytest.mark.parametrize("url", ["/students", "/classes/{}/errors"])
async def test_unrelated_teacher_sees_nothing(
    create_client, factory, school_class, student, create_attempt, url
):
    await create_attempt(student, errors=build_errors("voiceRange"))
    client = await create_client(await factory.create_user(role=Role.TEACHER))

    response = await client.get(url.format(school_class.id))

    assert response.json() == []


@pytest.mark.parametrize("url", ["/students", "/classes/{}/errors"])
@pytest.mark.parametrize(
    ("relation", "expected_status"), [("owner", 403), ("classmate", 403), ("anonymous", 401)]
)
async def test_only_teachers_have_access(
    create_viewer_client, school_class, url, relation, expected_status
):
    client = await create_viewer_client(relation)

    response = await client.get(url.format(school_class.id))

    assert response.status_code == expected_status
