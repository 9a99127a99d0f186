from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import delete
from wtforms import Form, PasswordField, validators

from tierce.admin.context import (
    CONSOLE_SESSION_LIFETIME,
    FORM_METHODS,
    AdminPage,
    PageContext,
    PublicPage,
)
from tierce.admin.fields import create_text_field
from tierce.auth.credentials import authenticate_user
from tierce.auth.password_reset import reset_password
from tierce.auth.schemas import MIN_PASSWORD_LENGTH, LoginRequest, ResetPasswordRequest
from tierce.auth.service import create_device_session
from tierce.dependencies import AppSessionFactory, ClientAddress
from tierce.errors import DomainError, ErrorCode, ForbiddenError
from tierce.models import DeviceSession, Role, User
from tierce.schemas import Language
from tierce.translation import mark_translatable as _

SIGN_IN_ERRORS = {
    ErrorCode.ACCOUNT_INACTIVE: _("Account not active – contact the school"),
    ErrorCode.FORBIDDEN: _("The console is for administrators. Use the Tierce app."),
    ErrorCode.INVALID_CODE: _("This code is wrong or has expired."),
    ErrorCode.INVALID_CREDENTIALS: _("Identifier or password incorrect"),
    ErrorCode.RATE_LIMITED: _("Too many tries. Wait a few minutes and try again."),
}

router = APIRouter()


class SignInForm(Form):
    identifier = create_text_field(_("Identifier"))
    password = PasswordField(
        _("Password"),
        [validators.InputRequired(), validators.Length(max=1024)],
        render_kw={"autocomplete": "current-password"},
    )


class ActivationForm(Form):
    identifier = create_text_field(_("Identifier"))
    code = create_text_field(_("Activation code"), validators.Length(max=64))
    password = PasswordField(
        _("New password"),
        [validators.InputRequired(), validators.Length(min=MIN_PASSWORD_LENGTH, max=1024)],
        render_kw={"autocomplete": "new-password"},
    )


@router.get("/")
async def show_start_page(page: AdminPage) -> Response:
    return page.redirect_to("/people")


@router.api_route("/sign-in", methods=FORM_METHODS)
async def sign_in(
    page: PublicPage, session_factory: AppSessionFactory, client_address: ClientAddress
) -> Response:
    form = page.bind_form(SignInForm)
    if page.is_submitted and form.validate():
        try:
            login = LoginRequest.model_validate(form.data)
            user = await authenticate_user(session_factory, page.settings, login, client_address)
            return await _start_session(page, user)
        except DomainError as error:
            form.form_errors.append(SIGN_IN_ERRORS[error.code])
    return page.render_template("sign_in.html", form=form)


@router.api_route("/activate", methods=FORM_METHODS)
async def activate_account(page: PublicPage, session_factory: AppSessionFactory) -> Response:
    form = page.bind_form(ActivationForm)
    if page.is_submitted and form.validate():
        try:
            request = ResetPasswordRequest.model_validate(form.data)
            return await _start_session(
                page, await reset_password(session_factory, page.settings, request)
            )
        except DomainError as error:
            form.form_errors.append(SIGN_IN_ERRORS[error.code])
    return page.render_template("sign_in.html", form=form)


@router.post("/sign-out")
async def sign_out(page: AdminPage) -> Response:
    device_session_id = UUID(page.request.session.pop("device_session_id"))
    await page.session.execute(delete(DeviceSession).filter_by(id=device_session_id))
    return page.redirect_to("/sign-in")


@router.post("/language/{language}")
async def set_language(page: PublicPage, language: Language) -> Response:
    page.request.session["language"] = language
    return page.redirect_to("/")


async def _start_session(page: PageContext, user: User) -> Response:
    if user.role != Role.ADMIN:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={user.role}, expected admin")
    device_session_id = await create_device_session(page.session, user, CONSOLE_SESSION_LIFETIME)
    # The next page creates a new token, so that one obtained before sign-in is useless.
    del page.request.session["csrf_token"]
    page.request.session["device_session_id"] = str(device_session_id)
    return page.redirect_to("/people")
