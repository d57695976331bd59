from datetime import timedelta

import pytest

from standboard.sync.jobs import delete_expired_operation_results
from standboard.sync.models import OperationResult
from tests.support.actors import build_operation
from tests.support.builders import build_booking, build_stand
from tests.support.tables import count_rows


async def test_operations_apply_in_order(owner):
    stand = build_stand()
    operations = [
        build_operation("stand.save", stand),
        build_operation("booking.create", build_booking(stand)),
    ]

    response = await owner.post_operations(operations)

    assert [result["status"] for result in response.json()["results"]] == ["applied", "applied"]


async def test_replay_returns_stored_rejection(owner, member, stand):
    booking = await owner.apply_operation("booking.create", build_booking(stand))
    operation = build_operation("booking.create", build_booking(stand))
    await member.post_operations([operation])
    await owner.apply_operation("booking.cancel", {"id": booking["id"]})

    response = await member.post_operations([operation])

    assert response.json()["results"][0]["errorCode"] == "stand_taken"


async def test_rejected_operation_repeated_in_one_batch_is_rejected_twice(owner):
    operation = build_operation("booking.create", build_booking(build_stand()))

    response = await owner.post_operations([operation, operation])

    assert [result["errorCode"] for result in response.json()["results"]] == ["not_found"] * 2


async def test_replay_leaves_club_version_unchanged(owner):
    operation = build_operation("stand.save", build_stand())
    await owner.post_operations([operation])
    cursor = (await owner.pull_changes())["cursor"]

    await owner.post_operations([operation])

    assert (await owner.pull_changes())["cursor"] == cursor


@pytest.mark.parametrize(
    ("operation_type", "overrides"),
    [("stand.save", {"lat": 91}), ("stand.save", {"notes": "\x00"}), ("unknown\x00", {})],
)
async def test_invalid_operation_is_rejected_alone(owner, operation_type, overrides):
    operations = [
        build_operation(operation_type, build_stand(**overrides)),
        build_operation("stand.save", build_stand()),
    ]

    response = await owner.post_operations(operations)

    error_codes = [result["errorCode"] for result in response.json()["results"]]
    assert error_codes == ["invalid_operation", None]


async def test_batch_over_fifty_operations_is_refused(owner):
    operations = [build_operation("stand.save", build_stand()) for _ in range(51)]

    response = await owner.post_operations(operations)

    assert response.status_code == 422
    assert "at most 50 items" in response.json()["detail"]


@pytest.mark.parametrize(("age_days", "expected_count"), [(399, 1), (400, 0)])
async def test_result_is_deleted_after_400_days(
    context, engine, clock, stand, age_days, expected_count
):
    clock.advance_time(timedelta(days=age_days))

    await delete_expired_operation_results(context)

    assert await count_rows(engine, OperationResult) == expected_count
