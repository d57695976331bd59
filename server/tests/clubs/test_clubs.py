import pytest


async def test_list_contains_only_own_clubs(owner, member, non_member):
    response = await owner.get("/clubs")

    assert response.json() == [
        {"id": owner.club_id, "name": "Creek Lease", "role": "owner", "memberCount": 2}
    ]


@pytest.mark.parametrize("name", ["A", " A ", "x" * 61])
async def test_club_name_outside_length_limits_is_refused(owner, name):
    response = await owner.post("/clubs", json={"name": name, "timezone": "UTC"})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("timezone", "expected_timezone"),
    [
        ("US/Eastern", "America/New_York"),
        ("Asia/Calcutta", "Asia/Kolkata"),
        ("Europe/Oslo", "Europe/Oslo"),
        ("UTC", "UTC"),
    ],
)
async def test_timezone_is_stored_under_canonical_name(owner, timezone, expected_timezone):
    response = await owner.post("/clubs", json={"name": "North Farm", "timezone": timezone})

    assert response.json()["timezone"] == expected_timezone


async def test_unknown_timezone_is_named_in_error(owner):
    response = await owner.post("/clubs", json={"name": "North Farm", "timezone": "Mars/Base"})

    assert "timezone=Mars/Base is not an IANA timezone name" in response.json()["detail"]
