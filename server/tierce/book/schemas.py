from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from tierce.exercises.prompts import NotationText
from tierce.schemas import ApiModel, LocalizedText


def fill_missing_language(texts: dict[str, str]) -> dict[str, str]:
    english, french = texts.get("en", "").strip(), texts.get("fr", "").strip()
    return {"en": english or french, "fr": french or english}


ChapterText = Annotated[LocalizedText, BeforeValidator(fill_missing_language)]


class ExampleNotation(NotationText):
    numerals: str = Field(description="One label per note of the lowest voice, or none.")
    broken_rule_ids: list[str] = Field(description="The rules that the example breaks on purpose.")


class ChapterExampleResponse(ApiModel):
    """Exactly one of `musicXml` and `notation` is set."""

    number: int
    caption: ChapterText
    music_xml: str | None
    notation: ExampleNotation | None


class ChapterResponse(ApiModel):
    id: UUID
    order: int
    title: ChapterText
    body: ChapterText = Field(description="Markdown. The line `[example 1]` embeds an example.")
    video_id: UUID | None = Field(serialization_alias="videoRef")
    examples: list[ChapterExampleResponse]
    exercise_ids: list[str]
    rule_ids: list[str]
    published_at: datetime


class ChapterReadUpdate(ApiModel):
    is_read: bool


class VideoLinkResponse(ApiModel):
    path: str = Field(description="Relative to the server's address; it includes its own token.")
