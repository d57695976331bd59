import asyncio

from tests.support.builders import build_stand
from tests.support.database import lock_club, wait_for_blocked_backends
from tests.support.live import open_subscription, receive_close_code, receive_message
from tests.support.server_process import run_server_process

SERVICE_RESTART_CLOSE_CODE = 1012


async def test_sigterm_closes_sockets_and_completes_requests(database_url, engine, context, owner):
    async with (
        run_server_process(database_url) as server,
        owner.connect_to_port(server.port) as device,
        open_subscription(server.port, owner) as socket,
    ):
        await receive_message(socket)
        async with lock_club(context, owner.club_id):
            request = asyncio.create_task(device.send_operation("stand.save", build_stand()))
            await wait_for_blocked_backends(engine, 1)

            server.process.terminate()

            assert await receive_close_code(socket) == SERVICE_RESTART_CLOSE_CODE
        assert (await request)["status"] == "applied"
        await server.process.wait()
        log_entries = server.read_log_entries()

    assert {entry["level"] for entry in log_entries} == {"info"}
    assert "Application shutdown complete." in [entry["event"] for entry in log_entries]
