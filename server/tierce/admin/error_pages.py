from collections.abc import Awaitable, Callable
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from tierce import errors
from tierce.admin.context import redirect_to, render_template
from tierce.translation import mark_translatable as _
from tierce.users.administration import LastAdminError

NOT_FOUND = (HTTPStatus.NOT_FOUND, _("This page does not exist, or no longer does."))
REFUSED = (HTTPStatus.BAD_REQUEST, _("This could not be done. Nothing was changed."))
ERROR_PAGES: dict[type[Exception] | int, tuple[HTTPStatus, str]] = {
    HTTPStatus.NOT_FOUND: NOT_FOUND,
    RequestValidationError: NOT_FOUND,
    errors.NotFoundError: NOT_FOUND,
    errors.ForbiddenError: (
        HTTPStatus.FORBIDDEN,
        _("This form has expired. Go back and reload it."),
    ),
    errors.StorageFullError: (HTTPStatus.INSUFFICIENT_STORAGE, _("The server’s disk is full.")),
    errors.DomainError: REFUSED,
    # A schema can be stricter than the form that fills it.
    ValidationError: REFUSED,
    LastAdminError: (HTTPStatus.CONFLICT, _("The last administrator cannot be removed.")),
}


def register_error_pages(console: FastAPI) -> None:
    for error_key, (status, message) in ERROR_PAGES.items():
        console.add_exception_handler(error_key, _create_handler(status, message))

    @console.exception_handler(errors.AuthenticationError)
    async def redirect_to_sign_in(request: Request, _error: Exception) -> Response:
        return redirect_to(request, "/sign-in")


def _create_handler(
    status: HTTPStatus, message: str
) -> Callable[[Request, Exception], Awaitable[Response]]:
    async def render_error(request: Request, _error: Exception) -> Response:
        return render_template(request, "error.html", status, message=message)

    return render_error
