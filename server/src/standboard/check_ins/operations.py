from typing import Literal

from standboard.check_ins.resolution import end_check_in, extend_check_in
from standboard.check_ins.schemas import (
    CheckInEndPayload,
    CheckInExtendPayload,
    CheckInStartPayload,
)
from standboard.check_ins.service import start_check_in
from standboard.clubs.writes import MemberWrite
from standboard.sync.base_operation import BaseOperation


class CheckInStartOperation(BaseOperation):
    type: Literal["checkIn.start"]
    payload: CheckInStartPayload

    async def apply(self, write: MemberWrite) -> None:
        await start_check_in(write, self.payload)


class CheckInEndOperation(BaseOperation):
    type: Literal["checkIn.end"]
    payload: CheckInEndPayload

    async def apply(self, write: MemberWrite) -> None:
        await end_check_in(write, self.payload)


class CheckInExtendOperation(BaseOperation):
    type: Literal["checkIn.extend"]
    payload: CheckInExtendPayload

    async def apply(self, write: MemberWrite) -> None:
        await extend_check_in(write, self.payload)


CheckInOperation = CheckInStartOperation | CheckInEndOperation | CheckInExtendOperation
