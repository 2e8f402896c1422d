"""Password hashing. Never call it inside a transaction: one hash takes about a quarter second."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

from farefold.auth.schemas import MIN_PASSWORD_LENGTH
from farefold.errors import InvalidRequestError

HASHING_THREAD_COUNT = 2

# Plain bcrypt refuses passwords longer than 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])
# A burst of sign-ins queues here, and leaves the shared thread pool to the other routes.
_hashing_executor = ThreadPoolExecutor(HASHING_THREAD_COUNT, thread_name_prefix="hashing")


def require_strong_password(password: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise InvalidRequestError(
            f"password must have at least {MIN_PASSWORD_LENGTH} characters", code="weak_password"
        )


def hash_password(password: str) -> str:
    return password_context.hash(_normalize_password(password))


async def hash_password_async(password: str) -> str:
    return await asyncio.wrap_future(_hashing_executor.submit(hash_password, password))


async def verify_password_async(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A `password_hash` of None takes as long, and fails."""
    return await asyncio.wrap_future(
        _hashing_executor.submit(
            password_context.verify, _normalize_password(password), password_hash
        )
    )


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they compose accented characters.
    return unicodedata.normalize("NFKC", password)
