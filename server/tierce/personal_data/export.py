import asyncio
from pathlib import Path
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce import models
from tierce.files.storage import get_file_path
from tierce.models import StoredFile, Submission, User

# For each exported table, the column that names the person whose row it is.
OWNER_COLUMNS = [
    models.User.id,
    models.Attempt.user_id,
    models.ChapterRead.user_id,
    models.ClassSession.teacher_id,
    models.ClassTeacher.teacher_id,
    models.Homework.teacher_id,
    models.Message.author_id,
    models.MessageReport.reporter_id,
    models.Score.owner_id,
    models.Submission.student_id,
    models.Thread.created_by,
    models.ThreadRead.user_id,
    models.YearGrade.user_id,
]
MUSIC_XML_COLUMN_NAMES = ("content", "score_content")


def select_personal_files(user: User) -> Select[StoredFile]:
    """The user's uploads, and the annotated files that were returned to them."""
    returned_file_ids = select(Submission.annotated_file_id).filter_by(student_id=user.id)
    return select(StoredFile).where(
        or_(StoredFile.uploader_id == user.id, StoredFile.id.in_(returned_file_ids))
    )


async def write_export(
    session: AsyncSession, media_directory: Path, user: User, target: IO[bytes]
) -> None:
    """Write a ZIP with a JSON file per table, each score as MusicXML, and the user's files."""
    with ZipFile(target, "w", ZIP_DEFLATED) as archive:
        for owner_column in OWNER_COLUMNS:
            table = owner_column.class_.__table__
            result = await session.execute(select(table).where(owner_column == user.id))
            rows = [dict(row) for row in result.mappings()]
            await asyncio.to_thread(_write_table, archive, table.name, rows)
        for file in await session.scalars(select_personal_files(user)):
            path = get_file_path(media_directory, file.id)
            await asyncio.to_thread(archive.write, path, f"files/{file.id}/{file.name}")


def _write_table(archive: ZipFile, table_name: str, rows: list[dict[str, object]]) -> None:
    for row in rows:
        row.pop("password_hash", None)
        for column_name in MUSIC_XML_COLUMN_NAMES:
            if music_xml := row.pop(column_name, None):
                archive.writestr(f"{table_name}/{row['id']}.musicxml", str(music_xml))
    archive.writestr(f"{table_name}.json", to_json(rows, indent=2))
