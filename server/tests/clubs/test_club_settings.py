import pytest

from tests.support.responses import get_error


@pytest.mark.parametrize(
    "update",
    [
        {"name": "Creek Farm"},
        {"seasonStart": "02-28"},
        {"units": "metric"},
        {"timezone": "America/Chicago"},
    ],
)
async def test_update_changes_only_given_field(admin, member, update):
    changes = await member.pull_changes()

    await admin.patch(admin.club_path, json=update)

    club = (await member.pull_changes(since=changes["cursor"]))["club"]
    assert club == {**changes["club"], **update}


@pytest.mark.parametrize(
    "update",
    [
        {"name": " A "},
        {"name": "Creek\nLease"},
        {"seasonStart": "04-31"},
        {"seasonStart": "13-01"},
        {"seasonStart": "W01-1"},
        {"units": "nautical"},
        {"timezone": "Mars/Base"},
    ],
)
async def test_invalid_setting_is_refused(owner, update):
    response = await owner.patch(owner.club_path, json=update)

    assert get_error(response) == (422, "invalid_input")


async def test_leap_day_is_refused_as_season_start(owner):
    response = await owner.patch(owner.club_path, json={"seasonStart": "02-29"})

    assert "seasonStart=02-29 is not an MM-DD date of every year" in response.json()["detail"]


async def test_update_cannot_unlock_or_transfer_club(owner, admin):
    update = {"ownerId": admin.user_id, "unlocked": True, "unlockedAt": "2026-11-14T10:00:00Z"}

    club = (await admin.patch(admin.club_path, json=update)).json()

    assert (club["ownerId"], club["unlocked"]) == (owner.user_id, False)
