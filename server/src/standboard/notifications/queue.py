"""The queue of deliveries. A worker leases a batch, sends it, then records the outcomes."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.notifications.details import NotificationDetails, load_notification_details
from standboard.notifications.dispatch import PRIORITY_ORDER, add_fallback_emails
from standboard.notifications.inbox import RECIPIENT_IS_MEMBER
from standboard.notifications.kinds import OVERDUE_TRACKING_KINDS
from standboard.notifications.models import (
    IS_PENDING,
    Channel,
    Delivery,
    DeliveryStatus,
    DeviceToken,
    Notification,
)
from standboard.overdue.messages import select_current_check_ins
from standboard.users.models import User

# Longer than any send, so a lease expires only when its worker stopped.
LEASE_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 300
# A push falls back to e-mail after about 5 minutes. An e-mail is retried for about 12 hours.
MAX_ATTEMPT_COUNTS: dict[Channel, int] = {"push": 7, "email": 150}


@dataclass(frozen=True)
class LeasedDelivery:
    id: int
    details: NotificationDetails
    email_address: str | None
    device: DeviceToken | None


def recheck_details(details: NotificationDetails, now: datetime) -> NotificationDetails | None:
    """Keep the check-ins to which the notification still applies. Return None if there is none."""
    if details.notification.kind not in OVERDUE_TRACKING_KINDS:
        return details
    check_ins = select_current_check_ins(details, now)
    return replace(details, check_ins=check_ins) if check_ins else None


async def lease_deliveries(
    session: AsyncSession, channel: Channel, batch_size: int, now: datetime
) -> list[LeasedDelivery] | None:
    """Lease the next due deliveries and close the obsolete ones. Return None if none was due."""
    result = await session.execute(
        select(Delivery, DeviceToken, User.email, RECIPIENT_IS_MEMBER)
        .join(Notification, Notification.id == Delivery.notification_id)
        .join(User, User.id == Notification.user_id)
        .outerjoin(
            DeviceToken,
            (DeviceToken.id == Delivery.device_token_id) & (DeviceToken.user_id == User.id),
        )
        .where(IS_PENDING, Delivery.channel == channel, Delivery.next_attempt_at <= now)
        .order_by(*PRIORITY_ORDER)
        .limit(batch_size)
        .with_for_update(of=Delivery, skip_locked=True)
    )
    rows = result.all()
    if not rows:
        return None

    notification_ids = {row.Delivery.notification_id for row in rows}
    details_by_id = {
        details.notification.id: recheck_details(details, now)
        for details in await load_notification_details(session, notification_ids)
    }
    leased_deliveries = []
    for delivery, device, email_address, is_member in rows:
        details = details_by_id[delivery.notification_id]
        if details is None or not is_member:
            delivery.status = "obsolete"
            continue
        delivery.attempt_count += 1
        delivery.next_attempt_at = now + LEASE_DURATION
        leased_deliveries.append(LeasedDelivery(delivery.id, details, email_address, device))
    return leased_deliveries


def get_retry_delay(attempt_count: int) -> timedelta:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))


async def record_outcomes(
    session: AsyncSession, statuses_by_id: dict[int, DeliveryStatus], now: datetime
) -> None:
    """Store the status of each leased delivery. The status "pending" schedules a retry."""
    deliveries = await session.scalars(
        select(Delivery).where(Delivery.id.in_(statuses_by_id)).with_for_update()
    )
    failed_notification_ids = set()
    for delivery in deliveries:
        delivery.status = statuses_by_id[delivery.id]
        delivery.next_attempt_at = now + get_retry_delay(delivery.attempt_count)
        is_last_attempt = delivery.attempt_count >= MAX_ATTEMPT_COUNTS[delivery.channel]
        if delivery.status == "pending" and is_last_attempt:
            delivery.status = "failed"
        if delivery.status == "failed" and delivery.channel == "push":
            failed_notification_ids.add(delivery.notification_id)
    if failed_notification_ids:
        await add_fallback_emails(session, failed_notification_ids, now)
