"""Form fields and choices that several pages share."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile
from wtforms import Field, SelectField, SelectMultipleField, StringField, validators, widgets

from tierce.models import Role, SchoolClass, User
from tierce.translation import mark_translatable as _

MAX_SHORT_TEXT_LENGTH = 120

Choices = list[tuple[str, str]]


def create_text_field(
    label: str, *rules: Callable[..., None], is_required: bool = True, description: str = ""
) -> StringField:
    presence = validators.DataRequired() if is_required else validators.Optional()
    return StringField(
        label,
        [presence, validators.Length(max=MAX_SHORT_TEXT_LENGTH), *rules],
        filters=[lambda value: (value or "").strip()],
        description=description,
    )


def create_school_year_field() -> StringField:
    rule = validators.Regexp(r"[0-9]{4}-[0-9]{4}\Z", message=_("Write it as 2026-2027."))
    return create_text_field(_("School year"), rule)


def parse_optional_id(value: object) -> UUID | None:
    return UUID(str(value)) if value else None


def create_id_field(label: str) -> SelectField:
    return SelectField(label, coerce=parse_optional_id)


def create_checkbox_list(
    label: str, coerce: Callable[[Any], Any] = parse_optional_id
) -> SelectMultipleField:
    return SelectMultipleField(label, coerce=coerce, option_widget=widgets.CheckboxInput())


async def list_class_choices(session: AsyncSession) -> Choices:
    classes = await session.scalars(
        select(SchoolClass).order_by(SchoolClass.school_year.desc(), SchoolClass.name)
    )
    return [(str(item.id), f"{item.name} · {item.school_year}") for item in classes]


def select_teachers() -> Select[User]:
    return select(User).filter_by(role=Role.TEACHER)


async def list_person_choices(session: AsyncSession, people: Select[User]) -> Choices:
    users = await session.scalars(people.order_by(User.last_name, User.first_name))
    return [(str(user.id), user.display_name) for user in users]


def require_file(_form: object, field: Field) -> None:
    if not isinstance(field.data, UploadFile) or not field.data.size:
        raise validators.ValidationError(_("Choose a file that is not empty."))
