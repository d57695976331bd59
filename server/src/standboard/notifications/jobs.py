from datetime import timedelta

from sqlalchemy import delete

from standboard.context import AppContext, Job
from standboard.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=90)


async def delete_expired_notifications(context: AppContext) -> None:
    cutoff = context.adapters.clock.get_current_time() - RETENTION_PERIOD
    async with context.session_factory.begin() as session:
        await session.execute(delete(Notification).where(Notification.created_at <= cutoff))


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {delete_expired_notifications: 3600}
