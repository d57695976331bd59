from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dev.seed.bookings import ensure_current_booking
from dev.seed.context import SeedContext, derive_id
from dev.seed.people import DALE
from standboard.check_ins.models import CheckIn
from standboard.clubs.slots import get_earliest_check_in_time, get_slot_end

TIME_ON_STAND = timedelta(minutes=35)
MAX_REMAINING_TIME = timedelta(hours=4)


def derive_check_in_id(seed: SeedContext, expected_check_out_at: datetime) -> UUID:
    return derive_id(seed.write.club.id, "check_in", expected_check_out_at.timestamp())


async def resolve_expired_check_ins(seed: SeedContext) -> None:
    """Check out of the check-ins that earlier runs seeded, which would otherwise be overdue."""
    write = seed.write
    check_ins = await write.session.scalars(
        select(CheckIn).where(
            CheckIn.club_id == write.club.id,
            CheckIn.checked_out_at.is_(None),
            CheckIn.expected_check_out_at <= write.now,
        )
    )
    for check_in in check_ins:
        if check_in.id == derive_check_in_id(seed, check_in.expected_check_out_at):
            check_in.ended_at = check_in.checked_out_at = check_in.expected_check_out_at
            check_in.version = write.version
    await write.session.flush()


async def seed_check_in(seed: SeedContext) -> None:
    """Check Dale in for the current slot, unless he has an open check-in."""
    await resolve_expired_check_ins(seed)
    stand = await ensure_current_booking(seed, DALE)
    if stand is None:
        return

    now, timezone = seed.write.now, seed.write.club.timezone
    opens_at = get_earliest_check_in_time(seed.today, seed.current_slot, timezone)
    closes_at = get_slot_end(seed.today, seed.current_slot, timezone)
    hour_start = now.replace(minute=0, second=0, microsecond=0)
    expected_check_out_at = min(hour_start + MAX_REMAINING_TIME, closes_at)
    check_in_row = {
        **seed.build_row(DALE, stand, seed.today, seed.current_slot),
        "id": derive_check_in_id(seed, expected_check_out_at),
        "started_at": max(now - TIME_ON_STAND, opens_at),
        "closes_at": closes_at,
        "expected_check_out_at": expected_check_out_at,
        "is_check_out_time_chosen": True,
        "last_contact_at": now,
        "lat": stand.lat,
        "lng": stand.lng,
    }
    await seed.insert_missing_rows(CheckIn, [check_in_row])
