"""Fills in the weather of logs that synced without it."""

from sqlalchemy import select, update

from standboard.clubs.models import Club
from standboard.clubs.writes import begin_club_write
from standboard.context import AppContext, Job
from standboard.job_errors import suppress_job_error
from standboard.logs.models import HuntLog
from standboard.logs.service import get_weather_key
from standboard.logs.times import convert_to_instant
from standboard.logs.weather import apply_edited_fields, load_weather, serialize_weather
from standboard.schemas import Coordinates
from standboard.stands.models import Stand
from standboard.weather.schemas import Weather
from standboard.weather.service import fetch_hunt_weather
from standboard.weather.source import WeatherSource

BATCH_SIZE = 200
# Ends a run early in an outage, when each attempt can last the source's whole timeout.
MAX_FAILURE_COUNT = 2

QUEUE_QUERY = (
    select(HuntLog, Stand, Club.timezone)
    .join(Stand, Stand.id == HuntLog.stand_id)
    .join(Club, Club.id == HuntLog.club_id)
    .where(HuntLog.weather_queued_at.is_not(None), Club.deleted_at.is_(None))
    .order_by(HuntLog.weather_queued_at)
    .limit(BATCH_SIZE)
)


async def store_weather(context: AppContext, snapshot: HuntLog, weather: Weather) -> None:
    """Store `weather`, unless the log was filled, moved or deleted after `snapshot` was read."""
    async with context.session_factory() as session:
        now = context.adapters.clock.get_current_time()
        write = await begin_club_write(session, snapshot.club_id, now)
        log = await session.get_one(HuntLog, snapshot.id)
        if log.weather_queued_at is None or get_weather_key(log) != get_weather_key(snapshot):
            return
        log.weather = serialize_weather(apply_edited_fields(weather, load_weather(log)))
        log.weather_queued_at = None
        log.version = write.version
        await session.commit()


async def fill_log_weather(
    context: AppContext, source: WeatherSource, log: HuntLog, stand: Stand, timezone: str
) -> bool:
    """Fetch and store the weather of `log`. Return False after a failure."""
    with suppress_job_error(log_id=log.id):
        weather = await fetch_hunt_weather(
            source,
            Coordinates.model_validate(stand),
            started_at=convert_to_instant(log.date, log.start_time, timezone),
            saved_at=log.updated_at,
            now=context.adapters.clock.get_current_time(),
        )
        await store_weather(context, log, weather)
        return True
    return False


async def requeue_log(context: AppContext, log: HuntLog) -> None:
    """Move the log to the end of the queue, so that one failing position blocks no other."""
    # Devices never receive `weather_queued_at`, so this write needs no club version.
    async with context.session_factory.begin() as session:
        await session.execute(
            update(HuntLog)
            .where(HuntLog.id == log.id, HuntLog.weather_queued_at.is_not(None))
            .values(weather_queued_at=context.adapters.clock.get_current_time())
        )


async def fill_queued_weather(context: AppContext) -> None:
    source = context.adapters.weather_source
    if source is None:
        return
    async with context.session_factory() as session:
        rows = (await session.execute(QUEUE_QUERY)).all()

    failure_count = 0
    for log, stand, timezone in rows:
        if not await fill_log_weather(context, source, log, stand, timezone):
            await requeue_log(context, log)
            failure_count += 1
            if failure_count == MAX_FAILURE_COUNT:
                return


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {fill_queued_weather: 15}
