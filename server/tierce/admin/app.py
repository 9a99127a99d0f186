"""The web console, an application of its own that is mounted at `/admin`."""

from fastapi import FastAPI
from fastapi.responses import RedirectResponse
from fastapi.staticfiles import StaticFiles
from starlette.middleware.sessions import SessionMiddleware

from tierce.admin.context import CONSOLE_PATH, CONSOLE_SESSION_LIFETIME
from tierce.admin.error_pages import register_error_pages
from tierce.admin.pages import (
    chapter_media,
    chapters,
    class_sessions,
    classes,
    crashes,
    moderation,
    people,
    person_actions,
    ranking,
    roster,
    sign_in,
)
from tierce.admin.security import SecurityHeadersMiddleware
from tierce.config import NO_TELEMETRY, Settings

PAGE_MODULES = [
    chapter_media,
    chapters,
    class_sessions,
    classes,
    crashes,
    moderation,
    people,
    person_actions,
    ranking,
    roster,
    sign_in,
]


def mount_console(app: FastAPI, settings: Settings) -> None:
    console = FastAPI(openapi_url=None, telemetry=NO_TELEMETRY)
    console.state = app.state
    console.add_middleware(
        SessionMiddleware,
        secret_key=settings.secret_key.get_secret_value(),
        session_cookie="tierce_console",
        max_age=int(CONSOLE_SESSION_LIFETIME.total_seconds()),
        path=CONSOLE_PATH,
        https_only=True,
    )
    console.add_middleware(SecurityHeadersMiddleware)
    console.mount("/static", StaticFiles(packages=[("tierce.admin", "static")]))
    for module in PAGE_MODULES:
        console.include_router(module.router)
    register_error_pages(console)
    app.add_route(CONSOLE_PATH, lambda _request: RedirectResponse(f"{CONSOLE_PATH}/"))
    app.mount(CONSOLE_PATH, console)
