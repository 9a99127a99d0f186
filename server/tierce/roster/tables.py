"""Turns a CSV or xlsx file into rows of cell texts."""

import csv
import io
import zipfile
from collections.abc import Iterable, Iterator

from charset_normalizer import from_bytes
from openpyxl import load_workbook

from tierce.roster.problems import RosterError, build_problem
from tierce.translation import mark_translatable as _

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 40 * 1024 * 1024
MAX_SHEET_ROWS = 50_000
MAX_SHEET_COLUMNS = 100
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"

Table = Iterable[list[str]]


def read_tables(content: bytes) -> Iterator[Table]:
    """Yield each possible reading: one per sheet of a workbook, or one per CSV delimiter."""
    _require_size(len(content), MAX_FILE_BYTES)
    if content.startswith(ZIP_SIGNATURE):
        yield from _read_sheets(content)
        return
    text = str(from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best() or "")
    for delimiter in DELIMITERS:
        yield csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)


def _read_sheets(content: bytes) -> list[Table]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            _require_size(
                sum(item.file_size for item in archive.infolist()), MAX_UNCOMPRESSED_BYTES
            )
        tables: list[Table] = []
        for sheet in load_workbook(io.BytesIO(content), read_only=True, data_only=True).worksheets:
            rows = sheet.iter_rows(
                max_row=MAX_SHEET_ROWS, max_col=MAX_SHEET_COLUMNS, values_only=True
            )
            tables.append([["" if value is None else str(value) for value in row] for row in rows])
        return tables
    except (zipfile.BadZipFile, KeyError, OSError, SyntaxError, ValueError) as error:
        message = _("This workbook cannot be read. Save it as .xlsx or as CSV.")
        raise RosterError([build_problem(message)]) from error


def _require_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise RosterError([build_problem(_("The file is too large. The limit is 5 MB."))])
