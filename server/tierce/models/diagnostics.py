from datetime import date, datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tierce.models.base import Base


class CrashGroup(Base):
    """The reports with one stack. It keeps no time of day, which could identify a sender."""

    __tablename__ = "crash_groups"

    # A digest of the whole report.
    fingerprint: Mapped[str] = mapped_column(primary_key=True)
    app_version: Mapped[str]
    platform: Mapped[str]
    error_type: Mapped[str]
    # In the shape of `diagnostics.schemas.StackFrame`, innermost first.
    frames: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    report_count: Mapped[int]
    first_seen_on: Mapped[date]
    last_seen_on: Mapped[date]
    expires_at: Mapped[datetime]
