import pytest
from starlette.responses import HTMLResponse, Response

from standboard.tiles import upstream as upstream_module
from standboard.tiles.factory import create_tile_source
from tests.support.http_server import serve_app
from tests.support.responses import get_error
from tests.support.stub_server import StubServer, send_stalled_body, send_truncated_body

TILE_PATH = "/tiles/3/1/5"


@pytest.fixture
async def upstream(settings, load_tile_source):
    server = StubServer(Response(b"upstream", media_type="image/jpeg"))
    async with serve_app(server) as base_url:
        settings.tiles_upstream_url = base_url + "/{z}/{y}/{x}.jpg?key=secret"
        load_tile_source()
        yield server


async def test_tile_is_proxied(user, upstream):
    response = await user.get(TILE_PATH)

    assert (response.content, response.headers["content-type"]) == (b"upstream", "image/jpeg")


async def test_request_follows_template_without_bearer_token(user, upstream):
    await user.get(TILE_PATH)

    [request] = upstream.requests
    assert (request.url.path, request.url.query) == ("/3/5/1.jpg", "key=secret")
    assert "authorization" not in request.headers


async def test_file_takes_precedence(user, upstream, write_mbtiles, load_tile_source):
    write_mbtiles({(3, 1, 2): b"file"})
    load_tile_source()

    contents = [(await user.get(f"/tiles/3/{x}/5")).content for x in (1, 2)]

    assert contents == [b"file", b"upstream"]


async def test_tileset_follows_settings(user, upstream, settings, load_tile_source):
    settings.tiles_upstream_max_zoom = 20
    settings.tiles_attribution = "<b>State</b> orthoimagery"
    load_tile_source()

    [tileset] = (await user.get("/tilesets")).json()

    assert (tileset["maxZoom"], tileset["attribution"]) == (20, "State orthoimagery")


@pytest.mark.parametrize("path", ["/tiles/19/0/0", "/tiles/3/8/0"])
async def test_tile_outside_range_is_not_requested(user, upstream, path):
    response = await user.get(path)

    assert (response.status_code, upstream.requests) == (404, [])


@pytest.mark.parametrize("status_code", [204, 404])
async def test_missing_tile_returns_404(user, upstream, status_code):
    upstream.response = Response(status_code=status_code)

    assert get_error(await user.get(TILE_PATH)) == (404, "not_found")


@pytest.mark.parametrize(
    "upstream_response",
    [
        pytest.param(Response(b"quota", 403, media_type="image/png"), id="error-image"),
        pytest.param(Response(status_code=500), id="server-error"),
        pytest.param(HTMLResponse("Sign in"), id="not-an-image"),
        pytest.param(Response(media_type="image/png"), id="empty"),
        pytest.param(send_truncated_body, id="truncated"),
    ],
)
async def test_failure_returns_503_without_key(user, upstream, upstream_response):
    upstream.response = upstream_response

    response = await user.get(TILE_PATH)

    assert get_error(response) == (503, "tiles_unavailable")
    assert "secret" not in response.text


async def test_stalled_response_times_out(user, upstream, monkeypatch):
    monkeypatch.setattr(upstream_module, "TIMEOUT_SECONDS", 0.05)
    upstream.response = send_stalled_body

    response = await user.get(TILE_PATH)

    assert get_error(response) == (503, "tiles_unavailable")
    assert "error_type=TimeoutError" in response.json()["detail"]


async def test_no_connection_is_held_during_request(user, upstream, engine):
    connection_counts = []

    async def record_connection_count(*arguments):
        connection_counts.append(engine.pool.checkedout())
        await Response(status_code=404)(*arguments)

    upstream.response = record_connection_count

    await user.get(TILE_PATH)

    assert connection_counts == [0]


@pytest.mark.parametrize("path", ["/tiles", "/{z}/{x}", "/{s}/{z}/{x}/{y}", "/{z}/{x}/{y}}"])
def test_invalid_template_stops_startup(settings, path):
    settings.tiles_upstream_url = f"https://tiles.invalid{path}"

    with pytest.raises(SystemExit, match="TILES_UPSTREAM_URL"):
        create_tile_source(settings)
