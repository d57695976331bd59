import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from standboard.clubs.jobs import purge_deleted_clubs
from standboard.database import Base
from standboard.photos.storage import StorageUnavailableError
from tests.support.builders import build_stand
from tests.support.clubs import delete_club, get_poll_status_code
from tests.support.invites import create_invite, create_join_request
from tests.support.logs import build_log, upload_photo
from tests.support.responses import get_error


async def create_photo(owner):
    stand = await owner.apply_operation("stand.save", build_stand())
    return await upload_photo(owner, await owner.apply_operation("log.save", build_log(stand)))


async def list_tables_containing(context, text):
    async with context.session_factory() as session:
        return [
            table.name
            for table in Base.metadata.sorted_tables
            if text in str((await session.execute(select(table))).all())
        ]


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


async def test_purge_on_two_workers_deletes_all_rows_and_files(
    owner, non_member, check_in, context, tmp_path
):
    await create_photo(owner)
    await create_join_request(non_member, await create_invite(owner))
    await delete_club(owner)
    assert len(list(tmp_path.rglob("*.jpg"))) == 2

    await asyncio.gather(purge_deleted_clubs(context), purge_deleted_clubs(context))

    assert await list_tables_containing(context, owner.club_id) == []
    assert list(tmp_path.rglob("*.jpg")) == []


async def test_purge_keeps_other_clubs(owner, non_member, context):
    photo = await create_photo(non_member)
    await delete_club(owner)

    await purge_deleted_clubs(context)

    assert (await non_member.get(f"/photos/{photo['id']}")).status_code == 200


async def test_storage_failure_keeps_club_row_for_retry(owner, context, monkeypatch):
    delete_files = AsyncMock(side_effect=StorageUnavailableError("is_available=False"))
    monkeypatch.setattr("standboard.clubs.jobs.delete_club_files", delete_files)
    await delete_club(owner)

    with pytest.raises(StorageUnavailableError):
        await purge_deleted_clubs(context)

    assert "clubs" in await list_tables_containing(context, owner.club_id)
