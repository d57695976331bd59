"""Adds notifications inside the transaction of their cause. Jobs deliver them after the commit."""

import datetime as dt
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from standboard.bookings.models import Booking
from standboard.clubs.models import Membership
from standboard.clubs.writes import ADMIN_ROLES, ClubWrite
from standboard.notifications.kinds import NotificationKind
from standboard.notifications.models import ClubPreference, Notification
from standboard.schemas import Slot

HAS_CLUB_PREFERENCE = exists().where(
    ClubPreference.club_id == Membership.club_id, ClubPreference.user_id == Membership.user_id
)

# Conditions for `notify_members`.
IS_ADMIN = Membership.role.in_(ADMIN_ROLES)
FOLLOWS_BOOKING_ALERTS = HAS_CLUB_PREFERENCE.where(ClubPreference.booking_alerts)
FOLLOWS_OVERDUE_ALERTS = HAS_CLUB_PREFERENCE.where(ClubPreference.overdue_alerts)


@dataclass(frozen=True)
class NotificationEvent:
    kind: NotificationKind
    # The user whom the text names, such as the member who booked or who asked to join.
    actor_id: UUID | None = None
    stand_id: UUID | None = None
    date: dt.date | None = None
    slot: Slot | None = None
    check_in_ids: list[UUID] = field(default_factory=list)


def build_booking_event(
    kind: NotificationKind, booking: Booking, actor_id: UUID | None = None
) -> NotificationEvent:
    return NotificationEvent(kind, actor_id, booking.stand_id, booking.date, booking.slot)


def notify_user(write: ClubWrite, event: NotificationEvent, user_id: UUID) -> Notification:
    """Notify one user. Repeated calls share one INSERT at the next flush."""
    notification = Notification(
        **vars(event), user_id=user_id, club_id=write.club.id, created_at=write.now
    )
    write.session.add(notification)
    return notification


async def notify_members(
    write: ClubWrite, event: NotificationEvent, condition: ColumnElement[bool]
) -> None:
    """Notify each active member whose `Membership` matches `condition`, except the actor."""
    user_ids = await write.session.scalars(
        select(Membership.user_id).where(
            condition,
            Membership.club_id == write.club.id,
            Membership.removed_at.is_(None),
            Membership.user_id.is_distinct_from(event.actor_id),
        )
    )
    for user_id in user_ids:
        notify_user(write, event, user_id)
