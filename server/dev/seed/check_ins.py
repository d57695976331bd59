from datetime import timedelta

from sqlalchemy import select

from dev.seed.bookings import build_booking_row
from dev.seed.context import SeedContext
from dev.seed.people import DALE
from dev.seed.stands import BIG_FIELD
from standboard.bookings.models import Booking
from standboard.check_ins.models import CheckIn
from standboard.clubs.slots import get_slot_end
from standboard.schemas import Slot

TIME_ON_STAND = timedelta(minutes=35)


async def resolve_expired_check_ins(seed: SeedContext) -> None:
    """Check out of the check-ins that earlier runs seeded, which would otherwise be overdue."""
    write = seed.write
    check_ins = await write.session.scalars(
        select(CheckIn).where(
            CheckIn.club_id == write.club.id,
            CheckIn.checked_out_at.is_(None),
            CheckIn.closes_at <= write.now,
        )
    )
    for check_in in check_ins:
        if check_in.id == seed.build_row(DALE, BIG_FIELD, check_in.date, check_in.slot)["id"]:
            check_in.ended_at = check_in.checked_out_at = check_in.closes_at
            check_in.version = write.version


async def seed_check_in(seed: SeedContext) -> None:
    """Check Dale in on Big Field for the current slot, unless a stored record conflicts."""
    if not seed.can_hunt(DALE, BIG_FIELD):
        return
    await resolve_expired_check_ins(seed)

    now, timezone = seed.write.now, seed.write.club.timezone
    midnight = get_slot_end(seed.today - timedelta(days=1), "pm", timezone)
    noon = get_slot_end(seed.today, "am", timezone)
    slot: Slot = "am" if now < noon else "pm"
    booking_row = build_booking_row(seed, DALE, BIG_FIELD, seed.today, slot)
    await seed.insert_missing_rows(Booking, [booking_row])
    booking = await seed.write.session.get(Booking, booking_row["id"])
    if booking is None or booking.status != "confirmed":
        return

    closes_at = get_slot_end(seed.today, slot, timezone)
    check_in_row = {
        **seed.build_row(DALE, BIG_FIELD, seed.today, slot),
        "started_at": max(now - TIME_ON_STAND, midnight if slot == "am" else noon),
        "closes_at": closes_at,
        "expected_check_out_at": closes_at,
        "last_contact_at": now,
    }
    await seed.insert_missing_rows(CheckIn, [check_in_row])
