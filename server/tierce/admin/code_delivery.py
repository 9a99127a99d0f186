"""Hands out activation codes by e-mail or on a printable sheet."""

from fastapi import BackgroundTasks, Response
from wtforms import RadioField

from tierce.admin.context import PageContext
from tierce.auth.activation import issue_activations, mail_activation
from tierce.dependencies import get_mailer
from tierce.models import User
from tierce.translation import mark_translatable as _


def create_delivery_field() -> RadioField:
    choices = [("email", _("Send it by e-mail")), ("sheet", _("Print it on a sheet"))]
    return RadioField(_("Activation code"), choices=choices, default="email")


async def deliver_codes(page: PageContext, users: list[User], delivery: str) -> Response:
    """Issue a code for each of `users`, commit the request's transaction, and deliver them."""
    activations = await issue_activations(page.session, page.settings, users)
    await page.session.commit()
    if not activations:
        return page.redirect_to("/people", _("Saved."))

    # The first message shows whether the mail server works; the others follow the response.
    mailer = await get_mailer(page.request)
    if delivery == "email" and await mail_activation(mailer, activations[0], page.language):
        response = page.redirect_to("/people", _("Saved. Activation codes are sent by e-mail."))
        response.background = tasks = BackgroundTasks()
        for activation in activations[1:]:
            tasks.add_task(mail_activation, mailer, activation, page.language)
        return response
    return page.render_template(
        "activation_sheet.html", activations=activations, has_mail_failed=delivery == "email"
    )
