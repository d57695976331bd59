from datetime import UTC, datetime

from tests.support.actors import generate_id

# Saturday 05:00 in the test club's timezone, America/New_York.
START_TIME = datetime(2026, 11, 14, 10, 0, tzinfo=UTC)
TODAY = "2026-11-14"
TOMORROW = "2026-11-15"


def build_stand(**overrides):
    return {
        "id": generate_id(),
        "name": "Pine Ridge",
        "type": "ladder",
        "lat": 37.998,
        "lng": -78.938,
        "updatedAt": "2026-11-14T09:00:00Z",
        **overrides,
    }


def build_booking(stand, **overrides):
    return {
        "id": generate_id(),
        "standId": stand["id"],
        "date": TOMORROW,
        "slot": "am",
        **overrides,
    }


def build_ring(*vertices):
    return [{"lat": lat, "lng": lng} for lat, lng in vertices]


def build_all_day_booking(stand, **overrides):
    return {
        "amId": generate_id(),
        "pmId": generate_id(),
        "standId": stand["id"],
        "date": TODAY,
        **overrides,
    }


def build_check_in(stand, **overrides):
    return {
        **build_booking(stand, date=TODAY),
        "startedAt": START_TIME.isoformat(),
        **overrides,
    }
