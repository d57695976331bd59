"""Generates the booking, check-in and log rows of a dataset."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import count, islice, product
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from dev.fakes.weather_source import generate_weather
from dev.seed.context import Row
from dev.seed.hunts import SLOTS
from dev.seed.logs import (
    ANIMALS,
    NOTES_PROBABILITY,
    SIGHTING_NOTES,
    build_harvest,
    build_sighting,
    format_time,
)
from dev.seed.stands import TIMEZONE
from standboard.clubs.models import Club
from standboard.clubs.slots import get_slot_end
from standboard.logs.weather import serialize_weather
from standboard.schemas import Slot

HUNTING_MONTHS = (9, 10, 11, 12, 1)
PAST_DAY_COUNT = 200
UPCOMING_DAY_COUNT = 7
# The fraction of the members who hold a booking in each upcoming slot.
BOOKED_FRACTION = 0.2
START_TIME_BY_SLOT: dict[Slot, time] = {"am": time(6), "pm": time(14)}
HUNT_DURATION = timedelta(hours=4)
MAX_SIGHTING_COUNT = 6
HARVEST_PROBABILITY = 0.1


@dataclass(frozen=True)
class HuntScheduler:
    """Yields the columns that a hunt's booking, check-in and log have in common."""

    random: Random
    club: Club
    user_ids: list[UUID]
    stand_ids: list[UUID]

    def generate_past_hunts(self, today: date, hunt_count: int) -> Iterator[Row]:
        past_days = (today - timedelta(days=offset) for offset in count(1))
        days = islice((day for day in past_days if day.month in HUNTING_MONTHS), PAST_DAY_COUNT)
        slots = sorted(product(days, SLOTS))
        hunts_per_slot, remainder = divmod(hunt_count, len(slots))
        for index, (day, slot) in enumerate(slots):
            yield from self._generate_slot_hunts(day, slot, hunts_per_slot + (index < remainder))

    def generate_upcoming_hunts(self, today: date) -> Iterator[Row]:
        hunt_count = round(len(self.user_ids) * BOOKED_FRACTION)
        for offset, slot in product(range(UPCOMING_DAY_COUNT), SLOTS):
            yield from self._generate_slot_hunts(today + timedelta(days=offset), slot, hunt_count)

    def _generate_slot_hunts(self, day: date, slot: Slot, hunt_count: int) -> Iterator[Row]:
        user_ids = self.random.sample(self.user_ids, hunt_count)
        stand_ids = self.random.sample(self.stand_ids, hunt_count)
        for user_id, stand_id in zip(user_ids, stand_ids, strict=True):
            # A page of logs never splits a version, so each hunt needs its own.
            self.club.change_version += 1
            yield {
                "club_id": self.club.id,
                "stand_id": stand_id,
                "user_id": user_id,
                "date": day,
                "slot": slot,
                "version": self.club.change_version,
            }


def get_start_time(hunt: Row) -> datetime:
    return datetime.combine(hunt["date"], START_TIME_BY_SLOT[hunt["slot"]], ZoneInfo(TIMEZONE))


def build_booking_row(hunt: Row) -> Row:
    created_at = get_start_time(hunt) - timedelta(days=UPCOMING_DAY_COUNT)
    return {**hunt, "id": uuid4(), "status": "confirmed", "created_at": created_at}


def build_check_in_row(hunt: Row) -> Row:
    start = get_start_time(hunt)
    end_columns = ("ended_at", "checked_out_at", "expected_check_out_at", "last_contact_at")
    return {
        **hunt,
        **dict.fromkeys(end_columns, start + HUNT_DURATION),
        "id": uuid4(),
        "started_at": start,
        "closes_at": get_slot_end(hunt["date"], hunt["slot"], TIMEZONE),
    }


def build_log_row(random: Random, hunt: Row) -> Row:
    start = get_start_time(hunt)
    weights = [animal.sighting_weight for animal in ANIMALS]
    animals = random.choices(ANIMALS, weights, k=random.randint(0, MAX_SIGHTING_COUNT))
    times = sorted(start + HUNT_DURATION * random.random() for _ in animals)
    sightings = [
        build_sighting(random, animal, seen_at)
        for animal, seen_at in zip(animals, times, strict=True)
    ]
    has_harvest = animals and random.random() < HARVEST_PROBABILITY
    harvests = [build_harvest(random, animals[-1], times[-1])] if has_harvest else []
    return {
        **hunt,
        "id": uuid4(),
        "start_time": format_time(start),
        "end_time": format_time(start + HUNT_DURATION),
        "sightings": [item.model_dump(mode="json", by_alias=True) for item in sightings],
        "harvests": [item.model_dump(mode="json", by_alias=True) for item in harvests],
        "weather": serialize_weather(generate_weather(start)),
        "notes": random.choice(SIGHTING_NOTES) if random.random() < NOTES_PROBABILITY else None,
        "updated_at": start + HUNT_DURATION,
    }
