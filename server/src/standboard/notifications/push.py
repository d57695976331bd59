"""The push gateway, and its implementation for a relay that accepts gorush's request format."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Literal, Protocol

import httpx
from pydantic import BaseModel, ValidationError

from standboard.settings import Settings

Platform = Literal["ios", "android"]
PushResult = Literal["sent", "retryable_error", "dead_token"]

MAX_PUSH_BATCH_SIZE = 100
RELAY_TIMEOUT_SECONDS = 10
RELAY_PLATFORM_CODES: dict[Platform, int] = {"ios": 1, "android": 2}
DEAD_TOKEN_ERROR = "Unregistered"
# A JSON-encoded character takes at most 6 bytes, so these keep a payload within 4,096 bytes.
MAX_TITLE_LENGTH = 100
MAX_MESSAGE_LENGTH = 500

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Push:
    token: str
    platform: Platform
    data: dict[str, Any]
    # Both are None for a silent push.
    title: str | None = None
    message: str | None = None


class PushGateway(Protocol):
    async def send(self, pushes: Sequence[Push]) -> list[PushResult]:
        """Send at most `MAX_PUSH_BATCH_SIZE` pushes, and return their results in order."""


class RelayLogEntry(BaseModel):
    notif_id: str = ""
    error: str = ""


class RelayResponse(BaseModel):
    logs: list[RelayLogEntry] | None


def classify_relay_error(error: str | None) -> PushResult:
    if not error:
        return "sent"
    return "dead_token" if error == DEAD_TOKEN_ERROR else "retryable_error"


class RelayPushGateway:
    def __init__(self, relay_url: str, bundle_id: str | None) -> None:
        self._client = httpx.AsyncClient(base_url=relay_url, timeout=RELAY_TIMEOUT_SECONDS)
        self._bundle_id = bundle_id

    async def send(self, pushes: Sequence[Push]) -> list[PushResult]:
        items = [self._build_item(push, index) for index, push in enumerate(pushes)]
        try:
            response = await self._client.post("/api/push", json={"notifications": items})
            logs = RelayResponse.model_validate_json(response.raise_for_status().content).logs
        except (httpx.HTTPError, ValidationError) as error:
            logger.warning("Push relay request failed: error_type=%s", type(error).__name__)
            return ["retryable_error" for _ in pushes]

        # The status is 200 even when every push failed, and the log entries mask their tokens.
        errors_by_id = {entry.notif_id: entry.error for entry in logs or [] if entry.error}
        if errors_by_id:
            logger.warning("Push relay reported failures: failure_count=%d", len(errors_by_id))
        return [classify_relay_error(errors_by_id.get(item["notif_id"])) for item in items]

    def _build_item(self, push: Push, index: int) -> dict[str, Any]:
        item: dict[str, Any] = {
            "notif_id": str(index),
            "tokens": [push.token],
            "platform": RELAY_PLATFORM_CODES[push.platform],
            "data": push.data,
        }
        # For Android, `topic` would broadcast the push to the subscribers of that topic.
        if push.platform == "ios" and self._bundle_id is not None:
            item["topic"] = self._bundle_id
        if push.title is None or push.message is None:
            return item | {
                "content_available": True,
                "push_type": "background",
                "priority": "normal",
            }
        return item | {
            "title": push.title[:MAX_TITLE_LENGTH],
            "message": push.message[:MAX_MESSAGE_LENGTH],
            "sound": "default",
            "priority": "high",
        }


def create_push_gateway(settings: Settings) -> PushGateway | None:
    if settings.push_relay_url is None:
        return None
    return RelayPushGateway(settings.push_relay_url, settings.apple_bundle_id)
