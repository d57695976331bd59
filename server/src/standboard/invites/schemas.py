from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from standboard.invites.models import JoinRequestStatus
from standboard.schemas import ApiModel


class InviteResponse(ApiModel):
    id: UUID
    token: str
    url: str
    expires_at: datetime


class InvitePreviewResponse(ApiModel):
    club_name: str


class InviteStatusResponse(InvitePreviewResponse, json_schema_serialization_defaults_required=True):
    status: Literal["available", "already_requested", "already_member"]
    club_id: UUID | None = Field(default=None, description="Set for `already_member`")
    join_request_id: UUID | None = Field(default=None, description="Set for `already_requested`")


class JoinRequestResponse(ApiModel):
    id: UUID
    club_id: UUID
    club_name: str
    user_id: UUID
    display_name: str | None
    status: JoinRequestStatus
    created_at: datetime
    decided_at: datetime | None
