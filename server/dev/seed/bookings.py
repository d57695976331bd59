from datetime import date, timedelta

from sqlalchemy import select

from dev.seed.context import Row, SeedContext
from dev.seed.people import ALEX, DALE, JO, RAY, SAM, DemoPerson
from dev.seed.stands import (
    BEAVER_POND,
    BIG_FIELD,
    CREEK_BOTTOM,
    OAK_FLAT,
    PINE_RIDGE,
    POWER_LINE,
    DemoStand,
)
from standboard.bookings.models import Booking
from standboard.schemas import Slot

# Days after today, slot, member and stand.
SCHEDULE: list[tuple[int, Slot, DemoPerson, DemoStand]] = [
    (0, "am", SAM, CREEK_BOTTOM),
    (0, "am", DALE, BIG_FIELD),
    (0, "am", RAY, OAK_FLAT),
    (0, "pm", SAM, OAK_FLAT),
    (0, "pm", DALE, BIG_FIELD),
    (0, "pm", RAY, PINE_RIDGE),
    (0, "pm", JO, BEAVER_POND),
    (1, "am", DALE, PINE_RIDGE),
    (1, "am", ALEX, POWER_LINE),
    (1, "pm", JO, BIG_FIELD),
    (2, "pm", RAY, CREEK_BOTTOM),
    (3, "am", ALEX, OAK_FLAT),
    (3, "pm", SAM, BIG_FIELD),
    (4, "pm", JO, PINE_RIDGE),
    (5, "am", SAM, PINE_RIDGE),
    (5, "pm", DALE, BEAVER_POND),
    (6, "am", RAY, PINE_RIDGE),
    (6, "am", JO, CREEK_BOTTOM),
    (6, "pm", ALEX, BIG_FIELD),
]
COMPANIONS_BY_PERSON = {DALE: ["Wyatt"], JO: ["Emma", "Chris Turner"]}


def build_booking_row(
    seed: SeedContext, person: DemoPerson, stand: DemoStand, day: date, slot: Slot
) -> Row:
    return {
        **seed.build_row(person, stand, day, slot),
        "status": "confirmed",
        "companions": COMPANIONS_BY_PERSON.get(person, []),
        "created_at": seed.write.now,
    }


async def ensure_current_booking(seed: SeedContext, person: DemoPerson) -> DemoStand | None:
    """Return the stand that `person` holds in the current slot, and book a free one if needed."""
    if person not in seed.user_ids:
        return None
    bookings = await seed.write.session.scalars(
        select(Booking).filter_by(
            club_id=seed.write.club.id, date=seed.today, slot=seed.current_slot, status="confirmed"
        )
    )
    user_id_by_stand_id = {booking.stand_id: booking.user_id for booking in bookings}
    free_stands = []
    for stand, stand_id in seed.stand_ids.items():
        if stand_id not in user_id_by_stand_id:
            free_stands.append(stand)
        elif user_id_by_stand_id[stand_id] == seed.user_ids[person]:
            return stand
    for stand in free_stands:
        row = build_booking_row(seed, person, stand, seed.today, seed.current_slot)
        if await seed.insert_missing_rows(Booking, [row]):
            return stand
    return None


async def seed_bookings(seed: SeedContext) -> None:
    """Apply `SCHEDULE` to each date without bookings, and give Sam one in the current slot."""
    booked_dates = set(
        await seed.write.session.scalars(
            select(Booking.date).where(
                Booking.club_id == seed.write.club.id, Booking.date >= seed.today
            )
        )
    )
    rows = [
        build_booking_row(seed, person, stand, day, slot)
        for day_offset, slot, person, stand in SCHEDULE
        if (day := seed.today + timedelta(days=day_offset)) not in booked_dates
        and seed.can_hunt(person, stand)
    ]
    await seed.insert_missing_rows(Booking, rows)
    await ensure_current_booking(seed, SAM)
