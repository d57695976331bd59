import subprocess
import sys
from contextlib import contextmanager
from socket import create_server

import httpx
import pytest

from tests.support.actors import build_operation
from tests.support.builders import build_stand
from tests.support.live import open_subscription, receive_message


@contextmanager
def run_worker(environment):
    """Run the production app in a uvicorn process, and yield its port."""
    with create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "standboard.main:create_production_app"]
        options = ["--factory", "--fd", str(listener.fileno())]
        with subprocess.Popen(
            command + options, env=environment, pass_fds=[listener.fileno()]
        ) as process:
            try:
                yield listener.getsockname()[1]
            finally:
                process.terminate()


@pytest.fixture
def worker_ports(context):
    with create_server(("127.0.0.1", 0)) as smtp_listener:
        environment = {
            "DATABASE_URL": context.settings.database_url,
            "MEDIA_URL": context.settings.media_url,
            "PUBLIC_URL": "http://localhost",
            "SECRET_KEY": "secret-key-for-tests",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_listener.getsockname()[1]),
            "SMTP_FROM": "standboard@example.com",
        }
        with run_worker(environment) as first_port, run_worker(environment) as second_port:
            yield first_port, second_port


async def test_commit_on_one_worker_reaches_sockets_of_both(worker_ports, owner, member):
    first_port, second_port = worker_ports
    body = {"clubId": owner.club_id, "operations": [build_operation("stand.save", build_stand())]}
    async with (
        open_subscription(first_port, owner) as first_socket,
        open_subscription(second_port, member) as second_socket,
        httpx.AsyncClient(headers=owner.headers, trust_env=False) as client,
    ):
        sockets = [first_socket, second_socket]
        for socket in sockets:
            await receive_message(socket)

        await client.post(f"http://127.0.0.1:{first_port}/sync", json=body)

        messages = [await receive_message(socket) for socket in sockets]
    assert messages == [{"clubId": owner.club_id, "version": 3}] * 2
