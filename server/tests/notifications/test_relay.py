from dataclasses import replace
from datetime import timedelta

import pytest
from starlette.requests import Request
from starlette.responses import JSONResponse, Response

from standboard.notifications.devices import send_pushes
from standboard.notifications.push import Push, RelayPushGateway, create_push_gateway
from tests.support.http_server import serve_app
from tests.support.notifications import add_notifications, deliver_notifications, register_device
from tests.support.ports import find_free_port

PUSH = Push("token-1", "ios", {"kind": "stand_taken"}, "Stand taken", "Pick another stand.")


class FakeRelay:
    """An ASGI app that responds like gorush in sync mode."""

    def __init__(self):
        self.batches = []
        self.errors_by_token = {}
        self.response_override = None

    async def __call__(self, scope, receive, send):
        assert (scope["method"], scope["path"]) == ("POST", "/api/push")
        items = (await Request(scope, receive).json())["notifications"]
        self.batches.append(items)
        logs = [
            {"notif_id": item["notif_id"], "type": "failed-push", "token": "***", "error": error}
            for item in items
            if (error := self.errors_by_token.get(item["tokens"][0]))
        ]
        response = JSONResponse({"success": "ok", "counts": len(items), "logs": logs})
        await (self.response_override or response)(scope, receive, send)

    def list_batch_tokens(self):
        return [sorted(item["tokens"][0] for item in batch) for batch in self.batches]


@pytest.fixture
def relay():
    return FakeRelay()


@pytest.fixture
async def gateway(relay, settings):
    async with serve_app(relay) as relay_url:
        settings.push_relay_url = relay_url
        settings.apple_bundle_id = "com.example.standboard"
        yield create_push_gateway(settings)


@pytest.fixture
def adapters(adapters, gateway):
    return replace(adapters, push_gateway=gateway)


def test_gateway_needs_relay_url(settings):
    assert create_push_gateway(settings) is None


async def test_visible_ios_push_format(gateway, relay):
    results = await gateway.send([PUSH])

    assert results == ["sent"]
    assert relay.batches[0] == [
        {
            "notif_id": "0",
            "tokens": ["token-1"],
            "platform": 1,
            "topic": "com.example.standboard",
            "title": "Stand taken",
            "message": "Pick another stand.",
            "sound": "default",
            "priority": "high",
            "data": {"kind": "stand_taken"},
        }
    ]


async def test_silent_push_has_no_text_or_sound(gateway, relay):
    await gateway.send([replace(PUSH, title=None, message=None)])

    [[item]] = relay.batches
    assert item["content_available"] is True
    assert (item["push_type"], item["priority"]) == ("background", "normal")
    assert item.keys().isdisjoint({"title", "message", "sound"})


async def test_android_push_has_no_topic(gateway, relay):
    await gateway.send([replace(PUSH, platform="android")])

    [[item]] = relay.batches
    assert (item["platform"], item.get("topic")) == (2, None)


async def test_long_text_is_truncated(gateway, relay):
    await gateway.send([replace(PUSH, title="🦌" * 2000, message="🦌" * 2000)])

    [[item]] = relay.batches
    assert (len(item["title"]), len(item["message"])) == (100, 500)


@pytest.mark.parametrize(
    "response", [Response(status_code=502), Response("<html>"), Response("{}")]
)
async def test_unexpected_response_is_retryable(gateway, relay, response):
    relay.response_override = response

    assert await gateway.send([PUSH]) == ["retryable_error"]


async def test_unreachable_relay_is_retryable():
    gateway = RelayPushGateway(f"http://127.0.0.1:{find_free_port()}", None)

    assert await gateway.send([PUSH]) == ["retryable_error"]


async def test_request_holds_at_most_100_pushes(context, gateway, relay):
    await send_pushes(context.session_factory, gateway, [PUSH] * 201)

    assert [len(batch) for batch in relay.batches] == [100, 100, 1]


async def test_only_failed_device_is_retried(context, clock, relay, owner, second_device):
    await register_device(owner, "token-1")
    await register_device(second_device, "token-2")
    relay.errors_by_token["token-2"] = "ServiceUnavailable"
    await add_notifications(context, owner)
    await deliver_notifications(context)
    clock.advance_time(timedelta(seconds=5))

    await deliver_notifications(context)

    assert relay.list_batch_tokens() == [["token-1", "token-2"], ["token-2"]]


async def test_dead_token_is_dropped(context, relay, owner, second_device, sent_emails):
    await register_device(owner, "dead-token")
    await register_device(second_device, "live-token")
    relay.errors_by_token["dead-token"] = "Unregistered"

    for _ in range(2):
        await add_notifications(context, owner)
        await deliver_notifications(context)

    assert relay.list_batch_tokens() == [["dead-token", "live-token"], ["live-token"]]
    assert sent_emails == []


async def test_last_dead_token_falls_back_to_email(context, relay, owner, sent_emails):
    relay.errors_by_token[await register_device(owner)] = "Unregistered"
    await add_notifications(context, owner)

    await deliver_notifications(context)

    assert [email.recipient for email in sent_emails] == [owner.email]
