"""The property. Its positions match the landscape in `dev.imagery.layout`."""

from dataclasses import dataclass

from standboard.schemas import Coordinates
from standboard.stands.models import StandType, WindSector

TIMEZONE = "America/New_York"
BOUNDARY_RING = [
    Coordinates(lat=37.99882, lng=-78.93920),
    Coordinates(lat=37.99897, lng=-78.93759),
    Coordinates(lat=37.99876, lng=-78.93604),
    Coordinates(lat=37.99719, lng=-78.93590),
    Coordinates(lat=37.99588, lng=-78.93620),
    Coordinates(lat=37.99533, lng=-78.93743),
    Coordinates(lat=37.99557, lng=-78.93912),
    Coordinates(lat=37.99719, lng=-78.93936),
]


@dataclass(frozen=True)
class DemoStand:
    name: str
    type: StandType
    lat: float
    lng: float
    notes: str
    preferred_wind_sectors: tuple[WindSector, ...]
    # The mean number of groups of animals seen in one hunt, before the effect of the weather.
    am_sighting_rate: float
    pm_sighting_rate: float


PINE_RIDGE = DemoStand(
    name="Pine Ridge",
    type="ladder",
    lat=37.99838,
    lng=-78.93660,
    notes="Park at the second gate and walk the firebreak.",
    preferred_wind_sectors=("N", "W", "NW"),
    am_sighting_rate=2.0,
    pm_sighting_rate=1.0,
)
BIG_FIELD = DemoStand(
    name="Big Field",
    type="box",
    lat=37.99838,
    lng=-78.93852,
    notes="Seats two. Deer step out of the far corner in the last hour of light.",
    preferred_wind_sectors=("SW", "W", "NW"),
    am_sighting_rate=0.6,
    pm_sighting_rate=1.9,
)
CREEK_BOTTOM = DemoStand(
    name="Creek Bottom",
    type="ladder",
    lat=37.99588,
    lng=-78.93708,
    notes="Covers the crossing above the pond. Wear rubber boots after rain.",
    preferred_wind_sectors=("N", "NE", "NW"),
    am_sighting_rate=1.2,
    pm_sighting_rate=1.5,
)
OAK_FLAT = DemoStand(
    name="Oak Flat",
    type="tripod",
    lat=37.99732,
    lng=-78.93874,
    notes="Best while the white oaks are dropping. No shots toward the cabin.",
    preferred_wind_sectors=("S", "SW"),
    am_sighting_rate=1.3,
    pm_sighting_rate=0.6,
)
POWER_LINE = DemoStand(
    name="Power Line",
    type="box",
    lat=37.99620,
    lng=-78.93868,
    notes="It is 180 yards to the second pole. Latch the windows when you leave.",
    preferred_wind_sectors=("W", "NW"),
    am_sighting_rate=0.8,
    pm_sighting_rate=0.8,
)
BEAVER_POND = DemoStand(
    name="Beaver Pond",
    type="ground_blind",
    lat=37.99712,
    lng=-78.93655,
    notes="Brushed in on the east bank. Hogs root along the edge at dusk.",
    preferred_wind_sectors=("S", "SW", "W"),
    am_sighting_rate=0.4,
    pm_sighting_rate=1.0,
)

STANDS = [PINE_RIDGE, BIG_FIELD, CREEK_BOTTOM, OAK_FLAT, POWER_LINE, BEAVER_POND]
