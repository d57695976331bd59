import re
import sqlite3
from pathlib import Path

import httpx

from standboard.settings import Settings
from standboard.tiles.mbtiles import MbtilesTileSource
from standboard.tiles.sources import CompositeTileSource, TileSource
from standboard.tiles.upstream import UpstreamTileSource

URL_PLACEHOLDERS = {"{z}", "{x}", "{y}"}


def open_mbtiles_file(path: Path) -> TileSource:
    try:
        return MbtilesTileSource(path)
    except (sqlite3.Error, ValueError) as error:
        raise SystemExit(f"TILES_DIRECTORY: cannot read {path}: {error}") from None


def open_mbtiles_directory(directory: Path) -> list[TileSource]:
    # The pattern excludes hidden files, such as the `._*` metadata that macOS copies.
    paths = sorted(path for path in directory.glob("[!.]*") if path.suffix.lower() == ".mbtiles")
    return [open_mbtiles_file(path) for path in paths]


def create_upstream_source(url_template: str, settings: Settings) -> TileSource:
    if set(re.findall(r"\{[^{}]*\}|[{}]", url_template)) != URL_PLACEHOLDERS:
        raise SystemExit("TILES_UPSTREAM_URL: the placeholders must be exactly {z}, {x} and {y}")
    return UpstreamTileSource(
        httpx.AsyncClient(follow_redirects=True, headers={"User-Agent": "Standboard"}),
        url_template,
        settings.tiles_upstream_max_zoom,
        settings.tiles_attribution,
    )


def create_tile_source(settings: Settings) -> TileSource:
    """Combine the MBTiles files, in name order, and then the upstream. Exit if one is invalid."""
    sources = open_mbtiles_directory(settings.tiles_directory) if settings.tiles_directory else []
    if settings.tiles_upstream_url:
        sources.append(create_upstream_source(settings.tiles_upstream_url, settings))
    return CompositeTileSource(sources)
