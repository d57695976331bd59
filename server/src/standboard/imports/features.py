"""The format-independent content of a map file."""

from dataclasses import dataclass, field
from functools import cached_property
from typing import Literal

from standboard.imports.texts import convert_description_to_text, normalize_name, normalize_notes
from standboard.schemas import MAX_NOTES_LENGTH

# Leaves room for onX's wrappers around notes of the maximum length.
MAX_PROPERTY_LENGTH = 4 * MAX_NOTES_LENGTH

# Longitude, then latitude. Not yet checked against their ranges.
Position = tuple[float, float]
ShapeKind = Literal["point", "line", "polygon", "hole", "overlay", "link"]


@dataclass(frozen=True)
class Shape:
    kind: ShapeKind
    positions: list[Position] = field(default_factory=list)


@dataclass(frozen=True)
class Feature:
    # Keys are lower case.
    properties: dict[str, str]
    # Empty if the geometry is missing or cannot be parsed.
    shapes: list[Shape]

    def get_property(self, *keys: str) -> str:
        """Return the first value among `keys` that is not blank, or an empty string."""
        values = (self.properties.get(key, "")[:MAX_PROPERTY_LENGTH].strip() for key in keys)
        return next(filter(None, values), "")

    @cached_property
    def name(self) -> str:
        return normalize_name(self.get_property("name", "title", "label"))

    @cached_property
    def notes(self) -> str:
        return normalize_notes(
            self.get_property("notes")
            or convert_description_to_text(self.get_property("description"))
            or self.get_property("desc", "cmt", "comment")
        )
