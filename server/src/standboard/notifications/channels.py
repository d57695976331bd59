"""Sends leased deliveries by push and by e-mail."""

import asyncio

from standboard.context import AppContext
from standboard.job_errors import suppress_job_error
from standboard.mail.sender import Email, EmailSender
from standboard.notifications.details import NotificationDetails
from standboard.notifications.devices import send_pushes
from standboard.notifications.models import DeliveryStatus, DeviceToken
from standboard.notifications.push import Push, PushResult
from standboard.notifications.queue import LeasedDelivery
from standboard.notifications.schemas import NotificationPushData
from standboard.notifications.targets import build_target
from standboard.notifications.texts import build_text

STATUS_BY_PUSH_RESULT: dict[PushResult, DeliveryStatus] = {
    "sent": "sent",
    "retryable_error": "pending",
    "dead_token": "failed",
}


def build_push(details: NotificationDetails, device: DeviceToken) -> Push:
    notification = details.notification
    text = build_text(details)
    data = NotificationPushData(
        kind=notification.kind, notification_id=notification.id, target=build_target(notification)
    ).model_dump(mode="json", by_alias=True)
    return Push(device.token, device.platform, data, text.title, text.body)


async def send_push_batch(
    context: AppContext, deliveries: list[LeasedDelivery]
) -> dict[int, DeliveryStatus]:
    # A delivery fails when its device token, or the relay's setting, was removed after dispatch.
    statuses_by_id: dict[int, DeliveryStatus] = {delivery.id: "failed" for delivery in deliveries}
    gateway = context.adapters.push_gateway
    if gateway is None:
        return statuses_by_id

    pushes_by_id = {
        delivery.id: build_push(delivery.details, delivery.device)
        for delivery in deliveries
        if delivery.device is not None
    }
    results = await send_pushes(context.session_factory, gateway, list(pushes_by_id.values()))
    for delivery_id, result in zip(pushes_by_id, results, strict=True):
        statuses_by_id[delivery_id] = STATUS_BY_PUSH_RESULT[result]
    return statuses_by_id


def build_email(details: NotificationDetails, email_address: str) -> Email:
    text = build_text(details)
    return Email(
        recipient=email_address,
        subject=f"{details.club.name}: {text.title}",
        body=(
            f"{text.email_body or text.body}\n\n"
            f"You get this as a member of {details.club.name} on Standboard. "
            "Your notification settings are under Account in the app.\n"
        ),
    )


async def send_email(sender: EmailSender, delivery: LeasedDelivery) -> DeliveryStatus:
    if delivery.email_address is None:
        return "failed"
    with suppress_job_error(delivery_id=delivery.id):
        await sender.send(build_email(delivery.details, delivery.email_address))
        return "sent"
    return "pending"


async def send_email_batch(
    context: AppContext, deliveries: list[LeasedDelivery]
) -> dict[int, DeliveryStatus]:
    sender = context.adapters.email_sender
    statuses = await asyncio.gather(*(send_email(sender, delivery) for delivery in deliveries))
    return {delivery.id: status for delivery, status in zip(deliveries, statuses, strict=True)}
