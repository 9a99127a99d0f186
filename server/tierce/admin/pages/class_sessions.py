"""A class's timetable. Changes go through the teachers' own services."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID, uuid4

from fastapi import APIRouter, Response
from sqlalchemy import select
from wtforms import (
    DateField,
    Form,
    HiddenField,
    IntegerField,
    RadioField,
    StringField,
    TextAreaField,
    TimeField,
    validators,
)

from tierce.admin import fields
from tierce.admin.context import FORM_METHODS, AdminPage
from tierce.admin.listing import ListQuery, load_listing
from tierce.models import ClassSession, ClassTeacher, SchoolClass, User
from tierce.school.service import get_school_settings
from tierce.timetable import scheduling
from tierce.timetable.schemas import (
    MAX_WEEK_COUNT,
    CancellationUpdate,
    ClassSessionCreate,
    ClassSessionUpdate,
)
from tierce.translation import mark_translatable as _

YEAR_RANGE = range(2000, 2200)

router = APIRouter()


class SessionForm(Form):
    title = fields.create_text_field(_("Title"))
    day = DateField(_("Date"), [validators.DataRequired()])
    start_time = TimeField(_("Starts"), [validators.DataRequired()])
    end_time = TimeField(_("Ends"), [validators.DataRequired()])
    location = StringField(
        _("Room or online link"), [validators.DataRequired(), validators.Length(max=1000)]
    )
    note = TextAreaField(_("Note"), [validators.Length(max=2000)], default="")

    def validate_day(self, field: DateField) -> None:
        if field.data and field.data.year not in YEAR_RANGE:
            raise validators.ValidationError(_("Check the year."))

    def validate_end_time(self, field: TimeField) -> None:
        if field.data and self.start_time.data and field.data <= self.start_time.data:
            raise validators.ValidationError(_("The session must end after it starts."))

    def get_values(self, class_id: UUID) -> dict[str, Any]:
        times = {name: f"{self[name].data:%H:%M}" for name in ("start_time", "end_time")}
        return {**self.data, **times, "class_id": class_id}


class NewSessionForm(SessionForm):
    request_id = HiddenField(validators=[validators.UUID()], default=lambda: str(uuid4()))
    teacher_id = fields.create_id_field(_("Teacher of this class"))
    week_count = IntegerField(
        _("Number of weeks"), [validators.NumberRange(1, MAX_WEEK_COUNT)], default=1
    )


class ScopeForm(Form):
    scope = RadioField(
        _("Apply to"),
        choices=[("single", _("This session")), ("following", _("This and the following weeks"))],
        default="single",
    )


class EditSessionForm(SessionForm, ScopeForm):
    pass


@router.get("/classes/{class_id:uuid}/sessions")
async def list_sessions(page: AdminPage, class_id: UUID, parameters: ListQuery) -> Response:
    statement = (
        select(ClassSession, User)
        .join(User, User.id == ClassSession.teacher_id)
        .where(ClassSession.class_id == class_id, ClassSession.ends_at > datetime.now(UTC))
        .order_by(ClassSession.starts_at, ClassSession.id)
    )
    columns = [ClassSession.title, ClassSession.location, User.first_name, User.last_name]
    return page.render_template(
        "sessions.html",
        school_class=await page.get_row(SchoolClass, class_id),
        listing=await load_listing(page.session, statement, parameters, columns),
        time_zone=(await get_school_settings(page.session)).time_zone,
    )


@router.api_route("/classes/{class_id:uuid}/sessions/new", methods=FORM_METHODS)
async def create_sessions(page: AdminPage, class_id: UUID) -> Response:
    list_path = f"/classes/{class_id}/sessions"
    teachers = select(User).join(ClassTeacher).where(ClassTeacher.class_id == class_id)
    form = page.bind_form(NewSessionForm)
    form.teacher_id.choices = await fields.list_person_choices(page.session, teachers)
    if page.is_submitted and form.validate():
        teacher = await page.get_row(User, form.teacher_id.data)
        values = ClassSessionCreate.model_validate(form.get_values(class_id))
        await scheduling.create_sessions(page.session, teacher, values)
        return page.redirect_to(list_path, _("Saved."))
    return page.render_template("form.html", title=_("New session"), form=form, back_path=list_path)


@router.api_route("/classes/sessions/{session_id:uuid}", methods=FORM_METHODS)
async def edit_session(page: AdminPage, session_id: UUID) -> Response:
    row = await page.get_row(ClassSession, session_id)
    list_path = f"/classes/{row.class_id}/sessions"
    time_zone = (await get_school_settings(page.session)).time_zone
    start, end = row.starts_at.astimezone(time_zone), row.ends_at.astimezone(time_zone)
    form = page.bind_form(
        EditSessionForm if row.is_weekly else SessionForm,
        obj=row,
        day=start.date(),
        start_time=start.time(),
        end_time=end.time(),
    )
    if page.is_submitted and form.validate():
        teacher = await page.get_row(User, row.teacher_id)
        values = ClassSessionUpdate.model_validate(form.get_values(row.class_id))
        await scheduling.update_sessions(page.session, teacher, session_id, values)
        return page.redirect_to(list_path, _("Saved."))
    return page.render_template(
        "form.html", title=_("Edit session"), form=form, back_path=list_path
    )


@router.api_route("/classes/sessions/{session_id:uuid}/cancellation", methods=FORM_METHODS)
async def set_cancellation(page: AdminPage, session_id: UUID, is_cancelled: bool) -> Response:
    row = await page.get_row(ClassSession, session_id)
    list_path = f"/classes/{row.class_id}/sessions"
    form = page.bind_form(ScopeForm if row.is_weekly else Form)
    if page.is_submitted and form.validate():
        teacher = await page.get_row(User, row.teacher_id)
        values = CancellationUpdate.model_validate(form.data | {"is_cancelled": is_cancelled})
        await scheduling.set_cancellation(page.session, teacher, session_id, values)
        return page.redirect_to(list_path, _("Saved."))
    return page.render_template(
        "confirmation.html",
        action=_("Cancel session") if is_cancelled else _("Restore"),
        subject=row.title,
        message=_("A cancelled session stays in the timetable, marked as cancelled."),
        form=form,
        back_path=list_path,
    )
