"""Typed prompts and answer keys. The phone turns a prompt and a seed into one variant."""

from typing import Annotated, Literal

from pydantic import Field

from tierce.schemas import ApiModel

KeyName = Annotated[str, Field(description="`Eb` is major, `f#` is minor.")]
Metre = Annotated[str, Field(pattern=r"^\d+/\d+$")]
Transpositions = Annotated[
    list[str],
    Field(min_length=1, description="Interval from the home key to each variant: `P1`, `P-4`."),
]
ClefName = Literal["treble", "soprano", "alto", "tenor", "bass"]
PhraseTopic = Literal["cadence", "firstCadence", "key", "phraseEnd", "phraseFunction", "form"]
AnalysisTerm = Literal[
    "perfectAuthentic",
    "imperfectAuthentic",
    "authentic",
    "half",
    "deceptive",
    "plagal",
    "parallelPeriod",
    "contrastingPeriod",
    "repeatedPhrase",
    "sentence",
    "basicIdea",
    "repetition",
    "contrastingIdea",
    "continuation",
    "consequent",
]
Sonority = Literal[
    "minorSecond",
    "majorSecond",
    "minorThird",
    "majorThird",
    "perfectFourth",
    "tritone",
    "perfectFifth",
    "minorSixth",
    "majorSixth",
    "minorSeventh",
    "majorSeventh",
    "octave",
    "majorTriad",
    "majorTriad6",
    "majorTriad64",
    "minorTriad",
    "minorTriad6",
    "minorTriad64",
    "diminishedTriad",
    "augmentedTriad",
    "dominant7",
    "dominant65",
    "dominant43",
    "dominant42",
    "major7",
    "minor7",
    "halfDiminished7",
    "diminished7",
]


class PartWritingPrompt(ApiModel):
    kind: Literal["partWriting"]
    prompt_type: Literal["figuredBass", "unfiguredBass", "soprano", "numerals"]
    key: KeyName
    metre: Metre
    progression: str = Field(description="One numeral per slot, such as `I vi=G:ii V7 I`.")
    given_voice: list[str] = Field(description="One pitch per slot; empty for `numerals`.")
    transpositions: Transpositions
    vocabulary: list[str] = Field(description="Allowed numerals of an open exercise.")


class StaffText(ApiModel):
    clef: ClefName
    voices: list[str] = Field(min_length=1)


class NotationText(ApiModel):
    """A short score in the notation of `music/score/notationText.ts`."""

    key: KeyName
    metre: Metre
    staves: list[StaffText] = Field(min_length=1)


class BarRange(ApiModel):
    first_bar: int
    last_bar: int


class PhraseQuestion(ApiModel):
    topic: PhraseTopic
    bars: BarRange | None = Field(description="Null for a question about the whole excerpt.")
    answer: str = Field(description="By topic: an analysis term, a key name or a bar number.")


class Phrase(ApiModel):
    credit: str | None = Field(description="Composer and work; null if composed for the exercise.")
    notation: NotationText
    questions: list[PhraseQuestion] = Field(min_length=1)


class PhraseAnalysisPrompt(ApiModel):
    kind: Literal["phraseAnalysis"]
    phrase_count: int = Field(ge=1, description="The number of phrases in one variant.")
    transpositions: Transpositions
    terms_by_topic: dict[PhraseTopic, list[AnalysisTerm]] = Field(description="The choices.")
    phrases: list[Phrase] = Field(min_length=3)


class PitchRange(ApiModel):
    lowest: str
    highest: str


class ReadingLine(ApiModel):
    clef: ClefName
    range: PitchRange
    note_count: int = Field(ge=4, multiple_of=4)
    has_accidentals: bool


class NoteReadingPrompt(ApiModel):
    kind: Literal["noteReading"]
    lines: list[ReadingLine] = Field(min_length=1)


class SightSingingPrompt(ApiModel):
    kind: Literal["sightSinging"]
    keys: list[KeyName] = Field(min_length=1)
    range: PitchRange
    note_count: int = Field(ge=4, multiple_of=4)


class OpenScorePrompt(ApiModel):
    kind: Literal["openScore"]
    notation: NotationText
    transpositions: Transpositions


class EarTrainingPrompt(ApiModel):
    kind: Literal["earTraining"]
    topic: Literal["interval", "chord", "secondNote"]
    is_melodic: bool
    question_count: int = Field(ge=1)
    range: PitchRange
    sonorities: list[Sonority] = Field(min_length=2)


ExercisePrompt = Annotated[
    PartWritingPrompt
    | PhraseAnalysisPrompt
    | NoteReadingPrompt
    | SightSingingPrompt
    | OpenScorePrompt
    | EarTrainingPrompt,
    Field(discriminator="kind"),
]
