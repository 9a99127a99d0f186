"""The base model and field types that every feature's schemas share."""

from datetime import UTC, datetime
from typing import Annotated, Any, Literal, Self

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from sqlalchemy import Result

from tierce.errors import ErrorCode

# PostgreSQL cannot store U+0000, so every string of a request uses this type.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
ShortText = Annotated[
    StorableText, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)
]
NonNegativeInt32 = Annotated[int, Field(ge=0, lt=2**31)]
# Bounded, so that converting it to any time zone stays within the range of `datetime`.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC))
]
Language = Literal["en", "fr"]


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )

    @classmethod
    def validate_rows(cls, result: Result[*tuple[Any, ...]]) -> list[Self]:
        """Build one model per row of `result`, whose columns are named like the fields."""
        names = list(result.keys())
        return [cls.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


class LocalizedText(ApiModel):
    en: str
    fr: str
