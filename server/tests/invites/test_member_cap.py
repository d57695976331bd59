import asyncio

import pytest

from tests.support.clubs import build_fake_receipt, post_receipt, remove_member
from tests.support.invites import (
    approve_join_request,
    create_join_request,
    list_pending_join_requests,
)


@pytest.fixture
async def members(create_actor, owner):
    """Four members, who with the owner reach the cap."""
    return [await create_actor(f"Member {index}", owner.club_id) for index in range(4)]


async def get_member_count(owner):
    return (await owner.get("/clubs")).json()[0]["memberCount"]


async def test_sixth_member_is_blocked_and_stays_pending(owner, members, join_request):
    response = await approve_join_request(owner, join_request)

    assert response.status_code == 409
    assert response.json() == {
        "code": "club_full",
        "detail": "Club is full — the owner can unlock unlimited members",
    }
    assert await list_pending_join_requests(owner) == [join_request]


async def test_sixth_member_is_approved_after_unlock(owner, members, join_request):
    await post_receipt(owner, build_fake_receipt(owner.club_id))

    await approve_join_request(owner, join_request)

    assert await get_member_count(owner) == 6


async def test_former_member_does_not_count_toward_cap(owner, members, join_request):
    await remove_member(owner, members[0])

    response = await approve_join_request(owner, join_request)

    assert response.json()["status"] == "approved"


async def test_cap_applies_to_rejoining(owner, members, invite, join_request):
    await remove_member(owner, members[0])
    await approve_join_request(owner, join_request)

    response = await approve_join_request(owner, await create_join_request(members[0], invite))

    assert response.json()["code"] == "club_full"


async def test_cap_holds_under_concurrent_approvals(create_actor, owner, invite):
    invitees = [await create_actor(f"Invitee {index}") for index in range(10)]
    requests = [await create_join_request(invitee, invite) for invitee in invitees]

    responses = await asyncio.gather(*(approve_join_request(owner, row) for row in requests))

    assert sorted(response.status_code for response in responses) == [200] * 4 + [409] * 6
    assert await get_member_count(owner) == 5
