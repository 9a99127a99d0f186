import socket

import pytest
from sqlalchemy import func, select

from dev.databases import create_missing_database
from dev.demo import load_demo_school, refuse_real_school
from tierce.models import User


async def count_users(session_factory):
    async with session_factory() as session:
        return await session.scalar(select(func.count(User.id)))


async def test_demo_school_is_loaded_once(settings, session_factory):
    await load_demo_school(settings)
    first_user_count = await count_users(session_factory)

    await load_demo_school(settings)

    assert await count_users(session_factory) == first_user_count > 0


async def test_database_of_a_real_school_is_refused(database_url, student):
    with pytest.raises(SystemExit, match="has users but no demo school"):
        await refuse_real_school(database_url)


def test_unreachable_database_gives_one_line_of_advice():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]

        with pytest.raises(SystemExit, match=r"\ACannot use PostgreSQL .* set DATABASE_URL .*\Z"):
            create_missing_database(f"postgresql://127.0.0.1:{port}/tierce")
