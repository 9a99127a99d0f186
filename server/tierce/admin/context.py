"""What every console page receives: the request, its transaction, forms and rendering."""

import re
import secrets
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Any, TypeVar
from uuid import UUID

from babel.dates import format_date, format_datetime
from fastapi import Depends, Request
from fastapi.responses import RedirectResponse, Response
from fastapi.templating import Jinja2Templates
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData
from wtforms import Form

from tierce.auth.service import get_session_user
from tierce.config import Settings
from tierce.dependencies import AppSessionFactory, AppSettings, DatabaseSession
from tierce.errors import (
    AuthenticationError,
    ErrorCode,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
)
from tierce.files.storage import translate_full_disk_error
from tierce.models import Role, User
from tierce.schemas import Language
from tierce.translation import translate_message

CONSOLE_PATH = "/admin"
CONSOLE_SESSION_LIFETIME = timedelta(hours=12)
FORM_METHODS = ["GET", "POST"]
# A confirmed roster comes back as one field.
MAX_FIELD_BYTES = 5 * 1024 * 1024
UNSTORABLE_PATTERN = re.compile(r"[\x00\ud800-\udfff]")

FormType = TypeVar("FormType", bound=Form)
Row = TypeVar("Row")

templates = Jinja2Templates(Path(__file__).parent / "templates")


def get_language(request: Request) -> Language:
    preference = request.session.get("language") or request.headers.get("Accept-Language", "")
    return "fr" if preference.lower().startswith("fr") else "en"


def render_template(
    request: Request, template_name: str, status_code: int = HTTPStatus.OK, **values: object
) -> Response:
    language = get_language(request)
    shared_values = {
        "_": partial(translate_message, language),
        "language": language,
        "format_date": partial(format_date, format="EEE d MMM y", locale=language),
        "format_datetime": partial(format_datetime, format="d MMM y, HH:mm", locale=language),
        "admin": getattr(request.state, "admin", None),
        "csrf_token": request.session.setdefault("csrf_token", secrets.token_urlsafe()),
        "notice": request.session.pop("notice", None),
    }
    return templates.TemplateResponse(request, template_name, shared_values | values, status_code)


def redirect_to(request: Request, path: str, notice: str | None = None) -> Response:
    """`path` is relative to the console. The next page shows `notice`, translated."""
    request.session["notice"] = notice
    return RedirectResponse(CONSOLE_PATH + path, HTTPStatus.SEE_OTHER)


@dataclass(frozen=True)
class PageContext:
    request: Request
    session: AsyncSession
    settings: Settings
    # None unless the request is a POST.
    form_data: FormData | None

    @property
    def is_submitted(self) -> bool:
        return self.form_data is not None

    @property
    def language(self) -> Language:
        return get_language(self.request)

    def bind_form(self, form_type: type[FormType], **defaults: Any) -> FormType:
        form: FormType = form_type(self.form_data, meta={"locales": [self.language]}, **defaults)
        return form

    async def get_row(self, model: type[Row], key: object) -> Row:
        row = await self.session.get(model, key)
        if row is None:
            raise NotFoundError(f"{model.__name__} key={key} does not exist")
        return row

    def render_template(self, template_name: str, **values: Any) -> Response:
        return render_template(self.request, template_name, **values)

    def redirect_to(self, path: str, notice: str | None = None) -> Response:
        return redirect_to(self.request, path, notice)


async def build_page_context(
    request: Request, session: DatabaseSession, settings: AppSettings
) -> AsyncIterator[PageContext]:
    if request.method != "POST":
        yield PageContext(request, session, settings, None)
        return
    with translate_full_disk_error():
        async with request.form(max_part_size=MAX_FIELD_BYTES) as form_data:
            _validate_form_data(request, form_data)
            yield PageContext(request, session, settings, form_data)


def _validate_form_data(request: Request, form_data: FormData) -> None:
    if any(UNSTORABLE_PATTERN.search(str(value)) for _, value in form_data.multi_items()):
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "a field contains U+0000 or a surrogate")
    expected_token = request.session.get("csrf_token", secrets.token_urlsafe())
    if not secrets.compare_digest(
        str(form_data.get("csrf_token")).encode(), expected_token.encode()
    ):
        raise ForbiddenError(ErrorCode.FORBIDDEN, "csrf_token is missing or wrong")


PublicPage = Annotated[PageContext, Depends(build_page_context, scope="function")]


async def authenticate_admin(request: Request, session_factory: AppSessionFactory) -> User:
    if device_session_id := request.session.get("device_session_id"):
        # Its own transaction, so that no connection is held while an upload arrives.
        async with session_factory() as session:
            user = await get_session_user(session, UUID(device_session_id))
        if user.active and user.role == Role.ADMIN:
            request.state.admin = user
            return user
    raise AuthenticationError(ErrorCode.INVALID_TOKEN, "no administrator is signed in")


async def require_admin_page(
    _: Annotated[User, Depends(authenticate_admin)], page: PublicPage
) -> PageContext:
    # Dependencies resolve in order, so the body is read only after authentication.
    return page


AdminPage = Annotated[PageContext, Depends(require_admin_page)]
