from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from standboard.database import Base
from tests.support.openapi import OPENAPI


def test_openapi_file_matches_routes(shared_app):
    assert shared_app.openapi() == OPENAPI, "run `npm run generate`"


async def test_migrations_match_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync: compare_metadata(MigrationContext.configure(sync), Base.metadata)
        )

    assert differences == []
