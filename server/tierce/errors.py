"""Domain errors. Services raise them; `error_handlers` maps each class to an HTTP status."""

from enum import StrEnum


class ErrorCode(StrEnum):
    """Stable codes that the app translates in `locales/<language>/errors.ts`."""

    ACCOUNT_INACTIVE = "accountInactive"
    EMPTY_FILE = "emptyFile"
    FORBIDDEN = "forbidden"
    HOMEWORK_HAS_SUBMISSIONS = "homeworkHasSubmissions"
    ID_CONFLICT = "idConflict"
    IDENTIFIER_TAKEN = "identifierTaken"
    INVALID_CODE = "invalidCode"
    INVALID_CREDENTIALS = "invalidCredentials"
    INVALID_REQUEST = "invalidRequest"
    INVALID_TOKEN = "invalidToken"
    NOT_A_MEMBER = "notAMember"
    NOT_FOUND = "notFound"
    RATE_LIMITED = "rateLimited"
    STORAGE_FULL = "storageFull"
    SUBMISSION_CHANGED = "submissionChanged"
    SUBMISSION_LOCKED = "submissionLocked"
    TOO_LARGE = "tooLarge"
    WRONG_PASSWORD = "wrongPassword"


class DomainError(Exception):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class InvalidInputError(DomainError):
    """The input is well-formed but breaks a rule."""


class AuthenticationError(DomainError):
    """The caller has not proved an identity."""


class ForbiddenError(DomainError):
    """The caller's role or account state does not allow the operation."""


class NotFoundError(DomainError):
    """The row does not exist, or the caller may not see it."""

    def __init__(self, detail: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, detail)


class ConflictError(DomainError):
    """The operation contradicts the stored state."""


class TooLargeError(DomainError):
    """An upload exceeds its size limit."""


class StorageFullError(DomainError):
    """The disk has no room for an upload."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.STORAGE_FULL, "the media or temporary directory is full")


class RateLimitError(DomainError):
    def __init__(self, detail: str, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, detail)
        self.retry_after_seconds = retry_after_seconds
