import pytest
from sqlalchemy import update

from tierce.curriculum.loader import install_curriculum
from tierce.models import Exercise

pytestmark = pytest.mark.usefixtures("curriculum")


async def test_exercises_are_listed_in_curriculum_order(student_client):
    exercises = (await student_client.get("/exercises")).json()

    assert [exercise["id"] for exercise in exercises[4:6]] == ["voiceLeading-5", "modulation-1"]


async def test_exercises_need_a_token(client):
    response = await client.get("/exercises")

    assert response.status_code == 401


async def test_list_is_not_modified_by_reloading_the_curriculum(student_client, session_factory):
    etag = (await student_client.get("/exercises")).headers["ETag"]
    async with session_factory.begin() as session:
        await install_curriculum(session)

    response = await student_client.get("/exercises", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_changed_exercise_invalidates_the_etag(student_client, session_factory):
    etag = (await student_client.get("/exercises")).headers["ETag"]
    async with session_factory.begin() as session:
        await session.execute(update(Exercise).values(input_modes=["notation"]))

    response = await student_client.get("/exercises", headers={"If-None-Match": etag})

    assert response.status_code == 200
