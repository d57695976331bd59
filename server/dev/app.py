from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import FakeAdapters
from dev.imagery.source import DemoTileSource
from dev.routers import DEV_ROUTERS
from standboard.app import create_app
from standboard.settings import Settings
from standboard.tiles.factory import create_tile_source


def has_configured_imagery(settings: Settings) -> bool:
    return bool(settings.tiles_directory or settings.tiles_upstream_url)


def create_dev_app(settings: Settings) -> FastAPI:
    """Create the API with fake adapters, the /dev routes and CORS for the local preview."""
    tile_source = (
        create_tile_source(settings) if has_configured_imagery(settings) else DemoTileSource()
    )
    app = create_app(settings, FakeAdapters(tile_source=tile_source))
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev", include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
