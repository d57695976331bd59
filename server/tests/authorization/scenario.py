"""One club with a caller of each kind and a record for each route and operation to act on."""

import re
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from dev.adapters import FakeAdapters
from dev.fakes.clock import FakeClock
from dev.records import create_signed_in_user
from standboard.context import AppContext
from standboard.database import create_session_factory
from standboard.tiles.sources import Tile
from tests.authorization.policies import ALLOWED, CALLERS
from tests.support.actors import Actor, create_anonymous_client
from tests.support.builders import START_TIME, build_booking, build_check_in, build_stand
from tests.support.clubs import remove_member
from tests.support.invites import approve_join_request, create_invite, create_join_request
from tests.support.logs import build_jpeg, build_log, upload_photo
from tests.support.tables import read_tables, replace_tables

STAND = build_stand()
FREE_STAND = build_stand(name="Oak Flat")
# These records belong to the caller "author".
BOOKING = build_booking(STAND)
CHECK_IN = build_check_in(STAND, startedAt="2026-11-14T09:59:00Z")
LOG = build_log(STAND)

SIGN_IN_EMAIL = "casey@example.com"


class ConstantTileSource:
    def list_tilesets(self):
        return []

    async def get_tile(self, zoom, x, y):
        return Tile(build_jpeg(), "image/jpeg")


@dataclass(frozen=True)
class Scenario:
    engine: AsyncEngine
    initial_rows: dict
    clients_by_caller: dict
    placeholders: dict

    async def send_request(self, caller, case, **placeholder_overrides):
        """Send the request of `case` as `caller`, then undo its effects."""
        placeholders = self.placeholders | placeholder_overrides
        method, path = fill_placeholders(case.route, placeholders).split()
        response = await self.clients_by_caller[caller].request(
            method, path, **fill_placeholders(case.options, placeholders)
        )
        if response.is_success and method != "GET":
            await self.restore_rows()
        return response

    def get_allowed_client(self, case):
        """Return the client of the most privileged caller whose request succeeds."""
        caller = next(caller for caller in reversed(CALLERS) if case.policy[caller] == ALLOWED)
        return self.clients_by_caller[caller]

    async def restore_rows(self):
        await replace_tables(self.engine, self.initial_rows)


def fill_placeholders(value, placeholders):
    """Replace each `{name}` in the strings of `value`."""
    if isinstance(value, dict):
        return {key: fill_placeholders(item, placeholders) for key, item in value.items()}
    if isinstance(value, list):
        return [fill_placeholders(item, placeholders) for item in value]
    if isinstance(value, str):
        return re.sub(r"\{(\w+)\}", lambda match: placeholders[match[1]], value)
    return value


async def create_clients(app):
    clients = {"anonymous": create_anonymous_client(app)}
    async with app.state.context.session_factory.begin() as session:
        for caller in ("non_member", "removed_member", "member", "author", "admin", "owner"):
            clients[caller] = Actor(app, await create_signed_in_user(session, caller, START_TIME))
    return clients


async def create_memberships(clients):
    """The removed member was an admin. The non-member owns another club and asked to join."""
    owner, non_member = clients["owner"], clients["non_member"]
    await owner.create_club("Creek Lease")
    await non_member.create_club("Ridge Club")
    invite = await create_invite(owner)
    for caller in ("removed_member", "member", "author", "admin"):
        join_request = await create_join_request(clients[caller], invite)
        (await approve_join_request(owner, join_request)).raise_for_status()
        clients[caller].club_id = owner.club_id
    for caller in ("removed_member", "admin"):
        path = f"{owner.club_path}/members/{clients[caller].user_id}"
        await owner.patch(path, json={"role": "admin"})
    await remove_member(owner, clients["removed_member"])
    return {
        "clubId": owner.club_id,
        "userId": clients["author"].user_id,
        "inviteId": invite["id"],
        "token": invite["token"],
        "requestId": (await create_join_request(non_member, invite))["id"],
    }


async def create_records(owner, author):
    await owner.apply_operation("stand.save", STAND)
    await owner.apply_operation("stand.save", FREE_STAND)
    await author.apply_operation("booking.create", BOOKING)
    await author.apply_operation("checkIn.start", CHECK_IN)
    await author.apply_operation("log.save", LOG)
    photo = await upload_photo(author, LOG)
    return {"standId": STAND["id"], "logId": LOG["id"], "photoId": photo["id"]}


async def start_sign_ins(anonymous, email_sender):
    await anonymous.post("/auth/codes", json={"email": SIGN_IN_EMAIL})
    return {
        "code": email_sender.sent_emails[0].subject[:6],
        "nonce": (await anonymous.post("/auth/apple/nonces")).json()["nonce"],
    }


async def create_scenario(app, settings, engine):
    adapters = FakeAdapters(clock=FakeClock(START_TIME), tile_source=ConstantTileSource())
    app.state.context = AppContext(settings, adapters, create_session_factory(engine), START_TIME)
    clients = await create_clients(app)
    placeholders = {
        **dict.fromkeys(["z", "x", "y"], "0"),
        **await create_memberships(clients),
        **await create_records(clients["owner"], clients["author"]),
        **await start_sign_ins(clients["anonymous"], adapters.email_sender),
    }
    return Scenario(engine, await read_tables(engine), clients, placeholders)
