import json

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.export_openapi import OPENAPI_PATH
from standboard.database import Base


def test_openapi_file_matches_routes(shared_app):
    assert json.loads(OPENAPI_PATH.read_text()) == shared_app.openapi(), "run `npm run generate`"


async def test_migrations_match_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync: compare_metadata(MigrationContext.configure(sync), Base.metadata)
        )

    assert differences == []
