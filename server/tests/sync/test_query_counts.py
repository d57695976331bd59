from tests.support.builders import build_booking, build_check_in, build_stand
from tests.support.database import record_statements
from tests.support.logs import build_log, upload_photo
from tests.support.notifications import set_club_preferences


async def count_pull_statements(engine, actor, **cursors):
    with record_statements(engine) as statements:
        await actor.pull_changes(**cursors)
    return len(statements)


async def count_operation_statements(engine, actor, operation_type, payload):
    with record_statements(engine) as statements:
        await actor.apply_operation(operation_type, payload)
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


async def test_booking_executes_five_statements(engine, owner, stand):
    booking = build_booking(stand)

    assert await count_operation_statements(engine, owner, "booking.create", booking) == 5


async def test_booking_notifies_all_followers_in_one_statement(engine, owner, admin, member, stand):
    booking = build_booking(stand)
    for follower in (admin, member):
        await set_club_preferences(follower, bookingAlerts=True)

    assert await count_operation_statements(engine, owner, "booking.create", booking) == 6


async def test_statement_count_of_log_deletion_is_independent_of_photo_count(engine, owner, stand):
    logs = [await owner.apply_operation("log.save", build_log(stand)) for _ in range(2)]
    for log in (logs[0], logs[1], logs[1], logs[1]):
        await upload_photo(owner, log)

    expected_count, count = [
        await count_operation_statements(engine, owner, "log.delete", {"id": log["id"]})
        for log in logs
    ]

    assert count == expected_count
