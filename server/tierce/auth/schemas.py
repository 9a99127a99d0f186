from typing import Annotated

from pydantic import Field

from tierce.schemas import ApiModel, Language, StorableText
from tierce.users.schemas import Identifier, ProfileResponse

MIN_PASSWORD_LENGTH = 10

Password = Annotated[StorableText, Field(max_length=1024)]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class LoginRequest(ApiModel):
    identifier: Identifier
    password: Password


class RefreshRequest(ApiModel):
    refresh_token: StorableText


class ForgotPasswordRequest(ApiModel):
    identifier: Identifier
    language: Language = "en"


class ResetPasswordRequest(ApiModel):
    identifier: Identifier
    code: Annotated[StorableText, Field(max_length=64)]
    password: NewPassword


class ChangePasswordRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: ProfileResponse
