from heshu.sms.cmpp.rate_limiter import RateLimiter


def test_rate_limiter_spaces_simultaneous_requests():
    rate_limiter = RateLimiter(requests_per_second=4)

    assert [rate_limiter.reserve_slot(now=100) for _ in range(3)] == [0, 0.25, 0.5]


def test_rate_limiter_allows_no_burst_after_idle_time():
    rate_limiter = RateLimiter(requests_per_second=4)

    assert [rate_limiter.reserve_slot(now=now) for now in (100, 200, 200)] == [0, 0, 0.25]
