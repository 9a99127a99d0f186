from collections.abc import Iterator
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import StreamingResponse
from wtforms import Form

from tierce.admin.code_delivery import create_delivery_field, deliver_codes
from tierce.admin.context import FORM_METHODS, AdminPage, PageContext
from tierce.models import User
from tierce.personal_data.erasure import erase_user
from tierce.personal_data.export import write_export
from tierce.translation import mark_translatable as _
from tierce.users.administration import clear_credentials, deactivate_user

CHUNK_BYTES = 256 * 1024

router = APIRouter(prefix="/people/{user_id:uuid}")


class DeliveryForm(Form):
    delivery = create_delivery_field()


@router.api_route("/credentials", methods=FORM_METHODS)
async def reset_credentials(page: AdminPage, user_id: UUID) -> Response:
    user = await page.get_row(User, user_id)
    form = page.bind_form(DeliveryForm)
    if page.is_submitted and form.validate():
        await clear_credentials(page.session, user)
        return await deliver_codes(page, [user], form.delivery.data)
    message = _("The password stops working, every device is signed out, and a new code is issued.")
    return _render_confirmation(page, user, _("Reset credentials"), message, form)


@router.api_route("/deactivate", methods=FORM_METHODS)
async def deactivate_person(page: AdminPage, user_id: UUID) -> Response:
    user = await page.get_row(User, user_id)
    if page.is_submitted:
        await deactivate_user(page.session, user)
        return page.redirect_to(f"/people/{user_id}", _("The account is deactivated."))
    message = _("This person is signed out and cannot sign in. Their work is kept.")
    return _render_confirmation(page, user, _("Deactivate"), message)


@router.post("/reactivate")
async def reactivate_person(page: AdminPage, user_id: UUID) -> Response:
    (await page.get_row(User, user_id)).active = True
    return page.redirect_to(f"/people/{user_id}", _("The account is active again."))


@router.api_route("/erase", methods=FORM_METHODS)
async def erase_person(page: AdminPage, user_id: UUID) -> Response:
    user = await page.get_row(User, user_id)
    if page.is_submitted:
        await erase_user(page.session, page.settings.media_directory, user)
        return page.redirect_to("/people", _("The person and their data are erased."))
    message = _(
        "This erases the account with its scores, attempts, submissions, files and messages, "
        "and a teacher’s sessions. It cannot be undone."
    )
    return _render_confirmation(page, user, _("Erase"), message)


@router.get("/export")
async def export_person(page: AdminPage, user_id: UUID) -> Response:
    user = await page.get_row(User, user_id)
    archive = TemporaryFile()  # noqa: SIM115 - `_stream_file` closes it.
    await write_export(page.session, page.settings.media_directory, user, archive)
    headers = {"Content-Disposition": f'attachment; filename="tierce-{user_id}.zip"'}
    return StreamingResponse(_stream_file(archive), headers=headers, media_type="application/zip")


def _stream_file(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


def _render_confirmation(
    page: PageContext, user: User, action: str, message: str, form: Form | None = None
) -> Response:
    return page.render_template(
        "confirmation.html",
        action=action,
        subject=user.display_name,
        message=message,
        form=form,
        back_path=f"/people/{user.id}",
    )
