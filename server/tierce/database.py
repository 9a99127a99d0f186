"""Engine and session factories."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, AdaptedConnection, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 30

SessionFactory = async_sessionmaker[AsyncSession]


def create_database_engine(database_url: str | URL) -> AsyncEngine:
    engine = create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Statement parameters contain password hashes and user text; keep them out of logs.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _replace_closed_connection)
    return engine


def _replace_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    # asyncpg notices a closed socket by itself; `pool_pre_ping` would add four round trips.
    if connection.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the connection")


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(
        engine, expire_on_commit=False, info={"checkout_lock": asyncio.Lock()}
    )


def create_read_session_factory(engine: AsyncEngine) -> SessionFactory:
    """Its sessions omit BEGIN and COMMIT, which change no result of a READ COMMITTED read."""
    return create_session_factory(engine.execution_options(isolation_level="AUTOCOMMIT"))


async def acquire_connection_in_order(session: AsyncSession) -> None:
    """Give `session` its connection after those that asked earlier.

    The pool alone lets a new caller overtake waiting ones, which starves them under load.
    """
    async with asyncio.timeout(POOL_TIMEOUT_SECONDS), session.info["checkout_lock"]:
        await session.connection()


@asynccontextmanager
async def open_transaction(database_url: str | URL) -> AsyncIterator[AsyncSession]:
    """Yield a session for one command-line transaction, then commit and close the engine."""
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()
