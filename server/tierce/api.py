"""The routes that the phone app calls, and their OpenAPI document."""

from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from tierce.auth.router import router as auth_router
from tierce.book.router import router as book_router
from tierce.chat.router import router as chat_router
from tierce.chat.schemas import ClientFrame, ServerFrame
from tierce.chat.socket_router import router as chat_socket_router
from tierce.diagnostics.router import router as diagnostics_router
from tierce.exercises.router import router as exercises_router
from tierce.files.router import router as files_router
from tierce.health.router import router as health_router
from tierce.homework.router import router as homework_router
from tierce.progress.router import router as progress_router
from tierce.schemas import ErrorResponse
from tierce.scores.router import router as scores_router
from tierce.students.router import router as students_router
from tierce.timetable.router import router as timetable_router
from tierce.users.router import router as users_router

ROUTERS = [
    auth_router,
    book_router,
    chat_router,
    chat_socket_router,
    diagnostics_router,
    exercises_router,
    files_router,
    health_router,
    homework_router,
    progress_router,
    scores_router,
    students_router,
    timetable_router,
    users_router,
]


def include_api_routers(app: FastAPI) -> None:
    # Without a parent router, because FastAPI matches a request again at each level of nesting.
    for router in ROUTERS:
        app.include_router(router, responses={"4XX": {"model": ErrorResponse}})


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Tierce", version="1", generate_unique_id_function=lambda route: route.name)
    include_api_routers(app)
    document = app.openapi()
    # OpenAPI does not describe WebSocket routes, so the frames are added as plain schemas.
    _, frame_schemas = models_json_schema(
        [(ClientFrame, "validation"), (ServerFrame, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] |= frame_schemas["$defs"]
    return document
