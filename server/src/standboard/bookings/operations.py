from typing import Literal

from standboard.bookings.cancellation import cancel_booking
from standboard.bookings.schemas import (
    AllDayBookingPayload,
    BookingCancelPayload,
    BookingCompanionsPayload,
    BookingPayload,
)
from standboard.bookings.service import (
    create_all_day_booking,
    create_booking,
    move_booking,
    set_companions,
)
from standboard.clubs.writes import MemberWrite
from standboard.sync.base_operation import BaseOperation


class BookingCreateOperation(BaseOperation):
    type: Literal["booking.create"]
    payload: BookingPayload

    async def apply(self, write: MemberWrite) -> None:
        await create_booking(write, self.payload)


class BookingCreateAllDayOperation(BaseOperation):
    type: Literal["booking.createAllDay"]
    payload: AllDayBookingPayload

    async def apply(self, write: MemberWrite) -> None:
        await create_all_day_booking(write, self.payload)


class BookingSetCompanionsOperation(BaseOperation):
    type: Literal["booking.setCompanions"]
    payload: BookingCompanionsPayload

    async def apply(self, write: MemberWrite) -> None:
        await set_companions(write, self.payload)


class BookingMoveOperation(BaseOperation):
    type: Literal["booking.move"]
    payload: BookingPayload

    async def apply(self, write: MemberWrite) -> None:
        await move_booking(write, self.payload)


class BookingCancelOperation(BaseOperation):
    type: Literal["booking.cancel"]
    payload: BookingCancelPayload

    async def apply(self, write: MemberWrite) -> None:
        await cancel_booking(write, self.payload)


BookingOperation = (
    BookingCreateOperation
    | BookingCreateAllDayOperation
    | BookingSetCompanionsOperation
    | BookingMoveOperation
    | BookingCancelOperation
)
