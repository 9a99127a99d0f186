import asyncio

import pytest

from tests.homework.actions import (
    MUSIC_XML,
    correct_submission,
    format_time_from_now,
    get_first_homework,
    submit_homework,
)

REVISED_XML = "<score-partwise version='4.0'/>"


@pytest.fixture
async def late_submission(assign_homework, student_client):
    homework_id = await assign_homework(dueAt=format_time_from_now(seconds=-1))
    return (await submit_homework(student_client, homework_id)).json()


async def get_submission(client, submission):
    return (await client.get(f"/submissions/{submission['id']}")).json()


async def test_submission_before_due_date_has_status_submitted(submission):
    assert submission["status"] == "submitted"


async def test_submission_after_due_date_has_status_late(late_submission):
    assert late_submission["status"] == "late"


async def test_lateness_stays_visible_after_correction(
    teacher_client, student_client, late_submission
):
    await correct_submission(teacher_client, late_submission)

    corrected = await get_submission(student_client, late_submission)
    assert (corrected["status"], corrected["isLate"]) == ("corrected", True)


async def test_extension_clears_lateness(assign_homework, student_client, late_submission):
    await assign_homework(late_submission["homeworkId"], dueAt=format_time_from_now(days=1))

    assert (await get_submission(student_client, late_submission))["status"] == "submitted"


async def test_retry_after_due_date_changes_nothing(
    assign_homework, student_client, homework_id, submission
):
    await assign_homework(homework_id, dueAt=format_time_from_now(days=-1))

    assert (await submit_homework(student_client, homework_id)).json() == submission


async def test_resubmission_replaces_the_snapshot(student_client, homework_id, submission):
    await submit_homework(student_client, homework_id, content=REVISED_XML)

    revised = await get_submission(student_client, submission)
    assert (revised["version"], revised["scoreContent"]) == (2, REVISED_XML)


async def test_concurrent_submissions_make_one_row(student_client, homework_id):
    responses = await asyncio.gather(
        *(submit_homework(student_client, homework_id) for _ in range(4))
    )

    assert len({response.json()["id"] for response in responses}) == 1


async def test_corrected_submission_is_locked(
    teacher_client, student_client, homework_id, submission
):
    await correct_submission(teacher_client, submission)

    response = await submit_homework(student_client, homework_id, content=REVISED_XML)

    assert (response.status_code, response.json()["code"]) == (409, "submissionLocked")
    assert (await get_submission(student_client, submission))["scoreContent"] == MUSIC_XML


async def test_correction_of_a_replaced_version_is_refused(
    teacher_client, student_client, homework_id, submission
):
    await submit_homework(student_client, homework_id, content=REVISED_XML)

    response = await correct_submission(teacher_client, submission)

    assert (response.status_code, response.json()["code"]) == (409, "submissionChanged")


async def test_returned_mark_can_be_amended(teacher_client, student_client, submission):
    await correct_submission(teacher_client, submission)

    await correct_submission(teacher_client, submission, mark=14.5)

    assert (await get_first_homework(student_client))["submission"]["mark"] == 14.5


@pytest.mark.parametrize("mark", [-0.5, 20.5, "NaN", None])
async def test_invalid_mark_is_refused(teacher_client, submission, mark):
    assert (await correct_submission(teacher_client, submission, mark=mark)).status_code == 422


async def test_annotations_reach_the_student(teacher_client, student_client, submission):
    annotations = [{"kind": "stroke", "points": [[0, 1.5, 1, -2.25]]}]

    await correct_submission(teacher_client, submission, annotations=annotations)

    assert (await get_submission(student_client, submission))["annotations"] == annotations


async def test_queue_has_only_uncorrected_submissions(teacher_client, submission, late_submission):
    await correct_submission(teacher_client, submission)

    assert (await teacher_client.get("/submissions/pending")).json() == [late_submission]


@pytest.mark.parametrize(
    ("relation", "expected_status"),
    [
        ("owner", 201),
        ("classmate", 404),
        ("teacher", 403),
        ("unrelated_teacher", 403),
        ("anonymous", 401),
    ],
)
async def test_only_a_recipient_submits(
    assign_homework, create_viewer_client, student, relation, expected_status
):
    homework_id = await assign_homework(studentIds=[str(student.id)])
    client = await create_viewer_client(relation)

    assert (await submit_homework(client, homework_id)).status_code == expected_status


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
async def test_submission_is_private(create_viewer_client, submission, relation, expected_status):
    client = await create_viewer_client(relation)

    assert (await client.get(f"/submissions/{submission['id']}")).status_code == expected_status


@pytest.mark.parametrize(
    ("relation", "expected_count"),
    [("owner", 1), ("teacher", 1), ("classmate", 0), ("unrelated_teacher", 0)],
)
async def test_list_of_submissions_is_private(
    create_viewer_client, student, submission, relation, expected_count
):
    client = await create_viewer_client(relation)

    assert len((await client.get(f"/submissions?studentId={student.id}")).json()) == expected_count


@pytest.mark.parametrize(
    ("relation", "expected_status"),
    [
        ("teacher", 204),
        ("owner", 403),
        ("classmate", 403),
        ("unrelated_teacher", 404),
        ("anonymous", 401),
    ],
)
async def test_only_their_teacher_corrects(
    create_viewer_client, submission, relation, expected_status
):
    client = await create_viewer_client(relation)

    assert (await correct_submission(client, submission)).status_code == expected_status
