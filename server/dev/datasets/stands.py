from random import Random
from uuid import uuid4

from shapely import Polygon, contains_xy

from dev.seed.stands import BOUNDARY_RING, STANDS
from standboard.clubs.writes import ClubWrite
from standboard.schemas import Coordinates
from standboard.stands.models import Stand

BOUNDARY_POLYGON = Polygon([(vertex.lng, vertex.lat) for vertex in BOUNDARY_RING])


def generate_position(random: Random) -> Coordinates:
    west, south, east, north = BOUNDARY_POLYGON.bounds
    while True:
        lng, lat = round(random.uniform(west, east), 6), round(random.uniform(south, north), 6)
        if contains_xy(BOUNDARY_POLYGON, lng, lat):
            return Coordinates(lat=lat, lng=lng)


def generate_stands(random: Random, write: ClubWrite, stand_count: int) -> list[Stand]:
    """Scatter numbered copies of the demo stands over the demo property, which has imagery."""
    return [
        Stand(
            **generate_position(random).model_dump(),
            id=uuid4(),
            club_id=write.club.id,
            name=f"{template.name} {number}",
            type=template.type,
            notes=template.notes,
            preferred_wind_sectors=list(template.preferred_wind_sectors),
            updated_at=write.now,
            version=write.version,
        )
        for number, template in enumerate(random.choices(STANDS, k=stand_count), start=1)
    ]
