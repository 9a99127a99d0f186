import pytest
from pydantic import ValidationError

from tierce.school.schemas import SchoolSettingsFields


async def test_default_time_zone_is_paris(student_client):
    assert (await student_client.get("/me")).json()["timeZone"] == "Europe/Paris"


async def test_profile_has_the_last_saved_time_zone(student_client, factory):
    await factory.save_school_settings(time_zone="Europe/Athens")
    await factory.save_school_settings(time_zone="Europe/Lisbon")

    assert (await student_client.get("/me")).json()["timeZone"] == "Europe/Lisbon"


@pytest.mark.parametrize(
    "fields",
    [
        {"time_zone": "Europe/Atlantis"},
        {"year_start_month": 2, "year_start_day": 29},
        {"min_exercise_count": 0},
    ],
)
def test_invalid_settings_are_refused(fields):
    with pytest.raises(ValidationError):
        SchoolSettingsFields(**fields)
