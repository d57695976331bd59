from uuid import UUID

from sqlalchemy import ScalarSelect, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped

from standboard.clubs.models import Club, Membership, Role
from standboard.clubs.writes import MemberWrite
from standboard.errors import NotFoundError
from standboard.logs.models import HuntLog
from standboard.logs.service import require_editable_log
from standboard.photos.deletion import add_tombstones, delete_photos
from standboard.photos.models import Photo


class PhotoNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("photoId matches no photo of this user's clubs")


def build_role_subquery(club_id: Mapped[UUID], user_id: UUID) -> ScalarSelect[Role]:
    """Select the user's role in the outer row's club, which is null for a non-member."""
    return (
        select(Membership.role)
        .join(Club)
        .where(
            Membership.club_id == club_id,
            Membership.user_id == user_id,
            Membership.removed_at.is_(None),
            Club.deleted_at.is_(None),
        )
        .scalar_subquery()
    )


async def get_readable_photo(session: AsyncSession, photo_id: UUID, user_id: UUID) -> Photo:
    is_member = build_role_subquery(Photo.club_id, user_id).is_not(None)
    photo = await session.scalar(select(Photo).where(Photo.id == photo_id, is_member))
    if photo is None:
        raise PhotoNotFoundError
    return photo


async def delete_photo(write: MemberWrite, photo_id: UUID) -> None:
    photo = await write.session.get(Photo, photo_id)
    if photo is None:
        # The upload may be in progress, or may be retried later.
        await add_tombstones(write, [photo_id])
        return
    if photo.club_id != write.club.id:
        raise PhotoNotFoundError
    require_editable_log(write, await write.session.get(HuntLog, photo.log_id))
    await delete_photos(write, Photo.id == photo_id)
