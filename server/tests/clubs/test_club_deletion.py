import asyncio
from unittest.mock import AsyncMock

import pytest

from standboard.clubs.jobs import purge_deleted_clubs
from standboard.clubs.models import Club
from standboard.photos.storage import StorageUnavailableError
from tests.support.activity import create_owner_activity
from tests.support.clubs import delete_club, get_poll_status_code
from tests.support.failures import fail_first_call
from tests.support.logs import create_photo
from tests.support.responses import get_error
from tests.support.tables import count_rows, list_referring_tables, list_tables_containing


async def test_deletion_ends_access_immediately(owner, member):
    await delete_club(owner)

    assert await get_poll_status_code(member, owner.club_id) == 404
    assert get_error(await owner.post_operations([])) == (404, "not_found")
    assert (await member.get("/clubs")).json() == []


@pytest.mark.parametrize("name", ["", "Creek", "Ridge Club"])
async def test_deletion_requires_club_name(owner, name):
    response = await delete_club(owner, name)

    assert get_error(response) == (422, "club_name_mismatch")
    assert await get_poll_status_code(owner, owner.club_id) == 200


@pytest.mark.parametrize("name", [" rené's  FARM ", "René\u2019s Farm", "Rene\u0301's Farm"])
async def test_confirmation_ignores_keyboard_differences(owner, name):
    await owner.create_club("René's Farm")

    response = await delete_club(owner, name)

    assert response.status_code == 204


async def test_no_table_or_directory_holds_purged_club(
    owner, non_member, context, engine, media_directory
):
    await create_owner_activity(context, owner, non_member)
    await delete_club(owner)
    identifiers = (owner.club_id, "Creek Lease", "Pine Ridge")
    club_directory = media_directory / "clubs" / owner.club_id
    assert await list_tables_containing(engine, *identifiers) >= list_referring_tables(Club)
    assert len(list(club_directory.iterdir())) == 4

    # Every worker runs the job.
    await asyncio.gather(purge_deleted_clubs(context), purge_deleted_clubs(context))

    assert await list_tables_containing(engine, *identifiers) == set()
    assert not club_directory.exists()


async def test_purge_keeps_other_clubs(owner, non_member, context):
    photo = await create_photo(non_member)
    await delete_club(owner)

    await purge_deleted_clubs(context)

    assert (await non_member.get(f"/photos/{photo['id']}")).status_code == 200


async def test_storage_failure_keeps_club_row_for_retry(owner, context, engine, monkeypatch):
    delete_files = AsyncMock(side_effect=StorageUnavailableError("is_available=False"))
    monkeypatch.setattr("standboard.clubs.jobs.delete_club_files", delete_files)
    await delete_club(owner)

    await purge_deleted_clubs(context)

    assert "clubs" in await list_tables_containing(engine, owner.club_id)


async def test_failed_purge_does_not_block_another_club(
    owner, non_member, context, engine, monkeypatch
):
    await delete_club(owner)
    await delete_club(non_member, "Ridge Club")
    fail_first_call(monkeypatch, "standboard.clubs.jobs.delete_club_files")

    await purge_deleted_clubs(context)

    assert await count_rows(engine, Club) == 1
