from urllib.parse import urlsplit
from uuid import UUID

import pytest
from sqlalchemy import func, select
from websockets import ConnectionClosed

from standboard.auth.tokens import hash_token
from standboard.live.listener import run_version_relay
from tests.support.actors import generate_id
from tests.support.builders import build_stand
from tests.support.check_ins import build_instant, get_check_in, set_club_time
from tests.support.clubs import delete_club, remove_member
from tests.support.database import wait_for_backends
from tests.support.http_server import serve_app
from tests.support.live import (
    open_socket,
    open_subscription,
    receive_close_code,
    receive_message,
)
from tests.support.polling import wait_until

IS_LISTENING = "query LIKE 'LISTEN%' AND state = 'idle'"


@pytest.fixture
def short_access_check_interval(monkeypatch):
    monkeypatch.setattr("standboard.live.listener.ACCESS_CHECK_INTERVAL_SECONDS", 0.05)


@pytest.fixture
async def relay(app, context, engine):
    async with run_version_relay(context) as relay:
        app.state.version_relay = relay
        await wait_for_backends(engine, IS_LISTENING)
        yield relay


@pytest.fixture
async def port(app, relay):
    async with serve_app(app) as url:
        yield urlsplit(url).port


@pytest.fixture
async def socket(port, member):
    """The member's socket, after it received the current version, which is 2."""
    async with open_subscription(port, member) as socket:
        await receive_message(socket)
        yield socket


async def test_first_message_is_current_version(port, owner):
    async with open_subscription(port, owner) as socket:
        assert await receive_message(socket) == {"clubId": owner.club_id, "version": 1}


async def test_commit_sends_version_that_pull_returns(socket, owner):
    await owner.apply_operation("stand.save", build_stand())

    assert await receive_message(socket) == {"clubId": owner.club_id, "version": 3}
    assert (await owner.pull_changes())["cursor"] == 3


async def test_commits_of_another_club_are_not_sent(socket, owner, non_member):
    for actor in (non_member, non_member, non_member, owner):
        await actor.apply_operation("stand.save", build_stand())

    assert await receive_message(socket) == {"clubId": owner.club_id, "version": 3}


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [({"token": "unknown"}, 4401), ({"clubId": generate_id()}, 4404), ({"clubId": "1"}, 4400)],
)
async def test_invalid_subscription_is_closed(port, owner, overrides, expected_code):
    async with open_subscription(port, owner, **overrides) as socket:
        assert await receive_close_code(socket) == expected_code


async def test_non_member_is_closed(port, owner, non_member):
    async with open_subscription(port, non_member, clubId=owner.club_id) as socket:
        assert await receive_close_code(socket) == 4404


@pytest.mark.parametrize("frame", ["not json", "[]", b"\x00"])
async def test_malformed_first_message_is_closed(port, frame):
    async with open_socket(port) as socket:
        await socket.send(frame)

        assert await receive_close_code(socket) == 4400


async def test_missing_first_message_times_out(port, monkeypatch):
    monkeypatch.setattr("standboard.live.router.SUBSCRIBE_TIMEOUT_SECONDS", 0.01)

    async with open_socket(port) as socket:
        assert await receive_close_code(socket) == 4400


async def test_removal_closes_socket(socket, owner, member):
    await remove_member(owner, member)

    assert await receive_close_code(socket) == 4404


async def test_club_deletion_closes_socket(socket, owner):
    await delete_club(owner)

    assert await receive_close_code(socket) == 4404


async def test_sign_out_closes_socket_of_idle_club(short_access_check_interval, socket, member):
    await member.delete("/auth/tokens/current")

    assert await receive_close_code(socket) == 4401


async def test_revoked_token_receives_no_further_version(socket, owner, member):
    await member.delete("/auth/tokens/current")

    await owner.apply_operation("stand.save", build_stand())

    assert await receive_close_code(socket) == 4401
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)


async def terminate_listener(engine):
    [pid] = await wait_for_backends(engine, IS_LISTENING)
    async with engine.connect() as connection:
        await connection.execute(select(func.pg_terminate_backend(pid)))
    return pid


async def test_commit_after_listener_reconnect_is_sent(socket, owner, engine):
    terminated_pid = await terminate_listener(engine)
    await wait_for_backends(engine, f"{IS_LISTENING} AND pid <> {terminated_pid}")

    await owner.apply_operation("stand.save", build_stand())

    assert (await receive_message(socket))["version"] == 3


async def test_commit_during_listener_outage_is_sent_after_reconnect(socket, owner, engine):
    await terminate_listener(engine)

    await owner.apply_operation("stand.save", build_stand())

    assert (await receive_message(socket))["version"] == 3


async def test_open_socket_holds_no_database_connection(socket, engine):
    # The relay borrows a connection for each notification.
    assert await wait_until(lambda: engine.pool.checkedout() == 0)


async def test_stalled_subscriber_does_not_block_others(relay, socket, owner):
    with relay.subscribe(UUID(owner.club_id), hash_token(owner.token)) as stalled_subscription:
        versions = []
        for _ in range(3):
            await owner.apply_operation("stand.save", build_stand())
            versions.append((await receive_message(socket))["version"])

    assert versions == [3, 4, 5]
    assert stalled_subscription.version == 5


async def test_connecting_updates_last_contact(port, member, check_in, clock):
    set_club_time(clock, "08:15")

    async with open_subscription(port, member) as socket:
        await receive_message(socket)

    assert (await get_check_in(member, check_in))["lastContactAt"] == build_instant("08:15")
