import csv
import io
import json
import unicodedata

import pytest
from openpyxl import Workbook
from typer.testing import CliRunner

from tierce.cli import cli
from tierce.roster.parsing import parse_roster
from tierce.roster.problems import RosterError

HEADER = ["last_name", "first_name", "email", "class"]
PEOPLE = [
    ["Bœuf", "Héloïse", "heloise@example.org", "Écriture 1"],
    ["d’Indy, fils", "Jean François", "jf@example.org", "2"],
]
TABLE = [HEADER, *PEOPLE]


def write_csv(rows, encoding="utf-8", **options):
    text = io.StringIO()
    csv.writer(text, **options).writerows(rows)
    return text.getvalue().encode(encoding)


def write_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


SAVED_FILES = {
    "comma": write_csv(TABLE),
    "byte order mark": write_csv(TABLE, "utf-8-sig"),
    "semicolon in Windows-1252": write_csv(TABLE, "cp1252", delimiter=";"),
    "tab in UTF-16": write_csv(TABLE, "utf-16", delimiter="\t"),
    "quoted": write_csv(TABLE, quoting=csv.QUOTE_ALL),
    "carriage returns": write_csv(TABLE, lineterminator="\r"),
    "separator line": b"sep=;\n" + write_csv(TABLE, delimiter=";"),
    "title and empty rows": write_csv([["Roster"], [], HEADER, PEOPLE[0], [""] * 4, PEOPLE[1]]),
    "French header": write_csv([["NOM", "Prénom", "Adresse e-mail", "Classe"], *PEOPLE]),
    "reversed and extra columns": write_csv([["x", *reversed(row)] for row in TABLE]),
    "padded cells": write_csv([[f"\u00a0{cell} " for cell in row] for row in TABLE]),
    "decomposed accents": unicodedata.normalize("NFD", write_csv(TABLE).decode()).encode(),
    "xlsx with a numeric cell": write_workbook([HEADER, PEOPLE[0], [*PEOPLE[1][:3], 2]]),
    "second sheet": write_workbook([["Instructions"]], TABLE),
}
REFUSED_FILES = {
    "No header row": write_csv(PEOPLE),
    "header but no people": write_csv([HEADER]),
    "missing from the header": write_csv([row[:3] for row in TABLE]),
    "same meaning: email, Mail": write_csv([[*HEADER, "Mail"], *PEOPLE]),
    "Row 2: “class” is empty": write_csv([HEADER, PEOPLE[0][:3]]),
    "“admin” must be student or teacher": write_csv([[*HEADER, "role"], [*PEOPLE[0], "admin"]]),
    "workbook cannot be read": write_workbook(TABLE)[:500],
    "too large": bytes(5 * 1024 * 1024 + 1),
}


@pytest.mark.parametrize("name", SAVED_FILES)
def test_every_way_of_saving_gives_the_same_rows(name):
    rows = parse_roster(SAVED_FILES[name])

    assert [[row.last_name, row.first_name, row.email, row.class_name] for row in rows] == PEOPLE


@pytest.mark.parametrize("cause", REFUSED_FILES)
def test_refusal_names_the_cause(cause):
    with pytest.raises(RosterError, match=cause):
        parse_roster(REFUSED_FILES[cause])


def test_every_bad_row_is_reported():
    content = write_csv([HEADER, ["Roy", "Anne", "anne", "A"], PEOPLE[0], ["Roy"]])

    with pytest.raises(RosterError) as error:
        parse_roster(content)

    assert [problem.line_number for problem in error.value.problems] == [2, 4]


def test_check_roster_prints_json_without_settings(tmp_path):
    path = tmp_path / "roster.csv"
    path.write_bytes(write_csv(TABLE[:2]))

    result = CliRunner().invoke(cli, ["check-roster", str(path)], env={"DATABASE_URL": None})

    assert json.loads(result.output) == [
        {
            "lastName": "Bœuf",
            "firstName": "Héloïse",
            "email": "heloise@example.org",
            "className": "Écriture 1",
            "identifier": None,
            "role": "student",
        }
    ]
