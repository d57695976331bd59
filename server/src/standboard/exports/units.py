from dataclasses import dataclass

from standboard.clubs.models import Units


@dataclass(frozen=True)
class Unit:
    """A linear conversion from the stored unit."""

    symbol: str
    factor: float = 1
    offset: float = 0
    decimal_places: int = 1

    def convert_value(self, stored_value: float | None) -> float | None:
        if stored_value is None:
            return None
        return round(stored_value * self.factor + self.offset, self.decimal_places)


@dataclass(frozen=True)
class UnitSystem:
    temperature: Unit
    wind_speed: Unit
    pressure: Unit
    weight: Unit


UNIT_SYSTEMS: dict[Units, UnitSystem] = {
    "imperial": UnitSystem(
        temperature=Unit("°F", factor=9 / 5, offset=32),
        wind_speed=Unit("mph", factor=1 / 0.44704),
        pressure=Unit("inHg", factor=1 / 33.8639, decimal_places=2),
        weight=Unit("lb", factor=1 / 0.45359237, decimal_places=2),
    ),
    "metric": UnitSystem(
        temperature=Unit("°C"),
        wind_speed=Unit("km/h", factor=3.6),
        pressure=Unit("hPa"),
        weight=Unit("kg", decimal_places=2),
    ),
}
