from fastapi import Response

from tests.support.builders import build_ring
from tests.support.http_server import serve_app
from tests.support.imports import (
    build_feature,
    build_geojson,
    build_gpx,
    build_kml,
    post_import_file,
)
from tests.support.responses import get_error
from tests.support.stub_server import StubServer

MAX_BYTE_COUNT = 10 * 1024 * 1024
GEOJSON = build_geojson(
    build_feature(name="Oak Tripod", notes="16 ft"),
    build_feature("Polygon", [[(-79, 38), (-78, 38), (-78, 37), (-79, 38)]], name="Farm"),
    build_feature("LineString", [(-79, 38), (-78, 38)]),
)


async def test_preview_lists_waypoints_areas_and_omissions(admin):
    response = await post_import_file(admin, GEOJSON, "FARM.GEOJSON")

    assert response.json() == {
        "waypoints": [
            {
                "name": "Oak Tripod",
                "lat": 37.998,
                "lng": -78.938,
                "notes": "16 ft",
                "type": "tripod",
                "preferredWindSectors": [],
                "isLikelyStand": True,
            }
        ],
        "areas": [
            {
                "name": "Farm",
                "ring": build_ring((38, -79), (38, -78), (37, -78)),
                "isValid": True,
                "errorCode": None,
                "isSimplified": False,
            }
        ],
        "omissions": [{"kind": "line", "name": None}],
    }


async def test_preview_stores_nothing(admin):
    initial_changes = await admin.pull_changes()

    (await post_import_file(admin, GEOJSON)).raise_for_status()

    assert await admin.pull_changes() == initial_changes


async def test_format_is_independent_of_file_name(admin):
    response = await post_import_file(admin, build_gpx('<wpt lat="38" lon="-79"/>'), "map.kml.txt")

    assert len(response.json()["waypoints"]) == 1


async def test_file_at_size_limit_is_accepted(admin):
    response = await post_import_file(admin, GEOJSON.ljust(MAX_BYTE_COUNT))

    assert response.status_code == 200


async def test_file_over_size_limit_is_rejected(admin):
    response = await post_import_file(admin, GEOJSON.ljust(MAX_BYTE_COUNT + 1))

    assert get_error(response) == (413, "import_too_large")
    assert "10 MB" in response.json()["detail"]


async def test_addresses_in_file_are_not_fetched(admin):
    stub_server = StubServer(Response())
    async with serve_app(stub_server) as url:
        content = f'<!DOCTYPE kml SYSTEM "{url}/kml.dtd">'.encode() + build_kml(
            f"<NetworkLink><name>Shared</name><Link><href>{url}/a.kml</href></Link></NetworkLink>"
            f"<Style><IconStyle><Icon><href>{url}/icon.png</href></Icon></IconStyle></Style>"
        )

        response = await post_import_file(admin, content)

    assert response.json()["omissions"] == [{"kind": "link", "name": "Shared"}]
    assert stub_server.requests == []
