import asyncio

from tests.support.clubs import remove_member
from tests.support.responses import get_error


async def change_role(admin, member, role):
    return await admin.patch(f"{admin.club_path}/members/{member.user_id}", json={"role": role})


async def transfer_ownership(owner, member):
    return await owner.post(f"{owner.club_path}/transfer", json={"userId": member.user_id})


def get_roles_by_name(changes):
    return {row["displayName"]: row["role"] for row in changes["members"]}


async def test_promotion_reaches_incremental_pull(admin, member):
    cursor = (await member.pull_changes())["cursor"]

    await change_role(admin, member, "admin")

    changes = await member.pull_changes(since=cursor)
    assert changes["role"] == "admin"
    assert get_roles_by_name(changes) == {"Ray Miller": "admin"}


async def test_demoted_admin_loses_permissions(owner, admin):
    await change_role(owner, admin, "member")

    response = await change_role(admin, admin, "admin")

    assert get_error(response) == (403, "forbidden")


async def test_nobody_can_demote_owner(owner, admin):
    responses = [await change_role(actor, owner, "member") for actor in (owner, admin)]

    assert [get_error(response) for response in responses] == [(409, "owns_club")] * 2


async def test_owner_role_is_not_assignable(admin):
    response = await change_role(admin, admin, "owner")

    assert get_error(response) == (422, "invalid_input")


async def test_role_change_for_member_of_another_club_is_not_found(owner, non_member):
    response = await change_role(owner, non_member, "admin")

    assert get_error(response) == (404, "not_found")


async def test_transfer_makes_previous_owner_an_admin(owner, member):
    cursor = (await owner.pull_changes())["cursor"]

    await transfer_ownership(owner, member)

    changes = await owner.pull_changes(since=cursor)
    assert changes["club"]["ownerId"] == member.user_id
    assert get_roles_by_name(changes) == {"Sam Hale": "admin", "Ray Miller": "owner"}


async def test_transfer_to_current_owner_keeps_role(owner):
    await transfer_ownership(owner, owner)

    assert (await owner.pull_changes())["role"] == "owner"


async def test_transfer_to_former_member_is_not_found(owner, member):
    await remove_member(owner, member)

    response = await transfer_ownership(owner, member)

    assert get_error(response) == (404, "not_found")


async def test_concurrent_transfers_leave_one_owner(owner, admin, member):
    responses = await asyncio.gather(
        transfer_ownership(owner, admin), transfer_ownership(owner, member)
    )

    changes = await owner.pull_changes()
    owner_ids = [row["userId"] for row in changes["members"] if row["role"] == "owner"]
    assert sorted(response.status_code for response in responses) == [200, 403]
    assert owner_ids == [changes["club"]["ownerId"]]
