from uuid import uuid4

import pytest

from tests.homework.actions import build_homework, submit_homework


@pytest.fixture
def assign_homework(teacher_client, school_class, student):
    """Returns a function that assigns homework to the class of `student` and returns its id."""

    async def assign(homework_id=None, **overrides):
        homework_id = homework_id or str(uuid4())
        body = build_homework(school_class, **overrides)
        (await teacher_client.put(f"/homework/{homework_id}", json=body)).raise_for_status()
        return homework_id

    return assign


@pytest.fixture
async def homework_id(assign_homework):
    return await assign_homework()


@pytest.fixture
async def submission(student_client, homework_id):
    return (await submit_homework(student_client, homework_id)).json()
