from uuid import UUID

from standboard.schemas import ApiModel


class PhotoResponse(ApiModel):
    id: UUID
    width: int
    height: int


class PhotoDeletePayload(ApiModel):
    id: UUID
