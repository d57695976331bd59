"""Booking rules. The club lock serializes the checks, and unique indexes back them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, or_, select

from standboard.bookings.models import IS_CONFIRMED, Booking
from standboard.bookings.schemas import BookingPayload
from standboard.check_ins.models import IS_OPEN, CheckIn
from standboard.clubs.slots import get_local_date
from standboard.clubs.writes import MemberWrite, require_self_or_admin
from standboard.errors import ConflictError, NotFoundError
from standboard.stands.models import Stand

BOOKING_WINDOW = timedelta(days=60)
# Clock skew at midnight or a timezone change can date an open check-in tomorrow.
CHECK_IN_WINDOW = timedelta(days=1)

# A slot's confirmed bookings that have the same stand or the same member.
CONFLICT_QUERY = select(Booking).where(
    IS_CONFIRMED,
    Booking.club_id == bindparam("club_id"),
    Booking.date == bindparam("date"),
    Booking.slot == bindparam("slot"),
    or_(Booking.stand_id == bindparam("stand_id"), Booking.user_id == bindparam("user_id")),
)
OCCUPANT_QUERY = select(CheckIn.user_id).where(
    IS_OPEN,
    CheckIn.club_id == bindparam("club_id"),
    CheckIn.date == bindparam("date"),
    CheckIn.slot == bindparam("slot"),
    CheckIn.stand_id == bindparam("stand_id"),
    CheckIn.user_id != bindparam("user_id"),
)


class StandTakenError(ConflictError):
    default_code = "stand_taken"

    def __init__(self, payload: BookingPayload, holder_id: UUID) -> None:
        super().__init__(
            f"standId={payload.stand_id} is taken for date={payload.date}, slot={payload.slot}"
        )
        self.slot = payload.slot
        self.holder_id = holder_id


async def get_editable_booking(write: MemberWrite, booking_id: UUID) -> Booking:
    booking = await write.session.get(Booking, booking_id)
    if booking is None or booking.club_id != write.club.id:
        raise NotFoundError(f"id={booking_id} matches no booking of this club")
    require_self_or_admin(write, booking.user_id)
    return booking


async def is_replay(write: MemberWrite, booking_id: UUID) -> bool:
    """Return whether this member already booked with `booking_id`. Raise if the id is unusable."""
    stored = await write.session.get(Booking, booking_id)
    if stored is None:
        return False
    if (stored.club_id, stored.user_id) != (write.club.id, write.user_id):
        raise NotFoundError(f"id={booking_id} matches no booking of this member")
    if stored.status == "rejected":
        raise ConflictError(f"booking id={booking_id} has status=rejected", code="booking_rejected")
    return True


async def validate_booking(
    write: MemberWrite, stand: Stand, payload: BookingPayload, *, allow_move: bool
) -> Booking | None:
    """Raise if a rule forbids the booking. Return the member's existing booking in that slot."""
    if stand.archived:
        raise ConflictError(f"standId={stand.id} is archived", code="stand_archived")

    min_date = get_local_date(write.now, write.club.timezone)
    max_date = min_date + BOOKING_WINDOW
    if not min_date <= payload.date <= max_date:
        raise ConflictError(
            f"date={payload.date} is outside min_date={min_date}, max_date={max_date}",
            code="date_out_of_range",
        )

    own_booking = await require_available_slot(write, payload)
    if own_booking is not None and not allow_move:
        raise ConflictError(
            f"the member already has a booking for date={payload.date}, slot={payload.slot}",
            code="member_slot_conflict",
        )
    return own_booking


async def require_available_slot(write: MemberWrite, payload: BookingPayload) -> Booking | None:
    """Raise if another member booked or occupies the stand. Return this member's booking."""
    parameters = {
        "club_id": write.club.id,
        "user_id": write.user_id,
        "stand_id": payload.stand_id,
        "date": payload.date,
        "slot": payload.slot,
    }
    bookings = (await write.session.scalars(CONFLICT_QUERY, parameters)).all()
    for booking in bookings:
        if booking.user_id != write.user_id:
            raise StandTakenError(payload, booking.user_id)

    if payload.date <= get_local_date(write.now, write.club.timezone) + CHECK_IN_WINDOW:
        occupant_id = await write.session.scalar(OCCUPANT_QUERY, parameters)
        if occupant_id is not None:
            raise StandTakenError(payload, occupant_id)
    return bookings[0] if bookings else None
