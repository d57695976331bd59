from tests.support.builders import build_booking, build_check_in, build_stand
from tests.support.database import record_statements
from tests.support.logs import build_log


async def count_pull_statements(engine, actor, **cursors):
    with record_statements(engine) as statements:
        await actor.pull_changes(**cursors)
    return len(statements)


async def add_hunts(create_actor, owner, names):
    for name in names:
        hunter = await create_actor(name, owner.club_id)
        stand = await owner.apply_operation("stand.save", build_stand())
        await hunter.apply_operation("checkIn.start", build_check_in(stand))
        await hunter.apply_operation("log.save", build_log(stand))


async def test_unchanged_poll_executes_one_statement(engine, owner, check_in):
    cursor = (await owner.pull_changes())["cursor"]

    assert await count_pull_statements(engine, owner, since=cursor, logsSince=cursor) == 1


async def test_statement_count_of_pull_is_independent_of_row_count(engine, create_actor, owner):
    await add_hunts(create_actor, owner, ["Ann"])
    expected_count = await count_pull_statements(engine, owner)

    await add_hunts(create_actor, owner, ["Ben", "Cal", "Dee"])

    assert await count_pull_statements(engine, owner) == expected_count


async def test_pull_after_booking_skips_unchanged_tables(engine, owner, stand, check_in):
    cursor = (await owner.pull_changes())["cursor"]
    await owner.apply_operation("booking.create", build_booking(stand))

    assert await count_pull_statements(engine, owner, since=cursor, logsSince=cursor) == 3
