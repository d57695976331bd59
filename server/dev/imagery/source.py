"""Renders the landscape once into a cached MBTiles file, and serves that file."""

import asyncio
import sqlite3
from collections.abc import Iterator
from contextlib import closing
from io import BytesIO
from itertools import product
from pathlib import Path

from PIL import Image

from dev.cache import ensure_generated_files
from dev.imagery.layout import MAX_ZOOM, MIN_ZOOM, TILE_SIZE, X_RANGE, Y_RANGE
from dev.imagery.rendering import render_landscape
from standboard.tiles.grid import compute_bounds, flip_row
from standboard.tiles.mbtiles import MbtilesTileSource
from standboard.tiles.schemas import Tileset
from standboard.tiles.sources import Tile

FILE_NAME = "demo.mbtiles"
JPEG_QUALITY = 85
MBTILES_SCHEMA = """
    CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE tiles (
        zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB,
        PRIMARY KEY (zoom_level, tile_column, tile_row)
    );
    INSERT INTO metadata VALUES ('name', 'demo'), ('format', 'jpg');
"""
DEMO_TILESET = Tileset(
    bounds=compute_bounds(MIN_ZOOM, X_RANGE, Y_RANGE),
    min_zoom=MIN_ZOOM,
    max_zoom=MAX_ZOOM,
    attribution="Demo imagery",
)


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def generate_tile_rows(image: Image.Image) -> Iterator[tuple[int, int, int, bytes]]:
    for zoom in range(MIN_ZOOM, MAX_ZOOM + 1):
        level = image.reduce(1 << (MAX_ZOOM - zoom))
        first_x, first_y = (tiles.start << (zoom - MIN_ZOOM) for tiles in (X_RANGE, Y_RANGE))
        for column, row in product(range(level.width // TILE_SIZE), repeat=2):
            left, top = column * TILE_SIZE, row * TILE_SIZE
            tile = level.crop((left, top, left + TILE_SIZE, top + TILE_SIZE))
            yield zoom, first_x + column, flip_row(zoom, first_y + row), encode_jpeg(tile)


def write_demo_mbtiles(output_directory: Path) -> None:
    rows = generate_tile_rows(render_landscape())
    with closing(sqlite3.connect(output_directory / FILE_NAME)) as connection, connection:
        connection.executescript(MBTILES_SCHEMA)
        connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", rows)


def ensure_demo_mbtiles() -> Path:
    return ensure_generated_files(write_demo_mbtiles) / FILE_NAME


class DemoTileSource:
    """Defers rendering to the first tile request, so that the server starts without it."""

    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._source: MbtilesTileSource | None = None

    def list_tilesets(self) -> list[Tileset]:
        return [DEMO_TILESET]

    async def get_tile(self, zoom: int, x: int, y: int) -> Tile | None:
        async with self._lock:
            if self._source is None:
                path = await asyncio.to_thread(ensure_demo_mbtiles)
                self._source = MbtilesTileSource(path)
        return await self._source.get_tile(zoom, x, y)
