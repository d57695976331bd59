from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.writes import ADMIN_ROLES, ClubWrite, MemberWrite, require_role
from standboard.errors import InvalidInputError, NotFoundError
from standboard.stands.models import Stand
from standboard.stands.schemas import StandSavePayload
from standboard.sync.timestamps import resolve_updated_at

MAX_STAND_COUNT = 1000


class StandNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("standId matches no stand of this club")


async def get_stand(session: AsyncSession, club_id: UUID, stand_id: UUID) -> Stand:
    stand = await session.scalar(
        select(Stand).where(Stand.id == stand_id, Stand.club_id == club_id)
    )
    if stand is None:
        raise StandNotFoundError
    return stand


async def enforce_stand_limit(write: ClubWrite) -> None:
    result = await write.session.scalars(select(func.count()).where(Stand.club_id == write.club.id))
    if result.one() >= MAX_STAND_COUNT:
        raise InvalidInputError(
            f"the club has max_stand_count={MAX_STAND_COUNT} stands", code="stand_limit_reached"
        )


async def save_stand(write: MemberWrite, payload: StandSavePayload) -> None:
    require_role(write.role, ADMIN_ROLES)
    stored = await write.session.get(Stand, payload.id)
    if stored is None:
        await enforce_stand_limit(write)
    elif stored.club_id != write.club.id:
        raise StandNotFoundError

    stored_updated_at = stored.updated_at if stored else None
    await write.session.merge(
        Stand(
            **payload.model_dump(exclude={"updated_at"}),
            club_id=write.club.id,
            updated_at=resolve_updated_at(payload.updated_at, stored_updated_at, write.now),
            version=write.version,
        )
    )


async def set_stand_archived(write: ClubWrite, stand_id: UUID, *, archived: bool) -> Stand:
    stand = await get_stand(write.session, write.club.id, stand_id)
    stand.archived = archived
    stand.version = write.version
    return stand
