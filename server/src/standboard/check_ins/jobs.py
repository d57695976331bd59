from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select

from standboard.check_ins.closing import build_expiry_condition, close_expired_check_ins
from standboard.check_ins.contact import update_contact_from_operations
from standboard.check_ins.deadlines import GRACE_PERIOD
from standboard.check_ins.models import IS_UNRESOLVED, CheckIn
from standboard.check_ins.resolution import list_unresolved_check_ins
from standboard.clubs.models import Club
from standboard.clubs.writes import ClubWrite, begin_club_write
from standboard.context import AppContext, Job
from standboard.job_errors import suppress_job_error
from standboard.overdue.alerts import create_overdue_alerts, create_reminders


async def create_due_notifications(write: ClubWrite) -> None:
    due_check_ins = await list_unresolved_check_ins(write, CheckIn.reminder_due_at <= write.now)
    create_reminders(write, due_check_ins)

    overdue_check_ins = await list_unresolved_check_ins(write, CheckIn.alert_due_at <= write.now)
    if overdue_check_ins:
        await update_contact_from_operations(write, overdue_check_ins)
        await create_overdue_alerts(write, overdue_check_ins)


def is_in_startup_grace_period(context: AppContext, now: datetime) -> bool:
    """Return whether check-outs that phones queued during an outage may still be arriving."""
    return context.started_at <= now < context.started_at + GRACE_PERIOD


async def list_due_club_ids(context: AppContext, now: datetime) -> Sequence[UUID]:
    conditions = [build_expiry_condition(now)]
    if not is_in_startup_grace_period(context, now):
        conditions += [CheckIn.reminder_due_at <= now, CheckIn.alert_due_at <= now]
    async with context.session_factory() as session:
        club_ids = await session.scalars(
            select(CheckIn.club_id)
            .join(Club)
            .where(IS_UNRESOLVED, or_(*conditions), Club.deleted_at.is_(None))
            .distinct()
        )
        return club_ids.all()


async def process_club_check_ins(context: AppContext, club_id: UUID, now: datetime) -> None:
    async with context.session_factory.begin() as session:
        write = await begin_club_write(session, club_id, now)
        # Closing comes first, because the noon move postpones a default reminder.
        await close_expired_check_ins(write)
        if not is_in_startup_grace_period(context, now):
            await create_due_notifications(write)


async def process_due_check_ins(context: AppContext) -> None:
    now = context.adapters.clock.get_current_time()
    for club_id in await list_due_club_ids(context, now):
        with suppress_job_error(club_id=club_id):
            await process_club_check_ins(context, club_id, now)


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {process_due_check_ins: 10}
