import asyncio
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import update

from standboard.clubs.models import Club, Membership
from tests.support.actors import generate_id
from tests.support.builders import START_TIME, build_stand
from tests.support.logs import (
    build_jpeg,
    build_log,
    build_log_edit,
    post_photo,
    pull_only_log,
    upload_photo,
)
from tests.support.responses import get_error

MAX_BYTE_COUNT = 12 * 1024 * 1024


async def test_upload_restamps_log_without_changing_updated_at(owner, member, log):
    cursor = (await owner.pull_changes())["logsCursor"]
    photo_id = generate_id()

    await upload_photo(member, log, photo_id=photo_id)

    stored = await pull_only_log(owner, logsSince=cursor)
    assert stored["photos"] == [{"id": photo_id, "width": 64, "height": 48}]
    assert stored["updatedAt"] == "2026-11-14T09:00:00Z"


async def test_log_edit_keeps_photos(member, log):
    photo = await upload_photo(member, log)

    await member.apply_operation("log.save", build_log_edit(log))

    assert (await pull_only_log(member))["photos"] == [photo]


@pytest.mark.parametrize(
    ("params", "expected_size"), [({}, (1200, 900)), ({"size": "thumbnail"}, (480, 360))]
)
async def test_member_reads_photo(owner, member, log, params, expected_size):
    photo = await upload_photo(member, log, build_jpeg(1200, 900))

    response = await owner.get(f"/photos/{photo['id']}", params=params)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "private, no-store"
    assert Image.open(BytesIO(response.content)).size == expected_size


async def test_repeated_upload_returns_stored_photo(member, log, list_stored_files):
    photo = await upload_photo(member, log)

    repeated = await upload_photo(member, log, build_jpeg(10, 10), photo["id"])

    assert repeated == photo
    assert len(list_stored_files()) == 2


async def test_concurrent_uploads_of_one_id_store_one_photo(member, log):
    photo_id = generate_id()

    await asyncio.gather(*(upload_photo(member, log, photo_id=photo_id) for _ in range(4)))

    assert len((await pull_only_log(member))["photos"]) == 1


async def test_eleventh_concurrent_photo_is_refused(member, log):
    responses = await asyncio.gather(*(post_photo(member, log) for _ in range(11)))

    assert [response.json() for response in responses if response.status_code != 200] == [
        {"code": "photo_limit_reached", "detail": "the log has max_photo_count=10 photos"}
    ]


async def test_tenth_photo_can_be_repeated(member, log):
    photos = [await upload_photo(member, log) for _ in range(10)]

    response = await post_photo(member, log, photo_id=photos[-1]["id"])

    assert response.status_code == 200


async def test_file_at_size_limit_is_accepted(member, log):
    response = await post_photo(member, log, build_jpeg().ljust(MAX_BYTE_COUNT, b"\0"))

    assert response.status_code == 200


async def test_file_over_size_limit_is_refused(member, log):
    response = await post_photo(member, log, build_jpeg().ljust(MAX_BYTE_COUNT + 1, b"\0"))

    assert response.status_code == 413
    assert "max_size=12 MB" in response.json()["detail"]


async def test_non_image_stores_nothing(member, log, list_stored_files):
    response = await post_photo(member, log, b"%PDF-1.7")

    assert get_error(response) == (422, "invalid_image")
    assert list_stored_files() == []


@pytest.mark.parametrize(("role", "expected_status"), [("admin", 200), ("member", 403)])
async def test_upload_to_another_members_log_needs_admin_role(
    create_actor, owner, log, role, expected_status
):
    actor = await create_actor("Lee Cole", owner.club_id, role)

    response = await post_photo(actor, log)

    assert response.status_code == expected_status


async def test_non_member_upload_equals_missing_log_response(non_member, log):
    foreign = await post_photo(non_member, log)
    missing = await post_photo(non_member, {"id": generate_id()})

    assert (foreign.status_code, foreign.text) == (404, missing.text)


async def test_photo_id_of_another_club_is_refused(member, non_member, log):
    photo = await upload_photo(member, log)
    own_stand = await non_member.apply_operation("stand.save", build_stand())
    own_log = await non_member.apply_operation("log.save", build_log(own_stand))

    response = await post_photo(non_member, own_log, photo_id=photo["id"])

    assert response.status_code == 404


async def test_photo_id_of_another_log_is_refused(member, stand, log):
    photo = await upload_photo(member, log)
    other_log = await member.apply_operation("log.save", build_log(stand))

    response = await post_photo(member, other_log, photo_id=photo["id"])

    assert response.status_code == 409


async def test_non_member_read_equals_missing_photo_response(member, non_member, log):
    photo = await upload_photo(member, log)

    foreign = await non_member.get(f"/photos/{photo['id']}")
    missing = await non_member.get(f"/photos/{generate_id()}")

    assert (foreign.status_code, foreign.text) == (404, missing.text)


@pytest.mark.parametrize(
    "statement",
    [
        pytest.param(update(Membership).values(removed_at=START_TIME), id="removed member"),
        pytest.param(update(Club).values(deleted_at=START_TIME), id="deleted club"),
    ],
)
async def test_access_ends_with_membership(context, member, log, statement):
    photo = await upload_photo(member, log)

    async with context.session_factory.begin() as session:
        await session.execute(statement)

    assert (await member.get(f"/photos/{photo['id']}")).status_code == 404
    assert (await post_photo(member, log)).status_code == 404


async def test_routes_require_sign_in(anonymous, member, log):
    photo = await upload_photo(member, log)

    assert (await anonymous.get(f"/photos/{photo['id']}")).status_code == 401
    assert (await post_photo(anonymous, log)).status_code == 401


async def test_unwritable_store_returns_503_and_accepts_retry(member, log, media_directory):
    photo_id = generate_id()
    media_directory.touch()

    failure = await post_photo(member, log, photo_id=photo_id)
    media_directory.unlink()
    await upload_photo(member, log, photo_id=photo_id)

    assert get_error(failure) == (503, "storage_unavailable")
    assert (await member.get(f"/photos/{photo_id}")).status_code == 200


async def test_file_paths_contain_no_user_id(member, log, list_stored_files):
    await upload_photo(member, log)

    assert [member.user_id in str(path) for path in list_stored_files()] == [False, False]
