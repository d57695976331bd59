import asyncio
import json
import logging
from io import StringIO

import httpx
import pytest

from standboard.log_format import create_log_handler
from standboard.scheduler import run_scheduler
from tests.support.invites import create_invite
from tests.support.polling import wait_until
from tests.support.responses import get_error


@pytest.fixture
def read_entries(caplog):
    """Yield a function that returns the log entries in their production format."""
    output = StringIO()
    handler = create_log_handler()
    handler.setStream(output)
    caplog.set_level(logging.INFO, "standboard")
    logging.root.addHandler(handler)
    yield lambda: [json.loads(line) for line in output.getvalue().splitlines()]
    logging.root.removeHandler(handler)


async def raise_error_with_coordinates(*_):
    try:
        float("lat=37.998")
    except ValueError as error:
        raise ExceptionGroup("lat=37.998", [KeyError("lat=37.998")]) from error


async def test_request_entry_has_id_of_response_and_route_template(owner, read_entries):
    invite = await create_invite(owner)

    response = await owner.get(f"/join/{invite['token']}")

    entry = read_entries()[-1]
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/join/{token}", 200)


async def test_each_request_has_its_own_id(anonymous):
    responses = [await anonymous.get("/health", headers={"X-Request-ID": "1"}) for _ in range(2)]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


async def test_error_code_is_logged_only_for_its_request(anonymous, read_entries):
    await anonymous.get("/me")
    await anonymous.get("/health")

    assert [entry.get("error_code") for entry in read_entries()] == ["unauthorized", None]


async def test_outage_is_logged_as_warning_with_detail(anonymous, adapters, read_entries):
    adapters.email_sender.is_available = False

    await anonymous.post("/auth/codes", json={"email": "sam@example.com"})

    [entry] = read_entries()
    assert (entry["level"], entry["error_detail"]) == ("warning", "is_available=False")


async def test_unexpected_error_has_api_format_and_request_id(app, adapters, read_entries):
    adapters.email_sender.send = raise_error_with_coordinates
    client = httpx.AsyncClient(transport=httpx.ASGITransport(app, raise_app_exceptions=False))

    response = await client.post("http://localhost/auth/codes", json={"email": "sam@example.com"})

    [entry] = read_entries()
    assert get_error(response) == (500, "internal_error")
    assert (entry["status"], entry["request_id"]) == (500, response.headers["X-Request-ID"])


async def test_job_traceback_has_types_and_frames_but_no_messages(
    context, read_entries, monkeypatch
):
    jobs = {raise_error_with_coordinates: 3600}
    monkeypatch.setattr("standboard.scheduler.INTERVAL_SECONDS_BY_JOB", jobs)

    async with run_scheduler(context):
        [entry] = await wait_until(read_entries)

    exceptions = entry["exception"]
    assert [item["type"] for item in exceptions] == ["ExceptionGroup", "KeyError", "ValueError"]
    assert exceptions[0]["frames"][-1].endswith(" raise_error_with_coordinates")
    assert "lat=" not in str(entry)


async def test_unretrieved_task_exception_is_logged_without_its_message(read_entries):
    await asyncio.wait([asyncio.create_task(raise_error_with_coordinates())])

    [entry] = await wait_until(read_entries)

    assert entry["event"] == "Task exception was never retrieved"
    assert "lat=" not in str(entry)
