from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import ColumnElement, delete, event, exists
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from tierce.files.storage import get_file_path
from tierce.models import Base, StoredFile

# A draft on a phone can refer to an upload that is not attached yet.
UNATTACHED_FILE_LIFETIME = timedelta(days=30)


async def delete_unattached_files(
    session: AsyncSession, media_directory: Path, condition: ColumnElement[bool]
) -> None:
    """Delete the files that match `condition` and that no foreign key refers to."""
    references = [
        exists().where(foreign_key.parent == StoredFile.id)
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is StoredFile.__table__
    ]
    statement = delete(StoredFile).where(condition, *(~reference for reference in references))
    file_ids = (await session.scalars(statement.returning(StoredFile.id))).all()

    # A rollback restores the rows, so their content must still exist then.
    @event.listens_for(session.sync_session, "after_commit", once=True)
    def delete_content(_session: Session) -> None:
        for file_id in file_ids:
            get_file_path(media_directory, file_id).unlink(missing_ok=True)


async def delete_expired_files(session: AsyncSession, media_directory: Path, now: datetime) -> None:
    is_expired = StoredFile.created_at < now - UNATTACHED_FILE_LIFETIME
    await delete_unattached_files(session, media_directory, is_expired)
