from uuid import UUID

import pytest

from standboard.users.jobs import purge_deleted_users
from tests.support.actors import build_operation, generate_id
from tests.support.builders import TODAY, TOMORROW, build_stand
from tests.support.logs import (
    build_harvest,
    build_log,
    build_log_edit,
    build_sighting,
    pull_only_log,
)
from tests.support.stands import archive_stand


@pytest.fixture
async def log(member, stand):
    return await member.apply_operation("log.save", build_log(stand, notes="Original"))


async def test_saved_log_reaches_other_members(owner, member, stand):
    sighting = build_sighting(time="07:05", note="Along the creek")
    harvest = build_harvest(points=8, weightKg=74.84274105, time="08:15")
    log = build_log(stand, sightings=[sighting], harvests=[harvest], notes="Hard frost")

    await member.apply_operation("log.save", log)

    expected = {**log, "userId": member.user_id, "photos": [], "weather": None, "deleted": False}
    assert await pull_only_log(owner) == expected


async def test_omitted_record_ids_are_generated_once(member, stand):
    record = {"species": "Turkey", "count": 2, "sex": "male"}

    await member.apply_operation(
        "log.save", build_log(stand, sightings=[record, record], harvests=[record])
    )

    stored = await pull_only_log(member)
    assert len({UUID(item["id"]) for item in stored["sightings"] + stored["harvests"]}) == 3
    assert await pull_only_log(member) == stored


async def test_species_is_trimmed(member, stand):
    log = build_log(stand, sightings=[build_sighting(species="  Wild hog ")])

    await member.apply_operation("log.save", log)

    assert (await pull_only_log(member))["sightings"][0]["species"] == "Wild hog"


async def test_replayed_save_stores_one_log(member, stand):
    operation = build_operation("log.save", build_log(stand))
    await member.post_operations([operation])

    response = await member.post_operations([operation])

    assert response.json()["results"][0]["status"] == "applied"
    assert len((await member.pull_changes())["logs"]) == 1


@pytest.mark.parametrize(
    ("date", "start_time", "expected_code"),
    [
        (TODAY, "05:00", None),
        (TODAY, "05:02", None),
        (TODAY, "05:03", "start_in_future"),
        (TOMORROW, "04:00", "start_in_future"),
    ],
)
async def test_start_is_compared_in_club_time(member, stand, date, start_time, expected_code):
    log = build_log(stand, date=date, startTime=start_time)

    result = await member.send_operation("log.save", log)

    assert result["errorCode"] == expected_code


async def test_archived_stand_accepts_late_log(owner, member, stand):
    await archive_stand(owner, stand)

    result = await member.send_operation("log.save", build_log(stand))

    assert result["status"] == "applied"


@pytest.mark.parametrize("arrival_order", [("09:20", "09:40"), ("09:40", "09:20")])
async def test_later_edit_of_two_devices_wins(member, log, arrival_order):
    for time in arrival_order:
        edit = {**log, "notes": f"Edited at {time}", "updatedAt": f"2026-11-14T{time}:00Z"}
        await member.send_operation("log.save", edit)

    assert (await pull_only_log(member))["notes"] == "Edited at 09:40"


async def test_equal_timestamp_keeps_stored_log(member, log):
    result = await member.send_operation("log.save", {**log, "notes": "Edited"})

    assert result["errorCode"] == "stale_update"
    assert (await pull_only_log(member))["notes"] == "Original"


async def test_clock_one_day_fast_does_not_block_later_edit(member, admin, log):
    await member.apply_operation("log.save", {**log, "updatedAt": "2026-11-15T10:00:00Z"})

    edit = {**log, "notes": "Corrected", "updatedAt": "2026-11-14T10:00:05Z"}
    await admin.apply_operation("log.save", edit)

    stored = await pull_only_log(member)
    assert (stored["notes"], stored["updatedAt"]) == ("Corrected", "2026-11-14T10:00:00.001000Z")


async def test_edit_does_not_restore_text_of_purged_author(context, member, admin, stand):
    log = build_log(stand, notes="Hard frost", sightings=[build_sighting(note="By the creek")])
    await member.apply_operation("log.save", log)
    (await member.delete("/me")).raise_for_status()
    await purge_deleted_users(context)

    await admin.apply_operation("log.save", build_log_edit(log, endTime="10:00"))

    stored = await pull_only_log(admin)
    assert stored["endTime"] == "10:00"
    assert (stored["userId"], stored["notes"], stored["sightings"][0]["note"]) == (None, None, None)


