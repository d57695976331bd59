import psutil
from sqlalchemy import text

from tests.faults.load import pull_log_ids, run_sync_load
from tests.support.database import wait_for_backends
from tests.support.server_process import run_server_process

CLIENT_PORT_QUERY = text("SELECT client_port FROM pg_stat_activity WHERE pid = :pid")


def find_worker(server, client_port):
    return next(
        child
        for child in psutil.Process(server.process.pid).children()
        if any(connection.laddr.port == client_port for connection in child.net_connections())
    )


async def kill_worker_mid_sync(server, engine):
    """Kill the worker whose transaction has written a log and is about to store its result."""
    async with engine.begin() as connection:
        await connection.execute(text("LOCK TABLE operation_results IN SHARE MODE"))
        pid, *_ = await wait_for_backends(engine, "wait_event = 'relation'")
        worker = find_worker(server, await connection.scalar(CLIENT_PORT_QUERY, {"pid": pid}))
        worker.kill()


async def test_killed_worker_loses_no_write_and_is_replaced(database_url, engine, member, stand):
    async with (
        run_server_process(database_url, worker_count=2) as server,
        member.connect_to_port(server.port) as device,
    ):
        async with run_sync_load(device, stand) as load:
            await kill_worker_mid_sync(server, engine)

        await server.wait_for_worker_starts(3)
        assert load.failures == {"connection_lost"}
        assert await pull_log_ids(device) == load.acknowledged_log_ids
