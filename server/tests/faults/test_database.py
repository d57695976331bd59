import asyncio
from contextlib import asynccontextmanager

import pytest
from psycopg import sql
from sqlalchemy import text

from dev.databases import execute_maintenance_statement
from tests.faults.load import pull_log_ids, run_sync_load
from tests.support.builders import build_stand
from tests.support.live import open_subscription, receive_close_code, receive_message
from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.server_process import run_server_process

DATABASE_ERROR = (503, "database_unavailable")
TERMINATE_STATEMENT = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


@pytest.fixture(scope="module")
async def server(database_url):
    async with run_server_process(database_url) as server:
        yield server


@pytest.fixture
async def device(server, member):
    async with member.connect_to_port(server.port) as device:
        yield device


async def drop_connections(engine):
    """Terminate every connection to the test database."""
    async with engine.connect() as connection:
        await connection.execute(TERMINATE_STATEMENT)
    await engine.dispose()


@asynccontextmanager
async def refuse_connections(engine, database_url):
    """Terminate every connection to the test database, and refuse new ones inside the block."""

    def allow_connections(is_allowed):
        statement = sql.SQL(f"ALTER DATABASE {{}} ALLOW_CONNECTIONS {is_allowed}")
        execute_maintenance_statement(database_url, statement)

    try:
        async with engine.connect() as connection:
            allow_connections(False)
            await connection.execute(TERMINATE_STATEMENT)
        yield
    finally:
        allow_connections(True)
        await engine.dispose()


async def test_dropped_connections_under_load_lose_no_write(engine, device, stand):
    async with run_sync_load(device, stand) as load:
        for _ in range(3):
            await drop_connections(engine)
            await load.wait_for_acknowledgements()

    assert load.failures == {DATABASE_ERROR}
    assert await pull_log_ids(device) == load.acknowledged_log_ids


async def test_reads_fail_during_outage_and_resume(engine, database_url, device):
    def send_reads():
        paths = ["/health", "/me/notifications", f"/changes?clubId={device.club_id}"]
        return asyncio.gather(*map(device.get, paths))

    await send_reads()
    async with refuse_connections(engine, database_url):
        outage_responses = await send_reads()

    assert list(map(get_error, outage_responses)) == [DATABASE_ERROR] * 3
    assert [response.status_code for response in await send_reads()] == [200] * 3


async def test_subscription_during_outage_is_closed_with_try_again_later(
    engine, database_url, server, member
):
    async with (
        refuse_connections(engine, database_url),
        open_subscription(server.port, member) as socket,
    ):
        assert await receive_close_code(socket) == 1013


async def test_open_subscription_resumes_after_outage(engine, database_url, server, owner):
    async with open_subscription(server.port, owner) as socket:
        await receive_message(socket)
        output_length = len(server.read_output())
        async with refuse_connections(engine, database_url):
            await wait_until(lambda: "Job postponed" in server.read_output()[output_length:])

        await owner.apply_operation("stand.save", build_stand())

        assert await receive_message(socket) == {"clubId": owner.club_id, "version": 2}
