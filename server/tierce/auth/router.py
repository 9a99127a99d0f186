from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Response

from tierce.auth import credentials, password_change, password_reset, service
from tierce.auth.dependencies import CurrentDeviceSessionId
from tierce.auth.schemas import (
    ChangePasswordRequest,
    ForgotPasswordRequest,
    LoginRequest,
    RefreshRequest,
    ResetPasswordRequest,
    TokenResponse,
)
from tierce.dependencies import (
    AppMailer,
    AppSessionFactory,
    AppSettings,
    ClientAddress,
    DatabaseSession,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(
    body: LoginRequest,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> TokenResponse:
    user = await credentials.authenticate_user(session_factory, settings, body, client_address)
    return await service.start_device_session(session, settings, user)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshRequest, session: DatabaseSession, settings: AppSettings
) -> TokenResponse:
    return await service.refresh_device_session(session, settings, body.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(body: RefreshRequest, session: DatabaseSession, settings: AppSettings) -> None:
    await service.revoke_device_session(session, settings, body.refresh_token)


@router.post("/forgot", status_code=HTTPStatus.ACCEPTED, response_class=Response)
async def request_reset_code(
    body: ForgotPasswordRequest,
    background_tasks: BackgroundTasks,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    mailer: AppMailer,
) -> None:
    """Always 202. The work follows the response, so its timing reveals nothing."""
    background_tasks.add_task(
        password_reset.send_reset_code, session_factory, settings, mailer, body
    )


@router.post("/reset")
async def reset_password(
    body: ResetPasswordRequest,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> TokenResponse:
    """Redeem a reset or activation code, sign out the other devices and sign in this one."""
    user = await password_reset.reset_password(session_factory, settings, body)
    await credentials.reset_sign_in_limits(session, user.identifier, client_address)
    return await service.start_device_session(session, settings, user)


@router.post("/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: ChangePasswordRequest,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    device_session_id: CurrentDeviceSessionId,
) -> None:
    """Change the caller's password and sign out their other devices."""
    await password_change.change_password(session_factory, settings, device_session_id, body)
