from datetime import timedelta

from tests.support.actors import generate_id
from tests.support.builders import TODAY, build_booking, build_stand
from tests.support.stands import archive_stand


async def test_later_edit_replaces_stand(owner, member, stand):
    edit = {**stand, "name": "Pine Knob", "updatedAt": "2026-11-14T09:30:00Z"}

    await owner.apply_operation("stand.save", edit)

    response = await member.get(f"{owner.club_path}/stands/{stand['id']}")
    assert response.json()["name"] == "Pine Knob"


async def test_earlier_edit_is_stale(owner, stand):
    result = await owner.send_operation(
        "stand.save", {**stand, "updatedAt": "2026-11-14T08:00:00Z"}
    )

    assert result["errorCode"] == "stale_update"


async def test_future_timestamp_is_clamped_to_server_time(owner):
    await owner.apply_operation("stand.save", build_stand(updatedAt="2026-11-15T10:00:00Z"))

    assert (await owner.pull_changes())["stands"][0]["updatedAt"] == "2026-11-14T10:00:00Z"


async def test_stand_id_of_another_club_is_refused(non_member, stand):
    result = await non_member.send_operation("stand.save", build_stand(id=stand["id"]))

    assert result["errorCode"] == "not_found"


async def test_stand_over_club_limit_is_refused(owner, stand, monkeypatch):
    monkeypatch.setattr("standboard.stands.service.MAX_STAND_COUNT", 1)

    result = await owner.send_operation("stand.save", build_stand())

    assert result["errorCode"] == "stand_limit_reached"


async def test_non_member_response_equals_missing_club_response(owner, non_member, stand):
    foreign = await non_member.get(f"{owner.club_path}/stands/{stand['id']}")
    missing = await non_member.get(f"/clubs/{generate_id()}/stands/{generate_id()}")

    assert (foreign.status_code, foreign.text) == (404, missing.text)


async def test_archive_cancels_only_unfinished_bookings(owner, member, stand, clock):
    await member.apply_operation("booking.create", build_booking(stand, date=TODAY, slot="am"))
    await member.apply_operation("booking.create", build_booking(stand, date=TODAY, slot="pm"))
    clock.advance_time(timedelta(hours=7))

    await archive_stand(owner, stand)

    bookings = (await member.pull_changes())["bookings"]
    assert {row["slot"]: row["status"] for row in bookings} == {
        "am": "confirmed",
        "pm": "cancelled",
    }


async def test_edit_keeps_stand_archived(owner, stand):
    await archive_stand(owner, stand)

    await owner.apply_operation("stand.save", {**stand, "updatedAt": "2026-11-14T09:30:00Z"})

    assert (await owner.pull_changes())["stands"][0]["archived"] is True


async def test_restored_stand_can_be_booked(owner, stand):
    await archive_stand(owner, stand)
    await owner.post(f"{owner.club_path}/stands/{stand['id']}/restore")

    result = await owner.send_operation("booking.create", build_booking(stand))

    assert result["status"] == "applied"
