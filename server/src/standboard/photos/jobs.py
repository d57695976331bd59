from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from standboard.context import AppContext, Job
from standboard.job_errors import suppress_job_error
from standboard.photos.models import UnreferencedFile
from standboard.photos.storage import delete_photo_files

BATCH_SIZE = 1000


async def delete_due_files(context: AppContext, club_id: UUID, now: datetime) -> None:
    """Delete one club's due files. A row outlives its files, so a failed run is retried."""
    async with context.session_factory() as session:
        result = await session.scalars(
            select(UnreferencedFile.file_id)
            .where(UnreferencedFile.club_id == club_id, UnreferencedFile.delete_after <= now)
            .limit(BATCH_SIZE)
        )
        file_ids = result.all()

    await delete_photo_files(context.settings.media_url, club_id, file_ids)
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(UnreferencedFile).where(UnreferencedFile.file_id.in_(file_ids))
        )


async def delete_unreferenced_files(context: AppContext) -> None:
    now = context.adapters.clock.get_current_time()
    async with context.session_factory() as session:
        result = await session.scalars(
            select(UnreferencedFile.club_id).where(UnreferencedFile.delete_after <= now).distinct()
        )
        club_ids = result.all()

    for club_id in club_ids:
        with suppress_job_error(club_id=club_id):
            await delete_due_files(context, club_id, now)


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {delete_unreferenced_files: 60}
