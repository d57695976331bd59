from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from standboard.check_ins.jobs import process_due_check_ins
from tests.support.builders import TODAY, build_check_in


def build_instant(club_time, date=TODAY):
    """Convert a time on the test club's wall clock to an instant in the API's format."""
    local = datetime.fromisoformat(f"{date}T{club_time}").replace(
        tzinfo=ZoneInfo("America/New_York")
    )
    return local.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


def set_club_time(clock, club_time, date=TODAY):
    clock.set_time(datetime.fromisoformat(build_instant(club_time, date)))


async def run_check_in_job(context, club_time, date=TODAY):
    set_club_time(context.adapters.clock, club_time, date)
    await process_due_check_ins(context)


async def start_check_in(actor, stand, clock, club_time, date=TODAY, **overrides):
    """Set the clock to `club_time`, check in online and return the payload."""
    set_club_time(clock, club_time, date)
    started_at = build_instant(club_time, date)
    payload = build_check_in(stand, date=date, startedAt=started_at, **overrides)
    return await actor.apply_operation("checkIn.start", payload)


async def get_check_in(actor, check_in):
    rows = (await actor.pull_changes(since=1))["checkIns"]
    return next((row for row in rows if row["id"] == check_in["id"]), None)


async def get_end_times(actor, check_in):
    row = await get_check_in(actor, check_in)
    return row["endedAt"], row["checkedOutAt"]


async def send_check_out(actor, check_in, club_time):
    payload = {"id": check_in["id"], "endedAt": build_instant(club_time)}
    return await actor.send_operation("checkIn.end", payload)


async def send_extension(actor, check_in, club_time, date=TODAY):
    payload = {"id": check_in["id"], "expectedCheckOutAt": build_instant(club_time, date)}
    return await actor.send_operation("checkIn.extend", payload)
