from uuid import UUID

from pydantic import Field

from tierce.schemas import ApiModel


class StoredFileResponse(ApiModel):
    id: UUID = Field(serialization_alias="fileRef")
    name: str
    media_type: str
    size_bytes: int
