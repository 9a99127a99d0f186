"""The FastAPI dependencies and parameters that several routers use."""

from collections.abc import AsyncIterator
from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Query, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.config import Settings
from tierce.database import SessionFactory
from tierce.mail import Mailer


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_mailer(connection: HTTPConnection) -> Mailer:
    return cast(Mailer, connection.app.state.mailer)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return cast(SessionFactory, connection.app.state.session_factory)


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailer = Annotated[Mailer, Depends(get_mailer)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
StudentIdQuery = Annotated[UUID | None, Query(alias="studentId")]
ClientAddress = Annotated[str, Depends(get_client_address)]


async def begin_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    state = request.app.state
    session_factory = (
        state.read_session_factory if request.method == "GET" else state.session_factory
    )
    async with session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
