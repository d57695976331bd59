from datetime import timedelta

from tests.support.builders import TODAY, TOMORROW, build_booking, build_stand
from tests.support.responses import get_error


async def test_pull_returns_only_rows_after_cursor(owner, stand):
    cursor = (await owner.pull_changes())["cursor"]
    await owner.apply_operation("stand.save", build_stand(name="Big Field"))

    changes = await owner.pull_changes(since=cursor)

    assert [row["name"] for row in changes["stands"]] == ["Big Field"]
    assert (changes["club"], changes["members"]) == (None, [])


async def test_first_pull_omits_bookings_older_than_seven_days(owner, stand, clock):
    await owner.apply_operation("booking.create", build_booking(stand, date=TODAY))
    await owner.apply_operation("booking.create", build_booking(stand, date=TOMORROW))
    clock.advance_time(timedelta(days=8))

    changes = await owner.pull_changes()

    assert [row["date"] for row in changes["bookings"]] == [TOMORROW]


async def test_pull_omits_rows_of_other_clubs(non_member, stand):
    assert (await non_member.pull_changes())["stands"] == []


async def test_pull_forbids_http_caching(owner):
    response = await owner.get(f"/changes?clubId={owner.club_id}")

    assert response.headers["cache-control"] == "private, no-store"


async def test_unknown_route_code_differs_from_not_found(owner):
    response = await owner.get("/v2/changes")

    assert get_error(response) == (404, "unknown_route")
