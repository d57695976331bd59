"""Booking rules. The club lock serializes the checks, and unique indexes back them."""

from datetime import timedelta
from uuid import UUID

from standboard.bookings.models import Booking
from standboard.bookings.schemas import BookingPayload
from standboard.bookings.slot_state import SlotState
from standboard.clubs.slots import get_local_date
from standboard.clubs.writes import MemberWrite, require_self_or_admin
from standboard.errors import ConflictError, NotFoundError

BOOKING_WINDOW = timedelta(days=60)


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
    require_self_or_admin(write.user_id, write.role, record_user_id=booking.user_id)
    return booking


async def require_replay(write: MemberWrite, booking_id: UUID) -> None:
    """Raise unless the stored `booking_id` is that of a successful booking by this member."""
    stored = await write.session.get_one(Booking, booking_id)
    if (stored.club_id, stored.user_id) != (write.club.id, write.user_id):
        raise NotFoundError(f"id={booking_id} matches no booking of this member")
    if stored.status == "rejected":
        raise ConflictError(f"booking id={booking_id} has status=rejected", code="booking_rejected")


def validate_booking(
    write: MemberWrite, state: SlotState, payload: BookingPayload, *, allow_move: bool
) -> None:
    if state.is_stand_archived:
        raise ConflictError(f"standId={payload.stand_id} is archived", code="stand_archived")

    min_date = get_local_date(write.now, write.club.timezone)
    max_date = min_date + BOOKING_WINDOW
    if not min_date <= payload.date <= max_date:
        raise ConflictError(
            f"date={payload.date} is outside min_date={min_date}, max_date={max_date}",
            code="date_out_of_range",
        )

    require_available_slot(state, payload)
    if state.own_booking is not None and not allow_move:
        raise ConflictError(
            f"the member already has a booking for date={payload.date}, slot={payload.slot}",
            code="member_slot_conflict",
        )


def require_available_slot(state: SlotState, payload: BookingPayload) -> None:
    if state.holder_id is not None:
        raise StandTakenError(payload, state.holder_id)
