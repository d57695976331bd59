import pytest


async def test_display_name_is_trimmed(owner):
    response = await owner.patch("/me", json={"displayName": "  Sam H. "})

    assert response.json()["displayName"] == "Sam H."


@pytest.mark.parametrize("display_name", ["", "   ", "x" * 41, "Sam\nHale", "Sam\x00"])
async def test_invalid_display_name_is_refused(owner, display_name):
    response = await owner.patch("/me", json={"displayName": display_name})

    assert response.status_code == 422


async def test_rename_reaches_other_members(owner, member):
    cursor = (await owner.pull_changes())["cursor"]

    await member.patch("/me", json={"displayName": "Raymond"})

    changes = await owner.pull_changes(since=cursor)
    assert [row["displayName"] for row in changes["members"]] == ["Raymond"]
