"""Exceeds each documented limit on a production server whose memory is capped."""

import sys
from datetime import UTC, datetime
from uuid import uuid4

import psutil
import pytest
from PIL import Image

from standboard.auth.models import SignInCode
from standboard.stands.models import Stand
from standboard.stands.schemas import StandSavePayload
from tests.support.actors import build_operation
from tests.support.builders import build_stand
from tests.support.database import lock_club
from tests.support.imports import build_zip, post_import_file
from tests.support.live import open_socket, receive_close_code
from tests.support.logs import (
    build_harvest,
    build_past_log,
    build_sighting,
    encode_image,
    post_photo,
    upload_photo,
)
from tests.support.server_process import run_server_process
from tests.support.smtp_server import RecordingHandler, serve_smtp

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="RLIMIT_DATA requires Linux")

MEGABYTE = 1024 * 1024
# Beyond this growth an allocation fails, and the server responds with 400 or 500, or exits.
MAX_MEMORY_GROWTH = 128 * MEGABYTE
JSON_HEADERS = {"Content-Type": "application/json"}
UNSAVED_STAND = build_stand()


@pytest.fixture(scope="module")
async def server(database_url):
    async with (
        serve_smtp(RecordingHandler()) as smtp_port,
        run_server_process(database_url, SMTP_PORT=str(smtp_port)) as server,
    ):
        process = psutil.Process(server.process.pid)
        max_byte_count = process.memory_info().data + MAX_MEMORY_GROWTH
        process.rlimit(psutil.RLIMIT_DATA, (max_byte_count, max_byte_count))
        yield server


@pytest.fixture
async def device(server, owner):
    async with owner.connect_to_port(server.port) as device:
        yield device


@pytest.fixture
async def log(owner, stand):
    return await owner.apply_operation("log.save", build_past_log(stand))


def get_refusal(response):
    return response.status_code, response.json()["detail"]


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("path", "content_type", "expected_limit"),
    [
        ("/sync", "application/json", "8 MB"),
        ("/sync", "text/plain", "13 MB"),
        ("/photos", "multipart/form-data; boundary=b", "13 MB"),
    ],
)
async def test_body_larger_than_memory_cap_is_refused(
    device, path, content_type, expected_limit, is_chunked
):
    part_header = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    chunks = [part_header, *[bytes(MEGABYTE)] * 160]
    headers = {"Content-Type": content_type}
    if not is_chunked:
        headers["Content-Length"] = str(sum(map(len, chunks)))

    async def generate_chunks():
        for chunk in chunks:
            yield chunk

    response = await device.post(path, content=generate_chunks(), headers=headers)

    assert get_refusal(response) == (413, f"the request body exceeds max_size={expected_limit}")


