from abc import abstractmethod
from uuid import UUID

from standboard.clubs.writes import MemberWrite
from standboard.schemas import ApiModel


class OperationIdentity(ApiModel):
    id: UUID


class BaseOperation(OperationIdentity):
    @abstractmethod
    async def apply(self, write: MemberWrite) -> None:
        """Apply the operation, or raise an `ApiError` to reject it.

        There is no savepoint: anything written before the error is committed. Validate first,
        and before raising write only what records the rejection.
        """
