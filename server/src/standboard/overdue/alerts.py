"""Creates reminders, overdue alerts and resolutions. The club lock makes each happen once."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from standboard.check_ins.models import CheckIn
from standboard.clubs.models import Membership
from standboard.clubs.writes import ClubWrite
from standboard.notifications.events import (
    FOLLOWS_OVERDUE_ALERTS,
    IS_ADMIN,
    NotificationEvent,
    notify_user,
)
from standboard.notifications.kinds import NotificationKind


def build_check_in_event(kind: NotificationKind, check_in: CheckIn) -> NotificationEvent:
    return NotificationEvent(
        kind,
        stand_id=check_in.stand_id,
        date=check_in.date,
        slot=check_in.slot,
        check_in_ids=[check_in.id],
    )


def create_reminders(write: ClubWrite, check_ins: Sequence[CheckIn]) -> None:
    for check_in in check_ins:
        check_in.reminder_due_at = None
        notify_user(write, build_check_in_event("check_out_reminder", check_in), check_in.user_id)


async def list_alert_recipients(write: ClubWrite, hunter_ids: set[UUID]) -> set[UUID]:
    """List the admins and the members who opted in, or everyone if all admins are overdue."""
    result = await write.session.execute(
        select(Membership.user_id, IS_ADMIN, FOLLOWS_OVERDUE_ALERTS).where(
            Membership.club_id == write.club.id, Membership.removed_at.is_(None)
        )
    )
    members = result.all()
    admin_ids = {user_id for user_id, is_admin, _ in members if is_admin}
    if admin_ids <= hunter_ids:
        return {member.user_id for member in members}
    return admin_ids | {user_id for user_id, _, has_opted_in in members if has_opted_in}


async def create_overdue_alerts(write: ClubWrite, check_ins: Sequence[CheckIn]) -> None:
    """Give each recipient one alert that covers all of `check_ins` except the recipient's own."""
    recipient_ids = await list_alert_recipients(write, {row.user_id for row in check_ins})
    check_in_ids_by_recipient = defaultdict(list)
    for check_in in check_ins:
        check_in.alert_due_at = None
        user_ids = recipient_ids - {check_in.user_id}
        check_in.alerted_user_ids = list(user_ids.union(check_in.alerted_user_ids))
        for user_id in user_ids:
            check_in_ids_by_recipient[user_id].append(check_in.id)

    for user_id, check_in_ids in check_in_ids_by_recipient.items():
        notify_user(write, NotificationEvent("overdue", check_in_ids=check_in_ids), user_id)


def resolve_overdue_alert(write: ClubWrite, check_in: CheckIn) -> None:
    """Send `overdue_resolved` to exactly the users who were alerted about `check_in`."""
    for user_id in check_in.alerted_user_ids:
        notify_user(write, build_check_in_event("overdue_resolved", check_in), user_id)
    check_in.alerted_user_ids = []
