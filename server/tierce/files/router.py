from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from tierce.auth.dependencies import BearerCredentials, CurrentUser, get_current_user
from tierce.auth.large_body import create_large_body_route
from tierce.dependencies import AppSessionFactory, AppSettings, DatabaseSession
from tierce.files import service
from tierce.files.schemas import StoredFileResponse
from tierce.files.storage import get_file_path, store_upload
from tierce.rate_limits import RateLimit, consume_rate_limit

MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_RATE_LIMIT = RateLimit("uploads", max_count=100, window=timedelta(hours=1))
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "sandbox",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["files"])
upload_router = APIRouter(
    route_class=create_large_body_route(MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES)
)


@upload_router.post("/files", status_code=HTTPStatus.CREATED)
async def upload_file(
    file: UploadFile,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    bearer: BearerCredentials,
    name: Annotated[str, Form(description="Replaces the file name of the `file` part")] = "",
) -> StoredFileResponse:
    # Two short transactions, so that no connection is held while the content is copied.
    async with session_factory.begin() as session:
        user = await get_current_user(session, settings, bearer)
        await consume_rate_limit(session, UPLOAD_RATE_LIMIT, str(user.id))
    upload = store_upload(
        settings.media_directory,
        file.file,
        name=name or file.filename or "",
        uploader_id=user.id,
        max_bytes=MAX_ATTACHMENT_BYTES,
    )
    async with upload as stored_file, session_factory.begin() as session:
        session.add(stored_file)
    return StoredFileResponse.model_validate(stored_file)


@router.get("/files/{file_ref}", response_class=FileResponse)
async def download_file(
    file_ref: UUID, session: DatabaseSession, settings: AppSettings, user: CurrentUser
) -> FileResponse:
    """Streams the file as an attachment, never inline. Supports `Range`."""
    file = await service.get_file(session, user, file_ref)
    return FileResponse(
        get_file_path(settings.media_directory, file.id),
        media_type=file.media_type,
        filename=file.name,
        headers=DOWNLOAD_HEADERS,
    )


router.include_router(upload_router)
