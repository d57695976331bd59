from dataclasses import replace
from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.people import ALEX, DALE, JO, RAY, SAM, DemoPerson
from dev.seed.stands import BIG_FIELD, CREEK_BOTTOM, OAK_FLAT, PINE_RIDGE, POWER_LINE, DemoStand
from standboard.notifications.events import NotificationEvent, notify_user
from standboard.notifications.kinds import NotificationKind
from standboard.schemas import Slot

# Age in hours, recipient and kind; then the booking's days after today, slot and stand.
HISTORY: list[tuple[int, DemoPerson, NotificationKind, int, Slot, DemoStand]] = [
    (96, DALE, "stand_taken", 0, "am", CREEK_BOTTOM),
    (74, SAM, "booking_cancelled", 2, "am", POWER_LINE),
    (73, RAY, "booking_cancelled", 2, "pm", POWER_LINE),
    (50, JO, "stand_taken", 3, "am", OAK_FLAT),
    (45, ALEX, "stand_taken", 1, "pm", BIG_FIELD),
    (22, SAM, "stand_taken", 1, "am", PINE_RIDGE),
]


def add_past_notifications(seed: SeedContext) -> None:
    """Add notifications that count as delivered and read, so that no job sends them."""
    for age_hours, person, kind, day_offset, slot, stand in HISTORY:
        write = replace(seed.write, now=seed.write.now - timedelta(hours=age_hours))
        day = seed.today + timedelta(days=day_offset)
        event = NotificationEvent(kind, stand_id=seed.stand_ids[stand], date=day, slot=slot)
        notification = notify_user(write, event, seed.user_ids[person])
        notification.read_at = write.now
        notification.is_dispatched = True
