"""Reads a roster file. It needs neither a database nor settings."""

import csv
import unicodedata
from collections.abc import Iterator
from typing import Literal

from pydantic import EmailStr, ValidationError

from tierce.roster.problems import RosterError, RosterProblem, build_problem
from tierce.roster.tables import read_tables
from tierce.schemas import ApiModel, ShortText
from tierce.translation import mark_translatable as _
from tierce.users.identifiers import fold_text
from tierce.users.schemas import Identifier

MAX_ROW_COUNT = 5_000
REQUIRED_FIELDS = ["last_name", "first_name", "email", "class_name"]
# Headings and roles as `fold_text` returns them.
HEADINGS = {
    "last_name": {"lastname", "surname", "familyname", "name", "nom", "nomdefamille"},
    "first_name": {"firstname", "givenname", "forename", "prenom"},
    "email": {"email", "emailaddress", "mail", "courriel", "mel", "adresseemail", "adressemail"},
    "class_name": {"class", "classname", "classe"},
    "identifier": {"identifier", "username", "login", "identifiant"},
    "role": {"role"},
}
ROLE_NAMES = {
    **dict.fromkeys(["student", "pupil", "eleve", "etudiant", "etudiante"], "student"),
    **dict.fromkeys(
        ["teacher", "professeur", "professeure", "enseignant", "enseignante"], "teacher"
    ),
}

NumberedRows = Iterator[tuple[int, list[str]]]


class RosterRow(ApiModel):
    line_number: int
    last_name: ShortText
    first_name: ShortText
    email: EmailStr
    class_name: ShortText | None = None
    identifier: Identifier | None = None
    role: Literal["student", "teacher"] = "student"


def parse_roster(content: bytes) -> list[RosterRow]:
    """Return the normalised rows, or raise `RosterError` with every problem."""
    try:
        for table in read_tables(content):
            rows = enumerate(table, start=1)
            # Rows above the header, such as a title, are skipped.
            header = next((cells for _number, cells in rows if len(_find_columns(cells)) > 2), None)
            if header:
                return _parse_rows(header, rows)
    except csv.Error as error:
        raise RosterError([build_problem(_("A quotation mark is never closed."))]) from error
    message = _(
        "No header row was found. Name the columns Last name, First name, E-mail and Class."
    )
    raise RosterError([build_problem(message)])


def _find_columns(cells: list[str]) -> dict[str, list[int]]:
    headings = [fold_text(cell) for cell in cells]
    return {
        field: [index for index, heading in enumerate(headings) if heading in names]
        for field, names in HEADINGS.items()
        if not names.isdisjoint(headings)
    }


def _require_columns(header: list[str]) -> dict[str, int]:
    columns = _find_columns(header)
    for indices in columns.values():
        if len(indices) > 1:
            names = ", ".join(header[index] for index in indices)
            message = _("These columns have the same meaning: {names}. Keep one.")
            raise RosterError([build_problem(message, names=names)])
    if not columns.keys() >= set(REQUIRED_FIELDS):
        message = _("Last name, First name, E-mail or Class is missing from the header: {names}.")
        raise RosterError([build_problem(message, names=", ".join(filter(None, header)))])
    return {field: indices[0] for field, indices in columns.items()}


def _parse_rows(header: list[str], rows: NumberedRows) -> list[RosterRow]:
    columns = _require_columns(header)
    roster_rows: list[RosterRow] = []
    problems: list[RosterProblem] = []
    for line_number, cells in rows:
        texts = {
            field: _clean_cell(cells[index])
            for field, index in columns.items()
            if index < len(cells)
        }
        values = {field: text for field, text in texts.items() if text}
        if not values or cells == header:
            continue
        if len(roster_rows) + len(problems) == MAX_ROW_COUNT:
            raise RosterError([build_problem(_("The file has more than 5,000 people."))])
        result = _parse_row(
            line_number, values, {field: header[index] for field, index in columns.items()}
        )
        if isinstance(result, RosterRow):
            roster_rows.append(result)
        else:
            problems.append(result)
    if problems or not roster_rows:
        raise RosterError(problems or [build_problem(_("The file has a header but no people."))])
    return roster_rows


def _parse_row(
    line_number: int, values: dict[str, str], headings: dict[str, str]
) -> RosterRow | RosterProblem:
    normalized_values = {
        "line_number": line_number,
        "email": values.get("email", "").lower(),
        "role": ROLE_NAMES.get(fold_text(values.get("role", "student"))),
    }
    try:
        row = RosterRow.model_validate(values | normalized_values, by_alias=False, by_name=True)
        if row.class_name or row.role == "teacher":
            return row
        field = "class_name"
    except ValidationError as error:
        field = str(error.errors()[0]["loc"][0])

    if field not in values:
        return build_problem(_("“{column}” is empty."), line_number, column=headings[field])
    if field == "role":
        message = _("The role “{value}” must be student or teacher.")
    else:
        message = _("“{value}” is not valid for “{column}”.")
    return build_problem(message, line_number, value=values[field][:200], column=headings[field])


def _clean_cell(cell: str) -> str:
    """Collapse white space, and remove invisible characters such as a zero-width space."""
    text = " ".join(unicodedata.normalize("NFC", cell).split())
    return "".join(filter(str.isprintable, text))
