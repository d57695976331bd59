"""Deletes photo rows under the club lock. `delete_unreferenced_files` later removes their files."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from standboard.clubs.writes import ClubWrite
from standboard.logs.models import HuntLog
from standboard.photos.models import Photo, PhotoTombstone, UnreferencedFile


def build_user_photo_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match the photos that the user uploaded and those on the user's logs."""
    log_ids = select(HuntLog.id).where(HuntLog.user_id == user_id).correlate(None)
    return (Photo.uploader_id == user_id) | Photo.log_id.in_(log_ids)


async def add_tombstones(write: ClubWrite, photo_ids: Sequence[UUID]) -> None:
    await write.session.execute(
        insert(PhotoTombstone).on_conflict_do_nothing(),
        [{"club_id": write.club.id, "photo_id": photo_id} for photo_id in photo_ids],
    )


async def delete_photos(write: ClubWrite, condition: ColumnElement[bool]) -> None:
    """Delete the club's photos that match `condition`, and restamp their logs."""
    result = await write.session.execute(
        delete(Photo)
        .where(Photo.club_id == write.club.id, condition)
        .returning(Photo.id, Photo.log_id, Photo.file_id)
    )
    photos = result.all()
    if not photos:
        return
    await add_tombstones(write, [photo.id for photo in photos])
    write.session.add_all(
        UnreferencedFile(file_id=photo.file_id, club_id=write.club.id, delete_after=write.now)
        for photo in photos
    )
    await write.session.execute(
        update(HuntLog)
        .where(HuntLog.id.in_({photo.log_id for photo in photos}))
        .values(version=write.version)
    )


async def delete_user_photos(write: ClubWrite, user_id: UUID) -> None:
    """Delete the user's photos in one club. Call this before the logs lose their `user_id`."""
    await delete_photos(write, build_user_photo_condition(user_id))
