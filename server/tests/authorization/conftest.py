import pytest

from dev.adapters import FakeAdapters
from dev.fakes.clock import FakeClock
from dev.settings import build_dev_settings
from standboard.context import AppContext
from standboard.database import create_session_factory
from standboard.tiles.sources import Tile
from tests.authorization.scenario import (
    Scenario,
    create_clients,
    create_memberships,
    create_records,
    start_sign_ins,
)
from tests.support.builders import START_TIME
from tests.support.clubs import delete_club
from tests.support.logs import build_jpeg
from tests.support.tables import read_tables, replace_tables


class ConstantTileSource:
    def list_tilesets(self):
        return []

    async def get_tile(self, zoom, x, y):
        return Tile(build_jpeg(), "image/jpeg")


@pytest.fixture(scope="module")
async def scenario(shared_app, database_url, engine, tmp_path_factory):
    settings = build_dev_settings(database_url, tmp_path_factory.mktemp("media"))
    adapters = FakeAdapters(clock=FakeClock(START_TIME), tile_source=ConstantTileSource())
    shared_app.state.context = AppContext(
        settings, adapters, create_session_factory(engine), START_TIME
    )
    clients = await create_clients(shared_app)
    placeholders = {
        **dict.fromkeys(["z", "x", "y"], "0"),
        **await create_memberships(clients),
        **await create_records(clients["owner"], clients["author"]),
        **await start_sign_ins(clients["anonymous"], adapters.email_sender),
    }
    yield Scenario(engine, await read_tables(engine), clients, placeholders)
    await replace_tables(engine, {})


@pytest.fixture
async def scenario_with_deleted_club(scenario):
    await delete_club(scenario.clients_by_caller["owner"])
    yield scenario
    await scenario.restore_rows()
