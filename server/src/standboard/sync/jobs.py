from datetime import timedelta

from sqlalchemy import delete

from standboard.context import AppContext, Job
from standboard.sync.models import OperationResult

# A device that lost a response can stay closed until the next season, and replays only then.
RETENTION_PERIOD = timedelta(days=400)


async def delete_expired_operation_results(context: AppContext) -> None:
    cutoff = context.adapters.clock.get_current_time() - RETENTION_PERIOD
    async with context.session_factory.begin() as session:
        await session.execute(delete(OperationResult).where(OperationResult.created_at <= cutoff))


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {delete_expired_operation_results: 86_400}
