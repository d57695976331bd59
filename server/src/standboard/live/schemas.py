from uuid import UUID

from standboard.schemas import ApiModel


class SubscribeMessage(ApiModel):
    token: str
    club_id: UUID


class VersionMessage(ApiModel):
    club_id: UUID
    version: int
