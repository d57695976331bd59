from typing import Literal

from standboard.clubs.writes import MemberWrite
from standboard.stands.schemas import StandSavePayload
from standboard.stands.service import save_stand
from standboard.sync.base_operation import BaseOperation


class StandSaveOperation(BaseOperation):
    type: Literal["stand.save"]
    payload: StandSavePayload

    async def apply(self, write: MemberWrite) -> None:
        await save_stand(write, self.payload)
