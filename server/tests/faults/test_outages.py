"""Stops and restarts each outside server, with the real adapters and the real scheduler."""

import socket
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import replace
from functools import partial

import pytest
from starlette.responses import JSONResponse, Response

from standboard.main import create_adapters
from standboard.scheduler import INTERVAL_SECONDS_BY_JOB, run_scheduler
from tests.support.builders import START_TIME
from tests.support.http_server import serve_app
from tests.support.invites import create_invite, create_join_request
from tests.support.logs import build_log, pull_only_log
from tests.support.notifications import register_device
from tests.support.polling import wait_until
from tests.support.ports import find_free_port
from tests.support.responses import get_error
from tests.support.smtp_server import RecordingHandler, serve_smtp
from tests.support.stub_server import StubServer

JOB_INTERVAL_SECONDS = 0.5
WEATHER_PARAMETERS = {"lat": 38, "lng": -79, "at": START_TIME.isoformat()}
# The start of `build_log`'s hunt, and `START_TIME`.
HOURLY = {"time": [1794567600, 1794650400], "temperature_2m": [-1.5, 4]}


class StoppableServer:
    def __init__(self, serve, handler):
        self.handler = handler
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self._serve = partial(serve, handler, self.port)
        self._exit_stack = AsyncExitStack()

    async def __aenter__(self):
        await self._exit_stack.enter_async_context(self._serve())
        return self

    async def __aexit__(self, *_):
        await self._exit_stack.aclose()

    @asynccontextmanager
    async def stop_temporarily(self):
        await self._exit_stack.aclose()
        # A bound socket that does not listen refuses connections and keeps the port reserved.
        with socket.socket() as reservation:
            reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
            reservation.bind(("127.0.0.1", self.port))
            yield
        await self._exit_stack.enter_async_context(self._serve())


@pytest.fixture
async def smtp_server():
    async with StoppableServer(serve_smtp, RecordingHandler()) as server:
        yield server


@pytest.fixture
async def http_server():
    """The relay, the weather server or the tile upstream, depending on its response."""
    async with StoppableServer(serve_app, StubServer(Response(status_code=404))) as server:
        yield server


@pytest.fixture
def adapters(settings, clock, smtp_server, http_server):
    settings.app_store_product_ids = []
    settings.smtp_port = smtp_server.port
    settings.push_relay_url = settings.weather_url = http_server.url
    settings.tiles_upstream_url = http_server.url + "/{z}/{x}/{y}"
    return replace(create_adapters(settings), clock=clock)


@pytest.fixture
async def scheduler(context, clock, monkeypatch):
    for job in INTERVAL_SECONDS_BY_JOB:
        monkeypatch.setitem(INTERVAL_SECONDS_BY_JOB, job, JOB_INTERVAL_SECONDS)
    monkeypatch.setattr("standboard.notifications.queue.FIRST_RETRY_DELAY_SECONDS", 0.5)
    clock.run_from_time(START_TIME)
    async with run_scheduler(context):
        yield


async def test_sign_in_fails_during_smtp_outage_and_resumes(anonymous, smtp_server):
    body = {"email": "sam@example.com"}

    async with smtp_server.stop_temporarily():
        outage_response = await anonymous.post("/auth/codes", json=body)
    await anonymous.post("/auth/codes", json=body)

    assert get_error(outage_response) == (503, "email_unavailable")
    assert [message["To"] for message in smtp_server.handler.messages] == ["sam@example.com"]


async def test_email_is_delivered_after_smtp_outage(
    scheduler, owner, non_member, smtp_server, caplog
):
    async with smtp_server.stop_temporarily():
        await create_join_request(non_member, await create_invite(owner))
        await wait_until(lambda: "error_code=email_unavailable" in caplog.text)

    [message] = await wait_until(lambda: smtp_server.handler.messages)

    assert message["Subject"] == "Creek Lease: New join request"


async def test_push_is_delivered_after_relay_outage(
    scheduler, owner, non_member, http_server, caplog
):
    http_server.handler.response = JSONResponse({"logs": []})
    await register_device(owner)
    async with http_server.stop_temporarily():
        await create_join_request(non_member, await create_invite(owner))
        await wait_until(lambda: "Push relay request failed" in caplog.text)

    [request] = await wait_until(lambda: http_server.handler.requests)

    assert (request.method, request.url.path) == ("POST", "/api/push")


async def test_weather_fails_during_outage_and_resumes(member, http_server):
    http_server.handler.response = JSONResponse({"hourly": HOURLY})

    async with http_server.stop_temporarily():
        outage_response = await member.get("/weather", params=WEATHER_PARAMETERS)
    response = await member.get("/weather", params=WEATHER_PARAMETERS)

    assert get_error(outage_response) == (503, "weather_unavailable")
    assert response.json()["tempC"] == 4


async def test_log_saved_during_weather_outage_is_filled_afterwards(
    scheduler, member, stand, http_server, caplog
):
    async def pull_weather():
        return (await pull_only_log(member))["weather"]

    http_server.handler.response = JSONResponse({"hourly": HOURLY})
    async with http_server.stop_temporarily():
        await member.apply_operation("log.save", build_log(stand))
        await wait_until(lambda: "Weather unavailable" in caplog.text)

    assert (await wait_until(pull_weather))["tempC"] == -1.5


async def test_tiles_fail_during_upstream_outage_and_resume(member, http_server):
    http_server.handler.response = Response(b"tile", media_type="image/png")
    await member.get("/tiles/1/0/0")

    async with http_server.stop_temporarily():
        outage_response = await member.get("/tiles/1/0/0")
    response = await member.get("/tiles/1/0/0")

    assert get_error(outage_response) == (503, "tiles_unavailable")
    assert response.content == b"tile"
