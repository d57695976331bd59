"""Reads the rows of a club that changed after a cursor."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.bookings.models import Booking
from standboard.bookings.schemas import BookingResponse
from standboard.check_ins.changes import read_check_ins
from standboard.check_ins.models import CheckIn
from standboard.clubs.access import ClubAccess
from standboard.clubs.models import Boundary, Membership
from standboard.clubs.schemas import BoundaryResponse, ClubResponse, MemberResponse
from standboard.clubs.slots import get_local_date
from standboard.logs.changes import read_log_page
from standboard.logs.models import HuntLog
from standboard.stands.models import Stand
from standboard.stands.schemas import StandResponse
from standboard.sync.schemas import ChangesResponse
from standboard.sync.versions import read_club_with_versions
from standboard.users.models import User

INITIAL_HISTORY = timedelta(days=7)

# Built once, because every device of a club executes it after each booking.
BOOKINGS_QUERY = select(Booking).where(
    Booking.club_id == bindparam("club_id"),
    Booking.version > bindparam("since"),
    Booking.date >= bindparam("min_date"),
)


async def read_changes(
    session: AsyncSession, access: ClubAccess, since: int, logs_since: int, now: datetime
) -> ChangesResponse:
    """Read the changes after `since`. `access` must come from the same snapshot as `session`."""
    changes = ChangesResponse(
        epoch=access.epoch,
        role=access.role,
        server_time=now,
        cursor=access.change_version,
        logs_cursor=access.change_version,
    )
    if min(since, logs_since) >= access.change_version:
        return changes

    club, versions = await read_club_with_versions(session, access.club_id)
    min_date = get_local_date(now, club.timezone) - INITIAL_HISTORY if since == 0 else date.min
    if club.version > since:
        changes.club = ClubResponse.model_validate(club)
    if versions[Boundary] > since:
        changes.boundary = BoundaryResponse.model_validate(await session.get_one(Boundary, club.id))
    if versions[Membership] > since:
        changes.members = await read_members(session, club.id, since)
    if versions[Stand] > since:
        changes.stands = await read_stands(session, club.id, since)
    if versions[Booking] > since:
        changes.bookings = await read_bookings(session, club.id, since, min_date)
    if versions[CheckIn] > since:
        changes.check_ins = await read_check_ins(session, access, since, min_date)
    if versions[HuntLog] > logs_since:
        page = await read_log_page(session, access, logs_since)
        changes.logs = page.logs
        changes.logs_cursor = page.cursor
        changes.has_more = page.cursor < access.change_version
    return changes


async def read_members(session: AsyncSession, club_id: UUID, since: int) -> list[MemberResponse]:
    rows = await session.execute(
        select(
            Membership.id,
            Membership.user_id,
            Membership.role,
            Membership.joined_at,
            Membership.removed_at,
            case((Membership.removed_at.is_(None), User.display_name)).label("display_name"),
        )
        .join(User)
        .where(Membership.club_id == club_id, Membership.version > since)
    )
    return [MemberResponse.model_validate(row) for row in rows]


async def read_stands(session: AsyncSession, club_id: UUID, since: int) -> list[StandResponse]:
    stands = await session.scalars(
        select(Stand).where(Stand.club_id == club_id, Stand.version > since)
    )
    return [StandResponse.model_validate(stand) for stand in stands]


async def read_bookings(
    session: AsyncSession, club_id: UUID, since: int, min_date: date
) -> list[BookingResponse]:
    parameters = {"club_id": club_id, "since": since, "min_date": min_date}
    bookings = await session.scalars(BOOKINGS_QUERY, parameters)
    return [BookingResponse.model_validate(booking) for booking in bookings]
