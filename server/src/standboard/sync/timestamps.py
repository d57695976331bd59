from datetime import datetime, timedelta

from standboard.errors import ConflictError

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)


def resolve_updated_at(incoming: datetime, stored: datetime | None, now: datetime) -> datetime:
    """Apply last-write-wins: return the timestamp to store, or raise `stale_update`.

    A future timestamp is clamped, so that a device with a fast clock cannot block later edits.
    """
    if stored is None:
        return min(incoming, now)
    if incoming <= stored:
        raise ConflictError(
            f"updatedAt={incoming.isoformat()} is not after stored={stored.isoformat()}",
            code="stale_update",
        )
    return min(incoming, max(now, stored + TIMESTAMP_RESOLUTION))
