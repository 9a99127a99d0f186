"""Conditional responses for large bodies that rarely change."""

import hashlib
from http import HTTPStatus

from fastapi import Request, Response


def apply_etag(request: Request, response: Response, version: str) -> Response | None:
    """Set the ETag of `version` on `response`; return a 304 if the client already has it."""
    etag = f'"{hashlib.sha256(version.encode()).hexdigest()[:32]}"'
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    response.headers.update(headers)
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return None
