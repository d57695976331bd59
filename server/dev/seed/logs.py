from dataclasses import dataclass
from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4

from dev.seed.context import Row, SeedContext
from dev.seed.hunts import Hunt, simulate_day
from standboard.logs.models import HuntLog
from standboard.logs.schemas import Harvest, Sex, Sighting
from standboard.logs.weather import serialize_weather

SEASON_START_MONTH = 7
# These days before today have sightings in any month, so the top of the feed has content.
MIN_SIGHTING_COUNT_BY_DAY_OFFSET = {1: 3, 2: 1, 3: 2, 5: 1, 6: 2, 8: 1, 11: 1}
NOTES_PROBABILITY = 0.55
SIGHTING_NOTE_PROBABILITY = 0.3
KILOGRAMS_PER_POUND = 0.45359237
DEER_MONTHS = (10, 11, 12, 1)
ALL_MONTHS = tuple(range(1, 13))


@dataclass(frozen=True)
class Animal:
    species: str
    sex: Sex
    sighting_weight: int
    max_group_size: int
    harvest_months: tuple[int, ...]
    harvest_probability: float
    pounds_range: tuple[int, int]
    note: str


BUCK = Animal("Whitetail", "male", 24, 1, DEER_MONTHS, 0.2, (135, 190), "Cruising, nose down")
ANIMALS = [
    BUCK,
    Animal("Whitetail", "female", 52, 4, DEER_MONTHS, 0.1, (90, 125), "Feeding, never looked up"),
    Animal("Turkey", "male", 10, 4, (4, 5, 10, 11), 0.25, (17, 23), "Scratching along the edge"),
    Animal("Hog", "unknown", 8, 4, ALL_MONTHS, 0.25, (80, 210), "Came out of the thicket"),
    Animal("Coyote", "unknown", 6, 1, ALL_MONTHS, 0.15, (28, 42), "Trotting down the track"),
]
EMPTY_HUNT_NOTES = [
    "Wind swirled the whole sit.",
    "Nothing but squirrels.",
    "Bumped something walking in. Quiet after that.",
    "Neighbor was running a chainsaw.",
    "Fresh tracks under the stand, but nothing in daylight.",
]
SIGHTING_NOTES = [
    "Everything used the same trail. Worth trimming a lane.",
    "Good movement once the wind settled.",
    "Too far for a clean shot.",
    "Heard more back in the thick stuff.",
    "Slipped out the back way without spooking anything.",
    "Swapped the camera card on the way out.",
]
HARVEST_NOTES = [
    "Broadside at 40 yards. Short track.",
    "Came in on a string. Back at the cabin within the hour.",
    "Waited ten minutes for a clear lane. Worth it.",
]


def format_time(instant: datetime) -> str:
    return instant.strftime("%H:%M")


def build_sighting(random: Random, animal: Animal, seen_at: datetime) -> Sighting:
    return Sighting(
        id=uuid4(),
        species=animal.species,
        sex=animal.sex,
        count=random.randint(1, animal.max_group_size),
        time=format_time(seen_at),
        note=animal.note if random.random() < SIGHTING_NOTE_PROBABILITY else None,
    )


def build_harvest(random: Random, animal: Animal, seen_at: datetime) -> Harvest:
    return Harvest(
        id=uuid4(),
        species=animal.species,
        sex=random.choice(("male", "female")) if animal.sex == "unknown" else animal.sex,
        points=random.choice((6, 7, 8, 8, 8, 9, 10)) if animal is BUCK else None,
        weight_kg=random.randint(*animal.pounds_range) * KILOGRAMS_PER_POUND,
        time=format_time(seen_at),
    )


def build_log_row(seed: SeedContext, hunt: Hunt) -> Row:
    day = hunt.start.date()
    random = Random(f"log/{day}/{hunt.stand.name}")
    sightings: list[Sighting] = []
    harvests: list[Harvest] = []
    for seen_at in hunt.sighting_times:
        [animal] = random.choices(ANIMALS, [item.sighting_weight for item in ANIMALS])
        sightings.append(build_sighting(random, animal, seen_at))
        can_harvest = not harvests and day.month in animal.harvest_months
        if can_harvest and random.random() < animal.harvest_probability:
            harvests.append(build_harvest(random, animal, seen_at))

    notes = HARVEST_NOTES if harvests else SIGHTING_NOTES if sightings else EMPTY_HUNT_NOTES
    return {
        **seed.build_row(hunt.person, hunt.stand, day, hunt.slot),
        "start_time": format_time(hunt.start),
        "end_time": format_time(hunt.end),
        "sightings": [item.model_dump(mode="json", by_alias=True) for item in sightings],
        "harvests": [item.model_dump(mode="json", by_alias=True) for item in harvests],
        "weather": serialize_weather(hunt.weather),
        "notes": random.choice(notes) if random.random() < NOTES_PROBABILITY else None,
        "updated_at": hunt.end,
    }


async def seed_logs(seed: SeedContext) -> list[Row]:
    """Insert and return the missing logs, from yesterday back to the previous season's start."""
    today = seed.today
    season_year = today.year if today.month >= SEASON_START_MONTH else today.year - 1
    day_count = (today - date(season_year - 1, SEASON_START_MONTH, 1)).days
    rows = [
        build_log_row(seed, hunt)
        for day_offset in range(1, day_count + 1)
        for hunt in simulate_day(
            today - timedelta(days=day_offset), MIN_SIGHTING_COUNT_BY_DAY_OFFSET.get(day_offset, 0)
        )
        if seed.can_hunt(hunt.person, hunt.stand)
    ]
    return await seed.insert_missing_rows(HuntLog, rows)
