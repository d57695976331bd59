import json


async def remove_member(admin, member):
    return await admin.delete(f"{admin.club_path}/members/{member.user_id}")


async def get_membership(viewer, member):
    """Return `member`'s roster row as `viewer` receives it."""
    memberships = (await viewer.pull_changes())["members"]
    return next(row for row in memberships if row["userId"] == member.user_id)


async def get_poll_status_code(actor, club_id):
    return (await actor.get("/changes", params={"clubId": club_id})).status_code


async def delete_club(owner, name="Creek Lease"):
    return await owner.delete(owner.club_path, params={"name": name})


def build_transaction(club_id, **overrides):
    return {
        "originalTransactionId": "2000000001",
        "productId": "unlock.1",
        "appAccountToken": club_id,
        **overrides,
    }


def build_fake_receipt(club_id, **overrides):
    return json.dumps(build_transaction(club_id, **overrides))


async def post_receipt(owner, signed_transaction):
    body = {"signedTransaction": signed_transaction}
    return await owner.post(f"{owner.club_path}/unlock", json=body)
