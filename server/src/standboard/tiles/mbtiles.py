import asyncio
import sqlite3
from contextlib import closing
from pathlib import Path
from typing import Any

from standboard.html_text import convert_html_to_text
from standboard.tiles.grid import compute_bounds, flip_row
from standboard.tiles.schemas import Bounds, Tileset
from standboard.tiles.sources import Tile, TilesUnavailableError

MEDIA_TYPE_BY_FORMAT = {
    "jpg": "image/jpeg",
    "jpeg": "image/jpeg",
    "png": "image/png",
    "webp": "image/webp",
}


class MbtilesTileSource:
    """Serves the raster tiles of one MBTiles 1.3 file."""

    def __init__(self, path: Path) -> None:
        """Raise `sqlite3.Error` or `ValueError` unless `path` holds raster tiles."""
        self._uri = f"{path.resolve().as_uri()}?mode=ro"
        metadata = dict(self._fetch_rows("SELECT name, value FROM metadata"))

        tile_format = str(metadata.get("format")).lower().removeprefix("image/")
        if tile_format not in MEDIA_TYPE_BY_FORMAT:
            raise ValueError(f"format={tile_format} is not jpg, png or webp")
        self._media_type = MEDIA_TYPE_BY_FORMAT[tile_format]

        # SQLite reads a min or max from the index only if it is alone in its SELECT.
        [(min_zoom, max_zoom)] = self._fetch_rows(
            "SELECT (SELECT min(zoom_level) FROM tiles), (SELECT max(zoom_level) FROM tiles)"
        )
        if max_zoom is None:
            raise ValueError("the tiles table is empty")
        bounds = metadata.get("bounds")
        self._tileset = Tileset(
            bounds=parse_bounds(bounds) if bounds else self._compute_tile_bounds(max_zoom),
            min_zoom=min_zoom,
            max_zoom=max_zoom,
            attribution=convert_html_to_text(metadata.get("attribution") or "") or None,
        )

    def list_tilesets(self) -> list[Tileset]:
        return [self._tileset]

    async def get_tile(self, zoom: int, x: int, y: int) -> Tile | None:
        try:
            rows = await asyncio.to_thread(
                self._fetch_rows,
                "SELECT tile_data FROM tiles "
                "WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
                (zoom, x, flip_row(zoom, y)),
            )
        except sqlite3.Error as error:
            raise TilesUnavailableError(f"cannot read an MBTiles file: {error}") from error
        return Tile(rows[0][0], self._media_type) if rows else None

    def _fetch_rows(self, query: str, parameters: tuple[int, ...] = ()) -> list[Any]:
        # One connection for each query, because a connection belongs to one thread.
        with closing(sqlite3.connect(self._uri, uri=True)) as connection:
            return connection.execute(query, parameters).fetchall()

    def _compute_tile_bounds(self, zoom: int) -> Bounds:
        [(min_column, max_column, min_row, max_row)] = self._fetch_rows(
            "SELECT min(tile_column), max(tile_column), min(tile_row), max(tile_row) "
            "FROM tiles WHERE zoom_level = ?",
            (zoom,),
        )
        y_range = range(flip_row(zoom, max_row), flip_row(zoom, min_row) + 1)
        return compute_bounds(zoom, range(min_column, max_column + 1), y_range)


def parse_bounds(text: str) -> Bounds:
    try:
        west, south, east, north = map(float, text.split(","))
        return Bounds(west=west, south=south, east=east, north=north)
    except ValueError:
        raise ValueError("bounds is not four comma-separated numbers") from None
