"""Combines the weather values that a user typed with those of the weather source."""

from typing import Any

from pydantic.alias_generators import to_snake

from standboard.logs.models import HuntLog
from standboard.weather.schemas import Weather, WeatherValues


def load_weather(log: HuntLog) -> Weather | None:
    return Weather.model_validate(log.weather) if log.weather else None


def serialize_weather(weather: Weather | None) -> dict[str, Any] | None:
    return weather.model_dump(mode="json", by_alias=True) if weather else None


def apply_edited_fields(base: Weather, edited: Weather | None) -> Weather:
    """Return `base` with the values that `edited.edited_fields` names, cleared ones included."""
    if edited is None:
        return base
    field_names = {"edited_fields", *map(to_snake, edited.edited_fields)}
    return base.model_copy(update=edited.model_dump(include=field_names))


def infer_edited_fields(weather: Weather) -> Weather:
    """Mark every value as edited if the client sent neither `sourceTime` nor `editedFields`."""
    if weather.source_time or weather.edited_fields:
        return weather
    values = weather.model_dump(
        include=set(WeatherValues.model_fields), exclude_none=True, by_alias=True
    )
    return weather.model_copy(update={"edited_fields": list(values)})


def merge_edited_fields(incoming: Weather, stored: Weather) -> Weather:
    """Keep the edits in `stored` that `incoming` lacks, which its device may not have pulled."""
    weather = apply_edited_fields(apply_edited_fields(incoming, stored), incoming)
    edited_fields = list(dict.fromkeys([*incoming.edited_fields, *stored.edited_fields]))
    return weather.model_copy(update={"edited_fields": edited_fields})


def resolve_weather(
    incoming: Weather | None, stored: Weather | None, *, has_key_changed: bool
) -> Weather | None:
    """Choose the weather of a saved log. `has_key_changed` means a new stand, date or start."""
    if stored is None:
        return infer_edited_fields(incoming) if incoming else None
    weather = merge_edited_fields(infer_edited_fields(incoming), stored) if incoming else stored
    # An offline edit cannot refresh the weather, so it omits or repeats the source's values.
    is_refreshed = weather != apply_edited_fields(stored, weather)
    if is_refreshed or not has_key_changed:
        return weather
    return apply_edited_fields(Weather(), weather) if weather.edited_fields else None
