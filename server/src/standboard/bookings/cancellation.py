from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from standboard.bookings.models import Booking
from standboard.bookings.rules import get_editable_booking
from standboard.bookings.schemas import BookingCancelPayload
from standboard.check_ins.deadlines import restore_morning_check_out
from standboard.check_ins.models import IS_OPEN, CheckIn
from standboard.clubs.models import Membership
from standboard.clubs.slots import get_local_date, get_slot_end
from standboard.clubs.writes import ClubWrite, MemberWrite
from standboard.notifications.events import FOLLOWS_BOOKING_ALERTS, build_booking_event, notify_user


async def cancel_bookings(
    write: ClubWrite, bookings: Sequence[Booking], actor_id: UUID | None
) -> None:
    """Cancel `bookings`, and notify followers and the hunters on their stands, but no holder."""
    result = await write.session.execute(
        select(Membership.user_id, FOLLOWS_BOOKING_ALERTS, CheckIn)
        .outerjoin(
            CheckIn,
            and_(IS_OPEN, CheckIn.club_id == write.club.id, CheckIn.user_id == Membership.user_id),
        )
        .where(Membership.club_id == write.club.id, Membership.removed_at.is_(None))
    )
    members = result.all()
    for booking in bookings:
        booking.status = "cancelled"
        booking.cancelled_at = write.now
        booking.version = write.version

        event = build_booking_event("booking_cancelled", booking, actor_id)
        for user_id, is_follower, check_in in members:
            is_on_stand = check_in is not None and check_in.stand_id == booking.stand_id
            if (is_follower or is_on_stand) and user_id not in (actor_id, booking.user_id):
                notify_user(write, event, user_id)
            # A hunter may not know of another member's cancellation, and may stay all day.
            if is_on_stand and user_id == booking.user_id == actor_id:
                restore_morning_check_out(write, check_in, booking)


async def cancel_booking(write: MemberWrite, payload: BookingCancelPayload) -> None:
    booking = await get_editable_booking(write, payload.id)
    if booking.status != "confirmed":
        return
    await cancel_bookings(write, [booking], write.user_id)
    if booking.user_id != write.user_id:
        event = build_booking_event("booking_cancelled", booking, write.user_id)
        notify_user(write, event, booking.user_id)


async def cancel_unfinished_bookings(
    write: ClubWrite, condition: ColumnElement[bool], actor_id: UUID | None = None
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
    await cancel_bookings(write, bookings, actor_id)
    return bookings
