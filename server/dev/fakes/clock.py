from datetime import UTC, datetime, timedelta


class FakeClock:
    """Follows the system clock until it is fixed at a time or offset from it."""

    def __init__(self, fixed_time: datetime | None = None) -> None:
        self._fixed_time = fixed_time
        self._offset = timedelta()

    def get_current_time(self) -> datetime:
        return self._fixed_time or datetime.now(UTC) + self._offset

    def set_time(self, fixed_time: datetime) -> None:
        self._fixed_time = fixed_time

    def advance_time(self, duration: timedelta) -> None:
        self._fixed_time = self.get_current_time() + duration

    def run_from_time(self, start_time: datetime) -> None:
        self._fixed_time = None
        self._offset = start_time - datetime.now(UTC)
