"""Reads uploaded ZIP archives, such as `.mxl` and `.xlsx` files, in bounded memory."""

import io
import zlib
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo


class ArchiveTooLargeError(ValueError):
    """The entries of an archive exceed the limit once they are decompressed."""


def extract_archive(content: bytes, max_bytes: int) -> dict[str, bytes]:
    """Return the entries by name, or raise `ValueError`."""
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            size_bytes = sum(entry.file_size for entry in archive.infolist())
            if size_bytes > max_bytes:
                raise ArchiveTooLargeError(f"size_bytes={size_bytes} exceeds max_bytes={max_bytes}")
            return {entry.filename: _read_entry(archive, entry) for entry in archive.infolist()}
    except (BadZipFile, EOFError, RuntimeError, zlib.error) as error:
        raise ValueError("content is not a readable ZIP archive") from error


def _read_entry(archive: ZipFile, entry: ZipInfo) -> bytes:
    # `file_size` can be false. `zipfile` bounds its output only for deflate with a read size.
    if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise ValueError(f"compress_type={entry.compress_type} is not supported")
    with archive.open(entry) as file:
        return file.read(entry.file_size)
