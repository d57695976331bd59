from typing import Annotated
from uuid import UUID

from pydantic import Field

from standboard.schemas import ApiModel, SingleLineText


class UserResponse(ApiModel):
    id: UUID
    email: str | None
    display_name: str | None


class UserUpdateRequest(ApiModel):
    display_name: Annotated[SingleLineText, Field(min_length=1, max_length=40)]
