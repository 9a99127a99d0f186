from typing import Annotated

from pydantic import Field

from tierce.schemas import ApiModel, NonNegativeInt32

MAX_FRAME_COUNT = 50

CodeIdentifier = Annotated[str, Field(pattern=r"^[A-Za-z0-9_$.<>]{1,80}$")]


class StackFrame(ApiModel):
    function_name: CodeIdentifier
    line: NonNegativeInt32
    column: NonNegativeInt32


class CrashReport(ApiModel):
    """No field accepts free text."""

    app_version: Annotated[str, Field(pattern=r"^[A-Za-z0-9.+-]{1,32}$")]
    platform: Annotated[str, Field(pattern=r"^[a-z]{1,16}$")]
    error_type: CodeIdentifier
    frames: Annotated[list[StackFrame], Field(max_length=MAX_FRAME_COUNT)]
