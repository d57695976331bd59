from tests.support.builders import build_stand
from tests.support.live import open_subscription, receive_message
from tests.support.server_process import run_server_process


async def test_commit_on_one_worker_reaches_sockets_of_both(database_url, owner, member):
    async with (
        run_server_process(database_url) as first_server,
        run_server_process(database_url) as second_server,
        open_subscription(first_server.port, owner) as first_socket,
        open_subscription(second_server.port, member) as second_socket,
        owner.connect_to_port(first_server.port) as device,
    ):
        sockets = [first_socket, second_socket]
        for socket in sockets:
            await receive_message(socket)

        await device.apply_operation("stand.save", build_stand())

        messages = [await receive_message(socket) for socket in sockets]
    assert messages == [{"clubId": owner.club_id, "version": 3}] * 2
