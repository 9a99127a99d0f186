from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient

from dev.databases import create_scratch_database
from tests.factories import Factory, RecordingMailer
from tests.homework.actions import build_homework
from tierce.config import Settings
from tierce.curriculum.loader import install_curriculum
from tierce.main import create_app
from tierce.models import Role, Thread


@pytest.fixture(scope="session")
def database_url():
    with create_scratch_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="test-key-0123456789-abcdefghijklmnopqrstuvwxyz",
        bcrypt_cost=4,
        media_directory=tmp_path_factory.mktemp("media"),
    )


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings, RecordingMailer())
    # The nightly job would write to the tables during a test.
    app.state.scheduler.remove_all_jobs()
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def app(running_app):
    """The application, with no rows, files or sent mail."""
    running_app.state.mailer = RecordingMailer()
    for path in running_app.state.settings.media_directory.iterdir():
        path.unlink()
    await Factory(running_app.state.session_factory, running_app.state.settings).delete_all_rows()
    return running_app


@pytest.fixture
def mailer(app):
    return app.state.mailer


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def factory(session_factory, settings):
    return Factory(session_factory, settings)


@pytest.fixture
async def curriculum(session_factory):
    async with session_factory.begin() as session:
        await install_curriculum(session)


@pytest.fixture
def create_client(app, factory):
    """Returns a function that builds an HTTP client, signed in when it is given a user."""

    async def create_client(user=None, address="192.0.2.1"):
        transport = ASGITransport(app, client=(address, 50000))
        client = AsyncClient(transport=transport, base_url="https://tierce.test")
        if user:
            tokens = await factory.create_tokens(user)
            client.headers["Authorization"] = f"Bearer {tokens.access_token}"
        return client

    return create_client


@pytest.fixture
async def client(create_client):
    return await create_client()


@pytest.fixture
async def teacher(factory):
    return await factory.create_user(role=Role.TEACHER, first_name="Claire", last_name="Vidal")


@pytest.fixture
async def school_class(factory, teacher):
    return await factory.create_class(name="Harmony II", teachers=[teacher])


@pytest.fixture
async def student(factory, school_class):
    return await factory.create_user(first_name="Léa", last_name="Moreau", class_id=school_class.id)


@pytest.fixture
async def thread(factory, school_class):
    return await factory.insert_row(Thread(class_id=school_class.id, title="Chorale"))


@pytest.fixture
async def student_client(create_client, student):
    return await create_client(student)


@pytest.fixture
async def teacher_client(create_client, teacher):
    return await create_client(teacher)


@pytest.fixture
def assign_homework(teacher_client, school_class, student):
    """Returns a function that assigns homework to the class of `student` and returns its id."""

    async def assign_homework(homework_id=None, **overrides):
        homework_id = homework_id or str(uuid4())
        body = build_homework(school_class, **overrides)
        (await teacher_client.put(f"/homework/{homework_id}", json=body)).raise_for_status()
        return homework_id

    return assign_homework


@pytest.fixture
def create_viewer_client(create_client, factory, student, teacher, school_class):
    """Returns a function that builds a client by its relation to `student`."""

    async def create_viewer_client(relation):
        viewers = {
            "owner": student,
            "teacher": teacher,
            "classmate": await factory.create_user(class_id=school_class.id),
            "unrelated_teacher": await factory.create_user(role=Role.TEACHER),
            "anonymous": None,
        }
        return await create_client(viewers[relation])

    return create_viewer_client
