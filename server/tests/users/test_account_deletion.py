import asyncio

from tests.support.builders import build_booking
from tests.support.check_ins import get_end_times
from tests.support.clubs import delete_club, get_membership, get_poll_status_code, remove_member
from tests.support.database import lock_club
from tests.support.invites import (
    approve_join_request,
    create_invite,
    create_join_request,
    list_pending_join_requests,
)
from tests.support.notifications import add_notifications, deliver_notifications, register_device
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.responses import get_error


async def test_deletion_ends_access_before_purge(member):
    response = await member.delete("/me")

    assert response.status_code == 204
    assert (await member.get("/me")).status_code == 401


async def test_deletion_hides_name_before_purge(owner, member):
    await member.delete("/me")

    assert (await get_membership(owner, member))["displayName"] is None


async def test_deletion_frees_booked_slot(owner, member, stand):
    await member.apply_operation("booking.create", build_booking(stand))

    await member.delete("/me")

    result = await owner.send_operation("booking.create", build_booking(stand))
    assert result["status"] == "applied"


async def test_deletion_resolves_open_check_in(owner, member, check_in):
    await member.delete("/me")

    assert await get_end_times(owner, check_in) == ("2026-11-14T10:00:00Z", "2026-11-14T10:00:00Z")


async def test_deletion_cancels_pending_join_request(owner, create_actor):
    invitee = await create_actor("Casey Boone")
    await create_join_request(invitee, await create_invite(owner))

    await invitee.delete("/me")

    assert await list_pending_join_requests(owner) == []


async def test_deletion_stops_queued_notifications(member, context, adapters):
    await register_device(member)
    await add_notifications(context, member)

    await member.delete("/me")
    await deliver_notifications(context)

    assert (adapters.push_gateway.sent_pushes, adapters.email_sender.sent_emails) == ([], [])


async def test_refused_deletion_of_owner_changes_nothing(owner, member):
    await member.create_club("North Farm")

    response = await member.delete("/me")

    assert get_error(response) == (409, "owns_club")
    assert await get_poll_status_code(member, owner.club_id) == 200


async def test_owner_can_delete_account_after_deleting_club(owner):
    await delete_club(owner)

    response = await owner.delete("/me")

    assert response.status_code == 204


async def test_sign_in_before_purge_creates_new_account(anonymous, member, adapters):
    await member.delete("/me")
    await anonymous.post("/auth/codes", json={"email": member.email})
    code = adapters.email_sender.sent_emails[0].subject[:6]

    response = await anonymous.post("/auth/tokens", json={"email": member.email, "code": code})

    assert response.json()["user"]["id"] != member.user_id
    assert response.json()["user"]["displayName"] is None


async def test_concurrent_approval_leaves_no_deleted_member(owner, member):
    await remove_member(owner, member)
    join_request = await create_join_request(member, await create_invite(owner))

    deletion, _ = await asyncio.gather(
        member.delete("/me"), approve_join_request(owner, join_request)
    )

    assert deletion.status_code == 204
    assert (await get_membership(owner, member))["removedAt"] is not None


async def test_deletion_does_not_wait_for_lock_of_former_club(owner, member, context):
    await remove_member(owner, member)

    async with lock_club(context, owner.club_id):
        response = await asyncio.wait_for(member.delete("/me"), TIMEOUT_SECONDS)

    assert response.status_code == 204
