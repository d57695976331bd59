from uuid import UUID

from standboard.bookings.cancellation import cancel_unfinished_bookings
from standboard.bookings.models import Booking
from standboard.clubs.writes import MemberWrite
from standboard.notifications.events import build_booking_event, notify_user
from standboard.stands.models import Stand
from standboard.stands.service import set_stand_archived


async def archive_stand(write: MemberWrite, stand_id: UUID) -> Stand:
    """Archive the stand, cancel its unfinished bookings and notify their holders."""
    stand = await set_stand_archived(write, stand_id, archived=True)
    bookings = await cancel_unfinished_bookings(write, Booking.stand_id == stand_id, write.user_id)
    for booking in bookings:
        if booking.user_id != write.user_id:
            event = build_booking_event("stand_archived", booking, write.user_id)
            notify_user(write, event, booking.user_id)
    return stand
