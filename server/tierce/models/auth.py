from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tierce.models.base import Base


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class CodePurpose(StrEnum):
    RESET = "reset"
    ACTIVATION = "activation"


class PasswordCode(Base):
    """A single-use code that lets its holder choose the account's password."""

    __tablename__ = "password_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # Part of the key, so that a reset request never replaces a printed activation code.
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime]
