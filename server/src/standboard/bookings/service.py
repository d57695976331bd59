from standboard.bookings.cancellation import cancel_bookings
from standboard.bookings.models import Booking, BookingStatus
from standboard.bookings.rules import (
    StandTakenError,
    get_editable_booking,
    require_replay,
    validate_booking,
)
from standboard.bookings.schemas import (
    AllDayBookingPayload,
    BookingCompanionsPayload,
    BookingPayload,
)
from standboard.bookings.slot_state import SlotState, read_slot_state
from standboard.clubs.writes import MemberWrite
from standboard.errors import ConflictError, InvalidInputError
from standboard.notifications.events import (
    build_booking_event,
    notify_user,
)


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
    states = {payload.id: await read_slot_state(write, payload) for payload in payloads}
    stored_ids = [booking_id for booking_id, state in states.items() if state.is_booking_id_used]
    for booking_id in stored_ids:
        await require_replay(write, booking_id)
    if len(stored_ids) == len(payloads):
        return
    if stored_ids:
        raise InvalidInputError(f"id={stored_ids[0]} is already in use", code="invalid_operation")

    try:
        for payload in payloads:
            validate_booking(write, states[payload.id], payload, allow_move=allow_move)
    except ConflictError as error:
        for payload in payloads:
            booking = add_booking(write, payload, "rejected")
            if isinstance(error, StandTakenError) and booking.slot == error.slot:
                notify_user(write, build_booking_event("stand_taken", booking), write.user_id)
        raise
    for payload in payloads:
        await confirm_booking(write, states[payload.id], payload)


async def confirm_booking(write: MemberWrite, state: SlotState, payload: BookingPayload) -> None:
    """Insert the validated `payload`, and cancel the member's other booking in its slot."""
    if state.own_booking is not None:
        await cancel_bookings(write, [state.own_booking], write.user_id)
        # Release the unique index entries before the insert.
        await write.session.flush()
    booking = add_booking(write, payload, "confirmed")
    event = build_booking_event("booking_taken", booking, write.user_id)
    for follower_id in state.follower_ids:
        notify_user(write, event, follower_id)


def add_booking(write: MemberWrite, payload: BookingPayload, status: BookingStatus) -> Booking:
    booking = Booking(
        **payload.model_dump(),
        club_id=write.club.id,
        user_id=write.user_id,
        status=status,
        created_at=write.now,
        version=write.version,
    )
    write.session.add(booking)
    return booking
