from standboard.bookings.cancellation import cancel_bookings
from standboard.bookings.models import Booking, BookingStatus
from standboard.bookings.rules import (
    StandTakenError,
    get_editable_booking,
    is_replay,
    validate_booking,
)
from standboard.bookings.schemas import (
    AllDayBookingPayload,
    BookingCompanionsPayload,
    BookingPayload,
)
from standboard.clubs.writes import MemberWrite
from standboard.errors import ConflictError, InvalidInputError
from standboard.notifications.events import (
    FOLLOWS_BOOKING_ALERTS,
    build_booking_event,
    notify_members,
    notify_user,
)
from standboard.stands.service import get_stand


async def create_booking(write: MemberWrite, payload: BookingPayload) -> None:
    await save_bookings(write, [payload], allow_move=False)


async def move_booking(write: MemberWrite, payload: BookingPayload) -> None:
    """Book a stand and cancel the member's other booking in that slot, or do neither."""
    await save_bookings(write, [payload], allow_move=True)


async def create_all_day_booking(write: MemberWrite, payload: AllDayBookingPayload) -> None:
    shared_fields = payload.model_dump(exclude={"am_id", "pm_id"})
    payloads = [
        BookingPayload(id=payload.am_id, slot="am", **shared_fields),
        BookingPayload(id=payload.pm_id, slot="pm", **shared_fields),
    ]
    await save_bookings(write, payloads, allow_move=False)


async def set_companions(write: MemberWrite, payload: BookingCompanionsPayload) -> None:
    booking = await get_editable_booking(write, payload.id)
    if booking.status != "confirmed":
        raise ConflictError(
            f"booking id={booking.id} has status={booking.status}", code="booking_not_confirmed"
        )
    booking.companions = payload.companions
    booking.version = write.version


async def save_bookings(
    write: MemberWrite, payloads: list[BookingPayload], *, allow_move: bool
) -> None:
    """Confirm all of `payloads`, which share one stand and date, or store all as rejected."""
    stored_ids = [payload.id for payload in payloads if await is_replay(write, payload.id)]
    if len(stored_ids) == len(payloads):
        return
    if stored_ids:
        raise InvalidInputError(f"id={stored_ids[0]} is already in use", code="invalid_operation")

    stand = await get_stand(write.session, write.club.id, payloads[0].stand_id)
    try:
        own_bookings = [
            await validate_booking(write, stand, payload, allow_move=allow_move)
            for payload in payloads
        ]
    except ConflictError as error:
        for booking in add_bookings(write, payloads, "rejected"):
            if isinstance(error, StandTakenError) and booking.slot == error.slot:
                notify_user(write, build_booking_event("stand_taken", booking), write.user_id)
        raise
    await confirm_bookings(write, payloads, [booking for booking in own_bookings if booking])


async def confirm_bookings(
    write: MemberWrite, payloads: list[BookingPayload], replaced_bookings: list[Booking]
) -> None:
    """Cancel `replaced_bookings` and insert the validated `payloads`."""
    if replaced_bookings:
        await cancel_bookings(write, replaced_bookings, write.user_id)
        # Release the unique index entries before the insert.
        await write.session.flush()
    for booking in add_bookings(write, payloads, "confirmed"):
        event = build_booking_event("booking_taken", booking, write.user_id)
        await notify_members(write, event, FOLLOWS_BOOKING_ALERTS)


def add_bookings(
    write: MemberWrite, payloads: list[BookingPayload], status: BookingStatus
) -> list[Booking]:
    bookings = [
        Booking(
            **payload.model_dump(),
            club_id=write.club.id,
            user_id=write.user_id,
            status=status,
            created_at=write.now,
            version=write.version,
        )
        for payload in payloads
    ]
    write.session.add_all(bookings)
    return bookings
