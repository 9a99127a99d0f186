"""Runs migrations on `config.attributes["database_url"]`, or else on `DATABASE_URL`."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from tierce.config import DatabaseSettings
from tierce.database import create_database_engine
from tierce.models import Base


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(apply_migrations)
    finally:
        await engine.dispose()


asyncio.run(run_migrations())
