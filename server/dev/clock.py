from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """A running clock with an adjustable offset from the system's."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, instant: datetime) -> None:
        self._offset = instant - datetime.now(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration

    def reset_offset(self) -> None:
        self._offset = timedelta()
