from datetime import date, timedelta
from uuid import UUID

from standboard.clubs.writes import MemberWrite, require_self_or_admin
from standboard.errors import ConflictError, InvalidInputError, NotFoundError
from standboard.logs.models import HuntLog
from standboard.logs.schemas import HuntLogDeletePayload, HuntLogSavePayload
from standboard.logs.times import convert_to_instant
from standboard.logs.weather import load_weather, resolve_weather, serialize_weather
from standboard.photos.deletion import delete_photos
from standboard.photos.models import Photo
from standboard.stands.service import get_stand
from standboard.sync.timestamps import resolve_updated_at

MAX_CLOCK_SKEW = timedelta(minutes=2)


class LogNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("logId matches no log of this club")


class LogDeletedError(ConflictError):
    def __init__(self, log_id: UUID) -> None:
        super().__init__(f"log id={log_id} is deleted", code="log_deleted")


def get_weather_key(log: HuntLog | HuntLogSavePayload) -> tuple[UUID, date, str]:
    """Return the fields that determine a log's weather."""
    return log.stand_id, log.date, log.start_time


def require_editable_log(write: MemberWrite, log: HuntLog | None) -> HuntLog:
    if log is None or log.club_id != write.club.id:
        raise LogNotFoundError
    require_self_or_admin(write.user_id, write.role, record_user_id=log.user_id)
    return log


def reject_future_start(write: MemberWrite, payload: HuntLogSavePayload) -> None:
    started_at = convert_to_instant(payload.date, payload.start_time, write.club.timezone)
    if started_at > write.now + MAX_CLOCK_SKEW:
        raise InvalidInputError(
            f"start={started_at.isoformat()} is after now={write.now.isoformat()}",
            code="start_in_future",
        )


def remove_free_text(payload: HuntLogSavePayload) -> HuntLogSavePayload:
    sightings = [sighting.model_copy(update={"note": None}) for sighting in payload.sightings]
    return payload.model_copy(update={"notes": None, "sightings": sightings})


async def save_log(write: MemberWrite, payload: HuntLogSavePayload) -> None:
    stored = await write.session.get(HuntLog, payload.id)
    if stored is not None and require_editable_log(write, stored).deleted:
        raise LogDeletedError(payload.id)
    await get_stand(write.session, write.club.id, payload.stand_id)
    reject_future_start(write, payload)
    if stored is not None and stored.user_id is None:
        # An admin's device can still hold the text that the author's account purge removed.
        payload = remove_free_text(payload)

    weather = resolve_weather(
        payload.weather,
        load_weather(stored) if stored else None,
        has_key_changed=stored is not None and get_weather_key(stored) != get_weather_key(payload),
    )
    nested_fields = {"sightings", "harvests"}
    await write.session.merge(
        HuntLog(
            **payload.model_dump(exclude={"updated_at", "weather", *nested_fields}),
            **payload.model_dump(include=nested_fields, mode="json", by_alias=True),
            club_id=write.club.id,
            user_id=stored.user_id if stored else write.user_id,
            weather=serialize_weather(weather),
            weather_queued_at=None if weather and weather.source_time else write.now,
            updated_at=resolve_updated_at(
                payload.updated_at, stored.updated_at if stored else None, write.now
            ),
            version=write.version,
        )
    )


async def delete_log(write: MemberWrite, payload: HuntLogDeletePayload) -> None:
    """Reduce the log to a tombstone, which syncs the deletion and refuses later saves."""
    log = require_editable_log(write, await write.session.get(HuntLog, payload.id))
    log.deleted = True
    log.sightings = []
    log.harvests = []
    log.notes = None
    log.weather = None
    log.weather_queued_at = None
    log.version = write.version
    await delete_photos(write, Photo.log_id == log.id)
