"""Serves the dev API on a free port with a temporary database, until standard input closes.

The first line of standard output is the base URL. The end-to-end tests and the sync simulation
start this module as a child process.
"""

import socket
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

import uvicorn

from dev.app import create_dev_app, has_configured_imagery
from dev.databases import create_temporary_database
from dev.imagery.source import ensure_demo_mbtiles
from dev.pictures.files import load_pictures
from dev.settings import build_dev_settings

# Longer than any test, so that the server never closes a connection that a client is reusing.
KEEP_ALIVE_TIMEOUT_SECONDS = 600


def stop_on_end_of_input(server: uvicorn.Server) -> None:
    sys.stdin.read()
    server.should_exit = True


def main() -> None:
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as media_directory,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        settings = build_dev_settings(database_url, Path(media_directory), base_url)
        # Fill a cold cache now, so that no test's request waits for rendering.
        load_pictures()
        if not has_configured_imagery(settings):
            ensure_demo_mbtiles()
        app = create_dev_app(settings)
        server = uvicorn.Server(
            uvicorn.Config(app, log_level="warning", timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS)
        )
        Thread(target=stop_on_end_of_input, args=[server], daemon=True).start()
        print(base_url, flush=True)
        server.run(sockets=[listener])


if __name__ == "__main__":
    main()
