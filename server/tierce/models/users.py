from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint, inspect
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, validates

from tierce.models.base import Base, get_current_time


class Role(StrEnum):
    STUDENT = "student"
    TEACHER = "teacher"
    ADMIN = "admin"


class SchoolClass(Base):
    __tablename__ = "school_classes"
    __table_args__ = (
        UniqueConstraint("name", "school_year"),
        CheckConstraint("school_year ~ '^[0-9]{4}-[0-9]{4}$'", name="school_year_format"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    school_year: Mapped[str]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("identifier = lower(identifier)", name="identifier_is_lower_case"),
        CheckConstraint(
            "role = 'student' OR (class_id IS NULL AND teacher_id IS NULL)",
            name="only_students_are_enrolled",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    identifier: Mapped[str] = mapped_column(unique=True)
    # Not unique: siblings can share a parent's address.
    email: Mapped[str]
    first_name: Mapped[str]
    last_name: Mapped[str]
    role: Mapped[Role]
    # NULL until the account is activated.
    password_hash: Mapped[str | None]
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("school_classes.id", ondelete="SET NULL"), index=True
    )
    teacher_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    active: Mapped[bool] = mapped_column(default=True)
    # When `class_id` last changed.
    enrolled_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @validates("class_id")
    def record_class_change(self, _key: str, class_id: UUID | None) -> UUID | None:
        if inspect(self).persistent and class_id != self.class_id:
            self.enrolled_at = get_current_time()
        return class_id

    @hybrid_property
    def display_name(self) -> str:
        return self.first_name + " " + self.last_name


class ClassTeacher(Base):
    __tablename__ = "class_teachers"

    class_id: Mapped[UUID] = mapped_column(
        ForeignKey("school_classes.id", ondelete="CASCADE"), primary_key=True
    )
    teacher_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
