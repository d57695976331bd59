from datetime import UTC, datetime, timedelta


class FakeClock:
    """Follows the system clock until a time is set, then stays at that time."""

    def __init__(self, fixed_time: datetime | None = None) -> None:
        self._fixed_time = fixed_time

    def get_current_time(self) -> datetime:
        return self._fixed_time or datetime.now(UTC)

    def set_time(self, fixed_time: datetime | None) -> None:
        self._fixed_time = fixed_time

    def advance_time(self, duration: timedelta) -> None:
        self._fixed_time = self.get_current_time() + duration
