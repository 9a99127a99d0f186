from datetime import UTC, datetime
from uuid import UUID, uuid4

from fastapi import APIRouter, Response
from sqlalchemy import delete, func, select
from wtforms import Form, validators

from tierce.admin import fields
from tierce.admin.context import FORM_METHODS, AdminPage, PageContext
from tierce.admin.listing import ListQuery, load_listing
from tierce.models import ClassTeacher, SchoolClass, User
from tierce.school.school_year import get_school_year
from tierce.school.service import get_school_settings
from tierce.translation import mark_translatable as _
from tierce.translation import translate_message

router = APIRouter(prefix="/classes")


class ClassForm(Form):
    name = fields.create_text_field(_("Name"))
    school_year = fields.create_school_year_field()
    teacher_ids = fields.create_checkbox_list(_("Teachers"))


class MoveForm(Form):
    student_ids = fields.create_checkbox_list(_("Students"))
    class_id = fields.create_id_field(_("New class"))
    teacher_id = fields.create_id_field(_("Teacher"))

    def validate_class_id(self, _field: object) -> None:
        if self.class_id.data is None:
            raise validators.ValidationError(_("Choose a class."))


@router.get("")
async def list_classes(page: AdminPage, parameters: ListQuery) -> Response:
    student_count = select(func.count()).where(User.class_id == SchoolClass.id, User.active)
    teacher_names = (
        select(func.aggregate_strings(User.display_name, ", "))
        .join_from(User, ClassTeacher)
        .where(ClassTeacher.class_id == SchoolClass.id)
    )
    statement = select(
        SchoolClass, student_count.scalar_subquery(), teacher_names.scalar_subquery()
    ).order_by(SchoolClass.school_year.desc(), SchoolClass.name)
    listing = await load_listing(
        page.session, statement, parameters, [SchoolClass.name, SchoolClass.school_year]
    )
    return page.render_template("classes.html", listing=listing)


@router.api_route("/new", methods=FORM_METHODS)
async def create_class(page: AdminPage) -> Response:
    school_year = get_school_year(await get_school_settings(page.session), datetime.now(UTC))
    return await _process_class_form(
        page, SchoolClass(id=uuid4(), school_year=school_year.label), _("New class")
    )


@router.api_route("/{class_id:uuid}", methods=FORM_METHODS)
async def edit_class(page: AdminPage, class_id: UUID) -> Response:
    return await _process_class_form(
        page, await page.get_row(SchoolClass, class_id), _("Edit class")
    )


@router.api_route("/{class_id:uuid}/move", methods=FORM_METHODS)
async def move_students(page: AdminPage, class_id: UUID) -> Response:
    school_class = await page.get_row(SchoolClass, class_id)
    students = await fields.list_person_choices(
        page.session, select(User).filter_by(class_id=class_id, active=True)
    )
    teachers = await fields.list_person_choices(page.session, fields.select_teachers())
    form = page.bind_form(MoveForm, student_ids=[student_id for student_id, _name in students])
    form.student_ids.choices = students
    form.class_id.choices = [("", "–"), *await fields.list_class_choices(page.session)]
    form.teacher_id.choices = [("", translate_message(page.language, _("Unchanged"))), *teachers]
    if page.is_submitted and form.validate():
        checked_students = select(User).where(User.id.in_(form.data["student_ids"]))
        for student in await page.session.scalars(checked_students):
            student.class_id = form.class_id.data
            student.teacher_id = form.teacher_id.data or student.teacher_id
        return page.redirect_to("/classes", _("The students are moved."))
    return page.render_template(
        "form.html",
        title=_("Move students"),
        subject=school_class.name,
        form=form,
        back_path="/classes",
    )


async def _process_class_form(page: PageContext, school_class: SchoolClass, title: str) -> Response:
    session = page.session
    teacher_ids = await session.scalars(
        select(ClassTeacher.teacher_id).filter_by(class_id=school_class.id)
    )
    form = page.bind_form(ClassForm, obj=school_class, teacher_ids=list(teacher_ids))
    form.teacher_ids.choices = await fields.list_person_choices(session, fields.select_teachers())
    if (
        page.is_submitted
        and form.validate()
        and await _has_unique_name(page, form, school_class.id)
    ):
        school_class.name, school_class.school_year = form.data["name"], form.data["school_year"]
        session.add(school_class)
        await session.execute(delete(ClassTeacher).filter_by(class_id=school_class.id))
        session.add_all(
            ClassTeacher(class_id=school_class.id, teacher_id=teacher_id)
            for teacher_id in set(form.data["teacher_ids"])
        )
        return page.redirect_to("/classes", _("Saved."))
    return page.render_template("form.html", title=title, form=form, back_path="/classes")


async def _has_unique_name(page: PageContext, form: ClassForm, class_id: UUID) -> bool:
    duplicates = select(SchoolClass).filter_by(
        name=form.name.data, school_year=form.school_year.data
    )
    if await page.session.scalar(duplicates.where(SchoolClass.id != class_id)):
        form.name.errors = [_("This school year already has a class with this name.")]
    return not form.errors
