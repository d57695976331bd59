import asyncio
from datetime import timedelta

import pytest

from standboard.notifications.jobs import send_refresh_pushes
from standboard.notifications.push import Push
from tests.support.builders import build_booking, build_stand
from tests.support.clubs import remove_member
from tests.support.notifications import register_device


@pytest.fixture(autouse=True)
async def booking(owner, member, stand):
    await register_device(member, "token-1")
    return await owner.apply_operation("booking.create", build_booking(stand))


async def test_booking_sends_silent_push_to_members(context, member, non_member, sent_pushes):
    await register_device(non_member)

    await send_refresh_pushes(context)

    assert sent_pushes == [Push("token-1", "ios", {"kind": "refresh", "clubId": member.club_id})]


async def test_changes_within_interval_share_one_later_push(
    context, clock, owner, stand, booking, sent_pushes
):
    await send_refresh_pushes(context)
    await owner.apply_operation("booking.cancel", {"id": booking["id"]})
    await owner.apply_operation("booking.create", build_booking(stand, slot="pm"))

    push_counts = []
    for elapsed_minutes in (19, 1, 20):
        clock.advance_time(timedelta(minutes=elapsed_minutes))
        await send_refresh_pushes(context)
        push_counts.append(len(sent_pushes))

    assert push_counts == [1, 2, 2]


async def test_other_changes_send_no_push(context, clock, owner, member, stand, sent_pushes):
    await send_refresh_pushes(context)
    await owner.apply_operation("stand.save", build_stand(name="Oak Flat"))
    await member.send_operation("booking.create", build_booking(stand))
    clock.advance_time(timedelta(hours=1))

    await send_refresh_pushes(context)

    assert len(sent_pushes) == 1


async def test_concurrent_workers_send_one_push(context, sent_pushes):
    await asyncio.gather(*(send_refresh_pushes(context) for _ in range(4)))

    assert len(sent_pushes) == 1


async def test_removed_member_gets_no_push(context, owner, member, sent_pushes):
    await remove_member(owner, member)

    await send_refresh_pushes(context)

    assert sent_pushes == []
