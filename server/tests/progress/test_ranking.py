from datetime import datetime

import pytest
from sqlalchemy import select

from tests.progress.conftest import EXERCISE_IDS
from tierce.models import YearGrade

parse_time = datetime.fromisoformat


@pytest.fixture
def list_grades(session_factory):
    async def list_rows(*columns):
        async with session_factory() as session:
            query = select(*columns).order_by(YearGrade.school_year, YearGrade.average_score)
            return (await session.execute(query)).all()

    return list_rows


@pytest.fixture
def create_cohort(factory, attempt_exercises):
    async def create_cohort(scores):
        school_class = await factory.create_class()
        for score in scores:
            student = await factory.create_user(class_id=school_class.id)
            await attempt_exercises(student, score=score)

    return create_cohort


@pytest.mark.parametrize(
    ("scores", "expected_grades_and_ranks"),
    [
        ([0], [(7, 1)]),
        ([40, 70, 70, 90], [(2, 4), (6, 2), (6, 2), (7, 1)]),
        ([1, 2, 3, 4, 5, 6, 7], [(1, 7), (2, 6), (3, 5), (4, 4), (5, 3), (6, 2), (7, 1)]),
    ],
)
async def test_grade_follows_the_share_at_or_below_the_average(
    create_cohort, compute_grades, list_grades, scores, expected_grades_and_ranks
):
    await create_cohort(scores)

    await compute_grades()

    assert await list_grades(YearGrade.grade, YearGrade.rank) == expected_grades_and_ranks


async def test_average_takes_the_best_score_of_each_exercise(
    student, attempt_exercises, create_attempt, compute_grades, list_grades
):
    await attempt_exercises(student, score=50)
    await create_attempt(student, exercise_id=EXERCISE_IDS[0], score=100)
    await create_attempt(student, exercise_id=EXERCISE_IDS[1], score=0)

    await compute_grades()

    assert await list_grades(YearGrade.average_score) == [(60,)]


@pytest.mark.parametrize(
    ("cohort_scope", "expected_sizes"), [("class", [(1,), (1,)]), ("school", [(2,), (2,)])]
)
async def test_cohort_follows_the_school_setting(
    factory, create_cohort, compute_grades, list_grades, cohort_scope, expected_sizes
):
    await factory.save_school_settings(cohort_scope=cohort_scope)
    await create_cohort([40])
    await create_cohort([90])

    await compute_grades()

    assert await list_grades(YearGrade.cohort_size) == expected_sizes


async def test_repeating_four_exercises_does_not_rank_a_student(
    student, attempt_exercises, compute_grades, list_grades
):
    await attempt_exercises(student, exercise_count=4)
    await attempt_exercises(student, exercise_count=4)

    await compute_grades()

    assert await list_grades(YearGrade.grade) == []


async def test_deactivated_student_leaves_the_cohort(
    factory, student, attempt_exercises, compute_grades, list_grades
):
    await attempt_exercises(student)
    await compute_grades()
    await factory.update_row(student, active=False)

    await compute_grades()

    assert await list_grades(YearGrade.grade) == []


async def test_last_evening_of_a_year_counts_in_that_year(
    student, attempt_exercises, compute_grades, list_grades
):
    await compute_grades(parse_time("2026-08-31T04:00+02:00"))
    await attempt_exercises(student, score=60, created_at=parse_time("2026-08-31T23:59+02:00"))
    await attempt_exercises(student, score=90, created_at=parse_time("2026-09-01T00:00+02:00"))

    await compute_grades(parse_time("2026-09-01T04:00+02:00"))

    averages = await list_grades(YearGrade.school_year, YearGrade.average_score)
    assert averages == [("2025-2026", 60), ("2026-2027", 90)]


async def test_new_settings_leave_a_past_year_unchanged(
    factory, student, attempt_exercises, compute_grades, list_grades
):
    await attempt_exercises(student, created_at=parse_time("2026-06-01T12:00Z"))
    await compute_grades(parse_time("2026-08-31T02:00Z"))
    await compute_grades(parse_time("2026-09-01T02:00Z"))
    await factory.save_school_settings(min_exercise_count=10, year_start_month=10)

    await compute_grades(parse_time("2026-09-15T02:00Z"))

    assert await list_grades(YearGrade.school_year, YearGrade.grade) == [("2025-2026", 7)]