async def test_admin_edit_keeps_author(member, admin, log):
    await admin.apply_operation("log.save", build_log_edit(log))

    assert (await pull_only_log(admin))["userId"] == member.user_id


@pytest.mark.parametrize("operation_type", ["log.save", "log.delete"])
async def test_other_member_cannot_change_log(other_member, log, operation_type):
    result = await other_member.send_operation(operation_type, build_log_edit(log))

    assert result["errorCode"] == "forbidden"


@pytest.mark.parametrize("operation_type", ["log.save", "log.delete"])
async def test_log_id_of_another_club_is_refused(non_member, log, operation_type):
    own_stand = await non_member.apply_operation("stand.save", build_stand())

    result = await non_member.send_operation(
        operation_type, build_log_edit(log, standId=own_stand["id"])
    )

    assert result["errorCode"] == "not_found"


async def test_stand_of_another_club_is_refused(non_member, stand):
    result = await non_member.send_operation("log.save", build_log(stand))

    assert result["errorCode"] == "not_found"


async def test_deleted_log_syncs_without_content(member, admin, stand):
    log = build_log(
        stand,
        sightings=[build_sighting()],
        harvests=[build_harvest()],
        notes="Private",
        weather={"tempC": 4},
    )
    await member.apply_operation("log.save", log)
    cursor = (await member.pull_changes())["logsCursor"]

    await admin.apply_operation("log.delete", {"id": log["id"]})

    tombstone = await pull_only_log(member, logsSince=cursor)
    expected = {"deleted": True, "sightings": [], "harvests": [], "notes": None, "weather": None}
    assert {name: tombstone[name] for name in expected} == expected


async def test_later_edit_does_not_restore_deleted_log(member, admin, log):
    await admin.apply_operation("log.delete", {"id": log["id"]})

    result = await member.send_operation("log.save", build_log_edit(log))

    assert result["errorCode"] == "log_deleted"
    assert (await pull_only_log(member))["deleted"] is True


async def test_second_delete_is_applied(member, admin, log):
    await admin.apply_operation("log.delete", {"id": log["id"]})

    result = await member.send_operation("log.delete", {"id": log["id"]})

    assert result["status"] == "applied"


async def test_delete_of_unknown_log_is_refused(member):
    result = await member.send_operation("log.delete", {"id": generate_id()})

    assert result["errorCode"] == "not_found"


async def test_log_at_every_limit_is_accepted(member, stand):
    sightings = [build_sighting(species="x" * 60, count=9999, note="x" * 200) for _ in range(100)]
    harvests = [build_harvest() for _ in range(20)]

    result = await member.send_operation(
        "log.save", build_log(stand, sightings=sightings, harvests=harvests, notes="x" * 4000)
    )

    assert result["status"] == "applied"


@pytest.mark.parametrize(
    ("overrides", "expected_detail"),
    [
        ({"sightings": [build_sighting()] * 101}, "at most 100 items"),
        ({"harvests": [build_harvest()] * 21}, "at most 20 items"),
        ({"notes": "x" * 4001}, "at most 4000 characters"),
        ({"sightings": [build_sighting(count=0)]}, "greater than or equal to 1"),
        ({"sightings": [build_sighting(count=10000)]}, "less than or equal to 9999"),
        ({"sightings": [build_sighting(species=" ")]}, "at least 1 character"),
        ({"sightings": [build_sighting(species="x" * 61)]}, "at most 60 characters"),
        ({"sightings": [build_sighting(note="x" * 201)]}, "at most 200 characters"),
        ({"sightings": [build_sighting(note="a\x00b")]}, "sightings.0.note"),
        ({"endTime": "24:00"}, "endTime"),
    ],
)
async def test_invalid_log_names_the_cause(member, stand, overrides, expected_detail):
    result = await member.send_operation("log.save", build_log(stand, **overrides))

    assert result["errorCode"] == "invalid_operation"
    assert expected_detail in result["detail"]
