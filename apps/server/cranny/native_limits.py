"""Process-wide limits on the native libraries under the models."""

import ctypes
import platform
from collections.abc import Iterator
from contextlib import contextmanager

import numpy  # noqa: F401 - threadpoolctl can limit only a BLAS library that is already loaded.
from threadpoolctl import threadpool_limits

GLIBC = ctypes.CDLL(None) if platform.libc_ver()[0] == "glibc" else None
GLIBC_M_ARENA_MAX = -8


def limit_native_libraries() -> None:
    """Call once at start-up, before the process starts threads."""
    # The matrices are small, and BLAS threads that spin between calls double a photo's CPU time.
    threadpool_limits(1)
    # By default each request thread gets its own heap and keeps the models' freed buffers in it.
    if GLIBC:
        GLIBC.mallopt(GLIBC_M_ARENA_MAX, 1)


@contextmanager
def release_freed_memory() -> Iterator[None]:
    """Afterwards returns freed buffers to the system. glibc would keep the process at its peak."""
    try:
        yield
    finally:
        if GLIBC:
            GLIBC.malloc_trim(0)
