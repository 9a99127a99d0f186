import asyncio
from datetime import UTC, datetime

from fastapi import APIRouter, Response
from pydantic import TypeAdapter, ValidationError
from wtforms import FileField, Form, HiddenField

from tierce.admin.code_delivery import create_delivery_field, deliver_codes
from tierce.admin.context import FORM_METHODS, AdminPage, PageContext
from tierce.admin.fields import create_school_year_field, require_file
from tierce.admin.security import create_upload_route
from tierce.errors import ErrorCode, InvalidInputError
from tierce.roster.parsing import RosterRow, parse_roster
from tierce.roster.problems import RosterError
from tierce.roster.service import apply_roster
from tierce.roster.tables import MAX_FILE_BYTES
from tierce.school.school_year import get_school_year
from tierce.school.service import get_school_settings
from tierce.translation import mark_translatable as _

ROWS_ADAPTER = TypeAdapter(list[RosterRow])

# Above the file limit, so that a file somewhat too large still gets the form's own message.
router = APIRouter(prefix="/roster", route_class=create_upload_route(4 * MAX_FILE_BYTES))


class UploadForm(Form):
    file = FileField(_("Roster file"), [require_file], render_kw={"accept": ".csv,.txt,.tsv,.xlsx"})
    school_year = create_school_year_field()


class ImportForm(Form):
    rows = HiddenField()
    school_year = create_school_year_field()
    delivery = create_delivery_field()


@router.api_route("", methods=FORM_METHODS)
async def preview_roster(page: AdminPage) -> Response:
    school_year = get_school_year(await get_school_settings(page.session), datetime.now(UTC))
    form = page.bind_form(UploadForm, school_year=school_year.label)
    if not (page.is_submitted and form.validate()):
        return page.render_template("roster_upload.html", form=form)
    try:
        rows = await asyncio.to_thread(parse_roster, await form.data["file"].read())
        entries = await apply_roster(page.session, rows, form.data["school_year"])
    except RosterError as error:
        return await _render_problems(page, error)
    import_form = ImportForm(
        rows=ROWS_ADAPTER.dump_json(rows).decode(), school_year=form.school_year.data
    )
    response = page.render_template("roster_preview.html", entries=entries, form=import_form)
    await page.session.rollback()
    return response


@router.post("/import")
async def import_roster(page: AdminPage) -> Response:
    form = page.bind_form(ImportForm)
    if not form.validate():
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, f"invalid fields: {list(form.errors)}")
    try:
        rows = ROWS_ADAPTER.validate_json(form.rows.data or "")
        entries = await apply_roster(page.session, rows, form.data["school_year"])
    except ValidationError as error:
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, "rows is not a roster") from error
    except RosterError as error:
        return await _render_problems(page, error)
    new_users = dict.fromkeys(entry.user for entry in entries if entry.previous_name is None)
    return await deliver_codes(page, list(new_users), form.delivery.data)


async def _render_problems(page: PageContext, error: RosterError) -> Response:
    await page.session.rollback()
    return page.render_template(
        "roster_upload.html", form=page.bind_form(UploadForm), problems=error.problems
    )
