"""Selects the records of each export."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.bookings.models import Booking
from standboard.check_ins.models import CheckIn
from standboard.clubs.models import Club, Membership
from standboard.exports.records import ClubRecords, RecordLoader
from standboard.logs.models import HuntLog
from standboard.photos.deletion import build_user_photo_condition


def get_season_start(club: Club, season: int) -> date:
    return date.fromisoformat(f"{season}-{club.season_start}")


def get_season(club: Club, local_date: date) -> int:
    """Return the year in which the season that contains `local_date` starts."""
    has_started = local_date >= get_season_start(club, local_date.year)
    return local_date.year if has_started else local_date.year - 1


async def read_map_records(session: AsyncSession, club: Club) -> ClubRecords:
    loader = RecordLoader(session, [club])
    await loader.load_boundaries()
    await loader.load_stands()
    return loader.records_by_club[club.id]


async def read_season_records(session: AsyncSession, club: Club, season: int) -> ClubRecords:
    loader = RecordLoader(session, [club])
    await loader.load_logs(
        HuntLog.date >= get_season_start(club, season),
        HuntLog.date < get_season_start(club, season + 1),
    )
    await loader.load_members()
    await loader.load_stands()
    return loader.records_by_club[club.id]


async def read_club_records(session: AsyncSession, club: Club) -> ClubRecords:
    loader = RecordLoader(session, [club])
    await loader.load_photos()
    await loader.load_logs()
    await loader.load_bookings()
    await loader.load_check_ins()
    await loader.load_members()
    await loader.load_boundaries()
    await loader.load_stands()
    return loader.records_by_club[club.id]


async def read_user_records(session: AsyncSession, user_id: UUID) -> list[ClubRecords]:
    """Read the user's own rows. A club that the user left is excluded, like any non-member's."""
    clubs = await session.scalars(
        select(Club)
        .join(Membership)
        .where(Membership.user_id == user_id, Membership.removed_at.is_(None))
        .where(Club.deleted_at.is_(None))
        .order_by(Club.name, Club.id)
    )
    loader = RecordLoader(session, clubs.all())
    await loader.load_photos(build_user_photo_condition(user_id))
    await loader.load_logs(HuntLog.user_id == user_id)
    await loader.load_bookings(Booking.user_id == user_id)
    await loader.load_check_ins(CheckIn.user_id == user_id)
    await loader.load_members(Membership.user_id == user_id)
    await loader.load_stands()
    return list(loader.records_by_club.values())
