from typing import Literal
from uuid import UUID

from standboard.schemas import ApiModel

# The owner role changes only through a transfer.
AssignableRole = Literal["admin", "member"]


class MemberUpdateRequest(ApiModel):
    role: AssignableRole


class OwnershipTransferRequest(ApiModel):
    user_id: UUID
