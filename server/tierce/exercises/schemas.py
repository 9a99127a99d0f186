from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tierce.exercises.prompts import ExercisePrompt
from tierce.models import ExerciseFamily
from tierce.schemas import ApiModel, LocalizedText, NonNegativeInt32, StorableText, Timestamp

InputMode = Literal["notation", "multipleChoice", "midi", "piano", "voice"]


class ExerciseResponse(ApiModel):
    id: str
    family: ExerciseFamily
    level: int
    title: LocalizedText
    instructions: LocalizedText
    prompt: ExercisePrompt
    input_modes: list[InputMode]


class AttemptError(ApiModel):
    position: NonNegativeInt32
    rule: Annotated[str, Field(pattern=r"^[A-Za-z]{1,64}$")]
    message: Annotated[StorableText, Field(max_length=1000)]


class AttemptCreate(ApiModel):
    id: UUID
    exercise_id: Annotated[StorableText, Field(max_length=64)]
    seed: NonNegativeInt32
    grader_version: NonNegativeInt32
    answer: Annotated[StorableText, Field(max_length=20_000)]
    score: Annotated[int, Field(ge=0, le=100)]
    errors: Annotated[list[AttemptError], Field(max_length=1000)]
    duration_sec: NonNegativeInt32
    created_at: Timestamp


class AttemptResponse(AttemptCreate):
    user_id: UUID


class AttemptSummaryResponse(ApiModel):
    exercise_id: str
    attempt_count: int
    best_score: int
