from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse

from tierce.auth.dependencies import CurrentDeviceSessionId, CurrentUser
from tierce.auth.service import get_active_session_user
from tierce.auth.tokens import decode_video_token, encode_video_token
from tierce.book import service
from tierce.book.schemas import ChapterReadUpdate, ChapterResponse, VideoLinkResponse
from tierce.dependencies import AppSettings, DatabaseSession
from tierce.files.router import download_file
from tierce.http_cache import CachedList

cached_book = CachedList(ChapterResponse, service.get_book_version, service.list_chapters)
router = APIRouter(tags=["book"])


@router.get("/chapters", response_model=list[ChapterResponse])
async def list_chapters(request: Request, session: DatabaseSession, _: CurrentUser) -> Response:
    """The whole published book, in reading order."""
    return await cached_book.build_response(request, session)


@router.get("/chapters/reads")
async def list_read_chapter_ids(session: DatabaseSession, user: CurrentUser) -> list[UUID]:
    return await service.list_read_chapter_ids(session, user)


@router.put("/chapters/{chapter_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def set_chapter_read_mark(
    chapter_id: UUID, body: ChapterReadUpdate, session: DatabaseSession, user: CurrentUser
) -> None:
    await service.set_read_mark(session, user, chapter_id, body.is_read)


@router.post("/chapters/{chapter_id}/video-link")
async def create_video_link(
    chapter_id: UUID,
    session: DatabaseSession,
    settings: AppSettings,
    device_session_id: CurrentDeviceSessionId,
    _: CurrentUser,
) -> VideoLinkResponse:
    """A player cannot refresh an access token, so it gets a longer-lived one for this video."""
    video_id = await service.get_video_id(session, chapter_id)
    token = encode_video_token(device_session_id, video_id, settings.secret_key)
    return VideoLinkResponse(path=f"/videos/{video_id}?token={token}")


@router.get("/videos/{file_ref}", response_class=FileResponse)
async def stream_video(
    file_ref: UUID, token: str, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    """`GET /files/{file_ref}`, authenticated by the token of a video link."""
    device_session_id = decode_video_token(token, file_ref, settings.secret_key)
    user = await get_active_session_user(session, device_session_id)
    return await download_file(file_ref, session, settings, user)
