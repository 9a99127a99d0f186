"""Turns a CSV or xlsx file into rows of cell texts."""

import csv
import io
import zipfile
from collections.abc import Iterable, Iterator

from charset_normalizer import from_bytes
from openpyxl import load_workbook

from tierce.archives import ArchiveTooLargeError, extract_archive
from tierce.roster.problems import RosterError, build_problem
from tierce.translation import mark_translatable as _

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 40 * 1024 * 1024
# Bounds the XML trees that openpyxl builds. A cell has about four tags.
MAX_TAG_COUNT = 1_000_000
MAX_SHEET_COUNT = 20
MAX_SHEET_ROWS = 50_000
MAX_SHEET_COLUMNS = 100
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
TOO_LARGE_MESSAGE = _("The file is too large. The limit is 5 MB.")

Table = Iterable[list[str]]


def read_tables(content: bytes) -> Iterator[Table]:
    """Yield each possible reading: one per sheet of a workbook, or one per CSV delimiter."""
    if len(content) > MAX_FILE_BYTES:
        raise RosterError([build_problem(TOO_LARGE_MESSAGE)])
    if content.startswith(ZIP_SIGNATURE):
        yield from _read_sheets(content)
        return
    text = str(from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best() or "")
    for delimiter in DELIMITERS:
        yield csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)


def _read_sheets(content: bytes) -> Iterator[Table]:
    try:
        workbook = load_workbook(_expand_workbook(content), read_only=True, data_only=True)
        for sheet in workbook.worksheets[:MAX_SHEET_COUNT]:
            rows = sheet.iter_rows(
                max_row=MAX_SHEET_ROWS, max_col=MAX_SHEET_COLUMNS, values_only=True
            )
            yield [
                ["" if value is None else str(value) for value in row] if any(row) else []
                for row in rows
            ]
    except ArchiveTooLargeError as error:
        raise RosterError([build_problem(TOO_LARGE_MESSAGE)]) from error
    except (LookupError, OSError, SyntaxError, TypeError, ValueError) as error:
        message = _("This workbook cannot be read. Save it as .xlsx or as CSV.")
        raise RosterError([build_problem(message)]) from error


def _expand_workbook(content: bytes) -> io.BytesIO:
    """Return an uncompressed copy, because openpyxl would decompress without a limit."""
    entries = extract_archive(content, MAX_UNCOMPRESSED_BYTES)
    tag_count = sum(entry.count(b"<") for entry in entries.values())
    if tag_count > MAX_TAG_COUNT:
        raise ArchiveTooLargeError(f"tag_count={tag_count} exceeds MAX_TAG_COUNT={MAX_TAG_COUNT}")
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        for name, entry in entries.items():
            archive.writestr(name, entry)
    return output
