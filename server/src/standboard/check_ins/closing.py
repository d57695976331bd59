"""What happens to a check-in as time passes: the noon move, automatic closing and expiry."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from standboard.bookings.models import IS_CONFIRMED, Booking
from standboard.check_ins.deadlines import get_afternoon_check_out_time, set_expected_check_out
from standboard.check_ins.models import IS_OPEN, CheckIn
from standboard.check_ins.resolution import list_unresolved_check_ins
from standboard.clubs.slots import get_slot_end
from standboard.clubs.writes import ClubWrite
from standboard.stands.models import Stand

MAX_UNRESOLVED_AGE = timedelta(days=7)


def build_expiry_condition(now: datetime) -> ColumnElement[bool]:
    return or_(
        and_(IS_OPEN, CheckIn.closes_at <= now), CheckIn.ended_at <= now - MAX_UNRESOLVED_AGE
    )


async def close_expired_check_ins(write: ClubWrite) -> None:
    check_ins = await list_unresolved_check_ins(write, build_expiry_condition(write.now))
    await move_all_day_check_ins(
        write, [row for row in check_ins if row.slot == "am" and row.ended_at is None]
    )
    for check_in in check_ins:
        check_in.version = write.version
        if check_in.ended_at is None and check_in.closes_at <= write.now:
            check_in.ended_at = check_in.closes_at
        if check_in.ended_at is not None and write.now - check_in.ended_at >= MAX_UNRESOLVED_AGE:
            check_in.checked_out_at = write.now


async def move_all_day_check_ins(write: ClubWrite, check_ins: Sequence[CheckIn]) -> None:
    timezone = write.club.timezone
    stands_by_check_in_id = await find_afternoon_stands(write, check_ins)
    for check_in in check_ins:
        if stand := stands_by_check_in_id.get(check_in.id):
            noon = check_in.closes_at
            move_to_afternoon(check_in, timezone)
            if not check_in.is_check_out_time_chosen:
                expected_at = get_afternoon_check_out_time(check_in, stand, timezone)
                set_expected_check_out(check_in, expected_at, noon)


def move_to_afternoon(check_in: CheckIn, timezone: str) -> None:
    check_in.slot = "pm"
    check_in.closes_at = get_slot_end(check_in.date, "pm", timezone)


async def find_afternoon_stands(
    write: ClubWrite, check_ins: Sequence[CheckIn]
) -> dict[UUID, Stand]:
    """Map the id of each check-in whose hunter holds that stand's afternoon to the stand."""
    rows = await write.session.execute(
        select(Booking.user_id, Booking.date, Stand)
        .join_from(Booking, Stand)
        .where(
            IS_CONFIRMED,
            Booking.club_id == write.club.id,
            Booking.user_id.in_({check_in.user_id for check_in in check_ins}),
            Booking.date.in_({check_in.date for check_in in check_ins}),
            Booking.slot == "pm",
        )
    )
    stands = {(user_id, date, stand.id): stand for user_id, date, stand in rows}
    return {
        check_in.id: stand
        for check_in in check_ins
        if (stand := stands.get((check_in.user_id, check_in.date, check_in.stand_id)))
    }
