from standboard.clubs.writes import ADMIN_ROLES, MemberWrite, require_role
from standboard.errors import ConflictError, NotFoundError
from standboard.logs.models import HuntLog
from standboard.logs.schemas import HuntLogDeletePayload, HuntLogSavePayload
from standboard.stands.service import get_stand
from standboard.sync.timestamps import resolve_updated_at


def require_editable_log(write: MemberWrite, log: HuntLog | None) -> HuntLog:
    if log is None or log.club_id != write.club.id:
        raise NotFoundError("logId matches no log of this club")
    if log.user_id != write.user_id:
        require_role(write.role, ADMIN_ROLES)
    return log


async def save_log(write: MemberWrite, payload: HuntLogSavePayload) -> None:
    await get_stand(write.session, write.club.id, payload.stand_id)
    stored = await write.session.get(HuntLog, payload.id)
    if stored is not None and require_editable_log(write, stored).deleted:
        raise ConflictError(f"log id={payload.id} is deleted", code="log_deleted")

    nested_fields = {"sightings", "harvests", "weather"}
    await write.session.merge(
        HuntLog(
            **payload.model_dump(exclude={"updated_at", *nested_fields}),
            **payload.model_dump(include=nested_fields, mode="json", by_alias=True),
            club_id=write.club.id,
            user_id=stored.user_id if stored else write.user_id,
            updated_at=resolve_updated_at(
                payload.updated_at, stored.updated_at if stored else None, write.now
            ),
            version=write.version,
        )
    )


async def delete_log(write: MemberWrite, payload: HuntLogDeletePayload) -> None:
    log = require_editable_log(write, await write.session.get(HuntLog, payload.id))
    log.deleted = True
    log.version = write.version
