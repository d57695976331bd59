from collections.abc import Sequence

from sqlalchemy import select

from standboard.clubs.writes import MemberWrite
from standboard.errors import ApiError
from standboard.sync.base_operation import BaseOperation
from standboard.sync.models import OperationResult
from standboard.sync.schemas import OperationResultResponse


async def apply_operations(
    write: MemberWrite, operations: Sequence[BaseOperation]
) -> list[OperationResultResponse]:
    """Apply `operations` in order. An operation id that was seen before gets its stored result."""
    stored_results = await write.session.scalars(
        select(OperationResult).where(
            OperationResult.user_id == write.user_id,
            OperationResult.operation_id.in_([operation.id for operation in operations]),
        )
    )
    results_by_id = {result.operation_id: result for result in stored_results}
    is_replay = all(operation.id in results_by_id for operation in operations)
    for operation in operations:
        if operation.id not in results_by_id:
            results_by_id[operation.id] = await apply_operation(write, operation)
    responses = [build_result_response(results_by_id[operation.id]) for operation in operations]
    if is_replay:
        # A new version would make a device that cannot store the results replay again at once.
        await write.session.rollback()
    return responses


async def apply_operation(write: MemberWrite, operation: BaseOperation) -> OperationResult:
    result = OperationResult(
        user_id=write.user_id,
        operation_id=operation.id,
        club_id=write.club.id,
        created_at=write.now,
    )
    try:
        await operation.apply(write)
    except ApiError as error:
        result.error_code = error.code
        result.error_detail = error.detail
    write.session.add(result)
    return result


def build_result_response(result: OperationResult) -> OperationResultResponse:
    return OperationResultResponse(
        id=result.operation_id,
        status="applied" if result.error_code is None else "rejected",
        error_code=result.error_code,
        detail=result.error_detail,
    )
