from datetime import timedelta
from unittest.mock import patch
from uuid import UUID

import pytest

from standboard.photos.deletion import delete_user_photos
from standboard.photos.jobs import delete_unreferenced_files
from standboard.photos.storage import delete_club_files, write_photo_files
from tests.support.actors import generate_id
from tests.support.database import lock_club
from tests.support.failures import fail_first_call
from tests.support.logs import build_log, create_photo, post_photo, pull_only_log, upload_photo
from tests.support.responses import get_error


@pytest.fixture
async def photo(member, log):
    return await upload_photo(member, log)


@pytest.fixture
def apply_during_upload(member, engine, monkeypatch):
    """Return a function that schedules an operation between an upload's checks and its commit."""

    def schedule_operation(operation_type, record_id):
        async def apply_then_write(*arguments):
            assert engine.pool.checkedout() == 0
            await member.apply_operation(operation_type, {"id": record_id})
            await write_photo_files(*arguments)

        monkeypatch.setattr("standboard.photos.uploads.write_photo_files", apply_then_write)

    return schedule_operation


async def test_delete_restamps_log(owner, member, photo):
    cursor = (await owner.pull_changes())["logsCursor"]

    await member.apply_operation("photo.delete", {"id": photo["id"]})

    assert (await pull_only_log(owner, logsSince=cursor))["photos"] == []


async def test_deleted_photo_is_not_served(owner, member, photo):
    await member.apply_operation("photo.delete", {"id": photo["id"]})

    assert (await owner.get(f"/photos/{photo['id']}")).status_code == 404


@pytest.mark.parametrize(("role", "expected_code"), [("admin", None), ("member", "forbidden")])
async def test_deleting_another_members_photo_needs_admin_role(
    create_actor, owner, photo, role, expected_code
):
    actor = await create_actor("Lee Cole", owner.club_id, role)

    result = await actor.send_operation("photo.delete", {"id": photo["id"]})

    assert result["errorCode"] == expected_code


async def test_photo_of_another_club_cannot_be_deleted(non_member, photo):
    result = await non_member.send_operation("photo.delete", {"id": photo["id"]})

    assert result["errorCode"] == "not_found"


async def test_second_delete_is_applied(member, admin, photo):
    await admin.apply_operation("photo.delete", {"id": photo["id"]})

    result = await member.send_operation("photo.delete", {"id": photo["id"]})

    assert result["status"] == "applied"


async def test_retried_upload_does_not_restore_deleted_photo(member, log, photo):
    await member.apply_operation("photo.delete", {"id": photo["id"]})

    response = await post_photo(member, log, photo_id=photo["id"])

    assert get_error(response) == (409, "photo_deleted")


async def test_delete_before_first_upload_wins(member, log):
    payload = await member.apply_operation("photo.delete", {"id": generate_id()})

    response = await post_photo(member, log, photo_id=payload["id"])

    assert response.json()["code"] == "photo_deleted"


async def test_delete_during_upload_wins(member, log, apply_during_upload):
    photo_id = generate_id()
    apply_during_upload("photo.delete", photo_id)

    response = await post_photo(member, log, photo_id=photo_id)

    assert response.json()["code"] == "photo_deleted"
    assert (await pull_only_log(member))["photos"] == []


async def test_log_delete_during_upload_wins(member, log, apply_during_upload):
    apply_during_upload("log.delete", log["id"])

    response = await post_photo(member, log)

    assert get_error(response) == (409, "log_deleted")


@pytest.mark.parametrize(("elapsed_minutes", "expected_file_count"), [(59, 2), (60, 0)])
async def test_files_of_unfinished_upload_are_deleted_after_one_hour(
    context,
    clock,
    member,
    log,
    apply_during_upload,
    list_stored_files,
    elapsed_minutes,
    expected_file_count,
):
    apply_during_upload("log.delete", log["id"])
    await post_photo(member, log)
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    await delete_unreferenced_files(context)

    assert len(list_stored_files()) == expected_file_count


async def test_job_deletes_only_files_of_deleted_photo(
    context, clock, member, log, photo, list_stored_files
):
    expected_files = list_stored_files()
    await member.apply_operation("photo.delete", await upload_photo(member, log))
    clock.advance_time(timedelta(days=1))

    await delete_unreferenced_files(context)

    assert list_stored_files() == expected_files


async def test_job_deletes_files_of_deleted_log(context, member, log, photo, list_stored_files):
    await member.apply_operation("log.delete", {"id": log["id"]})

    await delete_unreferenced_files(context)

    assert list_stored_files() == []
    assert (await pull_only_log(member))["photos"] == []


async def test_job_retries_after_storage_failure(context, member, photo, list_stored_files):
    await member.apply_operation("photo.delete", {"id": photo["id"]})
    with patch("standboard.photos.storage.url_to_fs", side_effect=PermissionError):
        await delete_unreferenced_files(context)

    await delete_unreferenced_files(context)

    assert list_stored_files() == []


async def test_delete_user_photos_covers_uploads_and_own_logs(
    context, owner, admin, stand, log, photo
):
    admin_log = await admin.apply_operation("log.save", build_log(stand))
    await upload_photo(owner, admin_log)
    await upload_photo(admin, log)
    cursor = (await owner.pull_changes())["logsCursor"]

    async with lock_club(context, admin.club_id) as write:
        await delete_user_photos(write, UUID(admin.user_id))

    changed_logs = (await owner.pull_changes(logsSince=cursor))["logs"]
    photos_by_log_id = {changed["id"]: changed["photos"] for changed in changed_logs}
    assert photos_by_log_id == {log["id"]: [photo], admin_log["id"]: []}


async def test_repeated_deletion_of_club_files_keeps_other_clubs(
    settings, non_member, photo, list_stored_files
):
    expected_files = list_stored_files()
    await create_photo(non_member)

    await delete_club_files(settings.media_url, UUID(non_member.club_id))
    await delete_club_files(settings.media_url, UUID(non_member.club_id))

    assert list_stored_files() == expected_files


async def test_failure_in_one_club_does_not_block_files_of_another(
    context, member, non_member, photo, list_stored_files, monkeypatch
):
    await member.apply_operation("photo.delete", photo)
    await non_member.apply_operation("photo.delete", await create_photo(non_member))
    fail_first_call(monkeypatch, "standboard.photos.jobs.delete_photo_files")

    await delete_unreferenced_files(context)

    assert len(list_stored_files()) == 2
