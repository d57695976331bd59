from sqlalchemy import or_, select

from standboard.check_ins.closing import build_expiry_condition, close_expired_check_ins
from standboard.check_ins.contact import update_contact_from_operations
from standboard.check_ins.models import IS_UNRESOLVED, CheckIn
from standboard.check_ins.resolution import list_unresolved_check_ins
from standboard.clubs.models import Club
from standboard.clubs.writes import ClubWrite, begin_club_write
from standboard.context import AppContext, Job
from standboard.overdue.alerts import create_overdue_alerts, create_reminders


async def create_due_notifications(write: ClubWrite) -> None:
    due_check_ins = await list_unresolved_check_ins(write, CheckIn.reminder_due_at <= write.now)
    create_reminders(write, due_check_ins)

    overdue_check_ins = await list_unresolved_check_ins(write, CheckIn.alert_due_at <= write.now)
    if overdue_check_ins:
        await update_contact_from_operations(write, overdue_check_ins)
        await create_overdue_alerts(write, overdue_check_ins)


async def process_due_check_ins(context: AppContext) -> None:
    now = context.adapters.clock.get_current_time()
    is_due = or_(
        build_expiry_condition(now), CheckIn.reminder_due_at <= now, CheckIn.alert_due_at <= now
    )
    async with context.session_factory() as session:
        club_ids = await session.scalars(
            select(CheckIn.club_id)
            .join(Club)
            .where(IS_UNRESOLVED, is_due, Club.deleted_at.is_(None))
            .distinct()
        )
    for club_id in club_ids:
        async with context.session_factory.begin() as session:
            write = await begin_club_write(session, club_id, now)
            # Closing comes first, because the noon move postpones a default reminder.
            await close_expired_check_ins(write)
            await create_due_notifications(write)


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {process_due_check_ins: 10}
