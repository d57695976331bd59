from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from standboard.clubs.writes import MemberWrite
from standboard.database import get_table
from standboard.errors import ApiError
from standboard.sync.base_operation import BaseOperation
from standboard.sync.models import OperationResult
from standboard.sync.schemas import OperationResultResponse

RESULTS_TABLE = get_table(OperationResult)
RESULT_INSERT_STATEMENT = (
    insert(RESULTS_TABLE).on_conflict_do_nothing().returning(RESULTS_TABLE.c.operation_id)
)


async def apply_operations(
    write: MemberWrite, operations: Sequence[BaseOperation]
) -> list[OperationResultResponse]:
    """Apply `operations` in order. An operation id that was seen before gets its stored result."""
    responses = []
    is_replay = True
    for operation in operations:
        if await insert_missing_result(write, operation.id):
            is_replay = False
            responses.append(await apply_operation(write, operation))
        else:
            responses.append(build_result_response(await get_result(write, operation.id)))
    if is_replay:
        # A new version would make a device that cannot store the results replay again at once.
        await write.session.rollback()
    return responses


async def insert_missing_result(write: MemberWrite, operation_id: UUID) -> bool:
    """Store the operation as applied. Return False if it already has a result."""
    values = {
        "user_id": write.user_id,
        "operation_id": operation_id,
        "club_id": write.club.id,
        "created_at": write.now,
    }
    return await write.session.scalar(RESULT_INSERT_STATEMENT, values) is not None


async def get_result(write: MemberWrite, operation_id: UUID) -> OperationResult:
    return await write.session.get_one(OperationResult, (write.user_id, operation_id))


async def apply_operation(write: MemberWrite, operation: BaseOperation) -> OperationResultResponse:
    try:
        await operation.apply(write)
    except ApiError as error:
        result = await get_result(write, operation.id)
        result.error_code = error.code
        result.error_detail = error.detail
        return build_result_response(result)
    return OperationResultResponse(id=operation.id, status="applied", error_code=None, detail=None)


def build_result_response(result: OperationResult) -> OperationResultResponse:
    return OperationResultResponse(
        id=result.operation_id,
        status="applied" if result.error_code is None else "rejected",
        error_code=result.error_code,
        detail=result.error_detail,
    )
