"""Makes glibc return the memory of a large payload to the system once it is freed."""

import ctypes
import platform

# The parameters of mallopt(3).
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
M_ARENA_MAX = -8
LARGE_ALLOCATION_BYTES = 1024 * 1024


def configure_allocator() -> None:
    """By default each thread's arena keeps about twice the largest buffer that was ever freed."""
    if platform.libc_ver()[0] == "glibc":
        libc = ctypes.CDLL(None)
        libc.mallopt(M_ARENA_MAX, 1)
        libc.mallopt(M_MMAP_THRESHOLD, LARGE_ALLOCATION_BYTES)
        libc.mallopt(M_TRIM_THRESHOLD, 2 * LARGE_ALLOCATION_BYTES)
