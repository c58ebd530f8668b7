from threading import Event

from cranny.background_calls import BackgroundCaller
from dev.stack.processes import wait_until


def test_calls_beyond_the_limit_are_dropped_while_one_is_blocked():
    caller = BackgroundCaller("test", max_pending_count=2)
    release = Event()
    calls = []
    caller.submit(release.wait)
    caller.submit(lambda: calls.append("queued"))
    caller.submit(lambda: calls.append("dropped"))

    release.set()
    wait_until(lambda: calls)
    caller.submit(lambda: calls.append("last"))
    wait_until(lambda: "last" in calls)

    assert calls == ["queued", "last"]
