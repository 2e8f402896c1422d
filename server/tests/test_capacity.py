import asyncio

import pytest
from anyio import to_thread

from farefold.app import ROUTERS, has_writes
from farefold.capacity import MAX_WRITES_PER_ROUTER, PAYLOAD_BUDGET_BYTES, PayloadBudget
from farefold.errors import UnavailableError


async def reserve_concurrently(byte_counts, timeout_seconds=60, duration_seconds=0):
    """Return the largest total that was reserved at one time."""
    budget = PayloadBudget()
    totals = [0]

    async def reserve(byte_count):
        async with budget.reserve(byte_count, timeout_seconds):
            totals.append(totals[-1] + byte_count)
            await asyncio.sleep(duration_seconds)
            totals.append(totals[-1] - byte_count)

    await asyncio.gather(*map(reserve, byte_counts))
    return max(totals)


def test_small_payloads_are_reserved_together():
    assert asyncio.run(reserve_concurrently([1000] * 5)) == 5000


def test_payloads_beyond_the_budget_wait():
    assert asyncio.run(reserve_concurrently([10_000_000] * 5)) == 10_000_000


def test_payload_that_waits_beyond_the_timeout_is_refused():
    with pytest.raises(UnavailableError):
        asyncio.run(reserve_concurrently([PAYLOAD_BUDGET_BYTES, 1], 0.01, duration_seconds=600))


def test_writes_of_all_routers_leave_threads_for_reads(client):
    write_routers = [router for router in ROUTERS if has_writes(router)]

    limiter = client.portal.call(to_thread.current_default_thread_limiter)

    assert len(write_routers) * MAX_WRITES_PER_ROUTER < limiter.total_tokens
