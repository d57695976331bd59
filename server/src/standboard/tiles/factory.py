from standboard.settings import Settings
from standboard.tiles.sources import CompositeTileSource, TileSource


def create_tile_source(settings: Settings) -> TileSource:
    return CompositeTileSource([])
