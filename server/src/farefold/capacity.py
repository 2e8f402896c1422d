"""Bounds on the threads and the memory that one worker's requests use at the same time."""

from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Annotated

import anyio
from fastapi import Depends, Request

from farefold.errors import UnavailableError

QUEUE_TIMEOUT_SECONDS = 30
# The sum over all routers stays below the thread pool's 40, which leaves threads for reads.
MAX_WRITES_PER_ROUTER = 3
# One payload of the maximum size, and small ones beside it.
PAYLOAD_BUDGET_BYTES = 12 * 1024 * 1024


class WriteLimit:
    """A router dependency that queues writes in the event loop, where they occupy no thread."""

    def __init__(self) -> None:
        self._semaphore = anyio.Semaphore(MAX_WRITES_PER_ROUTER)

    async def __call__(self, request: Request) -> AsyncIterator[None]:
        if request.method == "GET":
            yield
            return
        with _limit_queue_time():
            await self._semaphore.acquire()
        try:
            yield
        finally:
            self._semaphore.release()


class PayloadBudget:
    """Bounds the total size of the import files, emails and images that are in memory."""

    def __init__(self) -> None:
        self._available_bytes = PAYLOAD_BUDGET_BYTES
        self._release_event = anyio.Event()

    @asynccontextmanager
    async def reserve(
        self, byte_count: int, timeout_seconds: float = QUEUE_TIMEOUT_SECONDS
    ) -> AsyncIterator[None]:
        with _limit_queue_time(timeout_seconds):
            while byte_count > self._available_bytes:
                await self._release_event.wait()
        self._available_bytes -= byte_count
        try:
            yield
        finally:
            self._available_bytes += byte_count
            self._release_event.set()
            self._release_event = anyio.Event()


async def get_payload_budget(request: Request) -> PayloadBudget:
    budget: PayloadBudget = request.app.state.payload_budget
    return budget


PayloadBudgetDependency = Annotated[PayloadBudget, Depends(get_payload_budget)]


@contextmanager
def _limit_queue_time(timeout_seconds: float = QUEUE_TIMEOUT_SECONDS) -> Iterator[None]:
    try:
        with anyio.fail_after(timeout_seconds):
            yield
    except TimeoutError as error:
        raise UnavailableError(f"the request was queued for {timeout_seconds} s") from error
