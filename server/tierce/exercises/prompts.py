"""Typed prompts and answer keys. The phone turns a prompt and a seed into one variant."""

from typing import Literal

from pydantic import Field

from tierce.schemas import ApiModel


class PartWritingPrompt(ApiModel):
    kind: Literal["partWriting"]
    prompt_type: Literal["figuredBass", "unfiguredBass", "soprano", "numerals"]
    key: str = Field(description="Home key: `Eb` is major, `f#` is minor.")
    metre: str = Field(pattern=r"^\d+/\d+$")
    progression: str = Field(description="One numeral per slot, such as `I vi=G:ii V7 I`.")
    given_voice: list[str] = Field(description="One pitch per slot; empty for `numerals`.")
    transpositions: list[str] = Field(
        min_length=1, description="Interval from the home key to each variant: `P1`, `P-4`."
    )
    vocabulary: list[str] = Field(description="Allowed numerals of an open exercise.")


ExercisePrompt = PartWritingPrompt
