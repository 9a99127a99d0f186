from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tierce.errors import ErrorCode, TooLargeError
from tierce.schemas import ApiModel, NonNegativeInt32, ShortText, StorableText, Timestamp

MAX_STAFF_COUNT = 32
MAX_SCORE_BYTES = 10 * 1024 * 1024
# JSON escapes the quotation marks and line breaks of MusicXML.
MAX_SCORE_BODY_BYTES = 13 * 1024 * 1024


def check_score_size(content: str) -> str:
    size_bytes = len(content.encode())
    if size_bytes > MAX_SCORE_BYTES:
        detail = f"size_bytes={size_bytes} exceeds MAX_SCORE_BYTES={MAX_SCORE_BYTES}"
        raise TooLargeError(ErrorCode.TOO_LARGE, detail)
    return content


MusicXml = Annotated[
    StorableText, Field(min_length=1, description="MusicXML"), AfterValidator(check_score_size)
]


class ScoreSave(ApiModel):
    title: ShortText
    content: MusicXml
    staves: Annotated[int, Field(ge=1, le=MAX_STAFF_COUNT)]
    updated_at: Timestamp
    base_revision: Annotated[
        NonNegativeInt32, Field(description="The revision that was edited; 0 for a new score")
    ]
    device_id: UUID
    save_id: UUID


class ScoreSummaryResponse(ApiModel):
    id: UUID
    owner_id: UUID
    title: str
    staves: int
    updated_at: datetime
    revision: int
    is_conflict_copy: bool


class ScoreResponse(ScoreSummaryResponse):
    content: str


class ScoreSaveResponse(ApiModel):
    score: ScoreSummaryResponse
    is_current: Annotated[bool, Field(description="False if another device's version is newer")]
    is_superseded: Annotated[
        bool, Field(description="True if ignored for this device's save with a later `updatedAt`")
    ]
    conflict_copy: ScoreSummaryResponse | None


class ScoreVersionResponse(ApiModel):
    revision: Annotated[int, Field(description="0 if the server has no record of the score")]
    is_deleted: bool
    last_save_id: Annotated[UUID | None, Field(description="The last save of the asking device")]
