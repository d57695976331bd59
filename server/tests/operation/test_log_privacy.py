import pytest
from sqlalchemy import text
from starlette.responses import Response
from websockets import InvalidStatus
from websockets.asyncio.client import connect

from tests.support.actors import build_operation
from tests.support.builders import build_stand
from tests.support.http_server import serve_app
from tests.support.invites import create_invite
from tests.support.live import open_subscription, receive_message
from tests.support.notifications import register_device
from tests.support.server_process import run_server_process
from tests.support.smtp_server import RecordingHandler, serve_smtp

# The integer parts exceed 59, so that no timestamp contains them.
POSITION = {"lat": 64.8378, "lng": -147.7164}
TILE_PATH = "18/23508/68499"
UPSTREAM_KEY = "upstream-key-1"


async def sign_in(device, smtp_handler):
    email = "casey@example.com"
    await device.post("/auth/codes", json={"email": email})
    code = smtp_handler.messages[0]["Subject"][:6]
    response = await device.post("/auth/tokens", json={"email": email, "code": code})
    return [email, code, response.json()["token"], await register_device(device)]


async def open_invite(device, port):
    token = (await create_invite(device))["token"]
    for path in (f"/join/{token}", f"/invites/{token}/status", f"/unknown/{token}"):
        await device.get(path)
    with pytest.raises(InvalidStatus):
        await connect(f"ws://127.0.0.1:{port}/join/{token}", proxy=None)
    return [token]


async def subscribe(device, port):
    async with open_subscription(port, device) as socket:
        await receive_message(socket)
    return [device.token]


async def request_map_data(device):
    await device.get(f"/tiles/{TILE_PATH}")
    await device.get("/weather/forecast", params=POSITION)
    return [TILE_PATH, UPSTREAM_KEY, "64.84", "147.72"]


async def cause_database_error(device, engine):
    """Violate a constraint, for which PostgreSQL's message quotes the whole row."""

    async def alter_stands(action):
        async with engine.begin() as connection:
            await connection.execute(text(f"ALTER TABLE stands {action}"))

    await alter_stands("ADD CONSTRAINT always_fails CHECK (false)")
    try:
        await device.post_operations([build_operation("stand.save", build_stand(**POSITION))])
    finally:
        await alter_stands("DROP CONSTRAINT always_fails")
    return list(map(str, POSITION.values()))


def remove_generated_fields(entry):
    """Remove the fields that could contain a six-digit code by chance."""
    return {key: entry[key] for key in entry.keys() - {"timestamp", "request_id", "process"}}


async def test_production_log_has_no_tokens_codes_or_coordinates(database_url, engine, owner):
    smtp_handler = RecordingHandler()
    async with (
        serve_smtp(smtp_handler) as smtp_port,
        serve_app(Response(status_code=500)) as upstream_url,
        run_server_process(
            database_url,
            SMTP_PORT=str(smtp_port),
            WEATHER_URL=upstream_url,
            TILES_UPSTREAM_URL=f"{upstream_url}/{{z}}/{{x}}/{{y}}?key={UPSTREAM_KEY}",
        ) as server,
        owner.connect_to_port(server.port) as device,
    ):
        private_values = [
            *await sign_in(device, smtp_handler),
            *await open_invite(device, server.port),
            *await subscribe(device, server.port),
            *await request_map_data(device),
            *await cause_database_error(device, engine),
        ]
        await server.stop()
        log_text = str(list(map(remove_generated_fields, server.read_log_entries())))

    logged_failures = ["tiles_unavailable", "weather_unavailable", "CheckViolation"]
    assert [value for value in logged_failures + private_values if value in log_text] == (
        logged_failures
    )
