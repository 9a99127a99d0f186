from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.models import SchoolSettings
from tierce.school.schemas import SchoolSettingsFields

SELECT_SCHOOL_SETTINGS = select(SchoolSettings.__table__)


async def get_school_settings(session: AsyncSession) -> SchoolSettingsFields:
    row = (await session.execute(SELECT_SCHOOL_SETTINGS)).first()
    return SchoolSettingsFields.model_validate(row) if row else SchoolSettingsFields()


async def save_school_settings(session: AsyncSession, fields: SchoolSettingsFields) -> None:
    """Replace the settings. Grades follow them at the next `compute_grades`."""
    values = fields.model_dump(mode="json", by_alias=False)
    await session.execute(
        insert(SchoolSettings)
        .values(values)
        .on_conflict_do_update(index_elements=[SchoolSettings.id], set_=values)
    )
