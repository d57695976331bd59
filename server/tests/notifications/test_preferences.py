from tests.support.notifications import set_club_preferences

PREFERENCES_PATH = "/me/notification-preferences"


async def test_default_preferences(member):
    response = await member.get(PREFERENCES_PATH)

    assert response.json() == {
        "bookings": True,
        "membership": True,
        "checkIns": True,
        "clubs": [
            {
                "clubId": member.club_id,
                "clubName": "Creek Lease",
                "bookingAlerts": False,
                "overdueAlerts": False,
                "overdueAlertsRequired": False,
            }
        ],
    }


async def test_update_changes_only_given_groups(member):
    await member.patch(PREFERENCES_PATH, json={"bookings": False, "checkIns": False})

    preferences = (await member.patch(PREFERENCES_PATH, json={"bookings": True})).json()

    assert (preferences["bookings"], preferences["checkIns"]) == (True, False)


async def test_club_update_changes_only_given_alerts(member):
    await set_club_preferences(member, bookingAlerts=True)
    await set_club_preferences(member, overdueAlerts=True)

    [club] = (await set_club_preferences(member))["clubs"]

    assert (club["bookingAlerts"], club["overdueAlerts"]) == (True, True)


async def test_admin_cannot_opt_out_of_overdue_alerts(admin):
    [club] = (await set_club_preferences(admin, overdueAlerts=False))["clubs"]

    assert (club["overdueAlerts"], club["overdueAlertsRequired"]) == (True, True)


async def test_non_member_cannot_follow_club(owner, non_member):
    path = f"{owner.club_path}/notification-preferences"

    response = await non_member.patch(path, json={"bookingAlerts": True})

    assert response.status_code == 404
