"""The rules for starting a check-in."""

from datetime import timedelta
from itertools import permutations
from uuid import UUID, uuid4

from sqlalchemy import and_, func, or_, select

from standboard.bookings.rules import StandTakenError, require_available_slot, validate_booking
from standboard.bookings.schemas import BookingPayload
from standboard.bookings.service import confirm_booking
from standboard.bookings.slot_state import read_slot_state
from standboard.check_ins.closing import find_afternoon_stands, move_to_afternoon
from standboard.check_ins.deadlines import (
    choose_check_out_time,
    get_afternoon_check_out_time,
    set_expected_check_out,
)
from standboard.check_ins.models import IS_UNRESOLVED, CheckIn
from standboard.check_ins.resolution import resolve_earlier_check_ins
from standboard.check_ins.schemas import CheckInStartPayload
from standboard.clubs.slots import get_earliest_check_in_time, get_slot_end
from standboard.clubs.writes import MemberWrite
from standboard.errors import ConflictError, NotFoundError
from standboard.notifications.events import NotificationEvent, notify_user
from standboard.stands.models import Stand
from standboard.stands.service import get_stand

# A check-in that arrives later than this was queued offline.
MAX_ONLINE_DELAY = timedelta(minutes=2)
CLOCK_SKEW_TOLERANCE = timedelta(seconds=30)


async def start_check_in(write: MemberWrite, payload: CheckInStartPayload) -> None:
    stored = await write.session.get(CheckIn, payload.id)
    if stored is not None:
        if (stored.club_id, stored.user_id) != (write.club.id, write.user_id):
            raise NotFoundError(f"id={payload.id} matches no check-in of this member")
        return

    stand = await get_stand(write.session, write.club.id, payload.stand_id)
    check_in = await build_check_in(write, stand, payload)
    try:
        await reject_if_superseded(write, check_in, payload)
        if payload.expected_check_out_at is not None:
            choose_check_out_time(check_in, payload.expected_check_out_at, write.now)
        await reserve_stand(write, check_in, payload)
    except ConflictError as error:
        # An offline hunter did not see the rejection, and may be on the stand.
        if write.now - check_in.started_at > MAX_ONLINE_DELAY or check_in.closes_at <= write.now:
            add_check_in(write, check_in, is_closed=True)
            if isinstance(error, StandTakenError):
                notify_conflict(write, check_in, error.holder_id)
        raise
    await resolve_earlier_check_ins(write, check_in.started_at)
    add_check_in(write, check_in, is_closed=check_in.closes_at <= write.now)


async def build_check_in(write: MemberWrite, stand: Stand, payload: CheckInStartPayload) -> CheckIn:
    """Build an open check-in with the default expected check-out time."""
    timezone = write.club.timezone
    check_in = CheckIn(
        **payload.model_dump(include={"id", "stand_id", "date", "slot", "lat", "lng"}),
        club_id=write.club.id,
        user_id=write.user_id,
        started_at=min(payload.started_at, write.now),
        closes_at=get_slot_end(payload.date, payload.slot, timezone),
        last_contact_at=write.now,
        version=write.version,
    )
    expected_at = check_in.closes_at
    if check_in.slot == "pm" or await find_afternoon_stands(write, [check_in]):
        expected_at = get_afternoon_check_out_time(check_in, stand, timezone)
        # An all-day check-in that was still queued at noon gets the move that it missed.
        if check_in.closes_at <= write.now < get_slot_end(payload.date, "pm", timezone):
            move_to_afternoon(check_in, timezone)
    set_expected_check_out(check_in, expected_at, write.now)
    return check_in


async def reject_if_superseded(
    write: MemberWrite, check_in: CheckIn, payload: CheckInStartPayload
) -> None:
    """Resolve `check_in` and raise if the member has checked in since. A tie keeps the stored."""
    next_started_at = await write.session.scalar(
        select(func.min(CheckIn.started_at)).where(
            CheckIn.club_id == write.club.id,
            CheckIn.user_id == write.user_id,
            or_(
                CheckIn.started_at > payload.started_at,
                and_(CheckIn.started_at == payload.started_at, IS_UNRESOLVED),
            ),
        )
    )
    if next_started_at is not None:
        check_in.checked_out_at = next_started_at
        raise ConflictError(
            f"startedAt={payload.started_at.isoformat()} is not after "
            f"stored={next_started_at.isoformat()}",
            code="stale_update",
        )


async def reserve_stand(
    write: MemberWrite, check_in: CheckIn, payload: CheckInStartPayload
) -> None:
    """Raise if the stand is unavailable. Book it, unless the member holds it or the slot ended."""
    min_time = get_earliest_check_in_time(check_in.date, check_in.slot, write.club.timezone)
    if write.now + CLOCK_SKEW_TOLERANCE < min_time:
        raise ConflictError(
            f"the slot accepts check-ins from min_time={min_time.isoformat()}",
            code="slot_not_started",
        )

    booking = BookingPayload(
        id=payload.booking_id or uuid4(),
        stand_id=check_in.stand_id,
        date=check_in.date,
        slot=check_in.slot,
    )
    state = await read_slot_state(write, booking)
    if check_in.closes_at <= write.now:
        require_available_slot(state, booking)
        return

    validate_booking(write, state, booking, allow_move=True)
    if state.own_booking is not None:
        if state.own_booking.stand_id == check_in.stand_id:
            return
        booking.companions = state.own_booking.companions
    if state.is_booking_id_used:
        booking.id = uuid4()
    await confirm_booking(write, state, booking)


def notify_conflict(write: MemberWrite, check_in: CheckIn, holder_id: UUID) -> None:
    for recipient_id, other_id in permutations([check_in.user_id, holder_id]):
        event = NotificationEvent(
            "check_in_conflict", other_id, check_in.stand_id, check_in.date, check_in.slot
        )
        notify_user(write, event, recipient_id)


def add_check_in(write: MemberWrite, check_in: CheckIn, *, is_closed: bool) -> None:
    if is_closed:
        ended_at = min(check_in.checked_out_at or write.now, check_in.closes_at)
        check_in.ended_at = max(ended_at, check_in.started_at)
    write.session.add(check_in)
