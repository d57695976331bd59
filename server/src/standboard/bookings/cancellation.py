from sqlalchemy import ColumnElement, select

from standboard.bookings.models import Booking
from standboard.bookings.rules import get_editable_booking
from standboard.bookings.schemas import BookingCancelPayload
from standboard.clubs.slots import get_local_date, get_slot_end
from standboard.clubs.writes import ClubWrite, MemberWrite


def mark_cancelled(write: ClubWrite, booking: Booking) -> None:
    booking.status = "cancelled"
    booking.cancelled_at = write.now
    booking.version = write.version


async def cancel_booking(write: MemberWrite, payload: BookingCancelPayload) -> None:
    booking = await get_editable_booking(write, payload.id)
    if booking.status == "confirmed":
        mark_cancelled(write, booking)


async def cancel_unfinished_bookings(
    write: ClubWrite, condition: ColumnElement[bool]
) -> list[Booking]:
    """Cancel and return the confirmed bookings that match `condition` and have not ended."""
    timezone = write.club.timezone
    candidates = await write.session.scalars(
        select(Booking).where(
            condition,
            Booking.club_id == write.club.id,
            Booking.status == "confirmed",
            Booking.date >= get_local_date(write.now, timezone),
        )
    )
    bookings = [
        booking
        for booking in candidates
        if get_slot_end(booking.date, booking.slot, timezone) > write.now
    ]
    for booking in bookings:
        mark_cancelled(write, booking)
    return bookings
