async def create_invite(admin):
    response = await admin.post(f"{admin.club_path}/invites")
    return response.raise_for_status().json()


async def revoke_invite(admin, invite):
    return await admin.delete(f"{admin.club_path}/invites/{invite['id']}")


async def post_join_request(invitee, invite):
    return await invitee.post(f"/invites/{invite['token']}/join-requests")


async def create_join_request(invitee, invite):
    response = await post_join_request(invitee, invite)
    return response.raise_for_status().json()


async def approve_join_request(admin, join_request):
    return await admin.post(f"{admin.club_path}/join-requests/{join_request['id']}/approve")


async def deny_join_request(admin, join_request):
    return await admin.post(f"{admin.club_path}/join-requests/{join_request['id']}/deny")


async def cancel_join_request(invitee, join_request):
    return await invitee.post(f"/me/join-requests/{join_request['id']}/cancel")


async def list_pending_join_requests(admin):
    response = await admin.get(f"{admin.club_path}/join-requests")
    return response.raise_for_status().json()
