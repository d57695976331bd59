import asyncio
from datetime import date, timedelta
from uuid import UUID

from standboard.members import service as member_service
from standboard.stands.service import set_stand_archived
from standboard.sync import changes as changes_module
from tests.support.actors import build_operation
from tests.support.bookings import list_confirmed_bookings
from tests.support.builders import (
    TOMORROW,
    build_booking,
    build_stand,
)
from tests.support.database import (
    lock_club,
    wait_for_blocked_backends,
)
from tests.support.logs import build_log
from tests.support.polling import TIMEOUT_SECONDS

WRITER_COUNT = 6
BATCH_COUNT = 8
ROW_KEYS = ("stands", "bookings", "logs")


async def write_batch(actor, day_offset=0):
    """Commit a stand, a booking and a log in one request."""
    stand = build_stand()
    booking_date = date.fromisoformat(TOMORROW) + timedelta(days=day_offset)
    response = await actor.post_operations(
        [
            build_operation("stand.save", stand),
            build_operation("booking.create", build_booking(stand, date=booking_date.isoformat())),
            build_operation("log.save", build_log(stand)),
        ]
    )
    response.raise_for_status()


async def write_batches(actor):
    for day_offset in range(BATCH_COUNT):
        await write_batch(actor, day_offset)


async def pull_until_done(actor, writers):
    """Pull until `writers` is done and no page remains, and return every received row id."""
    row_ids = []
    cursors = {}
    while True:
        is_done = writers.done()
        page = await actor.pull_changes(**cursors)
        row_ids += [row["id"] for key in ROW_KEYS for row in page[key]]
        cursors = {"since": page["cursor"], "logsSince": page["logsCursor"]}
        if is_done and not page["hasMore"]:
            return row_ids


async def test_reader_receives_each_row_of_concurrent_writers_once(
    create_actor, owner, monkeypatch
):
    monkeypatch.setattr("standboard.logs.changes.PAGE_SIZE", 2)
    admins = [
        await create_actor(f"Admin {index}", owner.club_id, "admin")
        for index in range(WRITER_COUNT)
    ]
    writers = asyncio.gather(*map(write_batches, admins))

    row_ids = await pull_until_done(owner, writers)

    await writers
    assert len(row_ids) == len(set(row_ids)) == 144


async def test_commit_during_pull_is_deferred_whole_to_next_pull(owner, monkeypatch):
    read_club_with_versions = changes_module.read_club_with_versions

    async def commit_then_read_versions(*arguments):
        await write_batch(owner)
        return await read_club_with_versions(*arguments)

    with monkeypatch.context() as patch:
        patch.setattr(changes_module, "read_club_with_versions", commit_then_read_versions)
        page = await owner.pull_changes()
    next_page = await owner.pull_changes(since=page["cursor"], logsSince=page["logsCursor"])

    assert [len(page[key]) for key in ROW_KEYS] == [0, 0, 0]
    assert [len(next_page[key]) for key in ROW_KEYS] == [1, 1, 1]


async def test_cursor_never_passes_uncommitted_write(context, engine, owner, stand):
    async with lock_club(context, owner.club_id) as write:
        await set_stand_archived(write, UUID(stand["id"]), archived=True)
        later_write = asyncio.create_task(write_batch(owner))
        await wait_for_blocked_backends(engine, 1)

        cursor = (await owner.pull_changes())["cursor"]
    await later_write

    stands = (await owner.pull_changes(since=cursor))["stands"]
    assert sorted(row["archived"] for row in stands) == [False, True]


async def test_write_blocked_by_removal_is_refused(context, engine, owner, member, stand):
    operation = build_operation("booking.create", build_booking(stand))

    async with lock_club(context, owner.club_id) as write:
        request = asyncio.create_task(member.post_operations([operation]))
        await wait_for_blocked_backends(engine, 1)
        await member_service.remove_member(write, UUID(member.user_id))

    assert (await request).status_code == 404
    assert await list_confirmed_bookings(owner) == []


async def test_blocked_write_is_refused_after_sign_out(context, engine, owner, stand):
    operation = build_operation("booking.create", build_booking(stand))

    async with lock_club(context, owner.club_id):
        request = asyncio.create_task(owner.post_operations([operation]))
        await wait_for_blocked_backends(engine, 1)
        await owner.delete("/auth/tokens/current")

    assert (await request).status_code == 401


async def test_write_with_unknown_token_does_not_wait_for_club_lock(context, owner):
    owner.headers["Authorization"] = "Bearer unknown"

    async with lock_club(context, owner.club_id), asyncio.timeout(TIMEOUT_SECONDS):
        response = await owner.post_operations([])

    assert response.status_code == 401


async def test_club_lock_does_not_block_another_club(context, owner, non_member):
    async with lock_club(context, owner.club_id), asyncio.timeout(TIMEOUT_SECONDS):
        result = await non_member.send_operation("stand.save", build_stand())

    assert result["status"] == "applied"


async def test_concurrent_replays_apply_operation_once(owner):
    # A second application of this operation would be rejected as `stale_update`.
    operation = build_operation("stand.save", build_stand())

    responses = await asyncio.gather(*(owner.post_operations([operation]) for _ in range(5)))

    assert [response.json()["results"][0]["status"] for response in responses] == ["applied"] * 5
