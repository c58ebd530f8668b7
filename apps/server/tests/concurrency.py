from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(*calls):
    """Starts the calls at the same moment and returns their results."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
