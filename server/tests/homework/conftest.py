import pytest

from tests.homework.actions import submit_homework


@pytest.fixture
async def homework_id(assign_homework):
    return await assign_homework()


@pytest.fixture
async def submission(student_client, homework_id):
    return (await submit_homework(student_client, homework_id)).json()
