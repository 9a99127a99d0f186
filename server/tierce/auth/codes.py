"""Single-use codes for password reset and first activation."""

import hmac
import secrets
import textwrap
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.config import Settings
from tierce.models import CodePurpose, PasswordCode

# Omits 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 12
CODE_GROUP_LENGTH = 4
MAX_FAILED_ATTEMPTS = 5
CODE_LIFETIMES = {
    CodePurpose.RESET: timedelta(minutes=30),
    CodePurpose.ACTIVATION: timedelta(days=14),
}


async def issue_code(
    session: AsyncSession, settings: Settings, user_id: UUID, purpose: CodePurpose
) -> str:
    """Replace the user's code for `purpose` and return the new one as `XXXX-XXXX-XXXX`."""
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    values = {
        "code_hash": _hash_code(code, settings),
        "expires_at": datetime.now(UTC) + CODE_LIFETIMES[purpose],
        "failed_attempt_count": 0,
    }
    await session.execute(
        insert(PasswordCode)
        .values(user_id=user_id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    return "-".join(textwrap.wrap(code, CODE_GROUP_LENGTH))


async def redeem_code(session: AsyncSession, settings: Settings, user_id: UUID, code: str) -> bool:
    """Delete the user's codes if `code` matches one; otherwise count a failed attempt."""
    result = await session.scalars(
        select(PasswordCode)
        .where(
            PasswordCode.user_id == user_id,
            PasswordCode.expires_at > datetime.now(UTC),
            PasswordCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        .with_for_update()
    )
    valid_codes = result.all()
    code_hash = _hash_code(code, settings)
    if any(hmac.compare_digest(valid_code.code_hash, code_hash) for valid_code in valid_codes):
        await session.execute(delete(PasswordCode).where(PasswordCode.user_id == user_id))
        return True
    for valid_code in valid_codes:
        valid_code.failed_attempt_count += 1
    return False


def _hash_code(code: str, settings: Settings) -> str:
    normalized_code = "".join(filter(str.isalnum, code)).upper()
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, normalized_code.encode(), "sha256").hexdigest()
