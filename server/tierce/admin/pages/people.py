from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select
from wtforms import Form, validators

from tierce.admin import fields
from tierce.admin.code_delivery import create_delivery_field, deliver_codes
from tierce.admin.context import FORM_METHODS, AdminPage, PageContext
from tierce.admin.listing import ListQuery, load_listing
from tierce.models import Role, SchoolClass, User
from tierce.translation import mark_translatable as _
from tierce.users.identifiers import generate_identifier
from tierce.users.schemas import UserCreate, normalize_identifier
from tierce.users.service import create_user

NEW_PERSON_TITLES = {
    Role.STUDENT: _("New student"),
    Role.TEACHER: _("New teacher"),
    Role.ADMIN: _("New administrator"),
}

router = APIRouter(prefix="/people")


class PersonForm(Form):
    first_name = fields.create_text_field(_("First name"))
    last_name = fields.create_text_field(_("Last name"))
    email = fields.create_text_field(_("E-mail"), validators.Email())
    identifier = fields.create_text_field(
        _("Identifier"), is_required=False, description=_("Leave it empty to use first.last.")
    )
    class_id = fields.create_id_field(_("Class"))
    teacher_id = fields.create_id_field(_("Teacher"))
    delivery = create_delivery_field()


@router.get("")
async def list_people(page: AdminPage, parameters: ListQuery) -> Response:
    statement = (
        select(User, SchoolClass)
        .outerjoin(SchoolClass, SchoolClass.id == User.class_id)
        .order_by(User.last_name, User.first_name, User.id)
    )
    columns = [User.first_name, User.last_name, User.identifier, User.email, SchoolClass.name]
    listing = await load_listing(page.session, statement, parameters, columns)
    return page.render_template("people.html", listing=listing)


@router.api_route("/new/{role}", methods=FORM_METHODS)
async def create_person(page: AdminPage, role: Role) -> Response:
    form = await _bind_person_form(page, role, None)
    if page.is_submitted and form.validate() and await _resolve_identifier(page, form, None):
        user = await create_user(
            page.session, UserCreate.model_validate(form.data | {"role": role})
        )
        return await deliver_codes(page, [user], form.delivery.data)
    return page.render_template(
        "form.html", title=NEW_PERSON_TITLES[role], form=form, back_path="/people"
    )


@router.api_route("/{user_id:uuid}", methods=FORM_METHODS)
async def edit_person(page: AdminPage, user_id: UUID) -> Response:
    user = await page.get_row(User, user_id)
    form = await _bind_person_form(page, user.role, user)
    del form.delivery
    if page.is_submitted and form.validate() and await _resolve_identifier(page, form, user.id):
        form.populate_obj(user)
        return page.redirect_to(f"/people/{user.id}", _("Saved."))
    return page.render_template("person.html", person=user, form=form)


async def _bind_person_form(page: PageContext, role: Role, user: User | None) -> PersonForm:
    form = page.bind_form(PersonForm, obj=user)
    if role == Role.STUDENT:
        teachers = await fields.list_person_choices(page.session, fields.select_teachers())
        form.class_id.choices = [("", "–"), *await fields.list_class_choices(page.session)]
        form.teacher_id.choices = [("", "–"), *teachers]
    else:
        del form.class_id, form.teacher_id
    return form


async def _resolve_identifier(page: PageContext, form: PersonForm, user_id: UUID | None) -> bool:
    """Normalise or generate the identifier, and return whether nobody else has it."""
    taken = set(await page.session.scalars(select(User.identifier).where(User.id != user_id)))
    values = form.data
    form.identifier.data = normalize_identifier(values["identifier"]) or generate_identifier(
        values["first_name"], values["last_name"], taken
    )
    if form.identifier.data in taken:
        form.identifier.errors = [_("This identifier is already in use.")]
    return not form.errors
