from datetime import date, timedelta
from typing import get_args
from unittest.mock import ANY
from uuid import uuid4

import pytest

from standboard.notifications.jobs import delete_expired_notifications
from standboard.notifications.kinds import NotificationKind
from tests.support.clubs import remove_member
from tests.support.notifications import add_notifications, list_notifications


@pytest.fixture
def references(stand, member):
    return {
        "actor_id": member.user_id,
        "stand_id": stand["id"],
        "date": date(2026, 11, 15),
        "slot": "am",
    }


async def get_page(actor, **params):
    return (await actor.get("/me/notifications", params=params)).json()


async def test_listed_notification_has_text_and_target(context, owner, stand, references):
    await add_notifications(context, owner, "booking_taken", **references)

    notifications = await list_notifications(owner)

    assert notifications == [
        {
            "id": ANY,
            "kind": "booking_taken",
            "clubId": owner.club_id,
            "clubName": "Creek Lease",
            "title": "Stand booked",
            "body": "Ray Miller booked Pine Ridge for Sun, Nov 15 (AM).",
            "target": {
                "screen": "stand",
                "clubId": owner.club_id,
                "standId": stand["id"],
                "date": "2026-11-15",
                "slot": "am",
            },
            "createdAt": "2026-11-14T10:00:00Z",
            "readAt": None,
        }
    ]


async def test_every_kind_opens_its_screen(context, owner, references):
    for kind in get_args(NotificationKind):
        await add_notifications(context, owner, kind, **references)

    notifications = await list_notifications(owner)

    assert {item["kind"]: item["target"]["screen"] for item in notifications} == {
        "stand_taken": "bookings",
        "booking_taken": "stand",
        "booking_cancelled": "stand",
        "stand_archived": "bookings",
        "join_request": "joinRequests",
        "request_approved": "map",
        "check_in_conflict": "activeCheckIns",
        "check_out_reminder": "checkIn",
        "overdue": "activeCheckIns",
        "overdue_resolved": "activeCheckIns",
    }


async def test_text_has_current_name_verbatim(context, owner, member):
    await add_notifications(context, owner, "join_request", actor_id=member.user_id)
    await member.patch("/me", json={"displayName": "Ray {club} <b>"})

    [notification] = await list_notifications(owner)

    assert notification["body"] == "Ray {club} <b> asked to join Creek Lease."


async def test_alert_about_purged_check_in_names_nobody(context, owner):
    await add_notifications(context, owner, "overdue", check_in_ids=[uuid4()])

    [notification] = await list_notifications(owner)

    assert notification["body"] == "This was about a former member."


async def test_pages_run_from_newest_to_oldest(context, owner):
    await add_notifications(context, owner, "request_approved", count=2)
    await add_notifications(context, owner, "join_request", count=2)

    first_page = await get_page(owner, limit=2)
    last_page = await get_page(owner, limit=2, before=first_page["nextCursor"])

    assert [item["kind"] for item in first_page["notifications"]] == ["join_request"] * 2
    assert [item["kind"] for item in last_page["notifications"]] == ["request_approved"] * 2
    assert (last_page["nextCursor"], last_page["unreadCount"]) == (None, 4)


@pytest.mark.parametrize("params", [{"limit": 0}, {"limit": 101}, {"before": 10**30}])
async def test_out_of_range_paging_is_refused(owner, params):
    assert (await get_page(owner, **params))["code"] == "invalid_input"


async def test_mark_read_by_id(context, owner):
    await add_notifications(context, owner, count=2)
    newest, _ = await list_notifications(owner)

    response = await owner.post("/me/notifications/read", json={"ids": [newest["id"]]})

    assert response.json() == {"unreadCount": 1}
    read_times = [item["readAt"] for item in await list_notifications(owner)]
    assert read_times == ["2026-11-14T10:00:00Z", None]


async def test_mark_read_through_id_leaves_newer_unread(context, owner):
    await add_notifications(context, owner, count=3)
    _, middle, _ = await list_notifications(owner)

    await owner.post("/me/notifications/read", json={"throughId": middle["id"]})

    unread_flags = [item["readAt"] is None for item in await list_notifications(owner)]
    assert unread_flags == [True, False, False]


async def test_notification_of_another_user_is_not_listed(context, owner, member):
    await add_notifications(context, member)

    assert await list_notifications(owner) == []


async def test_notification_of_another_user_cannot_be_marked_read(context, owner, member):
    await add_notifications(context, member)
    [notification] = await list_notifications(member)

    await owner.post("/me/notifications/read", json={"ids": [notification["id"]]})

    assert (await get_page(member))["unreadCount"] == 1


async def test_removal_hides_club_notifications(context, owner, member):
    await add_notifications(context, member)

    await remove_member(owner, member)

    assert await get_page(member) == {"notifications": [], "nextCursor": None, "unreadCount": 0}


async def test_notifications_expire_after_90_days(context, clock, owner):
    await add_notifications(context, owner, "request_approved")
    clock.advance_time(timedelta(days=1))
    await add_notifications(context, owner, "join_request")
    clock.advance_time(timedelta(days=89))

    await delete_expired_notifications(context)

    assert [item["kind"] for item in await list_notifications(owner)] == ["join_request"]
