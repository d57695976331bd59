"""The development entry point: `python -m dev.main`."""

import asyncio
from threading import Thread

import uvicorn
from fastapi import FastAPI

from dev.app import create_dev_app, has_configured_imagery
from dev.databases import (
    DEV_DATA_DIRECTORY,
    SERVER_DIRECTORY,
    get_dev_database_url,
    prepare_database,
)
from dev.imagery.source import ensure_demo_mbtiles
from dev.seed.club import ensure_demo_club
from dev.settings import build_dev_settings
from standboard.clock import SystemClock
from standboard.database import create_database_engine, create_session_factory
from standboard.settings import Settings

HOST = "127.0.0.1"
PORT = 8000


def load_dev_settings() -> Settings:
    return build_dev_settings(get_dev_database_url(), DEV_DATA_DIRECTORY / "media")


def create_reloadable_app() -> FastAPI:
    """The factory that uvicorn calls in a new process after each source change."""
    return create_dev_app(load_dev_settings())


async def seed_database(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            await ensure_demo_club(session, SystemClock().get_current_time(), settings.media_url)
    finally:
        await engine.dispose()


def main() -> None:
    settings = load_dev_settings()
    prepare_database(settings.database_url)
    asyncio.run(seed_database(settings))
    if not has_configured_imagery(settings):
        # Fill the cache in the background, so that the first map view does not wait for it.
        Thread(target=ensure_demo_mbtiles, daemon=True).start()
    uvicorn.run(
        "dev.main:create_reloadable_app",
        factory=True,
        host=HOST,
        port=PORT,
        reload=True,
        reload_dirs=[str(SERVER_DIRECTORY / name) for name in ("src", "dev")],
        # Request paths contain invite tokens and coordinates.
        access_log=False,
    )


if __name__ == "__main__":
    main()
