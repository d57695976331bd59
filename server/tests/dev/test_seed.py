import math
from datetime import datetime, timedelta
from io import BytesIO

import pytest
from PIL import Image
from shapely import Point, Polygon

from dev.imagery import layout
from dev.records import sign_in_user
from dev.seed.club import DEMO_CLUB_ID, ensure_demo_club
from dev.seed.people import SAM
from dev.seed.stands import BOUNDARY_RING, STANDS
from standboard.users.service import get_or_create_user
from tests.support.actors import Actor, generate_id
from tests.support.notifications import list_notifications

# About 5 m.
MIN_WATER_DISTANCE_PIXELS = 10


@pytest.fixture
def run_seed(app, context, clock):
    """Return a function that seeds the demo club at the clock's time and returns its owner."""

    async def seed_club():
        now = clock.get_current_time()
        async with context.session_factory.begin() as session:
            await ensure_demo_club(session, now, context.settings.media_url)
            user = await get_or_create_user(session, SAM.build_email(), now)
            actor = Actor(app, sign_in_user(session, user, now))
        actor.club_id = str(DEMO_CLUB_ID)
        return actor

    return seed_club


def convert_to_pixel(position):
    """Project a position onto the generated image."""
    tile_count = 2**layout.MIN_ZOOM
    x = (position.lng + 180) / 360 * tile_count
    y = (1 - math.asinh(math.tan(math.radians(position.lat))) / math.pi) / 2 * tile_count
    scale = layout.IMAGE_SIZE / len(layout.X_RANGE)
    return Point((x - layout.X_RANGE.start) * scale, (y - layout.Y_RANGE.start) * scale)


@pytest.mark.parametrize("stand", STANDS, ids=lambda stand: stand.name)
def test_stand_is_on_dry_land_inside_boundary(stand):
    position = convert_to_pixel(stand)

    assert Polygon(map(convert_to_pixel, BOUNDARY_RING)).contains(position)
    assert position.distance(layout.POND | layout.CREEK) > MIN_WATER_DISTANCE_PIXELS


async def test_sync_accepts_every_seeded_record(run_seed, owner, create_actor):
    changes = await (await run_seed()).pull_changes()
    actors = {
        member["userId"]: await create_actor(member["displayName"], owner.club_id)
        for member in changes["members"]
    }
    stand_ids = {stand["id"]: generate_id() for stand in changes["stands"]}
    for stand in changes["stands"]:
        await owner.apply_operation("stand.save", stand | {"id": stand_ids[stand["id"]]})
    records_by_type = {
        "booking.create": changes["bookings"],
        "checkIn.start": changes["checkIns"],
        "log.save": changes["logs"],
    }

    results = [
        await actors[record["userId"]].send_operation(
            operation_type, record | {"id": generate_id(), "standId": stand_ids[record["standId"]]}
        )
        for operation_type, records in records_by_type.items()
        for record in records
    ]

    assert {(result["status"], result["errorCode"]) for result in results} == {("applied", None)}


@pytest.mark.parametrize(
    ("run_times", "expected_slot"),
    [
        (["2026-11-14T00:00-05:00"], ("2026-11-14", "am")),
        (["2026-07-01T12:00-04:00"], ("2026-07-01", "pm")),
        (["2026-11-14T13:00-05:00", "2026-11-14T23:59-05:00"], ("2026-11-14", "pm")),
        (["2027-03-13T15:00-05:00", "2027-03-14T06:00-04:00"], ("2027-03-14", "am")),
    ],
)
async def test_current_slot_has_owner_booking_and_check_in(
    run_seed, clock, run_times, expected_slot
):
    for run_time in map(datetime.fromisoformat, run_times):
        clock.set_time(run_time)
        owner = await run_seed()

    changes = await owner.pull_changes()
    stand_id_by_user_id = {
        booking["userId"]: booking["standId"]
        for booking in changes["bookings"]
        if (booking["date"], booking["slot"]) == expected_slot
    }
    [check_in] = [item for item in changes["checkIns"] if item["checkedOutAt"] is None]
    assert owner.user_id in stand_id_by_user_id
    assert stand_id_by_user_id[check_in["userId"]] == check_in["standId"]
    assert datetime.fromisoformat(check_in["startedAt"]) <= run_time
    assert datetime.fromisoformat(check_in["expectedCheckOutAt"]) > run_time


async def test_logs_with_harvests_span_two_seasons(run_seed):
    changes = await (await run_seed()).pull_changes()

    dates = sorted(log["date"] for log in changes["logs"] if log["harvests"])
    assert "2025-07-01" <= dates[0] < "2026-07-01" <= dates[-1] < "2026-11-14"


async def test_newest_log_has_readable_photos(run_seed):
    owner = await run_seed()
    logs = (await owner.pull_changes())["logs"]
    photo = next(photo for log in logs if log["date"] == "2026-11-13" for photo in log["photos"])

    response = await owner.get(f"/photos/{photo['id']}")

    assert Image.open(BytesIO(response.content)).size == (photo["width"], photo["height"])


async def test_only_join_request_notification_is_unread(run_seed):
    notifications = await list_notifications(await run_seed())

    unread_bodies = [item["body"] for item in notifications if item["readAt"] is None]
    assert (len(notifications), unread_bodies) == (3, ["Casey Brooks asked to join Creek Lease."])


async def test_expired_invite_is_replaced(run_seed, clock):
    await run_seed()
    clock.advance_time(timedelta(days=20))

    owner = await run_seed()

    assert len((await owner.get(f"{owner.club_path}/invites")).json()) == 1


async def test_second_run_restores_and_adds_nothing(run_seed):
    owner = await run_seed()
    log = next(log for log in (await owner.pull_changes())["logs"] if log["photos"])
    await owner.apply_operation("log.delete", {"id": log["id"]})
    cursor = (await owner.pull_changes())["cursor"]

    await run_seed()

    changes = await owner.pull_changes(since=cursor, logsSince=cursor)
    assert changes["bookings"] + changes["checkIns"] + changes["logs"] == []
