"""Runs `standboard serve`, the production entry point, as a child process."""

import asyncio
import json
import os
import signal
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile, TemporaryDirectory

from tests.support.polling import wait_until
from tests.support.ports import find_free_port

SERVE_COMMAND = [sys.executable, Path(sys.executable).with_name("standboard"), "serve"]


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    port: int
    output_path: Path

    def read_output(self):
        return self.output_path.read_text()

    def read_log_entries(self):
        return [json.loads(line) for line in self.read_output().splitlines()]

    async def wait_for_worker_starts(self, start_count):
        def have_workers_started():
            assert self.process.returncode is None, self.read_output()
            return self.read_output().count("Application startup complete") >= start_count

        await wait_until(have_workers_started)

    async def stop(self):
        self.process.terminate()
        await self.process.wait()


def build_environment(database_url, media_directory, **overrides):
    return {
        "DATABASE_URL": database_url,
        "MEDIA_URL": media_directory.as_uri(),
        "PUBLIC_URL": "http://localhost",
        "SECRET_KEY": "secret-key-for-tests",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_FROM": "standboard@example.com",
        "SMTP_SECURITY": "none",
        **overrides,
    }


async def is_listening(port):
    with suppress(ConnectionRefusedError):
        _, writer = await asyncio.open_connection("127.0.0.1", port)
        writer.close()
        return True
    return False


@asynccontextmanager
async def run_server_process(database_url, worker_count=1, **environment_overrides):
    port = find_free_port()
    with TemporaryDirectory() as media_directory, NamedTemporaryFile() as output:
        process = await asyncio.create_subprocess_exec(
            *[*SERVE_COMMAND, f"--port={port}", f"--workers={worker_count}"],
            env=build_environment(database_url, Path(media_directory), **environment_overrides),
            stdout=output,
            stderr=output,
            process_group=0,
        )
        try:
            server = ServerProcess(process, port, Path(output.name))
            await server.wait_for_worker_starts(worker_count)
            await wait_until(lambda: is_listening(port))
            yield server
        finally:
            if process.returncode is None:
                os.killpg(process.pid, signal.SIGKILL)
            await process.wait()
