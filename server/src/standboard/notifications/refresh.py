"""Silent pushes that make devices pull. They derive from booking versions, so writes do no work."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.bookings.models import Booking
from standboard.clubs.models import Club, Membership
from standboard.notifications.models import DeviceToken, RefreshCursor
from standboard.notifications.push import Push
from standboard.notifications.schemas import RefreshPushData

# iOS delivers only a few silent pushes per hour.
MIN_REFRESH_INTERVAL = timedelta(minutes=20)


async def advance_refresh_cursors(session: AsyncSession, now: datetime) -> list[UUID]:
    """Advance the cursor of each club that is due for a refresh, and return those clubs' ids."""
    is_interval_over = RefreshCursor.sent_at <= now - MIN_REFRESH_INTERVAL
    announced_version = func.coalesce(RefreshCursor.version, 0)
    due_clubs = (
        select(Club.id, Club.change_version, literal(now))
        .outerjoin(RefreshCursor)
        .where(
            Club.deleted_at.is_(None),
            RefreshCursor.sent_at.is_(None) | is_interval_over,
            Club.change_version > announced_version,
            exists().where(
                Booking.club_id == Club.id,
                Booking.version > announced_version,
                Booking.status != "rejected",
            ),
        )
        .order_by(Club.id)
    )
    statement = insert(RefreshCursor).from_select(["club_id", "version", "sent_at"], due_clubs)
    club_ids = await session.scalars(
        statement.on_conflict_do_update(
            index_elements=[RefreshCursor.club_id],
            set_={"version": statement.excluded.version, "sent_at": now},
            # Evaluated under the row lock, so only one of several workers gets each club.
            where=is_interval_over,
        ).returning(RefreshCursor.club_id)
    )
    return list(club_ids)


async def claim_refresh_pushes(session: AsyncSession, now: datetime) -> list[Push]:
    club_ids = await advance_refresh_cursors(session, now)
    rows = await session.execute(
        select(DeviceToken.token, DeviceToken.platform, Membership.club_id)
        .join(Membership, Membership.user_id == DeviceToken.user_id)
        .where(Membership.club_id.in_(club_ids), Membership.removed_at.is_(None))
    )
    return [
        Push(
            token, platform, RefreshPushData(club_id=club_id).model_dump(mode="json", by_alias=True)
        )
        for token, platform, club_id in rows
    ]
