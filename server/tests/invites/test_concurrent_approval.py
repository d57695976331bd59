import asyncio
from uuid import UUID

from standboard.clubs.writes import MemberWrite
from standboard.invites import join_requests
from tests.support.database import lock_club, wait_for_blocked_backends
from tests.support.invites import approve_join_request


async def test_rename_during_approval_reaches_new_club(
    context, engine, owner, invitee, join_request
):
    async with lock_club(context, owner.club_id) as write:
        owner_write = MemberWrite(
            write.session, write.club, write.now, UUID(owner.user_id), "owner"
        )
        await join_requests.approve_join_request(owner_write, UUID(join_request["id"]))
        rename = asyncio.create_task(invitee.patch("/me", json={"displayName": "Casey B."}))
        await wait_for_blocked_backends(engine, 1)
    await rename

    changes = await owner.pull_changes(since=write.version)
    assert [row["displayName"] for row in changes["members"]] == ["Casey B."]


async def test_repeated_approval_does_not_deadlock_with_account_deletion(
    context, engine, owner, invitee, join_request
):
    await approve_join_request(owner, join_request)

    async with lock_club(context, owner.club_id):
        approval = asyncio.create_task(approve_join_request(owner, join_request))
        await wait_for_blocked_backends(engine, 1)
        deletion = asyncio.create_task(invitee.delete("/me"))
        await wait_for_blocked_backends(engine, 2)

    assert ((await approval).status_code, (await deletion).status_code) == (200, 204)
