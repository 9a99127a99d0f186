import pytest

from tierce.curriculum.loader import install_curriculum


@pytest.fixture(autouse=True)
async def curriculum(session_factory):
    async with session_factory.begin() as session:
        await install_curriculum(session)
