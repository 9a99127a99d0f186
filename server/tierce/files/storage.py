"""The content of uploads, in the media directory. Nothing here uses the database."""

import asyncio
import errno
import os
import shutil
import unicodedata
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import filetype

from tierce.errors import ErrorCode, InvalidInputError, StorageFullError, TooLargeError
from tierce.models import StoredFile

# The limit of the phones' file systems, where a download keeps its name.
MAX_NAME_BYTES = 255


def get_file_path(media_directory: Path, file_id: UUID) -> Path:
    return media_directory / str(file_id)


@asynccontextmanager
async def store_upload(
    media_directory: Path, source: BinaryIO, *, name: str, uploader_id: UUID | None, max_bytes: int
) -> AsyncIterator[StoredFile]:
    """Copy `source` to disk and yield its row, which the caller commits inside the block.

    If the copy or the block fails, the content is removed.
    """
    size_bytes = source.seek(0, os.SEEK_END)
    if size_bytes == 0:
        raise InvalidInputError(ErrorCode.EMPTY_FILE, "size_bytes=0")
    if size_bytes > max_bytes:
        detail = f"size_bytes={size_bytes} exceeds max_bytes={max_bytes}"
        raise TooLargeError(ErrorCode.TOO_LARGE, detail)

    file_id = uuid4()
    path = get_file_path(media_directory, file_id)
    try:
        await asyncio.to_thread(_write_content, source, path)
        yield StoredFile(
            id=file_id,
            uploader_id=uploader_id,
            name=_sanitize_name(name),
            media_type=filetype.guess_mime(path) or "application/octet-stream",
            size_bytes=size_bytes,
        )
    except BaseException:
        path.unlink(missing_ok=True)
        raise


def is_disk_full(error: BaseException | None) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)


@contextmanager
def translate_full_disk_error() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if is_disk_full(error):
            raise StorageFullError from error
        raise


def _write_content(source: BinaryIO, path: Path) -> None:
    source.seek(0)
    with translate_full_disk_error():
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        with path.open("xb") as target:
            shutil.copyfileobj(source, target)
            target.flush()
            os.fsync(target.fileno())


def _sanitize_name(name: str) -> str:
    """Remove directories and control characters. A long name keeps its end, with the extension."""
    base_name = unicodedata.normalize("NFC", name).replace("\\", "/").rpartition("/")[2]
    visible_name = "".join(
        character for character in base_name if not unicodedata.category(character).startswith("C")
    )
    return visible_name.encode()[-MAX_NAME_BYTES:].decode(errors="ignore").strip(". ") or "file"
