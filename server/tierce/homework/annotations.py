"""What a teacher adds to a submitted score. Each annotation is anchored to the music."""

from typing import Annotated, Literal

from pydantic import FailFast, Field

from tierce.schemas import ApiModel, NonNegativeInt32, ShortText, StorableText

MAX_STROKE_POINT_COUNT = 1000

Voice = Literal["soprano", "alto", "tenor", "bass"]
Coordinate = Annotated[float, Field(ge=-10_000, le=10_000)]
# Measure index, fractional note column, staff index, and staff spaces below that staff's top line.
StrokePoint = tuple[NonNegativeInt32, Coordinate, NonNegativeInt32, Coordinate]


class AnchorTime(ApiModel):
    measure_index: NonNegativeInt32
    offset: Annotated[int, Field(ge=0, lt=2**53)]


class AnchorPosition(AnchorTime):
    staff_index: NonNegativeInt32
    voice_index: NonNegativeInt32


class FindingPitchClass(ApiModel):
    step: Literal["C", "D", "E", "F", "G", "A", "B"]
    alter: Annotated[int, Field(ge=-4, le=4)]


class FindingPitch(FindingPitchClass):
    octave: Annotated[int, Field(ge=-1, le=10)]


class FindingNote(ApiModel):
    position: NonNegativeInt32
    voice: Voice
    pitch: FindingPitch


class FindingViolation(ApiModel):
    """The checker's result, which each phone describes in its own language."""

    rule: ShortText
    position: NonNegativeInt32
    voices: Annotated[list[Voice], FailFast()]
    notes: Annotated[list[FindingNote], FailFast()]
    reason: ShortText | None = None
    expected_tone: FindingPitchClass | None = None


class FindingAnnotation(ApiModel):
    kind: Literal["finding"]
    violation: FindingViolation
    time: AnchorTime
    positions: Annotated[list[AnchorPosition], FailFast()]


class CircleAnnotation(ApiModel):
    kind: Literal["circle"]
    position: AnchorPosition
    note_index: NonNegativeInt32


class CommentAnnotation(ApiModel):
    kind: Literal["comment"]
    position: AnchorPosition
    text: Annotated[StorableText, Field(min_length=1, max_length=500)]


class StrokeAnnotation(ApiModel):
    kind: Literal["stroke"]
    points: Annotated[list[StrokePoint], Field(min_length=1, max_length=MAX_STROKE_POINT_COUNT)]


Annotation = Annotated[
    FindingAnnotation | CircleAnnotation | CommentAnnotation | StrokeAnnotation,
    Field(discriminator="kind"),
]
