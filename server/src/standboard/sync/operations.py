"""The operation types that `POST /sync` accepts.

`apply` rejects an operation by raising an `ApiError`. There is no savepoint: whatever it wrote
before raising is committed, so it must validate first and write only what records the rejection.
"""

from abc import abstractmethod
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from standboard.bookings.cancellation import cancel_booking
from standboard.bookings.schemas import BookingCancelPayload, BookingPayload
from standboard.bookings.service import create_booking, move_booking
from standboard.clubs.writes import MemberWrite
from standboard.error_handlers import format_validation_errors
from standboard.errors import InvalidInputError
from standboard.schemas import ApiModel
from standboard.stands.schemas import StandSavePayload
from standboard.stands.service import save_stand


class OperationIdentity(ApiModel):
    id: UUID


class BaseOperation(OperationIdentity):
    @abstractmethod
    async def apply(self, write: MemberWrite) -> None: ...


class StandSaveOperation(BaseOperation):
    type: Literal["stand.save"]
    payload: StandSavePayload

    async def apply(self, write: MemberWrite) -> None:
        await save_stand(write, self.payload)


class BookingCreateOperation(BaseOperation):
    type: Literal["booking.create"]
    payload: BookingPayload

    async def apply(self, write: MemberWrite) -> None:
        await create_booking(write, self.payload)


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


class InvalidOperation(BaseOperation):
    detail: str

    async def apply(self, write: MemberWrite) -> None:
        raise InvalidInputError(self.detail, code="invalid_operation")


def isolate_invalid_operation(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Replace an invalid operation with one that is rejected alone, so it cannot block a batch."""
    try:
        return validate(value)
    except ValidationError as error:
        identity = OperationIdentity.model_validate(value)
        # The message can quote the input, and PostgreSQL cannot store a NUL character.
        detail = format_validation_errors(error.errors()).replace("\x00", "")
        return InvalidOperation(id=identity.id, detail=detail)


Operation = Annotated[
    StandSaveOperation | BookingCreateOperation | BookingMoveOperation | BookingCancelOperation,
    Field(discriminator="type"),
    WrapValidator(isolate_invalid_operation),
]
