"""Chooses the channels of new notifications and creates their deliveries."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.context import AppContext
from standboard.notifications.kinds import GROUP_BY_KIND, URGENT_KINDS
from standboard.notifications.models import Delivery, DeviceToken, Notification
from standboard.notifications.preferences import list_disabled_groups

DISPATCH_BATCH_SIZE = 1000
PRIORITY_ORDER = (Notification.kind.in_(URGENT_KINDS).desc(), Notification.id)


async def load_device_token_ids(
    session: AsyncSession, user_ids: set[UUID]
) -> dict[UUID, list[UUID]]:
    ids_by_user_id = defaultdict(list)
    for device in await session.scalars(
        select(DeviceToken).where(DeviceToken.user_id.in_(user_ids))
    ):
        ids_by_user_id[device.user_id].append(device.id)
    return ids_by_user_id


def build_deliveries(
    notification: Notification, device_token_ids: list[UUID], now: datetime
) -> list[Delivery]:
    values = {"notification_id": notification.id, "next_attempt_at": now}
    deliveries = [
        Delivery(channel="push", device_token_id=device_token_id, **values)
        for device_token_id in device_token_ids
    ]
    if not deliveries or notification.kind in URGENT_KINDS:
        deliveries.append(Delivery(channel="email", **values))
    return deliveries


async def dispatch_notifications(context: AppContext) -> None:
    now = context.adapters.clock.get_current_time()
    async with context.session_factory.begin() as session:
        result = await session.scalars(
            select(Notification)
            .where(~Notification.is_dispatched)
            .order_by(*PRIORITY_ORDER)
            .limit(DISPATCH_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        notifications = result.all()
        if not notifications:
            return

        user_ids = {notification.user_id for notification in notifications}
        disabled_groups = await list_disabled_groups(session, user_ids)
        can_push = context.adapters.push_gateway is not None
        token_ids_by_user_id = await load_device_token_ids(session, user_ids) if can_push else {}
        for notification in notifications:
            notification.is_dispatched = True
            if (notification.user_id, GROUP_BY_KIND.get(notification.kind)) not in disabled_groups:
                token_ids = token_ids_by_user_id.get(notification.user_id, [])
                session.add_all(build_deliveries(notification, token_ids, now))


async def add_fallback_emails(
    session: AsyncSession, notification_ids: Collection[int], now: datetime
) -> None:
    """Add an e-mail delivery to each of `notification_ids` that has only failed pushes."""
    is_selected = Notification.id.in_(notification_ids)
    # With these locks, the last of two workers that record a failed push sees both failures.
    await session.execute(
        select(Notification.id)
        .where(is_selected)
        .order_by(Notification.id)
        .with_for_update(key_share=True)
    )
    rows = select(Notification.id, literal("email"), literal(now)).where(
        is_selected,
        ~exists().where(Delivery.notification_id == Notification.id, Delivery.status != "failed"),
    )
    await session.execute(
        insert(Delivery)
        .from_select(["notification_id", "channel", "next_attempt_at"], rows)
        .on_conflict_do_nothing()
    )
