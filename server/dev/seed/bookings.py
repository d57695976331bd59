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


def build_booking_row(
    seed: SeedContext, person: DemoPerson, stand: DemoStand, day: date, slot: Slot
) -> Row:
    return {
        **seed.build_row(person, stand, day, slot),
        "status": "confirmed",
        "created_at": seed.write.now,
    }


async def seed_bookings(seed: SeedContext) -> None:
    """Apply `SCHEDULE` to each date that has no booking of any status."""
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
