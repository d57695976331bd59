from datetime import timedelta

from tests.support.builders import TODAY, build_booking
from tests.support.check_ins import get_end_times
from tests.support.clubs import get_poll_status_code, remove_member
from tests.support.logs import build_log, pull_only_log
from tests.support.responses import get_error


async def test_removal_hides_name_in_incremental_pull(admin, member):
    cursor = (await admin.pull_changes())["cursor"]

    await remove_member(admin, member)

    [membership] = (await admin.pull_changes(since=cursor))["members"]
    assert (membership["displayName"], membership["removedAt"]) == (None, "2026-11-14T10:00:00Z")


async def test_removal_cancels_only_unfinished_bookings_of_member(owner, member, stand, clock):
    finished = await member.apply_operation("booking.create", build_booking(stand, date=TODAY))
    unfinished = await member.apply_operation("booking.create", build_booking(stand))
    unrelated = await owner.apply_operation("booking.create", build_booking(stand, slot="pm"))
    clock.advance_time(timedelta(hours=7))

    await remove_member(owner, member)

    assert {row["id"]: row["status"] for row in (await owner.pull_changes())["bookings"]} == {
        finished["id"]: "confirmed",
        unfinished["id"]: "cancelled",
        unrelated["id"]: "confirmed",
    }


async def test_removal_resolves_open_check_in(owner, member, check_in, clock):
    clock.advance_time(timedelta(hours=1))

    await remove_member(owner, member)

    assert await get_end_times(owner, check_in) == ("2026-11-14T11:00:00Z", "2026-11-14T11:00:00Z")


async def test_removal_keeps_logs(owner, member, stand):
    await member.apply_operation("log.save", build_log(stand, notes="Fresh scrape"))

    await remove_member(owner, member)

    log = await pull_only_log(owner)
    assert (log["userId"], log["notes"]) == (member.user_id, "Fresh scrape")


async def test_leaving_ends_access(member):
    await member.post(f"{member.club_path}/leave")

    assert await get_poll_status_code(member, member.club_id) == 404
    assert (await member.get("/clubs")).json() == []


async def test_leaving_frees_booked_slot(owner, member, stand):
    await member.apply_operation("booking.create", build_booking(stand))

    await member.post(f"{member.club_path}/leave")

    result = await owner.send_operation("booking.create", build_booking(stand))
    assert result["status"] == "applied"


async def test_owner_cannot_leave(owner):
    response = await owner.post(f"{owner.club_path}/leave")

    assert get_error(response) == (409, "owns_club")


async def test_admin_cannot_remove_owner(owner, admin):
    response = await remove_member(admin, owner)

    assert get_error(response) == (409, "owns_club")


async def test_member_of_another_club_cannot_be_removed(member, non_member):
    response = await remove_member(non_member, member)

    assert get_error(response) == (404, "not_found")
