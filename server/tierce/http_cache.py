"""Conditional responses for large lists that rarely change and that every user sees alike."""

import hashlib
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from http import HTTPStatus

from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.schemas import ApiModel


@dataclass(frozen=True)
class SerializedList:
    version: str
    body: bytes
    etag: str


@dataclass
class CachedList:
    """Keeps the serialised list for as long as `get_version` returns the same value."""

    item_schema: type[ApiModel]
    get_version: Callable[[AsyncSession], Awaitable[str]]
    list_rows: Callable[[AsyncSession], Awaitable[Sequence[object]]]
    _latest: SerializedList | None = None

    async def build_response(self, request: Request, session: AsyncSession) -> Response:
        """Return the list with its ETag, or a 304 if the client already has it."""
        version = await self.get_version(session)
        if self._latest is None or self._latest.version != version:
            rows = await self.list_rows(session)
            body = to_json([self.item_schema.model_validate(row) for row in rows])
            self._latest = SerializedList(version, body, f'"{hashlib.sha256(body).hexdigest()}"')

        headers = {"ETag": self._latest.etag, "Cache-Control": "private, no-cache"}
        if self._latest.etag in request.headers.get("If-None-Match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        return Response(self._latest.body, headers=headers, media_type="application/json")
