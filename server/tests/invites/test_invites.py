from datetime import timedelta

import pytest

from tests.support.clubs import delete_club
from tests.support.invites import create_invite, revoke_invite
from tests.support.responses import get_error

parametrize_token_routes = pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/invites/{token}"),
        ("GET", "/invites/{token}/status"),
        ("POST", "/invites/{token}/join-requests"),
    ],
)


async def test_invite_has_22_character_token_and_lasts_14_days(invite):
    assert len(invite["token"]) == 22
    assert invite["url"] == f"http://localhost:8000/join/{invite['token']}"
    assert invite["expiresAt"] == "2026-11-28T10:00:00Z"


async def test_preview_contains_only_club_name(anonymous, invite):
    response = await anonymous.get(f"/invites/{invite['token']}")

    assert response.json() == {"clubName": "Creek Lease"}


async def test_list_omits_expired_revoked_and_foreign_invites(owner, non_member, invite, clock):
    clock.advance_time(timedelta(days=14))
    await revoke_invite(owner, await create_invite(owner))
    await create_invite(non_member)
    active_invite = await create_invite(owner)

    response = await owner.get(f"{owner.club_path}/invites")

    assert response.json() == [active_invite]


async def test_invite_is_active_until_its_last_second(anonymous, invite, clock):
    clock.advance_time(timedelta(days=14, seconds=-1))

    response = await anonymous.get(f"/invites/{invite['token']}")

    assert response.status_code == 200


@parametrize_token_routes
async def test_expired_invite_is_refused(invitee, invite, clock, method, path):
    clock.advance_time(timedelta(days=14))

    response = await invitee.request(method, path.format(**invite))

    assert get_error(response) == (410, "invite_expired")


@parametrize_token_routes
async def test_revoked_invite_is_refused(owner, invitee, invite, method, path):
    await revoke_invite(owner, invite)

    response = await invitee.request(method, path.format(**invite))

    assert get_error(response) == (410, "invite_revoked")


@parametrize_token_routes
async def test_invite_of_deleted_club_is_not_found(owner, invitee, invite, method, path):
    await delete_club(owner)

    response = await invitee.request(method, path.format(**invite))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("token", ["A" * 22, "truncated", "%00" * 22])
async def test_unknown_token_is_not_found(anonymous, token):
    response = await anonymous.get(f"/invites/{token}")

    assert get_error(response) == (404, "not_found")


async def test_invite_of_another_club_cannot_be_revoked(non_member, invite):
    response = await revoke_invite(non_member, invite)

    assert get_error(response) == (404, "not_found")


async def test_status_for_new_invitee_reveals_only_club_name(invitee, invite):
    response = await invitee.get(f"/invites/{invite['token']}/status")

    assert response.json() == {
        "clubName": "Creek Lease",
        "status": "available",
        "clubId": None,
        "joinRequestId": None,
    }


async def test_status_reports_pending_request_after_expiry(invitee, invite, join_request, clock):
    clock.advance_time(timedelta(days=15))

    body = (await invitee.get(f"/invites/{invite['token']}/status")).json()

    assert (body["status"], body["joinRequestId"]) == ("already_requested", join_request["id"])


async def test_status_reports_membership_after_revocation(owner, member, invite):
    await revoke_invite(owner, invite)

    body = (await member.get(f"/invites/{invite['token']}/status")).json()

    assert (body["status"], body["clubId"]) == ("already_member", owner.club_id)
