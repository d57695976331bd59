from datetime import date

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.check_ins.models import IS_UNRESOLVED, CheckIn
from standboard.check_ins.schemas import CheckInResponse
from standboard.clubs.access import ClubAccess
from standboard.clubs.writes import ADMIN_ROLES

# Built once, because every device of a club executes it after each check-in.
CHECK_INS_QUERY = select(CheckIn).where(
    CheckIn.club_id == bindparam("club_id"),
    CheckIn.version > bindparam("since"),
    or_(CheckIn.date >= bindparam("min_date"), IS_UNRESOLVED),
)


async def read_check_ins(
    session: AsyncSession, access: ClubAccess, since: int, min_date: date
) -> list[CheckInResponse]:
    parameters = {"club_id": access.club_id, "since": since, "min_date": min_date}
    check_ins = await session.scalars(CHECK_INS_QUERY, parameters)
    return [build_check_in_response(check_in, access) for check_in in check_ins]


def build_check_in_response(check_in: CheckIn, access: ClubAccess) -> CheckInResponse:
    response = CheckInResponse.model_validate(check_in)
    if check_in.user_id != access.user_id and access.role not in ADMIN_ROLES:
        response.lat = response.lng = None
    return response
