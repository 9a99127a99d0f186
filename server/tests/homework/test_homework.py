from uuid import uuid4

import pytest

from tests.homework.actions import (
    MUSIC_XML,
    build_homework,
    correct_submission,
    format_time_from_now,
    get_first_homework,
)
from tierce.models import ClassTeacher, Role

SCORE = {"title": "Bass in A minor", "content": MUSIC_XML}


@pytest.fixture
async def colleague_client(factory, create_client, school_class):
    colleague = await factory.create_user(role=Role.TEACHER)
    await factory.insert_row(ClassTeacher(class_id=school_class.id, teacher_id=colleague.id))
    return await create_client(colleague)


@pytest.mark.parametrize(
    ("relation", "expected_count"),
    [("owner", 1), ("classmate", 1), ("teacher", 1), ("unrelated_teacher", 0)],
)
async def test_class_homework_is_listed_for_its_class(
    create_viewer_client, homework_id, relation, expected_count
):
    client = await create_viewer_client(relation)

    assert len((await client.get("/homework")).json()) == expected_count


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
async def test_score_of_individual_homework_is_private(
    create_viewer_client, assign_homework, student, relation, expected_status
):
    homework_id = await assign_homework(studentIds=[str(student.id)], score=SCORE)
    client = await create_viewer_client(relation)

    assert (await client.get(f"/homework/{homework_id}/score")).status_code == expected_status


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
@pytest.mark.parametrize(
    ("relation", "expected_status"),
    [
        ("teacher", 204),
        ("owner", 403),
        ("classmate", 403),
        ("unrelated_teacher", 403),
        ("anonymous", 401),
    ],
)
async def test_only_the_author_changes_homework(
    create_viewer_client, homework_id, school_class, method, relation, expected_status
):
    client = await create_viewer_client(relation)

    response = await client.request(
        method, f"/homework/{homework_id}", json=build_homework(school_class)
    )

    assert response.status_code == expected_status


async def test_teacher_cannot_assign_to_another_class(teacher_client, factory):
    body = build_homework(await factory.create_class())

    assert (await teacher_client.put(f"/homework/{uuid4()}", json=body)).status_code == 403


async def test_teacher_cannot_assign_to_another_student(teacher_client, factory, school_class):
    body = build_homework(school_class, studentIds=[str((await factory.create_user()).id)])

    assert (await teacher_client.put(f"/homework/{uuid4()}", json=body)).status_code == 403


async def test_newcomer_receives_only_homework_that_is_still_due(
    assign_homework, create_viewer_client
):
    await assign_homework(title="Over", dueAt=format_time_from_now(days=-1))
    await assign_homework(title="Open")
    client = await create_viewer_client("classmate")

    assert [item["title"] for item in (await client.get("/homework")).json()] == ["Open"]


async def test_student_keeps_submitted_homework_after_changing_class(
    factory, student, student_client, submission
):
    await factory.update_row(student, class_id=(await factory.create_class()).id)

    assert (await get_first_homework(student_client))["submission"] == submission


async def test_classmate_list_has_no_submission_or_counts(create_viewer_client, submission):
    homework = await get_first_homework(await create_viewer_client("classmate"))

    assert (homework["submission"], homework["counts"]) == (None, None)


@pytest.mark.parametrize(
    ("edit", "expected_title"), [({}, "Bass in A minor"), ({"score": None}, None)]
)
async def test_edit_keeps_the_score_unless_it_is_cleared(
    assign_homework, student_client, edit, expected_title
):
    homework_id = await assign_homework(score=SCORE)

    await assign_homework(homework_id, **edit)

    assert (await get_first_homework(student_client))["scoreTitle"] == expected_title


async def test_counts_are_per_homework(
    assign_homework, factory, school_class, teacher_client, submission
):
    await factory.create_user(class_id=school_class.id)
    await factory.create_user(class_id=school_class.id, active=False)
    await assign_homework(dueAt=format_time_from_now(days=1))
    await correct_submission(teacher_client, submission)

    assert [item["counts"] for item in (await teacher_client.get("/homework")).json()] == [
        {"studentCount": 2, "submittedCount": 1, "correctedCount": 1},
        {"studentCount": 2, "submittedCount": 0, "correctedCount": 0},
    ]


async def test_recipients_show_who_is_missing(
    factory, school_class, teacher_client, homework_id, submission
):
    await factory.create_user(class_id=school_class.id, last_name="Aziz")

    response = await teacher_client.get(f"/homework/{homework_id}/recipients")

    assert [item["submission"] for item in response.json()] == [None, submission]


async def test_unrelated_teacher_sees_no_recipient(create_viewer_client, homework_id):
    client = await create_viewer_client("unrelated_teacher")

    assert (await client.get(f"/homework/{homework_id}/recipients")).json() == []


async def test_student_cannot_list_recipients(student_client, homework_id):
    assert (await student_client.get(f"/homework/{homework_id}/recipients")).status_code == 403


async def test_homework_with_a_submission_cannot_be_deleted(
    teacher_client, homework_id, submission
):
    response = await teacher_client.delete(f"/homework/{homework_id}")

    assert (response.status_code, response.json()["code"]) == (409, "homeworkHasSubmissions")


async def test_draft_is_listed_with_its_homework(student_client, homework_id):
    score_id = str(uuid4())

    await student_client.put(f"/homework/{homework_id}/draft", json={"scoreId": score_id})

    assert (await get_first_homework(student_client))["draftScoreId"] == score_id


@pytest.mark.parametrize(("is_author_active", "expected_count"), [(True, 0), (False, 1)])
async def test_colleague_inherits_the_queue_of_a_teacher_who_left(
    factory, teacher, colleague_client, submission, is_author_active, expected_count
):
    await factory.update_row(teacher, active=is_author_active)

    assert len((await colleague_client.get("/submissions/pending")).json()) == expected_count
