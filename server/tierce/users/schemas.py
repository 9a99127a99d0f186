import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from tierce.models import Role
from tierce.schemas import ApiModel, ShortText


def normalize_identifier(identifier: str) -> str:
    return unicodedata.normalize("NFKC", identifier).lower()


Identifier = Annotated[ShortText, AfterValidator(normalize_identifier)]


class UserCreate(ApiModel):
    identifier: Identifier
    email: EmailStr
    first_name: ShortText
    last_name: ShortText
    role: Role
    class_id: UUID | None = None
    teacher_id: UUID | None = None


class PersonResponse(ApiModel):
    """What any member of the school may know about another."""

    id: UUID
    display_name: str


class ClassResponse(ApiModel):
    id: UUID
    name: str
    school_year: str


class ProfileResponse(PersonResponse):
    identifier: str
    email: str
    first_name: str
    role: Role
    classes: list[ClassResponse]
    teacher: PersonResponse | None
    time_zone: str = Field(description="The school's IANA time zone.")
