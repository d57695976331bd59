import asyncio
from uuid import UUID

import pytest

from standboard.clubs.jobs import purge_deleted_clubs
from standboard.clubs.schemas import ClubCreateRequest
from standboard.clubs.service import create_club
from standboard.photos.jobs import delete_unreferenced_files
from standboard.users.jobs import purge_deleted_users
from standboard.users.models import User
from tests.support.activity import create_owner_activity
from tests.support.builders import START_TIME
from tests.support.check_ins import run_check_in_job, send_check_out
from tests.support.clubs import delete_club, remove_member
from tests.support.failures import fail_first_call
from tests.support.logs import build_harvest, build_log, build_sighting, pull_only_log, upload_photo
from tests.support.notifications import list_notifications
from tests.support.tables import count_rows, list_referring_tables, list_tables_containing


@pytest.fixture
def purge_account(context):
    async def delete_and_purge(actor):
        (await actor.delete("/me")).raise_for_status()
        # Every worker runs the job.
        await asyncio.gather(purge_deleted_users(context), purge_deleted_users(context))
        await delete_unreferenced_files(context)

    return delete_and_purge


@pytest.fixture
async def log(member, stand):
    log = build_log(
        stand,
        notes="Sat with my son",
        sightings=[build_sighting(count=3, note="Behind my truck")],
        harvests=[build_harvest(points=8)],
    )
    return await member.apply_operation("log.save", log)


async def start_both_sign_ins(anonymous, email):
    await anonymous.post("/auth/codes", json={"email": email})
    nonce = (await anonymous.post("/auth/apple/nonces")).json()["nonce"]
    body = {"identityToken": email, "authorizationCode": "code-1", "nonce": nonce}
    await anonymous.post("/auth/apple/tokens", json=body)


async def test_no_table_or_directory_holds_purged_user(
    anonymous, owner, admin, non_member, context, engine, media_directory, purge_account
):
    await start_both_sign_ins(anonymous, owner.email)
    await create_owner_activity(context, owner, non_member)
    identifiers = (owner.user_id, owner.email, "Sam Hale")
    assert await list_tables_containing(engine, *identifiers) >= list_referring_tables(User)
    assert len(list(media_directory.rglob("*.jpg"))) == 4

    await owner.post(f"{owner.club_path}/transfer", json={"userId": admin.user_id})
    await purge_account(owner)

    assert await list_tables_containing(engine, *identifiers) == set()
    assert list(media_directory.rglob("*.jpg")) == []


async def test_log_keeps_counts_and_loses_author_and_text(owner, member, log, purge_account):
    await upload_photo(member, log)

    await purge_account(member)

    stored_log = await pull_only_log(owner)
    assert (stored_log["userId"], stored_log["notes"], stored_log["photos"]) == (None, None, [])
    assert [(row["count"], row["note"]) for row in stored_log["sightings"]] == [(3, None)]
    assert [row["points"] for row in stored_log["harvests"]] == [8]


async def test_log_in_former_club_is_anonymized(owner, member, log, purge_account):
    await remove_member(owner, member)

    await purge_account(member)

    stored_log = await pull_only_log(owner)
    assert (stored_log["userId"], stored_log["notes"]) == (None, None)


async def test_log_and_photo_of_other_member_are_kept(owner, admin, member, log, purge_account):
    photo = await upload_photo(member, log)

    await purge_account(admin)

    assert (await pull_only_log(owner))["notes"] == "Sat with my son"
    assert (await owner.get(f"/photos/{photo['id']}")).status_code == 200


async def test_purge_replaces_epoch_of_user_clubs_only(owner, member, non_member, purge_account):
    club_epoch = (await owner.pull_changes())["epoch"]
    other_club_epoch = (await non_member.pull_changes())["epoch"]

    await purge_account(member)

    assert (await owner.pull_changes())["epoch"] != club_epoch
    assert (await non_member.pull_changes())["epoch"] == other_club_epoch


async def test_overdue_check_in_holds_no_purged_recipient(
    admin, check_in, context, engine, purge_account
):
    await run_check_in_job(context, "15:00")
    assert "check_ins" in await list_tables_containing(engine, admin.user_id)

    await purge_account(admin)

    assert await list_tables_containing(engine, admin.user_id) == set()


async def test_overdue_hunter_can_check_out_after_recipient_is_purged(
    owner, admin, member, check_in, context, purge_account
):
    await run_check_in_job(context, "15:00")
    await purge_account(admin)

    result = await send_check_out(member, check_in, "15:00")

    assert result["status"] == "applied"
    assert (await list_notifications(owner))[0]["kind"] == "overdue_resolved"


async def test_owner_of_deleted_club_is_purged_after_club(owner, context, engine, purge_account):
    await delete_club(owner)
    await purge_account(owner)

    await purge_deleted_clubs(context)
    await purge_deleted_users(context)

    assert await list_tables_containing(engine, owner.user_id, "Sam Hale") == set()


async def test_club_created_during_deletion_is_purged_too(member, context, engine):
    await member.delete("/me")
    async with context.session_factory.begin() as session:
        request = ClubCreateRequest(name="North Farm", timezone="UTC")
        await create_club(session, UUID(member.user_id), request, START_TIME)

    for job in (purge_deleted_users, purge_deleted_clubs, purge_deleted_users):
        await job(context)

    assert await list_tables_containing(engine, member.user_id, "North Farm") == set()


async def test_failed_purge_does_not_block_another_account(
    create_actor, context, engine, monkeypatch
):
    for display_name in ("Lee Cole", "Casey Boone"):
        await (await create_actor(display_name)).delete("/me")
    fail_first_call(monkeypatch, "standboard.users.jobs.purge_user")

    await purge_deleted_users(context)

    assert await count_rows(engine, User) == 1
