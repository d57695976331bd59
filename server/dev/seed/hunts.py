"""Simulates hunts. A date always gives the same hunts.

Sightings depend on the stand, the slot and the wind, and rise in November and after a cold
front, so the insights have patterns to show.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from random import Random

from astral import Observer, sun

from dev.fakes.weather_source import generate_weather
from dev.seed.people import MEMBERS, DemoPerson
from dev.seed.stands import STANDS, TIMEZONE, DemoStand
from standboard.exports.log_tables import get_wind_sector
from standboard.schemas import Slot
from standboard.weather.schemas import Weather

SLOTS: tuple[Slot, ...] = ("am", "pm")
COLD_FRONT_SECTORS = ("N", "NW")
# The probability that one member hunts on a weekday.
HUNT_PROBABILITY_BY_MONTH = {10: 0.08, 11: 0.14, 12: 0.08, 1: 0.02, 4: 0.03, 5: 0.015}
OFF_SEASON_HUNT_PROBABILITY = 0.004
WEEKEND_FACTOR = 3.5
RUT_MONTH = 11
MAX_SIGHTING_COUNT = 5


@dataclass(frozen=True)
class Hunt:
    person: DemoPerson
    stand: DemoStand
    slot: Slot
    # Times are in the club's timezone.
    start: datetime
    end: datetime
    sighting_times: list[datetime]
    weather: Weather


def sample_binomial(random: Random, trial_count: int, probability: float) -> int:
    return sum(random.random() < probability for _ in range(trial_count))


def compute_sighting_rate(stand: DemoStand, day: date, slot: Slot, weather: Weather) -> float:
    wind = get_wind_sector(weather.wind_from_deg)
    return (
        (stand.am_sighting_rate if slot == "am" else stand.pm_sighting_rate)
        * (1.3 if wind in stand.preferred_wind_sectors else 0.65)
        * (1.3 if wind in COLD_FRONT_SECTORS else 1)
        * (1.25 if day.month == RUT_MONTH else 1)
    )


def simulate_hunt(person: DemoPerson, stand: DemoStand, day: date, min_sighting_count: int) -> Hunt:
    random = Random(f"hunt/{day}/{stand.name}")
    slot = random.choices(SLOTS, [1 + stand.am_sighting_rate, 1 + stand.pm_sighting_rate])[0]
    observer = Observer(stand.lat, stand.lng)
    # Offsets are minutes after sunrise or sunset.
    if slot == "am":
        sun_time = sun.sunrise(observer, day, TIMEZONE)
        start_offset, end_offset = random.randrange(-65, -35, 5), random.randrange(140, 230, 5)
        sighting_offsets = (-20, end_offset, 25)
    else:
        sun_time = sun.sunset(observer, day, TIMEZONE)
        start_offset, end_offset = random.randrange(-190, -110, 5), random.randrange(25, 40, 5)
        sighting_offsets = (start_offset + 20, 20, -10)
    sun_time = sun_time.replace(minute=sun_time.minute // 5 * 5, second=0, microsecond=0)
    start, end = (sun_time + timedelta(minutes=offset) for offset in (start_offset, end_offset))
    weather = generate_weather(start)

    rate = compute_sighting_rate(stand, day, slot, weather)
    sighting_count = sample_binomial(random, MAX_SIGHTING_COUNT, rate / MAX_SIGHTING_COUNT)
    sighting_times = sorted(
        sun_time + timedelta(minutes=random.triangular(*sighting_offsets))
        for _ in range(max(sighting_count, min_sighting_count))
    )
    return Hunt(person, stand, slot, start, end, sighting_times, weather)


def simulate_day(day: date, min_sighting_count: int) -> Iterator[Hunt]:
    """Yield the hunts of `day`, each with a different member and stand.

    A positive `min_sighting_count` also guarantees one hunt.
    """
    random = Random(day.toordinal())
    probability = HUNT_PROBABILITY_BY_MONTH.get(day.month, OFF_SEASON_HUNT_PROBABILITY)
    if day.isoweekday() in (6, 7):
        probability *= WEEKEND_FACTOR
    min_hunt_count = min(min_sighting_count, 1)
    hunt_count = max(sample_binomial(random, len(MEMBERS), probability), min_hunt_count)

    people, stands = list(MEMBERS), list(STANDS)
    for _ in range(hunt_count):
        [person] = random.choices(people, [item.hunt_weight for item in people])
        [stand] = random.choices(
            stands, [item.am_sighting_rate + item.pm_sighting_rate for item in stands]
        )
        people.remove(person)
        stands.remove(stand)
        yield simulate_hunt(person, stand, day, min_sighting_count)
