from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import delete

from standboard.context import AppContext, Job
from standboard.notifications.channels import send_email_batch, send_push_batch
from standboard.notifications.devices import send_pushes
from standboard.notifications.dispatch import dispatch_notifications
from standboard.notifications.models import Channel, DeliveryStatus, Notification
from standboard.notifications.push import MAX_PUSH_BATCH_SIZE
from standboard.notifications.queue import LeasedDelivery, lease_deliveries, record_outcomes
from standboard.notifications.refresh import claim_refresh_pushes

MAX_SMTP_CONNECTION_COUNT = 8
RETENTION_PERIOD = timedelta(days=90)

BatchSender = Callable[[AppContext, list[LeasedDelivery]], Awaitable[dict[int, DeliveryStatus]]]


async def drain_queue(
    context: AppContext, channel: Channel, send_batch: BatchSender, batch_size: int
) -> None:
    """Send every due delivery of `channel`. No database connection is held during a send."""
    clock = context.adapters.clock
    while True:
        # Dispatching before each batch lets a new urgent notification overtake a backlog.
        await dispatch_notifications(context)
        async with context.session_factory.begin() as session:
            batch = await lease_deliveries(session, channel, batch_size, clock.get_current_time())
        if batch is None:
            return
        statuses_by_id = await send_batch(context, batch)
        async with context.session_factory.begin() as session:
            await record_outcomes(session, statuses_by_id, clock.get_current_time())


async def deliver_pushes(context: AppContext) -> None:
    await drain_queue(context, "push", send_push_batch, MAX_PUSH_BATCH_SIZE)


async def deliver_emails(context: AppContext) -> None:
    await drain_queue(context, "email", send_email_batch, MAX_SMTP_CONNECTION_COUNT)


async def send_refresh_pushes(context: AppContext) -> None:
    """Send the due silent pushes. A failed one is not retried, because devices also poll."""
    gateway = context.adapters.push_gateway
    if gateway is None:
        return
    async with context.session_factory.begin() as session:
        pushes = await claim_refresh_pushes(session, context.adapters.clock.get_current_time())
    await send_pushes(context.session_factory, gateway, pushes)


async def delete_expired_notifications(context: AppContext) -> None:
    cutoff = context.adapters.clock.get_current_time() - RETENTION_PERIOD
    async with context.session_factory.begin() as session:
        await session.execute(delete(Notification).where(Notification.created_at <= cutoff))


# Each channel has its own job, so that an outage of one does not delay the other.
INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    deliver_pushes: 2,
    deliver_emails: 2,
    send_refresh_pushes: 10,
    delete_expired_notifications: 3600,
}
