from tests.support.invites import approve_join_request, create_join_request
from tests.support.notifications import deliver_notifications, list_notifications, register_device


def list_push_targets(adapters):
    return sorted((push.token, push.data["target"]) for push in adapters.push_gateway.sent_pushes)


async def test_request_pushes_queue_to_owner_and_admins(
    owner, admin, member, invitee, invite, context, adapters
):
    await register_device(owner, "owner-phone")
    await register_device(admin, "admin-phone")
    await register_device(member, "member-phone")

    await create_join_request(invitee, invite)
    await deliver_notifications(context)

    target = {"screen": "joinRequests", "clubId": owner.club_id}
    assert list_push_targets(adapters) == [("admin-phone", target), ("owner-phone", target)]


async def test_repeated_request_notifies_once(owner, invitee, invite, join_request):
    await create_join_request(invitee, invite)

    assert [row["body"] for row in await list_notifications(owner)] == [
        "Casey Boone asked to join Creek Lease."
    ]


async def test_approval_pushes_club_map_to_new_member_once(
    owner, invitee, join_request, context, adapters
):
    await register_device(invitee, "invitee-phone")

    await approve_join_request(owner, join_request)
    await approve_join_request(owner, join_request)
    await deliver_notifications(context)

    assert list_push_targets(adapters) == [
        ("invitee-phone", {"screen": "map", "clubId": owner.club_id})
    ]
