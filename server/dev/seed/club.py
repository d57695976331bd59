from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.records import add_membership
from dev.seed.bookings import seed_bookings
from dev.seed.check_ins import seed_check_in
from dev.seed.context import SeedContext, derive_id
from dev.seed.invites import ensure_active_invite, seed_join_request
from dev.seed.logs import seed_logs
from dev.seed.notifications import add_past_notifications
from dev.seed.people import CASEY, MEMBERS, PEOPLE, SAM, DemoPerson
from dev.seed.photos import seed_photos
from dev.seed.stands import BOUNDARY_RING, STANDS, TIMEZONE
from standboard.clubs.boundaries import save_boundary
from standboard.clubs.models import Club, Membership
from standboard.clubs.writes import ClubWrite, begin_club_write
from standboard.stands.models import Stand
from standboard.users.models import User
from standboard.users.service import get_or_create_user

# The id of the club in the dev database. Copies for tests have random ids.
DEMO_CLUB_ID = UUID("c4ee61ea-5e00-4000-8000-000000000001")
CLUB_AGE = timedelta(days=760)


async def create_users(
    session: AsyncSession, email_suffix: str, now: datetime
) -> dict[DemoPerson, User]:
    users = {}
    for person in PEOPLE:
        user = await get_or_create_user(session, person.build_email(email_suffix), now)
        user.display_name = user.display_name or person.display_name
        users[person] = user
    return users


def add_stands(write: ClubWrite) -> None:
    write.session.add_all(
        Stand(
            id=derive_id(write.club.id, stand.name),
            club_id=write.club.id,
            name=stand.name,
            type=stand.type,
            lat=stand.lat,
            lng=stand.lng,
            notes=stand.notes,
            preferred_wind_sectors=list(stand.preferred_wind_sectors),
            updated_at=write.now,
            version=write.version,
        )
        for stand in STANDS
    )


async def load_seed_context(write: ClubWrite, email_suffix: str = "") -> SeedContext:
    club_id = write.club.id
    members = await write.session.scalars(
        select(User)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.club_id == club_id, Membership.removed_at.is_(None))
    )
    stand_ids = await write.session.scalars(
        select(Stand.id).where(Stand.club_id == club_id, ~Stand.archived)
    )
    person_by_email = {person.build_email(email_suffix): person for person in MEMBERS}
    stand_by_id = {derive_id(club_id, stand.name): stand for stand in STANDS}
    return SeedContext(
        write,
        {person_by_email[user.email]: user.id for user in members if user.email in person_by_email},
        {stand_by_id[stand_id]: stand_id for stand_id in stand_ids if stand_id in stand_by_id},
    )


async def seed_activity(seed: SeedContext, media_url: str) -> None:
    """Add the bookings, check-in, logs and invite that are missing around `seed.write.now`."""
    await seed_bookings(seed)
    await seed_check_in(seed)
    await seed_photos(seed, await seed_logs(seed), media_url)
    await ensure_active_invite(seed.write)


async def create_demo_club(
    session: AsyncSession, club_id: UUID, now: datetime, media_url: str, email_suffix: str = ""
) -> dict[DemoPerson, User]:
    """Create the club with all its records, and return its users."""
    created_at = now - CLUB_AGE
    users = await create_users(session, email_suffix, created_at)
    club = Club(
        id=club_id,
        name="Creek Lease",
        owner_id=users[SAM].id,
        timezone=TIMEZONE,
        created_at=created_at,
    )
    session.add(club)
    await session.flush()

    initial_write = ClubWrite(session, club, created_at)
    for person, user in users.items():
        if person.role is not None:
            add_membership(initial_write, user.id, person.role)
    add_stands(initial_write)
    await save_boundary(initial_write, BOUNDARY_RING)

    write = await begin_club_write(session, club_id, now)
    seed = await load_seed_context(write, email_suffix)
    await seed_activity(seed, media_url)
    add_past_notifications(seed)
    await seed_join_request(write, users[CASEY].id)
    return users


async def ensure_demo_club(session: AsyncSession, now: datetime, media_url: str) -> None:
    """Create the club `DEMO_CLUB_ID`, or bring its activity up to `now`."""
    club = await session.get(Club, DEMO_CLUB_ID)
    if club is None:
        await create_demo_club(session, DEMO_CLUB_ID, now, media_url)
    elif club.deleted_at is None:
        write = await begin_club_write(session, club.id, now)
        await seed_activity(await load_seed_context(write), media_url)
