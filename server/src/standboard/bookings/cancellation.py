from sqlalchemy import ColumnElement, select

from standboard.bookings.models import Booking
from standboard.bookings.schemas import BookingCancelPayload
from standboard.clubs.slots import get_local_date, get_slot_end
from standboard.clubs.writes import ADMIN_ROLES, ClubWrite, MemberWrite, require_role
from standboard.errors import NotFoundError


def mark_cancelled(write: ClubWrite, booking: Booking) -> None:
    booking.status = "cancelled"
    booking.cancelled_at = write.now
    booking.version = write.version


async def cancel_booking(write: MemberWrite, payload: BookingCancelPayload) -> None:
    booking = await write.session.get(Booking, payload.id)
    if booking is None or booking.club_id != write.club.id:
        raise NotFoundError(f"id={payload.id} matches no booking of this club")
    if booking.user_id != write.user_id:
        require_role(write.role, ADMIN_ROLES)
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
