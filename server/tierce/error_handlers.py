"""The one mapping from errors to HTTP responses."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from tierce import errors
from tierce.files.storage import is_disk_full
from tierce.schemas import ErrorResponse

STATUS_BY_ERROR_TYPE: dict[type[errors.DomainError], HTTPStatus] = {
    errors.InvalidInputError: HTTPStatus.BAD_REQUEST,
    errors.AuthenticationError: HTTPStatus.UNAUTHORIZED,
    errors.ForbiddenError: HTTPStatus.FORBIDDEN,
    errors.NotFoundError: HTTPStatus.NOT_FOUND,
    errors.ConflictError: HTTPStatus.CONFLICT,
    errors.RateLimitError: HTTPStatus.TOO_MANY_REQUESTS,
    errors.TooLargeError: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    errors.StorageFullError: HTTPStatus.INSUFFICIENT_STORAGE,
}


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.DomainError)
    async def handle_domain_error(_: Request, error: errors.DomainError) -> JSONResponse:
        body = ErrorResponse(code=error.code, detail=error.detail)
        response = JSONResponse(body.model_dump(), STATUS_BY_ERROR_TYPE[type(error)])
        if isinstance(error, errors.RateLimitError):
            response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response

    @app.exception_handler(HTTPStatus.BAD_REQUEST)
    async def handle_unreadable_body(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps any error in reading a body, including that of an upload's spool file.
        if is_disk_full(error.__cause__):
            return await handle_domain_error(request, errors.StorageFullError())
        input_error = errors.InvalidInputError(errors.ErrorCode.INVALID_REQUEST, error.detail)
        return await handle_domain_error(request, input_error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's default body echoes the input, which can be a password.
        first_error = error.errors()[0]
        location = ".".join(str(segment) for segment in first_error["loc"])
        body = ErrorResponse(
            code=errors.ErrorCode.INVALID_REQUEST, detail=f"{location}: {first_error['msg']}"
        )
        return JSONResponse(body.model_dump(), HTTPStatus.UNPROCESSABLE_ENTITY)
