from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, Response, UploadFile

from standboard.auth.dependencies import CurrentUserId
from standboard.body_limit import BYTES_PER_MEGABYTE
from standboard.dependencies import Context, Session
from standboard.errors import PayloadTooLargeError
from standboard.photos.schemas import PhotoResponse
from standboard.photos.service import PhotoNotFoundError, get_readable_photo
from standboard.photos.storage import PhotoSize, read_photo_file
from standboard.photos.uploads import PhotoUpload, store_upload

router = APIRouter(prefix="/photos", tags=["photos"])

MAX_PHOTO_MEGABYTES = 12


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post("")
async def upload_photo(
    photo_id: Annotated[UUID, Form(alias="id")],
    log_id: Annotated[UUID, Form(alias="logId")],
    file: UploadFile,
    user_id: CurrentUserId,
    session: Session,
    context: Context,
) -> PhotoResponse:
    if file.size and file.size > MAX_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE:
        raise PayloadTooLargeError(
            f"file size={file.size} bytes exceeds max_size={MAX_PHOTO_MEGABYTES} MB",
            code="photo_too_large",
        )
    # Release the connection: `store_upload` runs its own short transactions.
    await session.commit()
    photo = await store_upload(context, PhotoUpload(photo_id, log_id, user_id, file.file))
    return PhotoResponse.model_validate(photo)


@router.get("/{photoId}", response_class=JpegResponse)
async def get_photo(
    photo_id: Annotated[UUID, Path(alias="photoId")],
    user_id: CurrentUserId,
    session: Session,
    context: Context,
    size: PhotoSize = "full",
) -> JpegResponse:
    photo = await get_readable_photo(session, photo_id, user_id)
    # Release the connection before the call to the photo store.
    await session.commit()
    content = await read_photo_file(context.settings.media_url, photo.club_id, photo.file_id, size)
    if content is None:
        raise PhotoNotFoundError
    # An HTTP cache would keep serving the photo after the membership ends.
    return JpegResponse(content, headers={"Cache-Control": "private, no-store"})
