from uuid import UUID, uuid4

from standboard.notifications.events import NotificationEvent, notify_user
from standboard.notifications.jobs import deliver_emails, deliver_pushes
from tests.support.database import lock_club


async def register_device(actor, token=None, platform="ios"):
    """Register a device token for `actor`, and return it."""
    token = token or uuid4().hex
    response = await actor.put("/me/device-tokens", json={"platform": platform, "token": token})
    response.raise_for_status()
    return token


async def list_notifications(actor):
    response = await actor.get("/me/notifications")
    return response.raise_for_status().json()["notifications"]


async def list_notification_kinds(actor):
    """List the kinds of `actor`'s notifications, oldest first."""
    return [row["kind"] for row in reversed(await list_notifications(actor))]


async def set_club_preferences(actor, **preferences):
    response = await actor.patch(f"{actor.club_path}/notification-preferences", json=preferences)
    return response.raise_for_status().json()


async def add_notifications(context, recipient, kind="request_approved", count=1, **references):
    """Insert notifications directly, without their cause."""
    async with lock_club(context, recipient.club_id) as write:
        for _ in range(count):
            notify_user(write, NotificationEvent(kind, **references), UUID(recipient.user_id))


async def deliver_notifications(context):
    await deliver_pushes(context)
    await deliver_emails(context)
