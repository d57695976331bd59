import asyncio
from datetime import timedelta

import pytest

from tests.support.clubs import delete_club, get_membership, get_poll_status_code, remove_member
from tests.support.invites import (
    approve_join_request,
    cancel_join_request,
    create_join_request,
    deny_join_request,
    list_pending_join_requests,
    post_join_request,
    revoke_invite,
)
from tests.support.responses import get_error


async def list_request_statuses(invitee):
    response = await invitee.get("/me/join-requests")
    return [(row["clubName"], row["status"]) for row in response.json()]


async def test_queue_lists_requesters_oldest_first(admin, non_member, invite, join_request, clock):
    clock.advance_time(timedelta(minutes=1))
    await create_join_request(non_member, invite)

    queue = await list_pending_join_requests(admin)

    assert [row["displayName"] for row in queue] == ["Casey Boone", "Pat Owens"]


async def test_pending_request_grants_no_access(owner, invitee, join_request):
    assert await list_request_statuses(invitee) == [("Creek Lease", "pending")]
    assert await get_poll_status_code(invitee, owner.club_id) == 404


async def test_concurrent_requests_return_one_pending_request(owner, invitee, invite):
    requests = await asyncio.gather(*(create_join_request(invitee, invite) for _ in range(4)))

    [pending_request] = await list_pending_join_requests(owner)
    assert requests == [pending_request] * 4


async def test_member_cannot_request_to_join(member, invite):
    response = await post_join_request(member, invite)

    assert get_error(response) == (409, "already_member")


async def test_approval_adds_member_to_incremental_pull(admin, join_request):
    cursor = (await admin.pull_changes())["cursor"]

    await approve_join_request(admin, join_request)

    [membership] = (await admin.pull_changes(since=cursor))["members"]
    assert (membership["displayName"], membership["role"]) == ("Casey Boone", "member")


@pytest.mark.parametrize(
    ("decide_request", "expected_status"),
    [(approve_join_request, "approved"), (deny_join_request, "denied")],
)
async def test_requester_sees_decision(
    admin, invitee, join_request, decide_request, expected_status
):
    await decide_request(admin, join_request)

    assert await list_request_statuses(invitee) == [("Creek Lease", expected_status)]


@pytest.mark.parametrize(
    ("decide_request", "expected_status_code"),
    [(approve_join_request, 200), (deny_join_request, 404)],
)
async def test_only_approval_grants_access(
    admin, invitee, join_request, decide_request, expected_status_code
):
    await decide_request(admin, join_request)

    assert await get_poll_status_code(invitee, admin.club_id) == expected_status_code


async def test_request_can_be_approved_after_invite_is_revoked(owner, invite, join_request):
    await revoke_invite(owner, invite)

    response = await approve_join_request(owner, join_request)

    assert response.json()["status"] == "approved"


async def test_repeated_approval_does_not_restore_removed_member(owner, invitee, join_request):
    await approve_join_request(owner, join_request)
    await remove_member(owner, invitee)

    response = await approve_join_request(owner, join_request)

    assert response.status_code == 200
    assert await get_poll_status_code(invitee, owner.club_id) == 404


async def test_denial_empties_queue(owner, join_request):
    await deny_join_request(owner, join_request)

    assert await list_pending_join_requests(owner) == []


async def test_new_request_replaces_denied_request_in_list(owner, invitee, invite, join_request):
    await deny_join_request(owner, join_request)

    await create_join_request(invitee, invite)

    assert await list_request_statuses(invitee) == [("Creek Lease", "pending")]


async def test_decision_is_unlisted_after_14_days(owner, invitee, join_request, clock):
    await deny_join_request(owner, join_request)

    clock.advance_time(timedelta(days=14))

    assert await list_request_statuses(invitee) == []


async def test_approved_request_is_unlisted_after_removal(owner, invitee, join_request):
    await approve_join_request(owner, join_request)

    await remove_member(owner, invitee)

    assert await list_request_statuses(invitee) == []


async def test_request_to_deleted_club_is_unlisted(owner, invitee, join_request):
    await delete_club(owner)

    assert await list_request_statuses(invitee) == []


async def test_cancelled_request_is_unlisted(owner, invitee, join_request):
    await cancel_join_request(invitee, join_request)

    assert await list_request_statuses(invitee) == []
    assert await list_pending_join_requests(owner) == []


async def test_cancelled_request_cannot_be_approved(owner, invitee, join_request):
    await cancel_join_request(invitee, join_request)

    response = await approve_join_request(owner, join_request)

    assert get_error(response) == (409, "request_not_pending")


async def test_only_one_of_concurrent_decisions_succeeds(owner, admin, invitee, join_request):
    responses = await asyncio.gather(
        approve_join_request(owner, join_request),
        deny_join_request(admin, join_request),
        cancel_join_request(invitee, join_request),
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


@pytest.mark.parametrize(
    "close_request", [approve_join_request, deny_join_request, cancel_join_request]
)
async def test_owner_of_another_club_cannot_close_request(non_member, join_request, close_request):
    response = await close_request(non_member, join_request)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(("elapsed_hours", "expected_status_code"), [(23, 429), (24, 201)])
async def test_requests_are_limited_to_five_per_day(
    invitee, invite, clock, elapsed_hours, expected_status_code
):
    for _ in range(5):
        await cancel_join_request(invitee, await create_join_request(invitee, invite))
    clock.advance_time(timedelta(hours=elapsed_hours))

    response = await post_join_request(invitee, invite)

    assert response.status_code == expected_status_code


async def test_rejoining_restores_name_but_not_admin_role(owner, admin, invite):
    original_membership = await get_membership(owner, admin)
    await remove_member(owner, admin)

    await approve_join_request(owner, await create_join_request(admin, invite))

    assert await get_membership(owner, admin) == {**original_membership, "role": "member"}
