"""The hunt, sighting and harvest tables. `Hunt ID` joins them."""

from collections.abc import Callable
from datetime import timedelta
from typing import get_args

from standboard.bookings.models import Booking
from standboard.check_ins.models import CheckIn
from standboard.exports.csv_files import Row, encode_csv
from standboard.exports.records import ClubRecords
from standboard.exports.units import UNIT_SYSTEMS, UnitSystem
from standboard.logs.models import HuntLog
from standboard.logs.times import calculate_duration
from standboard.stands.models import WindSector
from standboard.weather.schemas import Weather

WIND_SECTORS: tuple[str, ...] = get_args(WindSector)
SECTOR_DEGREES = 360 / len(WIND_SECTORS)
LEADING_HEADER = ["Date", "Slot", "Stand", "Hunter"]
TRAILING_HEADER = ["Stand latitude", "Stand longitude", "Hunt ID"]


def get_wind_sector(wind_from_deg: float | None) -> str | None:
    if wind_from_deg is None:
        return None
    return WIND_SECTORS[int(wind_from_deg / SECTOR_DEGREES + 0.5) % len(WIND_SECTORS)]


def build_leading_row(records: ClubRecords, record: HuntLog | Booking | CheckIn) -> Row:
    return [
        record.date.isoformat(),
        record.slot.upper(),
        records.stands[record.stand_id].name,
        records.get_member_name(record.user_id),
    ]


def encode_log_table(
    records: ClubRecords, header: Row, build_rows: Callable[[HuntLog], list[Row]]
) -> bytes:
    """Encode the rows of each log between the columns that identify its hunt."""

    def build_full_rows(log: HuntLog) -> list[Row]:
        stand = records.stands[log.stand_id]
        leading = build_leading_row(records, log)
        trailing: Row = [round(stand.lat, 6), round(stand.lng, 6), str(log.id)]
        return [[*leading, *row, *trailing] for row in build_rows(log)]

    rows = (row for log in records.logs for row in build_full_rows(log))
    return encode_csv([*LEADING_HEADER, *header, *TRAILING_HEADER], rows)


def build_weather_header(units: UnitSystem) -> Row:
    return [
        f"Temperature ({units.temperature.symbol})",
        f"Wind speed ({units.wind_speed.symbol})",
        "Wind from",
        "Wind from (degrees)",
        f"Pressure ({units.pressure.symbol})",
        "Humidity (%)",
        "Cloud cover (%)",
        "Conditions",
        "Weather is approximate",
        "Weather source",
    ]


def build_weather_row(weather: Weather, units: UnitSystem) -> Row:
    return [
        units.temperature.convert_value(weather.temp_c),
        units.wind_speed.convert_value(weather.wind_speed_ms),
        get_wind_sector(weather.wind_from_deg),
        weather.wind_from_deg,
        units.pressure.convert_value(weather.pressure_hpa),
        weather.humidity_pct,
        weather.cloud_pct,
        weather.symbol and weather.symbol.replace("_", " "),
        "yes" if weather.approximate else None,
        weather.attribution,
    ]


def encode_hunts(records: ClubRecords) -> bytes:
    units = UNIT_SYSTEMS[records.club.units]

    def build_rows(log: HuntLog) -> list[Row]:
        duration = calculate_duration(log.date, log.start_time, log.end_time, records.club.timezone)
        row = [
            log.start_time,
            log.end_time,
            round(duration / timedelta(hours=1), 2),
            sum(sighting["count"] for sighting in log.sightings),
            len(log.harvests),
            log.notes,
            *build_weather_row(Weather.model_validate(log.weather or {}), units),
        ]
        return [row]

    header = ["Start", "End", "Hours", "Animals seen", "Harvests", "Notes"]
    return encode_log_table(records, [*header, *build_weather_header(units)], build_rows)


def encode_sightings(records: ClubRecords) -> bytes:
    def build_rows(log: HuntLog) -> list[Row]:
        keys = ("time", "species", "sex", "count", "note")
        return [[sighting.get(key) for key in keys] for sighting in log.sightings]

    return encode_log_table(records, ["Time", "Species", "Sex", "Count", "Note"], build_rows)


def encode_harvests(records: ClubRecords) -> bytes:
    weight_unit = UNIT_SYSTEMS[records.club.units].weight

    def build_rows(log: HuntLog) -> list[Row]:
        keys = ("time", "species", "sex", "points")
        return [
            [
                *(harvest.get(key) for key in keys),
                weight_unit.convert_value(harvest.get("weightKg")),
            ]
            for harvest in log.harvests
        ]

    header = ["Time", "Species", "Sex", "Points", f"Weight ({weight_unit.symbol})"]
    return encode_log_table(records, header, build_rows)
