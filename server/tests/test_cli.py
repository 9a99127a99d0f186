import asyncio

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from tests.auth.requests import post_login
from tests.factories import PASSWORD
from tierce.cli import cli
from tierce.models import YearRanking


@pytest.fixture
def run_command(app, database_url):
    async def run_command(*arguments):
        environment = {"DATABASE_URL": database_url, "BCRYPT_COST": "4"}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run_command


def build_admin_arguments(identifier="Director", password=PASSWORD):
    return [
        "create-admin",
        f"--identifier={identifier}",
        "--email=director@example.org",
        "--first-name=Hélène",
        "--last-name=Garnier",
        f"--password={password}",
    ]


async def test_created_admin_can_log_in(run_command, client):
    await run_command(*build_admin_arguments())

    response = await post_login(client, "director")

    assert response.json()["user"]["role"] == "admin"


async def test_create_admin_refuses_an_existing_identifier(run_command, student):
    result = await run_command(*build_admin_arguments(identifier=student.identifier.upper()))

    assert "already exists" in result.output


async def test_create_admin_refuses_a_short_password(run_command):
    result = await run_command(*build_admin_arguments(password="short"))

    assert "password: String should have at least 10 characters" in result.output


async def test_compute_grades_ranks_the_current_year(run_command, session_factory):
    await run_command("compute-grades")

    async with session_factory() as session:
        ranking = (await session.scalars(select(YearRanking))).one()

    assert ranking.starts_at <= ranking.computed_at < ranking.ends_at


async def test_load_curriculum_installs_the_exercises(run_command, student_client):
    await run_command("load-curriculum")

    exercises = (await student_client.get("/exercises")).json()

    assert exercises[0]["id"] == "voiceLeading-1"
