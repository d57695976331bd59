"""One case for each route in openapi.json. A `{name}` is filled from the scenario."""

from operator import attrgetter

import pytest

from tests.authorization.policies import ADMINS, ALLOWED, CALLERS, MEMBERS, OWNER, PUBLIC, SIGNED_IN
from tests.authorization.scenario import SIGN_IN_EMAIL
from tests.support.actors import generate_id
from tests.support.builders import START_TIME, build_ring
from tests.support.clubs import build_fake_receipt
from tests.support.imports import build_gpx
from tests.support.logs import build_jpeg


class RouteCase:
    """A valid request. `options` are keyword arguments of `httpx.AsyncClient.request`."""

    def __init__(self, route, policy, **options):
        self.name = route
        self.route = route
        self.policy = policy
        self.options = options


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=attrgetter("name"))


INVITEES = SIGNED_IN | {"member": 409, "author": 409, "admin": 409, "owner": 409}
REQUESTER = dict.fromkeys(CALLERS, 404) | {"anonymous": 401, "non_member": ALLOWED}

ROUTE_CASES = [
    RouteCase("GET /health", PUBLIC),
    # Sign-in
    RouteCase("GET /auth/methods", PUBLIC),
    RouteCase("POST /auth/codes", PUBLIC, json={"email": SIGN_IN_EMAIL}),
    RouteCase("POST /auth/tokens", PUBLIC, json={"email": SIGN_IN_EMAIL, "code": "{code}"}),
    RouteCase("POST /auth/apple/nonces", PUBLIC),
    RouteCase(
        "POST /auth/apple/tokens",
        PUBLIC,
        json={"identityToken": SIGN_IN_EMAIL, "authorizationCode": "code-1", "nonce": "{nonce}"},
    ),
    RouteCase("DELETE /auth/tokens/current", SIGNED_IN),
    # Account
    RouteCase("GET /me", SIGNED_IN),
    RouteCase("PATCH /me", SIGNED_IN, json={"displayName": "Sam"}),
    RouteCase("DELETE /me", SIGNED_IN | {"non_member": 409, "owner": 409}),
    # Notifications
    RouteCase("PUT /me/device-tokens", SIGNED_IN, json={"platform": "ios", "token": "a1"}),
    RouteCase("DELETE /me/device-tokens", SIGNED_IN),
    RouteCase("GET /me/notifications", SIGNED_IN),
    RouteCase("POST /me/notifications/read", SIGNED_IN, json={"throughId": 1}),
    RouteCase("GET /me/notification-preferences", SIGNED_IN),
    RouteCase("PATCH /me/notification-preferences", SIGNED_IN, json={"bookings": False}),
    RouteCase(
        "PATCH /clubs/{clubId}/notification-preferences", MEMBERS, json={"bookingAlerts": True}
    ),
    # Clubs
    RouteCase("GET /clubs", SIGNED_IN),
    RouteCase("POST /clubs", SIGNED_IN, json={"name": "North Farm", "timezone": "UTC"}),
    RouteCase("PATCH /clubs/{clubId}", ADMINS, json={"name": "North Farm"}),
    RouteCase("DELETE /clubs/{clubId}", OWNER, params={"name": "Creek Lease"}),
    RouteCase("GET /clubs/{clubId}/unlock", OWNER),
    RouteCase(
        "POST /clubs/{clubId}/unlock",
        OWNER,
        json={"signedTransaction": build_fake_receipt("{clubId}")},
    ),
    # Members
    RouteCase("PATCH /clubs/{clubId}/members/{userId}", ADMINS, json={"role": "admin"}),
    RouteCase("DELETE /clubs/{clubId}/members/{userId}", ADMINS),
    RouteCase("POST /clubs/{clubId}/leave", MEMBERS | {"owner": 409}),
    RouteCase("POST /clubs/{clubId}/transfer", OWNER, json={"userId": "{userId}"}),
    # Invites and join requests
    RouteCase("POST /clubs/{clubId}/invites", ADMINS),
    RouteCase("GET /clubs/{clubId}/invites", ADMINS),
    RouteCase("DELETE /clubs/{clubId}/invites/{inviteId}", ADMINS),
    RouteCase("GET /invites/{token}", PUBLIC),
    RouteCase("GET /invites/{token}/status", SIGNED_IN),
    RouteCase("POST /invites/{token}/join-requests", INVITEES),
    RouteCase("GET /me/join-requests", SIGNED_IN),
    RouteCase("POST /me/join-requests/{requestId}/cancel", REQUESTER),
    RouteCase("GET /clubs/{clubId}/join-requests", ADMINS),
    RouteCase("POST /clubs/{clubId}/join-requests/{requestId}/approve", ADMINS),
    RouteCase("POST /clubs/{clubId}/join-requests/{requestId}/deny", ADMINS),
    # Map
    RouteCase(
        "PUT /clubs/{clubId}/boundary",
        ADMINS,
        json={"ring": build_ring((38, -79), (38, -78), (37, -78))},
    ),
    RouteCase("GET /clubs/{clubId}/stands/{standId}", MEMBERS),
    RouteCase("POST /clubs/{clubId}/stands/{standId}/archive", ADMINS),
    RouteCase("POST /clubs/{clubId}/stands/{standId}/restore", ADMINS),
    RouteCase("GET /tilesets", SIGNED_IN),
    RouteCase("GET /tiles/{z}/{x}/{y}", SIGNED_IN),
    # Sync
    RouteCase("POST /sync", MEMBERS, json={"clubId": "{clubId}", "operations": []}),
    RouteCase("GET /changes", MEMBERS, params={"clubId": "{clubId}"}),
    # Photos and weather
    RouteCase(
        "POST /photos",
        MEMBERS | {"member": 403},
        data={"id": generate_id(), "logId": "{logId}"},
        files={"file": ("photo.jpg", build_jpeg(), "image/jpeg")},
    ),
    RouteCase("GET /photos/{photoId}", MEMBERS),
    RouteCase(
        "GET /weather", SIGNED_IN, params={"lat": 38, "lng": -79, "at": START_TIME.isoformat()}
    ),
    RouteCase("GET /weather/forecast", SIGNED_IN, params={"lat": 38, "lng": -79}),
    # Import and export
    RouteCase(
        "POST /clubs/{clubId}/imports/preview",
        ADMINS,
        files={"file": ("map.gpx", build_gpx('<wpt lat="38" lon="-79"/>'))},
    ),
    RouteCase("GET /clubs/{clubId}/exports/stands.gpx", ADMINS),
    RouteCase("GET /clubs/{clubId}/exports/stands.kml", ADMINS),
    RouteCase("GET /clubs/{clubId}/exports/hunts.csv", ADMINS),
    RouteCase("GET /clubs/{clubId}/exports/sightings.csv", ADMINS),
    RouteCase("GET /clubs/{clubId}/exports/harvests.csv", ADMINS),
    RouteCase("GET /clubs/{clubId}/exports/club.zip", ADMINS),
    RouteCase("GET /me/exports/records.zip", SIGNED_IN),
]
