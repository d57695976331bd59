from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from standboard.errors import ServiceUnavailableError
from standboard.tiles.schemas import Tileset


class TilesUnavailableError(ServiceUnavailableError):
    default_code = "tiles_unavailable"


@dataclass(frozen=True)
class Tile:
    content: bytes
    media_type: str


class TileSource(Protocol):
    def list_tilesets(self) -> list[Tileset]: ...

    async def get_tile(self, zoom: int, x: int, y: int) -> Tile | None:
        """Return the XYZ tile or None. Raise `TilesUnavailableError` if the source fails."""


class CompositeTileSource:
    """Returns the tile of the first source that has one."""

    def __init__(self, sources: Sequence[TileSource]) -> None:
        self._sources = sources

    def list_tilesets(self) -> list[Tileset]:
        return [tileset for source in self._sources for tileset in source.list_tilesets()]

    async def get_tile(self, zoom: int, x: int, y: int) -> Tile | None:
        last_error = None
        for source in self._sources:
            try:
                if tile := await source.get_tile(zoom, x, y):
                    return tile
            except TilesUnavailableError as error:
                last_error = error
        # The failed source may have the tile, so a device must not record it as missing.
        if last_error is not None:
            raise last_error
        return None
