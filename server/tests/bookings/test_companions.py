import pytest

from tests.support.bookings import list_confirmed_bookings
from tests.support.builders import build_all_day_booking, build_booking


async def send_companions(actor, booking, companions):
    payload = {"id": booking["id"], "companions": companions}
    return await actor.send_operation("booking.setCompanions", payload)


async def test_companions_are_trimmed_and_visible_to_club(owner, member, stand):
    await member.apply_operation(
        "booking.create", build_booking(stand, companions=[" Eli ", "Zoë"])
    )

    [booking] = await list_confirmed_bookings(owner)
    assert booking["companions"] == ["Eli", "Zoë"]


async def test_all_day_booking_has_companions_in_both_slots(member, stand):
    payload = build_all_day_booking(stand, companions=["Eli"])

    await member.apply_operation("booking.createAllDay", payload)

    assert [row["companions"] for row in await list_confirmed_bookings(member)] == [["Eli"]] * 2


async def test_companion_change_reaches_incremental_pull(owner, member, stand):
    booking = await member.apply_operation("booking.create", build_booking(stand))
    cursor = (await owner.pull_changes())["cursor"]

    await send_companions(member, booking, ["June"])

    [row] = (await owner.pull_changes(since=cursor))["bookings"]
    assert row["companions"] == ["June"]


async def test_member_cannot_change_companions_of_another_member(owner, member, stand):
    booking = await owner.apply_operation("booking.create", build_booking(stand))

    result = await send_companions(member, booking, ["June"])

    assert result["errorCode"] == "forbidden"


async def test_cancelled_booking_refuses_companions(member, stand):
    booking = await member.apply_operation("booking.create", build_booking(stand))
    await member.apply_operation("booking.cancel", {"id": booking["id"]})

    result = await send_companions(member, booking, ["June"])

    assert result["errorCode"] == "booking_not_confirmed"


@pytest.mark.parametrize("companions", [[" "], ["x" * 41], ["Eli\nJune"], ["Eli"] * 7])
async def test_invalid_companions_are_refused(member, stand, companions):
    payload = build_booking(stand, companions=companions)

    result = await member.send_operation("booking.create", payload)

    assert result["errorCode"] == "invalid_operation"
