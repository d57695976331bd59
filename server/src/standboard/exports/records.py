"""Reads the rows of an export. Each table takes one query, however many clubs are exported."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncScalarResult, AsyncSession

from standboard.bookings.models import Booking
from standboard.check_ins.models import CheckIn
from standboard.clubs.models import Boundary, Club, Membership
from standboard.logs.models import HuntLog
from standboard.photos.models import Photo
from standboard.schemas import Coordinates
from standboard.stands.models import Stand
from standboard.users.models import User

FORMER_MEMBER_NAME = "Former member"
BATCH_SIZE = 500

Condition = ColumnElement[bool]
Model = TypeVar("Model")


@dataclass
class ClubRecords:
    club: Club
    ring: list[Coordinates] = field(default_factory=list)
    stands: dict[UUID, Stand] = field(default_factory=dict)
    memberships: list[Membership] = field(default_factory=list)
    member_names: dict[UUID | None, str] = field(default_factory=dict)
    logs: list[HuntLog] = field(default_factory=list)
    bookings: list[Booking] = field(default_factory=list)
    check_ins: list[CheckIn] = field(default_factory=list)
    # Each photo with the date of its log.
    photos: list[tuple[Photo, date]] = field(default_factory=list)

    def get_member_name(self, user_id: UUID | None) -> str:
        return self.member_names.get(user_id, FORMER_MEMBER_NAME)


Encoder = Callable[[ClubRecords], bytes]


class RecordLoader:
    def __init__(self, session: AsyncSession, clubs: Sequence[Club]) -> None:
        self._session = session
        self.records_by_club = {club.id: ClubRecords(club) for club in clubs}

    async def load_logs(self, *conditions: Condition) -> None:
        logs = await self._stream_rows(
            select(HuntLog)
            .where(HuntLog.club_id.in_(self.records_by_club), ~HuntLog.deleted, *conditions)
            .order_by(HuntLog.date, HuntLog.start_time, HuntLog.id)
        )
        async for log in logs:
            self.records_by_club[log.club_id].logs.append(log)

    async def load_photos(self, *conditions: Condition) -> None:
        rows = await self._session.execute(
            select(Photo, HuntLog.date)
            .join(HuntLog, HuntLog.id == Photo.log_id)
            .where(Photo.club_id.in_(self.records_by_club), *conditions)
            .order_by(HuntLog.date, Photo.created_at, Photo.id)
        )
        for photo, log_date in rows:
            self.records_by_club[photo.club_id].photos.append((photo, log_date))

    async def load_bookings(self, *conditions: Condition) -> None:
        bookings = await self._stream_rows(
            select(Booking)
            .where(Booking.club_id.in_(self.records_by_club), *conditions)
            .order_by(Booking.date, Booking.slot, Booking.created_at, Booking.id)
        )
        async for booking in bookings:
            self.records_by_club[booking.club_id].bookings.append(booking)

    async def load_check_ins(self, *conditions: Condition) -> None:
        check_ins = await self._stream_rows(
            select(CheckIn)
            .where(CheckIn.club_id.in_(self.records_by_club), *conditions)
            .order_by(CheckIn.started_at, CheckIn.id)
        )
        async for check_in in check_ins:
            self.records_by_club[check_in.club_id].check_ins.append(check_in)

    async def load_members(self, *conditions: Condition) -> None:
        rows = await self._session.execute(
            select(Membership, User.display_name)
            .join(User)
            .where(Membership.club_id.in_(self.records_by_club), *conditions)
            .where(Membership.removed_at.is_(None))
            .order_by(func.lower(User.display_name), Membership.id)
        )
        for membership, display_name in rows:
            records = self.records_by_club[membership.club_id]
            records.memberships.append(membership)
            records.member_names[membership.user_id] = display_name or ""

    async def load_stands(self) -> None:
        """Call this last: stands are never deleted, so every row read earlier finds its stand."""
        stands = await self._session.scalars(
            select(Stand)
            .where(Stand.club_id.in_(self.records_by_club))
            .order_by(func.lower(Stand.name), Stand.id)
        )
        for stand in stands:
            self.records_by_club[stand.club_id].stands[stand.id] = stand

    async def load_boundaries(self) -> None:
        boundaries = await self._session.scalars(
            select(Boundary).where(Boundary.club_id.in_(self.records_by_club))
        )
        for boundary in boundaries:
            ring = [Coordinates.model_validate(vertex) for vertex in boundary.ring]
            self.records_by_club[boundary.club_id].ring = ring

    async def _stream_rows(self, query: Select[Model]) -> AsyncScalarResult[Model]:
        """Fetch in batches, because decoding a whole history would block the event loop."""
        return await self._session.stream_scalars(query.execution_options(yield_per=BATCH_SIZE))
