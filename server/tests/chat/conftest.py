import pytest

from tierce.models import Thread


@pytest.fixture
async def thread(factory, school_class):
    return await factory.insert_row(Thread(class_id=school_class.id, title="Chorale"))
