from typing import Literal

from standboard.clubs.writes import MemberWrite
from standboard.photos.schemas import PhotoDeletePayload
from standboard.photos.service import delete_photo
from standboard.sync.base_operation import BaseOperation


class PhotoDeleteOperation(BaseOperation):
    type: Literal["photo.delete"]
    payload: PhotoDeletePayload

    async def apply(self, write: MemberWrite) -> None:
        await delete_photo(write, self.payload.id)
