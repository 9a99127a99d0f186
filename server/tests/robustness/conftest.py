import pytest

from dev.benchmark.routes import find_row_ids
from dev.benchmark.school import generate_school
from dev.server_process import run_server_process
from tests.admin.console import Console
from tests.robustness.sizes import build_school_size
from tierce.models import Role


@pytest.fixture
async def school(session_factory, settings):
    async with session_factory.begin() as session:
        return await generate_school(session, settings, build_school_size(row_count=1))


@pytest.fixture
async def row_ids(session_factory, school):
    async with session_factory() as session:
        return await find_row_ids(session, school, school.students[0])


@pytest.fixture(scope="package")
def server(settings):
    with run_server_process(settings) as server:
        server.wait_until_ready()
        yield server


@pytest.fixture
async def console(client, factory, school):
    console = Console(client)
    await console.sign_in(await factory.create_user(role=Role.ADMIN))
    return console
