from collections.abc import Sequence

from standboard.notifications.push import Push, PushResult


class FakePushGateway:
    def __init__(self) -> None:
        self.sent_pushes: list[Push] = []
        self.is_available = True

    async def send(self, pushes: Sequence[Push]) -> list[PushResult]:
        if not self.is_available:
            return ["retryable_error" for _ in pushes]
        self.sent_pushes += pushes
        return ["sent" for _ in pushes]
