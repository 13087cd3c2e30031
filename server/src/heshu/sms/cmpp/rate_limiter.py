class RateLimiter:
    """Spaces requests evenly, so that idle time does not permit a burst above the contracted rate."""

    def __init__(self, *, requests_per_second: float) -> None:
        self._interval_seconds = 1 / requests_per_second
        self._next_slot_time = 0.0

    def reserve_slot(self, *, now: float) -> float:
        """Return the seconds to wait, from the monotonic time `now`, before sending one request."""
        slot_time = max(self._next_slot_time, now)
        self._next_slot_time = slot_time + self._interval_seconds
        return slot_time - now
