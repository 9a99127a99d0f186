from datetime import UTC, datetime
from io import BytesIO

from openpyxl import load_workbook

from tests.admin.console import find_field_value
from tierce.models import YearGrade, YearRanking

SETTINGS = {
    "time_zone": "Europe/Brussels",
    "year_start_month": 9,
    "year_start_day": 1,
    "min_exercise_count": 8,
    "cohort_scope": "school",
}


async def test_settings_are_saved(console):
    await console.submit_form("/ranking", **SETTINGS)

    assert find_field_value(await console.get_page("/ranking"), "min_exercise_count") == "8"


async def test_year_cannot_start_on_a_missing_day(console):
    fields = SETTINGS | {"year_start_month": 2, "year_start_day": 29}

    response = await console.submit_form("/ranking", **fields)

    assert "That month does not have this day every year." in response.text


async def test_recompute_ranks_the_current_year(console, factory):
    await console.submit_form("/ranking/recompute")

    [ranking] = await factory.list_rows(YearRanking)
    assert ranking.starts_at <= ranking.computed_at < ranking.ends_at


async def test_export_keeps_names_as_text_and_grades_as_numbers(console, factory):
    student = await factory.create_user(last_name="=1+1", first_name="Léa", identifier="007")
    await factory.insert_row(
        YearGrade(
            user_id=student.id,
            school_year="2025-2026",
            average_score=81.5,
            grade=2,
            rank=3,
            cohort_size=20,
            computed_at=datetime.now(UTC),
        )
    )

    response = await console.get_page("/ranking/years/2025-2026/export")

    sheet = load_workbook(BytesIO(response.content), data_only=True).active
    assert [cell.value for cell in sheet[2]] == ["=1+1", "Léa", "007", None, 81.5, 2, 3, 20]
