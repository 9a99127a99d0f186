"""Password hashing. bcrypt is CPU-bound, so it runs in a worker thread."""

import asyncio
import base64
import hashlib
import unicodedata
from concurrent.futures import ThreadPoolExecutor

import bcrypt

# More threads would take the processor from the event loop while a class signs in.
BCRYPT_THREAD_COUNT = 2
# Separate from the default executor, whose threads a stalled mail server can all occupy.
BCRYPT_EXECUTOR = ThreadPoolExecutor(BCRYPT_THREAD_COUNT, thread_name_prefix="bcrypt")


async def hash_password(password: str, cost: int) -> str:
    digest = _compute_digest(password)
    future = BCRYPT_EXECUTOR.submit(bcrypt.hashpw, digest, bcrypt.gensalt(cost))
    return (await asyncio.wrap_future(future)).decode()


async def verify_password(password: str, password_hash: str | None, cost: int) -> bool:
    """Check `password`. With `password_hash=None` it takes as long, and returns False."""
    if password_hash is None:
        await hash_password(password, cost)
        return False
    digest = _compute_digest(password)
    future = BCRYPT_EXECUTOR.submit(bcrypt.checkpw, digest, password_hash.encode())
    return await asyncio.wrap_future(future)


def _compute_digest(password: str) -> bytes:
    # bcrypt accepts at most 72 bytes, so it hashes a 44-byte digest of the whole password.
    # NFKC makes an accented letter equal however the keyboard composed it.
    normalized_password = unicodedata.normalize("NFKC", password)
    return base64.b64encode(hashlib.sha256(normalized_password.encode()).digest())
