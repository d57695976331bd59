"""Stores an upload. No lock or database connection is held during image work or file writes."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.writes import ClubWrite, begin_club_write, require_self_or_admin
from standboard.context import AppContext
from standboard.errors import ConflictError, InvalidInputError
from standboard.logs.models import HuntLog
from standboard.logs.service import LogDeletedError, LogNotFoundError
from standboard.photos.images import ProcessedImage, process_image
from standboard.photos.models import Photo, PhotoTombstone, UnreferencedFile
from standboard.photos.service import PhotoNotFoundError, build_role_subquery
from standboard.photos.storage import write_photo_files

MAX_PHOTO_COUNT = 10
UNFINISHED_UPLOAD_RETENTION = timedelta(hours=1)

# Decoding one image can take hundreds of megabytes, so the worker count bounds memory use.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


@dataclass(frozen=True)
class PhotoUpload:
    photo_id: UUID
    log_id: UUID
    user_id: UUID
    file: BinaryIO


async def authorize_upload(session: AsyncSession, upload: PhotoUpload) -> HuntLog:
    role = build_role_subquery(HuntLog.club_id, upload.user_id).label("role")
    row = (await session.execute(select(HuntLog, role).where(HuntLog.id == upload.log_id))).first()
    if row is None or row.role is None:
        raise LogNotFoundError
    log: HuntLog = row.HuntLog
    require_self_or_admin(upload.user_id, row.role, record_user_id=log.user_id)
    if log.deleted:
        raise LogDeletedError(log.id)
    return log


async def find_uploaded_photo(session: AsyncSession, log: HuntLog, photo_id: UUID) -> Photo | None:
    photo = await session.get(Photo, photo_id)
    if photo is None or photo.log_id == log.id:
        return photo
    if photo.club_id != log.club_id:
        raise PhotoNotFoundError
    raise ConflictError(f"photo id={photo_id} belongs to logId={photo.log_id}")


async def validate_new_photo(session: AsyncSession, log: HuntLog, photo_id: UUID) -> None:
    if await session.get(PhotoTombstone, {"club_id": log.club_id, "photo_id": photo_id}):
        raise ConflictError(f"photo id={photo_id} is deleted", code="photo_deleted")
    photo_count = (await session.scalars(select(func.count()).where(Photo.log_id == log.id))).one()
    if photo_count >= MAX_PHOTO_COUNT:
        raise InvalidInputError(
            f"the log has max_photo_count={MAX_PHOTO_COUNT} photos", code="photo_limit_reached"
        )


async def write_unreferenced_files(
    context: AppContext, club_id: UUID, image: ProcessedImage
) -> UUID:
    """Schedule the files for deletion before writing them, so that a failure leaves no orphan."""
    file_id = uuid4()
    delete_after = context.adapters.clock.get_current_time() + UNFINISHED_UPLOAD_RETENTION
    async with context.session_factory.begin() as session:
        session.add(UnreferencedFile(file_id=file_id, club_id=club_id, delete_after=delete_after))
    await write_photo_files(context.settings.media_url, club_id, file_id, image.content_by_size)
    return file_id


async def insert_photo(
    write: ClubWrite, upload: PhotoUpload, image: ProcessedImage, file_id: UUID
) -> Photo:
    """Repeat every check under the club lock, where a concurrent delete or upload is visible."""
    log = await authorize_upload(write.session, upload)
    if photo := await find_uploaded_photo(write.session, log, upload.photo_id):
        return photo
    await validate_new_photo(write.session, log, upload.photo_id)

    photo = Photo(
        id=upload.photo_id,
        club_id=log.club_id,
        log_id=log.id,
        uploader_id=upload.user_id,
        file_id=file_id,
        width=image.width,
        height=image.height,
        created_at=write.now,
    )
    write.session.add(photo)
    log.version = write.version
    await write.session.execute(delete(UnreferencedFile).where(UnreferencedFile.file_id == file_id))
    return photo


async def store_upload(context: AppContext, upload: PhotoUpload) -> Photo:
    """Add the photo to its log. A repeated upload returns the stored photo."""
    async with context.session_factory() as session:
        log = await authorize_upload(session, upload)
        if photo := await find_uploaded_photo(session, log, upload.photo_id):
            return photo
        await validate_new_photo(session, log, upload.photo_id)

    image = await asyncio.get_running_loop().run_in_executor(
        IMAGE_EXECUTOR, lambda: process_image(upload.file.read())
    )
    file_id = await write_unreferenced_files(context, log.club_id, image)

    async with context.session_factory.begin() as session:
        now = context.adapters.clock.get_current_time()
        write = await begin_club_write(session, log.club_id, now)
        return await insert_photo(write, upload, image, file_id)
