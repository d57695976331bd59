"""Removes the rows of a deleted account and anonymizes its logs."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.check_ins.models import CheckIn
from standboard.clubs.models import Club, Membership
from standboard.clubs.writes import ClubWrite
from standboard.logs.models import HuntLog
from standboard.photos.deletion import delete_user_photos
from standboard.users.deletion import lock_member_clubs
from standboard.users.models import User

# A deleted club refers to its owner and its logs' authors until `purge_deleted_clubs` has run.
HAS_UNPURGED_CLUB = exists().where(
    Membership.user_id == User.id, Club.id == Membership.club_id, Club.deleted_at.is_not(None)
)
IS_PURGEABLE = User.deletion_requested_at.is_not(None) & ~HAS_UNPURGED_CLUB


async def anonymize_logs(write: ClubWrite, user_id: UUID) -> None:
    rows = await write.session.execute(
        select(HuntLog.id, HuntLog.sightings).where(
            HuntLog.club_id == write.club.id, HuntLog.user_id == user_id
        )
    )
    changes = [
        {
            "id": log_id,
            "user_id": None,
            "notes": None,
            "sightings": [sighting | {"note": None} for sighting in sightings],
            "version": write.version,
        }
        for log_id, sightings in rows
    ]
    if changes:
        await write.session.execute(update(HuntLog), changes)


async def remove_alert_recipient(write: ClubWrite, user_id: UUID) -> None:
    """Remove `user_id` from `alerted_user_ids`, an array that no foreign key cascades to."""
    await write.session.execute(
        update(CheckIn)
        .where(CheckIn.club_id == write.club.id, CheckIn.alerted_user_ids.any_() == user_id)
        .values(alerted_user_ids=func.array_remove(CheckIn.alerted_user_ids, user_id))
    )


async def purge_user(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Purge one account, unless another worker is purging it or already has."""
    lock_options = {"key_share": True, "skip_locked": True}
    if await session.get(User, user_id, with_for_update=lock_options) is None:
        return

    writes = await lock_member_clubs(session, Membership.user_id == user_id, now)
    # Only a request that overlapped the deletion can have created one of these clubs.
    if owned_clubs := [write.club for write in writes if write.club.owner_id == user_id]:
        for club in owned_clubs:
            club.deleted_at = now
        return

    for write in writes:
        await delete_user_photos(write, user_id)
        await anonymize_logs(write, user_id)
        await remove_alert_recipient(write, user_id)
        # The cascade leaves no versioned rows, so every device must rebuild its replica.
        write.club.epoch = uuid4()
    await session.execute(delete(User).where(User.id == user_id))
