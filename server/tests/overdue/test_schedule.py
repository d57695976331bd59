from dataclasses import replace
from datetime import datetime

import pytest

from standboard.check_ins import jobs
from standboard.notifications.jobs import deliver_emails, deliver_pushes
from standboard.scheduler import INTERVAL_SECONDS_BY_JOB
from tests.support.builders import TODAY, TOMORROW, build_booking, build_check_in, build_stand
from tests.support.check_ins import (
    build_instant,
    get_end_times,
    run_check_in_job,
    send_check_out,
    send_extension,
    set_club_time,
)
from tests.support.failures import fail_first_call
from tests.support.notifications import (
    list_notification_kinds,
    list_notifications,
)


async def collect_kinds_at(context, actor, *club_times, club_date=TODAY):
    """Run the job at each of `club_times`, and list `actor`'s notification kinds after each."""
    kinds = []
    for club_time in club_times:
        await run_check_in_job(context, club_time, club_date)
        kinds.append(await list_notification_kinds(actor))
    return kinds


def restart_server(context, club_time):
    return replace(context, started_at=datetime.fromisoformat(build_instant(club_time)))


async def test_hunter_is_reminded_once_at_expected_time(context, member, check_in):
    kinds = await collect_kinds_at(context, member, "11:59:59", "12:00", "13:00")

    assert kinds == [[], ["check_out_reminder"], ["check_out_reminder"]]


async def test_alert_is_created_once_30_minutes_after_automatic_closing(context, owner, check_in):
    kinds = await collect_kinds_at(context, owner, "12:29:59", "12:30", "18:00")

    assert kinds == [[], ["overdue"], ["overdue"]]


async def test_alert_follows_chosen_time_while_check_in_is_open(context, owner, member, check_in):
    await send_extension(member, check_in, "09:00")

    assert await collect_kinds_at(context, owner, "09:29", "09:30") == [[], ["overdue"]]


async def test_check_out_before_alert_sends_nothing(context, owner, member, check_in):
    await run_check_in_job(context, "12:20")

    await send_check_out(member, check_in, "12:20")

    assert await collect_kinds_at(context, owner, "12:30") == [[]]


async def test_extension_postpones_alert(context, owner, member, check_in):
    await run_check_in_job(context, "12:20")

    await send_extension(member, check_in, "14:00")

    assert await collect_kinds_at(context, owner, "14:29", "14:30") == [[], ["overdue"]]


async def test_extension_to_same_time_repeats_no_alert(context, owner, member, check_in):
    await run_check_in_job(context, "12:30")

    await send_extension(member, check_in, "12:00")

    assert await collect_kinds_at(context, owner, "13:00") == [["overdue"]]


async def test_late_check_in_gets_two_minutes_of_grace(context, owner, member, stand, clock):
    set_club_time(clock, "15:00")

    await member.apply_operation("checkIn.start", build_check_in(stand))

    assert await collect_kinds_at(context, owner, "15:01:59", "15:02") == [[], ["overdue"]]


async def test_check_out_queued_after_late_check_in_sends_nothing(
    context, owner, member, stand, clock
):
    set_club_time(clock, "15:00")
    check_in = await member.apply_operation("checkIn.start", build_check_in(stand))
    await run_check_in_job(context, "15:01")

    await send_check_out(member, check_in, "10:00")
    await run_check_in_job(context, "15:02")

    assert await list_notification_kinds(owner) == await list_notification_kinds(member) == []


@pytest.mark.parametrize(
    ("arrival_time", "expected_kinds"), [("12:00", ["overdue"]), ("12:01", [])]
)
async def test_deadline_over_24_hours_old_on_arrival_is_only_listed(
    context, owner, member, stand, clock, arrival_time, expected_kinds
):
    set_club_time(clock, arrival_time, TOMORROW)

    check_in = await member.apply_operation("checkIn.start", build_check_in(stand))

    assert await collect_kinds_at(context, owner, "13:00", club_date=TOMORROW) == [expected_kinds]
    assert await get_end_times(owner, check_in) == (build_instant("12:00"), None)


async def test_rejected_offline_check_in_goes_overdue(context, owner, admin, member, stand, clock):
    await admin.apply_operation("booking.create", build_booking(stand, date=TODAY))
    set_club_time(clock, "07:00")

    result = await member.send_operation("checkIn.start", build_check_in(stand))

    assert result["status"] == "rejected"
    assert await collect_kinds_at(context, owner, "12:29", "12:30") == [[], ["overdue"]]


async def test_server_down_at_deadline_alerts_two_minutes_after_start(context, owner, check_in):
    restarted_context = restart_server(context, "14:00")

    kinds = await collect_kinds_at(restarted_context, owner, "14:00", "14:01:59", "14:02")

    assert kinds == [[], [], ["overdue"]]


async def test_check_out_queued_during_outage_sends_nothing(context, owner, member, check_in):
    restarted_context = restart_server(context, "14:00")
    await run_check_in_job(restarted_context, "14:01")

    await send_check_out(member, check_in, "11:00")
    await run_check_in_job(restarted_context, "14:02")

    assert await list_notification_kinds(owner) == await list_notification_kinds(member) == []


async def test_startup_grace_period_does_not_delay_closing(context, owner, check_in):
    await run_check_in_job(restart_server(context, "14:00"), "14:00")

    assert await get_end_times(owner, check_in) == (build_instant("12:00"), None)


async def test_failure_in_one_club_does_not_suppress_alert_of_another(
    context, owner, non_member, check_in, monkeypatch
):
    other_stand = await non_member.apply_operation("stand.save", build_stand())
    await non_member.apply_operation("checkIn.start", build_check_in(other_stand))
    fail_first_call(monkeypatch, "standboard.check_ins.jobs.close_expired_check_ins")

    await run_check_in_job(context, "12:30")

    counts = [len(await list_notifications(actor)) for actor in (owner, non_member)]
    assert sorted(counts) == [0, 1]


@pytest.mark.parametrize("delivery_job", [deliver_pushes, deliver_emails])
def test_job_intervals_allow_hand_off_within_30_seconds(delivery_job):
    alert_interval_seconds = INTERVAL_SECONDS_BY_JOB[jobs.process_due_check_ins]

    assert alert_interval_seconds + INTERVAL_SECONDS_BY_JOB[delivery_job] < 30
