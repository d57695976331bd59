from datetime import datetime
from itertools import chain, repeat
from random import Random
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.datasets.hunts import HuntScheduler, build_booking_row, build_check_in_row, build_log_row
from dev.datasets.photos import build_photo_row, store_photo_files
from dev.datasets.roster import generate_users
from dev.datasets.sizes import DatasetSize
from dev.datasets.stands import generate_stands
from dev.records import add_membership, sign_in_user
from dev.seed.club import CLUB_AGE
from dev.seed.context import Row
from dev.seed.stands import BOUNDARY_RING, TIMEZONE
from standboard.auth.schemas import TokenResponse
from standboard.bookings.models import Booking
from standboard.check_ins.models import CheckIn
from standboard.clubs.boundaries import save_boundary
from standboard.clubs.models import Club, Role
from standboard.clubs.slots import get_local_date
from standboard.clubs.writes import ClubWrite
from standboard.database import Base
from standboard.logs.models import HuntLog
from standboard.photos.models import Photo
from standboard.schemas import ApiModel

CLUB_NAME = "Creek Lease"
LEADING_ROLES: tuple[Role, ...] = ("owner", "admin")
LOGS_PER_PHOTO = 20


class Dataset(ApiModel):
    club_id: UUID
    owner: TokenResponse
    admin: TokenResponse
    members: list[TokenResponse]
    stand_ids: list[UUID]

    @property
    def roster(self) -> list[TokenResponse]:
        return [self.owner, self.admin, *self.members]


async def insert_hunts(
    write: ClubWrite, scheduler: HuntScheduler, log_count: int, media_url: str
) -> None:
    """Insert `log_count` past hunts, each with a booking and a check-in, and upcoming bookings."""
    today = get_local_date(write.now, TIMEZONE)
    past_hunts = list(scheduler.generate_past_hunts(today, log_count))
    hunts = [*past_hunts, *scheduler.generate_upcoming_hunts(today)]
    log_rows = [build_log_row(scheduler.random, hunt) for hunt in past_hunts]
    photo_rows = [build_photo_row(row) for row in log_rows[::-LOGS_PER_PHOTO]]
    rows_by_model: dict[type[Base], list[Row]] = {
        Booking: [build_booking_row(hunt) for hunt in hunts],
        CheckIn: [build_check_in_row(hunt) for hunt in past_hunts],
        HuntLog: log_rows,
        Photo: photo_rows,
    }
    for model, rows in rows_by_model.items():
        if rows:
            await write.session.execute(insert(model).execution_options(render_nulls=True), rows)
    await store_photo_files(media_url, write.club.id, [row["file_id"] for row in photo_rows])


async def create_dataset(
    session: AsyncSession, random: Random, size: DatasetSize, now: datetime, media_url: str
) -> Dataset:
    """Create an unlocked club whose history ends the day before `now`, and sign its members in."""
    created_at = now - CLUB_AGE
    users = generate_users(random, size.member_count, created_at)
    session.add_all(users)
    await session.flush()
    club = Club(
        name=CLUB_NAME,
        owner_id=users[0].id,
        timezone=TIMEZONE,
        created_at=created_at,
        unlocked_at=created_at,
    )
    session.add(club)
    await session.flush()

    initial_write = ClubWrite(session, club, created_at)
    for user, role in zip(users, chain[Role](LEADING_ROLES, repeat("member")), strict=False):
        add_membership(initial_write, user.id, role)
    stands = generate_stands(random, initial_write, size.stand_count)
    session.add_all(stands)
    await save_boundary(initial_write, BOUNDARY_RING)

    stand_ids = [stand.id for stand in stands]
    scheduler = HuntScheduler(random, club, [user.id for user in users], stand_ids)
    await insert_hunts(ClubWrite(session, club, now), scheduler, size.log_count, media_url)
    owner, admin, *members = (sign_in_user(session, user, now) for user in users)
    return Dataset(club_id=club.id, owner=owner, admin=admin, members=members, stand_ids=stand_ids)
