from itertools import groupby

from sqlalchemy import delete, select

from standboard.context import AppContext, Job
from standboard.photos.models import UnreferencedFile
from standboard.photos.storage import delete_photo_files

BATCH_SIZE = 1000


async def delete_unreferenced_files(context: AppContext) -> None:
    """Delete the files that are due. A row outlives its files, so a failed run is retried."""
    async with context.session_factory() as session:
        result = await session.scalars(
            select(UnreferencedFile)
            .where(UnreferencedFile.delete_after <= context.adapters.clock.get_current_time())
            .order_by(UnreferencedFile.club_id)
            .limit(BATCH_SIZE)
        )
        due_files = result.all()

    for club_id, club_files in groupby(due_files, key=lambda file: file.club_id):
        file_ids = [file.file_id for file in club_files]
        await delete_photo_files(context.settings.media_url, club_id, file_ids)
        async with context.session_factory.begin() as session:
            await session.execute(
                delete(UnreferencedFile).where(UnreferencedFile.file_id.in_(file_ids))
            )


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {delete_unreferenced_files: 60}
