"""Creates, migrates and drops the databases of development and tests."""

import asyncio
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError

from tierce.database import create_database_engine

# No host and no user: the local socket, as the operating system's user.
DEFAULT_DATABASE_URL = "postgresql:///tierce_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def create_missing_database(database_url: str) -> None:
    existing_names = _run_maintenance_statement(database_url, "SELECT datname FROM pg_database")
    if make_url(database_url).database not in existing_names:
        name = _quote_database_name(database_url)
        statement = f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
        _run_maintenance_statement(database_url, statement)


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yield the URL of a new migrated database beside `DATABASE_URL`'s, then drop it."""
    scratch_url = make_url(get_database_url()).set(database=f"tierce_test_{secrets.token_hex(6)}")
    database_url = scratch_url.render_as_string(hide_password=False)
    create_missing_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        statement = f"DROP DATABASE {_quote_database_name(database_url)} WITH (FORCE)"
        _run_maintenance_statement(database_url, statement)


def _quote_database_name(database_url: str) -> str:
    name = make_url(database_url).database or ""
    return '"{}"'.format(name.replace('"', '""'))


def _run_maintenance_statement(database_url: str, statement: str) -> list[str]:
    """Run `statement` on the server's `postgres` database and return its first column."""

    async def execute_statement() -> list[str]:
        engine = create_database_engine(make_url(database_url).set(database="postgres"))
        autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        try:
            async with autocommit_engine.connect() as connection:
                result = await connection.execute(text(statement))
                return list(result.scalars()) if result.returns_rows else []
        finally:
            await engine.dispose()

    try:
        return asyncio.run(execute_statement())
    except (OSError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({cause}): start it, or set "
            "DATABASE_URL to a server and a role that can create databases."
        ) from error