@pytest.mark.parametrize("item", [b"{},", b"[[[[]]]],", b'"ab",'])
async def test_json_that_would_expand_past_memory_cap_is_refused(device, item):
    content = b"[" + item * (7 * MEGABYTE // len(item)) + b"0]"

    response = await device.post("/sync", content=content, headers=JSON_HEADERS)

    assert get_refusal(response) == (413, "the JSON body exceeds max_delimiter_count=500000")


@pytest.mark.parametrize("operation_count", [51, 20_000])
async def test_too_many_operations_are_refused(device, operation_count):
    operation = build_operation("stand.save", UNSAVED_STAND)

    status_code, detail = get_refusal(await device.post_operations([operation] * operation_count))

    assert status_code == 422
    assert "operations: List should have at most 50 items" in detail


@pytest.mark.parametrize("vertex_count", [2001, 100_000])
async def test_too_many_vertices_are_refused(device, vertex_count):
    body = {"ring": [{"lat": 38, "lng": -79}] * vertex_count}

    status_code, detail = get_refusal(await device.put(f"{device.club_path}/boundary", json=body))

    assert status_code == 422
    assert "ring: List should have at most 2000 items" in detail


async def test_operation_past_field_limit_is_rejected_with_that_limit(device):
    def build_log_operation(**overrides):
        return build_operation("log.save", build_past_log(UNSAVED_STAND, **overrides))

    def build_sighting_operation(**overrides):
        return build_log_operation(sightings=[build_sighting(**overrides)])

    response = await device.post_operations(
        [
            build_operation("stand.save", build_stand(name="a" * 61)),
            build_log_operation(notes="a" * (7 * MEGABYTE)),
            build_log_operation(sightings=[build_sighting()] * 101),
            build_log_operation(harvests=[build_harvest()] * 21),
            build_sighting_operation(species="a" * 61),
            build_sighting_operation(note="a" * 201),
            build_sighting_operation(count=0),
            build_sighting_operation(count=10_000),
        ]
    )

    assert [result["detail"].rpartition(".")[2] for result in response.json()["results"]] == [
        "name: String should have at most 60 characters",
        "notes: String should have at most 4000 characters",
        "sightings: List should have at most 100 items after validation, not 101",
        "harvests: List should have at most 20 items after validation, not 21",
        "species: String should have at most 60 characters",
        "note: String should have at most 200 characters",
        "count: Input should be greater than or equal to 1",
        "count: Input should be less than or equal to 9999",
    ]


async def test_stand_after_one_thousand_is_rejected(device, context):
    async with lock_club(context, device.club_id) as write:
        values = StandSavePayload.model_validate(UNSAVED_STAND).model_dump(exclude={"id"})
        write.session.add_all(
            Stand(id=uuid4(), club_id=write.club.id, version=write.version, **values)
            for _ in range(1000)
        )

    result = await device.send_operation("stand.save", UNSAVED_STAND)

    assert result["detail"] == "the club has max_stand_count=1000 stands"


async def test_eleventh_photo_is_refused(owner, device, log):
    for _ in range(10):
        await upload_photo(owner, log)

    response = await post_photo(device, log)

    assert get_refusal(response) == (422, "the log has max_photo_count=10 photos")


async def test_photo_past_size_limit_is_refused(device, log):
    response = await post_photo(device, log, bytes(12 * MEGABYTE + 1))

    assert get_refusal(response) == (413, "file size=12582913 bytes exceeds max_size=12 MB")


async def test_photo_past_pixel_limit_is_refused_before_decoding(device, log):
    response = await post_photo(device, log, encode_image(Image.new("1", (10_000, 5_001)), "PNG"))

    assert get_refusal(response) == (413, "file exceeds max_megapixels=50")


async def test_import_past_size_limit_is_refused(device):
    response = await post_import_file(device, bytes(10 * MEGABYTE + 1))

    assert get_refusal(response) == (413, "file size=10485761 bytes exceeds max_size=10 MB")


async def test_archive_past_unpacked_limit_is_refused_before_unpacking(device):
    response = await post_import_file(device, build_zip({"doc.kml": bytes(160 * MEGABYTE)}))

    assert get_refusal(response) == (413, "unpacked size=167772160 bytes exceeds max_size=50 MB")


async def test_code_limit_applies_to_address_that_proxy_forwards(device, context):
    async def request_code(client_ip):
        headers = {"X-Forwarded-For": client_ip}
        return await device.post("/auth/codes", json={"email": device.email}, headers=headers)

    values = {"email": "pat@example.com", "code_hash": b"", "created_at": datetime.now(UTC)}
    async with context.session_factory.begin() as session:
        session.add_all(SignInCode(client_ip="192.0.2.1", **values) for _ in range(60))

    response = await request_code("192.0.2.1")

    assert get_refusal(response) == (429, "client_ip reached the limit of 60 requests per hour")
    assert (await request_code("192.0.2.2")).status_code == 204


async def test_oversized_socket_message_closes_socket(server):
    async with open_socket(server.port) as socket:
        await socket.send("a" * 4097)

        assert await receive_close_code(socket) == 1009
