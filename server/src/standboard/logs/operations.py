from typing import Literal

from standboard.clubs.writes import MemberWrite
from standboard.logs.schemas import HuntLogDeletePayload, HuntLogSavePayload
from standboard.logs.service import delete_log, save_log
from standboard.photos.operations import PhotoDeleteOperation
from standboard.sync.base_operation import BaseOperation


class HuntLogSaveOperation(BaseOperation):
    type: Literal["log.save"]
    payload: HuntLogSavePayload

    async def apply(self, write: MemberWrite) -> None:
        await save_log(write, self.payload)


class HuntLogDeleteOperation(BaseOperation):
    type: Literal["log.delete"]
    payload: HuntLogDeletePayload

    async def apply(self, write: MemberWrite) -> None:
        await delete_log(write, self.payload)


HuntLogOperation = HuntLogSaveOperation | HuntLogDeleteOperation | PhotoDeleteOperation
