from sqlalchemy import select

from standboard.apple.revocation import revoke_orphaned_refresh_tokens
from standboard.context import AppContext, Job
from standboard.job_errors import suppress_job_error
from standboard.users.models import User
from standboard.users.purge import IS_PURGEABLE, purge_user


async def purge_deleted_users(context: AppContext) -> None:
    async with context.session_factory() as session:
        user_ids = (await session.scalars(select(User.id).where(IS_PURGEABLE))).all()
    for user_id in user_ids:
        with suppress_job_error(user_id=user_id):
            async with context.session_factory.begin() as session:
                await purge_user(session, user_id, context.adapters.clock.get_current_time())


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    purge_deleted_users: 60,
    revoke_orphaned_refresh_tokens: 60,
}
