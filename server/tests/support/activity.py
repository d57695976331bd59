"""Fills the tables that a purge must clear."""

from standboard.notifications.jobs import send_refresh_pushes
from tests.support.builders import build_check_in, build_ring, build_stand
from tests.support.clubs import build_fake_receipt, post_receipt
from tests.support.invites import create_invite, create_join_request, deny_join_request
from tests.support.logs import build_log, upload_photo
from tests.support.notifications import register_device, set_club_preferences


async def create_owner_activity(context, owner, invitee):
    """Use every feature as `owner`. This stores four photo files, two of them unreferenced."""
    stand = await owner.apply_operation("stand.save", build_stand())
    await owner.apply_operation("checkIn.start", build_check_in(stand))
    log = await owner.apply_operation("log.save", build_log(stand, notes=f"Ask {owner.email}"))
    await upload_photo(owner, log)
    await owner.apply_operation("photo.delete", await upload_photo(owner, log))
    ring = build_ring((38, -79), (38, -78), (37, -78))
    await owner.put(f"{owner.club_path}/boundary", json={"ring": ring})
    await deny_join_request(owner, await create_join_request(invitee, await create_invite(owner)))
    await post_receipt(owner, build_fake_receipt(owner.club_id))
    await register_device(owner)
    await set_club_preferences(owner, bookingAlerts=True)
    await owner.patch("/me/notification-preferences", json={"bookings": False})
    await send_refresh_pushes(context)
