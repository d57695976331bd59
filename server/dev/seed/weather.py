"""Plausible weather for the Blue Ridge of Virginia."""

import math
from datetime import datetime
from random import Random
from typing import get_args

from standboard.stands.models import WindSector
from standboard.weather.schemas import Weather

WIND_SECTORS: tuple[WindSector, ...] = get_args(WindSector)
WIND_SECTOR_WEIGHTS = (14, 8, 5, 6, 12, 16, 17, 22)
COLD_FRONT_SECTORS = ("N", "NW")
COLDEST_DAY_OF_YEAR = 20
CLOUD_RANGE_BY_SYMBOL = {
    "clear": (0, 20),
    "partly_cloudy": (30, 70),
    "overcast": (85, 100),
    "fog": (70, 100),
    "drizzle": (90, 100),
}
SYMBOL_WEIGHTS = (8, 7, 4, 1, 1)


def choose_wind_sector(random: Random) -> WindSector:
    return random.choices(WIND_SECTORS, WIND_SECTOR_WEIGHTS)[0]


def generate_weather(random: Random, start: datetime, wind_sector: WindSector) -> Weather:
    """Generate the weather at `start`, which is in the club's timezone."""
    is_morning = start.hour < 12
    is_cold_front = wind_sector in COLD_FRONT_SECTORS
    year_angle = math.tau * (start.timetuple().tm_yday - COLDEST_DAY_OF_YEAR) / 365
    mean_temp_c = (9 if is_morning else 18) - 11 * math.cos(year_angle) - 4 * is_cold_front
    temp_c = round(random.gauss(mean_temp_c, 3), 1)
    symbol = random.choices(list(CLOUD_RANGE_BY_SYMBOL), SYMBOL_WEIGHTS)[0]
    cloud_pct = random.randint(*CLOUD_RANGE_BY_SYMBOL[symbol])
    return Weather(
        temp_c=temp_c,
        wind_speed_ms=round(random.triangular(0.8, 6.5, 2.5), 1),
        wind_from_deg=(45 * WIND_SECTORS.index(wind_sector) + random.randint(-20, 20)) % 360,
        pressure_hpa=round(random.gauss(1023 if is_cold_front else 1015, 4), 1),
        humidity_pct=(64 if is_morning else 42) + cloud_pct // 4 + random.randint(0, 10),
        cloud_pct=cloud_pct,
        symbol="snow" if symbol == "drizzle" and temp_c < 0 else symbol,
        source_time=start.replace(minute=0),
    )
