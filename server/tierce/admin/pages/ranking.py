import asyncio
from datetime import UTC, datetime
from typing import Annotated
from zoneinfo import available_timezones

from babel.dates import get_month_names
from fastapi import APIRouter, Path, Response
from pydantic import ValidationError
from sqlalchemy import select
from wtforms import Form, IntegerField, RadioField, SelectField, validators

from tierce.admin.context import FORM_METHODS, AdminPage
from tierce.admin.listing import ListQuery, load_listing
from tierce.models import CohortScope, SchoolClass, User, YearGrade, YearRanking
from tierce.progress.grade_export import build_workbook
from tierce.progress.ranking import compute_grades
from tierce.schemas import Language
from tierce.school.schemas import SchoolSettingsFields
from tierce.school.service import get_school_settings, save_school_settings
from tierce.sql_expressions import AnySelect
from tierce.translation import mark_translatable as _
from tierce.translation import translate_message

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
GRADE_COLUMNS = {
    _("Last name"): User.last_name,
    _("First name"): User.first_name,
    _("Identifier"): User.identifier,
    _("Current class"): SchoolClass.name,
    _("Average"): YearGrade.average_score,
    _("Grade"): YearGrade.grade,
    _("Rank"): YearGrade.rank,
    _("Out of"): YearGrade.cohort_size,
}

SchoolYearLabel = Annotated[str, Path(pattern=r"^[0-9]{4}-[0-9]{4}$")]

router = APIRouter(prefix="/ranking")


class RankingForm(Form):
    time_zone = SelectField(_("School time zone"), choices=lambda: sorted(available_timezones()))
    year_start_month = SelectField(_("First month of the school year"), coerce=int)
    year_start_day = IntegerField(_("First day of that month"), [validators.NumberRange(1, 31)])
    min_exercise_count = IntegerField(
        _("Exercises needed to be ranked"), [validators.NumberRange(1, 100)]
    )
    cohort_scope = RadioField(
        _("Rank students within"),
        choices=[
            (CohortScope.CLASS, _("Their class")),
            (CohortScope.SCHOOL, _("The whole school")),
        ],
    )


@router.api_route("", methods=FORM_METHODS)
async def edit_ranking_settings(page: AdminPage) -> Response:
    school = await get_school_settings(page.session)
    form = page.bind_form(RankingForm, obj=school)
    form.year_start_month.choices = list(get_month_names(locale=page.language).items())
    if page.is_submitted and form.validate():
        try:
            await save_school_settings(page.session, SchoolSettingsFields.model_validate(form.data))
            return page.redirect_to("/ranking", _("Saved. Grades follow at the next computation."))
        except ValidationError:
            form.year_start_day.errors = [_("That month does not have this day every year.")]
    rankings = await page.session.scalars(
        select(YearRanking).order_by(YearRanking.school_year.desc())
    )
    return page.render_template(
        "ranking.html", form=form, rankings=rankings.all(), time_zone=school.time_zone
    )


@router.post("/recompute")
async def recompute_grades(page: AdminPage) -> Response:
    await compute_grades(page.session, datetime.now(UTC))
    return page.redirect_to("/ranking", _("The grades are recomputed."))


@router.get("/years/{school_year}")
async def list_grades(
    page: AdminPage, school_year: SchoolYearLabel, parameters: ListQuery
) -> Response:
    columns = [User.first_name, User.last_name, SchoolClass.name]
    listing = await load_listing(page.session, _select_grades(school_year), parameters, columns)
    return page.render_template(
        "grades.html",
        school_year=school_year,
        headings=_translate_headings(page.language),
        listing=listing,
    )


@router.get("/years/{school_year}/export")
async def export_grades(page: AdminPage, school_year: SchoolYearLabel) -> Response:
    headings = _translate_headings(page.language)
    rows = (await page.session.execute(_select_grades(school_year))).all()
    headers = {"Content-Disposition": f'attachment; filename="tierce-grades-{school_year}.xlsx"'}
    return Response(
        await asyncio.to_thread(build_workbook, headings, rows),
        headers=headers,
        media_type=XLSX_MEDIA_TYPE,
    )


def _translate_headings(language: Language) -> list[str]:
    return [translate_message(language, heading) for heading in GRADE_COLUMNS]


def _select_grades(school_year: str) -> AnySelect:
    return (
        select(*GRADE_COLUMNS.values())
        .join_from(YearGrade, User)
        .outerjoin(SchoolClass, SchoolClass.id == User.class_id)
        .where(YearGrade.school_year == school_year)
        .order_by(SchoolClass.name, YearGrade.rank, User.identifier)
    )
