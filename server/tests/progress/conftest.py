from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tierce.curriculum.loader import read_exercises
from tierce.models import Attempt
from tierce.progress import ranking

EXERCISE_IDS = [exercise.id for exercise in read_exercises()]


@pytest.fixture
def create_attempt(factory, curriculum):
    async def create_attempt(student, **overrides):
        defaults = {
            "id": uuid4(),
            "user_id": student.id,
            "exercise_id": "voiceLeading-1",
            "seed": 0,
            "grader_version": 1,
            "answer": "{}",
            "score": 50,
            "errors": [],
            "duration_sec": 60,
            "created_at": datetime.now(UTC),
        }
        return await factory.insert_row(Attempt(**defaults | overrides))

    return create_attempt


@pytest.fixture
def attempt_exercises(create_attempt):
    """Returns a function that gives a student one attempt at each of several exercises."""

    async def attempt_exercises(student, exercise_count=5, **overrides):
        for exercise_id in EXERCISE_IDS[:exercise_count]:
            await create_attempt(student, exercise_id=exercise_id, **overrides)

    return attempt_exercises


@pytest.fixture
def compute_grades(session_factory):
    async def compute_grades(now=None):
        async with session_factory.begin() as session:
            await ranking.compute_grades(session, now or datetime.now(UTC))

    return compute_grades
