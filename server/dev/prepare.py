"""Creates, migrates and seeds the development database, and renders the demo imagery."""

import asyncio

from dev.app import has_configured_imagery
from dev.databases import prepare_database
from dev.imagery.source import ensure_demo_mbtiles
from dev.seed.club import ensure_demo_club
from dev.settings import load_dev_settings
from standboard.clock import SystemClock
from standboard.database import create_database_engine, create_session_factory
from standboard.settings import Settings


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
        ensure_demo_mbtiles()


if __name__ == "__main__":
    main()
