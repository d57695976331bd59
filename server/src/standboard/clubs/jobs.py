from uuid import UUID

from sqlalchemy import delete, select

from standboard.clubs.models import Club
from standboard.context import AppContext, Job
from standboard.job_errors import suppress_job_error
from standboard.photos.storage import delete_club_files


async def purge_club(context: AppContext, club_id: UUID) -> None:
    # Files go first: after a storage failure the row remains, and the next run retries.
    await delete_club_files(context.settings.media_url, club_id)
    async with context.session_factory.begin() as session:
        await session.execute(delete(Club).where(Club.id == club_id))


async def purge_deleted_clubs(context: AppContext) -> None:
    """Delete the photo files and all rows of each deleted club."""
    async with context.session_factory() as session:
        club_ids = list(await session.scalars(select(Club.id).where(Club.deleted_at.is_not(None))))

    for club_id in club_ids:
        with suppress_job_error(club_id=club_id):
            await purge_club(context, club_id)


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {purge_deleted_clubs: 600}
