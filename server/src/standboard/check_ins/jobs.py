from sqlalchemy import select

from standboard.check_ins.closing import build_expiry_condition, close_expired_check_ins
from standboard.check_ins.models import IS_UNRESOLVED, CheckIn
from standboard.clubs.writes import begin_club_write
from standboard.context import AppContext, Job


async def process_due_check_ins(context: AppContext) -> None:
    now = context.adapters.clock.get_current_time()
    async with context.session_factory() as session:
        club_ids = await session.scalars(
            select(CheckIn.club_id).where(IS_UNRESOLVED, build_expiry_condition(now)).distinct()
        )
    for club_id in club_ids:
        async with context.session_factory.begin() as session:
            await close_expired_check_ins(await begin_club_write(session, club_id, now))


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {process_due_check_ins: 10}
