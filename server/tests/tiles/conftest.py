import sqlite3
from contextlib import closing
from dataclasses import replace

import pytest

from standboard.tiles.factory import create_tile_source


@pytest.fixture
def settings(settings, tmp_path):
    settings.tiles_directory = tmp_path
    return settings


@pytest.fixture
def write_mbtiles(tmp_path):
    """Return a function that writes a file. A key of `tiles` is (zoom, column, MBTiles row)."""

    def write_file(tiles, file_name="property.mbtiles", **metadata):
        path = tmp_path / file_name
        with closing(sqlite3.connect(path)) as connection, connection:
            connection.execute("CREATE TABLE metadata (name, value)")
            connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
            connection.executemany(
                "INSERT INTO metadata VALUES (?, ?)",
                {"name": "property", "format": "png", **metadata}.items(),
            )
            connection.executemany(
                "INSERT INTO tiles VALUES (?, ?, ?, ?)",
                [(*key, content) for key, content in tiles.items()],
            )
        return path

    return write_file


@pytest.fixture
def load_tile_source(app, context):
    """Return a function that builds the app's tile source from the current settings."""

    def load_source():
        adapters = replace(context.adapters, tile_source=create_tile_source(context.settings))
        app.state.context = replace(context, adapters=adapters)

    return load_source


@pytest.fixture
async def user(create_actor):
    return await create_actor("Sam Hale")
