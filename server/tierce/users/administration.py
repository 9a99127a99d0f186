"""Changes that take an account's access away."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.auth.service import revoke_all_device_sessions
from tierce.models import PasswordCode, Role, User


class LastAdminError(Exception):
    """The change would leave no administrator who can sign in."""


async def require_other_admin(session: AsyncSession, user: User) -> None:
    if user.role != Role.ADMIN:
        return
    # The lock keeps two administrators from removing each other at the same time.
    admin_ids = await session.scalars(
        select(User.id)
        .where(User.role == Role.ADMIN, User.active, User.password_hash.is_not(None))
        .order_by(User.id)
        .with_for_update()
    )
    if not set(admin_ids) - {user.id}:
        raise LastAdminError(f"user_id={user.id} is the last administrator")


async def deactivate_user(session: AsyncSession, user: User) -> None:
    """The device sessions stay, so that the next refresh can tell the phone why it is refused."""
    await require_other_admin(session, user)
    user.active = False


async def clear_credentials(session: AsyncSession, user: User) -> None:
    await require_other_admin(session, user)
    user.password_hash = None
    await session.execute(delete(PasswordCode).where(PasswordCode.user_id == user.id))
    await revoke_all_device_sessions(session, user.id)
