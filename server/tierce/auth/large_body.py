"""Routes whose body may exceed the application's limit."""

from fastapi import Request
from fastapi.routing import APIRoute
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from tierce.auth.dependencies import bearer_scheme, get_current_user
from tierce.dependencies import get_session_factory, get_settings


def create_large_body_route(max_body_bytes: int) -> type[APIRoute]:
    """Return a route class that accepts `max_body_bytes`, from an authenticated caller only."""

    class LargeBodyRoute(APIRoute):
        async def handle(self, scope: Scope, receive: Receive, send: Send) -> None:
            # The limit is raised first: the lower one would turn an expired token's 401 into 413.
            app = RequestBodyLimitMiddleware(self.handle_authenticated, max_body_bytes)
            await app(scope, receive, send)

        async def handle_authenticated(self, scope: Scope, receive: Receive, send: Send) -> None:
            # FastAPI reads the body before it resolves dependencies.
            request = Request(scope)
            session_factory = await get_session_factory(request)
            async with session_factory() as session:
                settings = await get_settings(request)
                await get_current_user(session, settings, await bearer_scheme(request))
            await super().handle(scope, receive, send)

    return LargeBodyRoute
