"""The union of the operation types that `POST /sync` accepts."""

from typing import Annotated

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from standboard.bookings.operations import BookingOperation
from standboard.check_ins.operations import CheckInOperation
from standboard.clubs.writes import MemberWrite
from standboard.error_handlers import format_validation_errors
from standboard.errors import InvalidInputError
from standboard.logs.operations import HuntLogOperation
from standboard.stands.operations import StandSaveOperation
from standboard.sync.base_operation import BaseOperation, OperationIdentity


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
    StandSaveOperation | BookingOperation | CheckInOperation | HuntLogOperation,
    Field(discriminator="type"),
    WrapValidator(isolate_invalid_operation),
]
