from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tierce.files.schemas import StoredFileResponse
from tierce.homework.annotations import Annotation
from tierce.schemas import ApiModel, NonNegativeInt32, ShortText, StorableText, Timestamp
from tierce.scores.schemas import MusicXml
from tierce.users.schemas import ClassResponse, PersonResponse

MAX_MARK = 20

SubmissionStatus = Literal["submitted", "late", "corrected"]
LongText = Annotated[StorableText, Field(max_length=5000)]


class HomeworkScore(ApiModel):
    title: ShortText
    content: MusicXml


class HomeworkSave(ApiModel):
    title: ShortText
    instructions: LongText
    due_at: Timestamp
    class_id: UUID | None = None
    student_ids: list[UUID] = Field(
        default_factory=list, max_length=1000, description="If not empty, replaces `classId`"
    )
    attachment_ref: UUID | None = None
    score: Annotated[
        HomeworkScore | None, Field(description="If omitted, the attached score is kept")
    ] = None

    @model_validator(mode="after")
    def require_recipients(self) -> Self:
        if not self.class_id and not self.student_ids:
            raise ValueError("classId or studentIds is required")
        return self


class DraftSave(ApiModel):
    score_id: UUID


class SubmissionCreate(ApiModel):
    homework_id: UUID
    score_id: Annotated[UUID | None, Field(description="The source of `content`")] = None
    content: MusicXml | None = None
    file_ref: UUID | None = None

    @model_validator(mode="after")
    def require_score_or_file(self) -> Self:
        if (self.content is None) == (self.file_ref is None):
            raise ValueError("exactly one of content and fileRef is required")
        return self


class CorrectionSave(ApiModel):
    version: Annotated[NonNegativeInt32, Field(description="The version that was corrected")]
    mark: Annotated[float, Field(ge=0, le=MAX_MARK)]
    comment: LongText
    # Without `fail_fast`, one body can produce gigabytes of validation errors.
    annotations: list[Annotation] = Field(default_factory=list, max_length=5000, fail_fast=True)
    annotated_ref: UUID | None = None


class SubmissionSummaryResponse(ApiModel):
    id: UUID
    homework_id: UUID
    homework_title: str
    student: PersonResponse
    version: int
    status: SubmissionStatus
    is_late: bool
    submitted_at: datetime
    file: StoredFileResponse | None
    corrector: PersonResponse | None
    corrected_at: datetime | None
    mark: float | None
    comment: str
    annotated_file: StoredFileResponse | None


class SubmissionResponse(SubmissionSummaryResponse):
    score_content: str | None
    annotations: list[Annotation]


class HomeworkCounts(ApiModel):
    student_count: int
    submitted_count: Annotated[int, Field(description="Includes late and corrected submissions")]
    corrected_count: int


class HomeworkResponse(ApiModel):
    id: UUID
    title: str
    instructions: str
    teacher: PersonResponse | None
    school_class: ClassResponse | None
    is_for_whole_class: bool
    attachment: StoredFileResponse | None
    score_title: str | None
    due_at: datetime
    created_at: datetime
    draft_score_id: Annotated[UUID | None, Field(description="For a student")] = None
    submission: Annotated[SubmissionSummaryResponse | None, Field(description="For a student")] = (
        None
    )
    counts: Annotated[HomeworkCounts | None, Field(description="For a teacher")] = None


class RecipientResponse(ApiModel):
    student: PersonResponse
    submission: SubmissionSummaryResponse | None
