"""Application factories. Production runs `uvicorn --factory tierce.main:create_production_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from tierce.admin.app import mount_console
from tierce.api import include_api_routers
from tierce.chat.hub import ChatHub
from tierce.config import NO_TELEMETRY, Settings, SmtpSettings
from tierce.database import (
    create_database_engine,
    create_read_session_factory,
    create_session_factory,
)
from tierce.error_handlers import register_error_handlers
from tierce.log_redaction import install_log_redaction
from tierce.mail import Mailer, SmtpMailer
from tierce.nightly.scheduler import create_scheduler

MAX_JSON_BODY_BYTES = 256 * 1024


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    scheduler = create_scheduler(session_factory, settings.media_directory)
    chat_hub = ChatHub(engine)
    install_log_redaction()

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        scheduler.start()
        async with chat_hub.run_listener():
            yield
        scheduler.shutdown()
        await engine.dispose()

    app = FastAPI(
        title="Tierce",
        lifespan=manage_lifespan,
        openapi_url=None,
        telemetry=NO_TELEMETRY,
    )
    app.state.settings = settings
    app.state.chat_hub = chat_hub
    app.state.mailer = mailer
    app.state.session_factory = session_factory
    app.state.read_session_factory = create_read_session_factory(engine)
    app.state.scheduler = scheduler
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    include_api_routers(app)
    register_error_handlers(app)
    mount_console(app, settings)
    return app


def create_production_app() -> FastAPI:
    return create_app(Settings(), SmtpMailer(SmtpSettings()))
