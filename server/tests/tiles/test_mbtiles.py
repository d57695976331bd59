import pytest

from standboard.tiles.factory import create_tile_source
from tests.support.responses import get_error

# MBTiles row 2 at zoom 3 is XYZ y=5.
TILES = {(3, 1, 2): b"tile"}
TILE_PATH = "/tiles/3/1/5"


async def test_y_counts_from_north(user, write_mbtiles, load_tile_source):
    write_mbtiles({(3, 1, 2): b"south", (3, 1, 5): b"north"})
    load_tile_source()

    response = await user.get("/tiles/3/1/2")

    assert response.content == b"north"


@pytest.mark.parametrize(
    ("tile_format", "expected_media_type"),
    [
        ("png", "image/png"),
        ("jpg", "image/jpeg"),
        ("JPEG", "image/jpeg"),
        ("image/webp", "image/webp"),
    ],
)
async def test_format_sets_media_type(
    user, write_mbtiles, load_tile_source, tile_format, expected_media_type
):
    write_mbtiles(TILES, format=tile_format)
    load_tile_source()

    response = await user.get(TILE_PATH)

    assert response.headers["content-type"] == expected_media_type


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/tiles/3/1/4", 404),
        ("/tiles/4/1/5", 404),
        ("/tiles/3/8/5", 404),
        ("/tiles/23/0/0", 422),
        ("/tiles/3/-1/5", 422),
        ("/tiles/3/1/99999999999999999999", 422),
    ],
)
async def test_missing_or_invalid_tile_is_refused(
    user, write_mbtiles, load_tile_source, path, expected_status
):
    write_mbtiles(TILES)
    load_tile_source()

    assert (await user.get(path)).status_code == expected_status


@pytest.mark.parametrize("path", [TILE_PATH, "/tilesets"])
async def test_routes_require_sign_in(anonymous, path):
    assert (await anonymous.get(path)).status_code == 401


async def test_server_without_imagery_lists_no_tileset(user, settings, load_tile_source):
    settings.tiles_directory = None
    load_tile_source()

    assert (await user.get("/tilesets")).json() == []


async def test_tileset_has_bounds_stored_zooms_and_plain_attribution(
    user, write_mbtiles, load_tile_source
):
    write_mbtiles(
        {(3, 1, 2): b"tile", (5, 4, 8): b"tile"},
        bounds="-78.94, 37.99, -78.93, 38",
        maxzoom="22",
        attribution='<a href="/credits">&copy; County GIS</a><script>alert(1)</script>',
    )
    load_tile_source()

    assert (await user.get("/tilesets")).json() == [
        {
            "bounds": {"west": -78.94, "south": 37.99, "east": -78.93, "north": 38},
            "minZoom": 3,
            "maxZoom": 5,
            "attribution": "© County GIS",
        }
    ]


def test_missing_bounds_are_computed_from_tiles(settings, write_mbtiles):
    write_mbtiles({(1, 0, 1): b"north-west"})

    [tileset] = create_tile_source(settings).list_tilesets()

    assert tileset.bounds.model_dump() == pytest.approx(
        {"west": -180, "south": 0, "east": 0, "north": 85.05113}
    )


async def test_first_file_with_tile_serves_it(user, write_mbtiles, load_tile_source):
    write_mbtiles({(3, 1, 2): b"second", (3, 2, 2): b"second"}, "b.mbtiles")
    write_mbtiles({(3, 1, 2): b"first"}, "a.mbtiles")
    load_tile_source()

    contents = [(await user.get(f"/tiles/3/{x}/5")).content for x in (1, 2)]

    assert contents == [b"first", b"second"]


def test_only_visible_mbtiles_files_are_opened(settings, write_mbtiles, tmp_path):
    write_mbtiles(TILES, "North 40 #2.MBTiles")
    (tmp_path / "._North 40 #2.MBTiles").write_text("resource fork")
    (tmp_path / "README.txt").write_text("notes")

    assert len(create_tile_source(settings).list_tilesets()) == 1


@pytest.mark.parametrize(
    ("tiles", "metadata", "expected_cause"),
    [
        (TILES, {"format": "pbf"}, "format=pbf is not jpg, png or webp"),
        (TILES, {"bounds": "1,2,3"}, "bounds is not four comma-separated numbers"),
        (TILES, {"bounds": "nan,2,3,4"}, "bounds is not four comma-separated numbers"),
        ({}, {}, "the tiles table is empty"),
    ],
)
def test_unusable_file_stops_startup(settings, write_mbtiles, tiles, metadata, expected_cause):
    write_mbtiles(tiles, **metadata)

    with pytest.raises(SystemExit, match=f"TILES_DIRECTORY: .*property.mbtiles: {expected_cause}"):
        create_tile_source(settings)


def test_non_sqlite_file_stops_startup(settings, tmp_path):
    (tmp_path / "property.mbtiles").write_text("<html>Download failed</html>")

    with pytest.raises(SystemExit, match="file is not a database"):
        create_tile_source(settings)


async def test_file_removed_after_startup_returns_503(user, write_mbtiles, load_tile_source):
    path = write_mbtiles(TILES)
    load_tile_source()
    path.unlink()

    assert get_error(await user.get(TILE_PATH)) == (503, "tiles_unavailable")


async def test_failing_file_does_not_hide_other_files(user, write_mbtiles, load_tile_source):
    path = write_mbtiles({(3, 7, 7): b"other"}, "a.mbtiles")
    write_mbtiles(TILES, "b.mbtiles")
    load_tile_source()
    path.unlink()

    assert (await user.get(TILE_PATH)).content == b"tile"
