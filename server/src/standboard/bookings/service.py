"""Booking rules. The club lock serializes the checks, and unique indexes back them."""

from datetime import timedelta

from sqlalchemy import or_, select

from standboard.bookings.cancellation import mark_cancelled
from standboard.bookings.models import IS_CONFIRMED, Booking, BookingStatus
from standboard.bookings.schemas import BookingPayload
from standboard.clubs.slots import get_local_date
from standboard.clubs.writes import MemberWrite
from standboard.errors import ConflictError, NotFoundError
from standboard.stands.service import get_stand

BOOKING_WINDOW = timedelta(days=60)


async def create_booking(write: MemberWrite, payload: BookingPayload) -> None:
    await save_booking(write, payload, allow_move=False)


async def move_booking(write: MemberWrite, payload: BookingPayload) -> None:
    """Book a stand and cancel the member's other booking in that slot, or do neither."""
    await save_booking(write, payload, allow_move=True)


async def save_booking(write: MemberWrite, payload: BookingPayload, *, allow_move: bool) -> None:
    if await is_replay(write, payload):
        return
    try:
        replaced_booking = await validate_booking(write, payload, allow_move=allow_move)
    except ConflictError:
        add_booking(write, payload, "rejected")
        raise

    if replaced_booking is not None:
        mark_cancelled(write, replaced_booking)
        # Release the unique index entry before the insert.
        await write.session.flush()
    add_booking(write, payload, "confirmed")


async def is_replay(write: MemberWrite, payload: BookingPayload) -> bool:
    """Return whether this member already booked with `payload.id`. Raise if the id is unusable."""
    stored = await write.session.get(Booking, payload.id)
    if stored is None:
        return False
    if (stored.club_id, stored.user_id) != (write.club.id, write.user_id):
        raise NotFoundError(f"id={payload.id} matches no booking of this member")
    if stored.status == "rejected":
        raise ConflictError(f"booking id={payload.id} has status=rejected", code="booking_rejected")
    return True


async def validate_booking(
    write: MemberWrite, payload: BookingPayload, *, allow_move: bool
) -> Booking | None:
    """Raise if a rule forbids the booking. Return the member's booking that a move replaces."""
    stand = await get_stand(write.session, write.club.id, payload.stand_id)
    if stand.archived:
        raise ConflictError(f"standId={stand.id} is archived", code="stand_archived")

    min_date = get_local_date(write.now, write.club.timezone)
    max_date = min_date + BOOKING_WINDOW
    if not min_date <= payload.date <= max_date:
        raise ConflictError(
            f"date={payload.date} is outside min_date={min_date}, max_date={max_date}",
            code="date_out_of_range",
        )

    conflicts = await list_conflicting_bookings(write, payload)
    slot_description = f"date={payload.date}, slot={payload.slot}"
    if any(booking.user_id != write.user_id for booking in conflicts):
        raise ConflictError(
            f"standId={stand.id} is booked for {slot_description}", code="stand_taken"
        )
    if conflicts and not allow_move:
        raise ConflictError(
            f"the member already has a booking for {slot_description}", code="member_slot_conflict"
        )
    return conflicts[0] if conflicts else None


async def list_conflicting_bookings(write: MemberWrite, payload: BookingPayload) -> list[Booking]:
    """List the slot's confirmed bookings that have the same stand or the same member."""
    bookings = await write.session.scalars(
        select(Booking).where(
            IS_CONFIRMED,
            Booking.club_id == write.club.id,
            Booking.date == payload.date,
            Booking.slot == payload.slot,
            or_(Booking.stand_id == payload.stand_id, Booking.user_id == write.user_id),
        )
    )
    return list(bookings)


def add_booking(write: MemberWrite, payload: BookingPayload, status: BookingStatus) -> None:
    write.session.add(
        Booking(
            **payload.model_dump(),
            club_id=write.club.id,
            user_id=write.user_id,
            status=status,
            created_at=write.now,
            version=write.version,
        )
    )
