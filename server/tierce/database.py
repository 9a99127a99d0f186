"""Engine and session factories."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

POOL_SIZE = 10

SessionFactory = async_sessionmaker[AsyncSession]


def create_database_engine(database_url: str | URL) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters contain password hashes and user text; keep them out of logs.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_transaction(database_url: str | URL) -> AsyncIterator[AsyncSession]:
    """Yield a session for one command-line transaction, then commit and close the engine."""
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()
