"""Password hashing. bcrypt is CPU-bound, so it runs in a worker thread."""

import asyncio
import base64
import hashlib
import unicodedata

import bcrypt


async def hash_password(password: str, cost: int) -> str:
    digest = _compute_digest(password)
    return (await asyncio.to_thread(bcrypt.hashpw, digest, bcrypt.gensalt(cost))).decode()


async def verify_password(password: str, password_hash: str | None, cost: int) -> bool:
    """Check `password`. With `password_hash=None` it takes as long, and returns False."""
    if password_hash is None:
        await hash_password(password, cost)
        return False
    digest = _compute_digest(password)
    return await asyncio.to_thread(bcrypt.checkpw, digest, password_hash.encode())


def _compute_digest(password: str) -> bytes:
    # bcrypt accepts at most 72 bytes, so it hashes a 44-byte digest of the whole password.
    # NFKC makes an accented letter equal however the keyboard composed it.
    normalized_password = unicodedata.normalize("NFKC", password)
    return base64.b64encode(hashlib.sha256(normalized_password.encode()).digest())
