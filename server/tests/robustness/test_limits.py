"""Input past a limit, sent to a server process whose memory is capped."""

import io
import json
import resource
import sys
from itertools import repeat
from zipfile import ZIP_BZIP2, ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook
from websockets import ConnectionClosedError
from websockets.sync.client import connect

from dev.benchmark.clients import fetch_csrf_field, open_connection, open_console

MEGABYTE = 1024 * 1024
MAX_EXTRA_MEMORY_BYTES = 96 * MEGABYTE
EXPANDED_MEGABYTES = 100
SHEET_NAME = "xl/worksheets/sheet1.xml"
CONTAINER_XML = '<container><rootfile full-path="score.xml"/></container>'

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit needs Linux")


@pytest.fixture(autouse=True)
def memory_cap(server):
    max_bytes = server.read_memory_bytes("VmData") + MAX_EXTRA_MEMORY_BYTES
    limits = resource.prlimit(server.pid, resource.RLIMIT_DATA)
    resource.prlimit(server.pid, resource.RLIMIT_DATA, (max_bytes, limits[1]))
    yield
    resource.prlimit(server.pid, resource.RLIMIT_DATA, limits)


@pytest.fixture
def client(server, school):
    """Signed in to the console as an administrator, and to the API as a teacher."""
    (teacher,) = school.teachers_by_class_id.values()
    with open_console(server, school) as client:
        client.headers.update(school.create_headers(teacher))
        yield client


def put_json(client, url, content):
    return client.put(url, content=content, headers={"Content-Type": "application/json"})


def post_console_file(client, path, content):
    fields = fetch_csrf_field(client) | {"school_year": "2026-2027"}
    return client.post(f"/admin{path}", data=fields, files={"file": ("file", content)})


def build_archive(chunks_by_name, compression=ZIP_DEFLATED):
    output = io.BytesIO()
    with ZipFile(output, "w", compression, compresslevel=1) as archive:
        for name, chunks in chunks_by_name.items():
            with archive.open(name, "w") as entry:
                entry.writelines(chunks)
    return output.getvalue()


def build_mxl(chunks, compression=ZIP_DEFLATED):
    entries = {"META-INF/container.xml": [CONTAINER_XML.encode()], "score.xml": chunks}
    return build_archive(entries, compression)


def build_xlsx(entry_name, chunks):
    """Returns an empty workbook in which `entry_name` is replaced and comes last."""
    output = io.BytesIO()
    Workbook().save(output)
    with ZipFile(output) as archive:
        entries = {name: [archive.read(name)] for name in archive.namelist() if name != entry_name}
    return build_archive(entries | {entry_name: chunks})


def understate_last_entry_size(content):
    size_offset = content.rindex(b"PK\x01\x02") + 24
    return content[:size_offset] + (100).to_bytes(4, "little") + content[size_offset + 4 :]


def generate_spaces():
    return repeat(b" " * MEGABYTE, EXPANDED_MEGABYTES)


def generate_nested_xml(root_tag, depth):
    return [b"<%b>" % root_tag, b"<a>" * depth, b"</a>" * depth, b"</%b>" % root_tag]


REFUSED_EXAMPLES = {
    "expanding archive": lambda: build_mxl(generate_spaces()),
    "bzip2 archive": lambda: build_mxl([b"<score-partwise/>"], ZIP_BZIP2),
    "deep nesting": lambda: b"".join(generate_nested_xml(b"score-partwise", 140_000)),
    "entity": lambda: b'<!DOCTYPE a [<!ENTITY a "a">]><score-partwise>&a;</score-partwise>',
    "unknown encoding": lambda: b'<?xml version="1.0" encoding="none"?><score-partwise/>',
}
REFUSED_ROSTERS = {
    "expanding archive": (lambda: build_xlsx(SHEET_NAME, generate_spaces()), "too large"),
    "deep nesting": (
        lambda: build_xlsx(SHEET_NAME, generate_nested_xml(b"worksheet", 2_000_000)),
        "too large",
    ),
    "understated size": (
        lambda: understate_last_entry_size(build_xlsx("xl/workbook.xml", generate_spaces())),
        "cannot be read",
    ),
    "5,001 rows": (
        lambda: b"last name,first name,email,class\n" + b"Roy\n" * 5001,
        "more than 5,000",
    ),
}


@pytest.mark.parametrize(
    ("method", "path", "size_bytes"),
    [
        ("POST", "/threads", 256 * 1024 + 1),
        ("PUT", "/scores/{score_id}", 14 * MEGABYTE),
        ("POST", "/files", 26 * MEGABYTE),
        ("POST", "/admin/book/{chapter_id}/video/new", 2049 * MEGABYTE),
    ],
)
def test_declared_size_is_refused_before_the_body(
    server, client, row_ids, method, path, size_bytes
):
    headers = {"Content-Length": str(size_bytes), "Content-Type": "multipart/form-data; boundary=b"}
    request = client.build_request(method, path.format_map(row_ids), headers=headers)

    with open_connection(server) as connection:
        connection.request(method, request.url.path, headers=request.headers)

        assert connection.getresponse().status == 413


def test_chunked_body_is_refused_at_the_limit(client, row_ids):
    response = put_json(client, f"/scores/{row_ids['score_id']}", generate_spaces())

    assert response.status_code == 413


def test_deeply_nested_json_is_refused(client, row_ids):
    response = put_json(client, f"/scores/{row_ids['score_id']}", "[" * 5_000_000)

    assert response.json()["code"] == "invalidRequest"


def test_list_of_invalid_items_is_refused(client, row_ids):
    annotations = [{"kind": "finding", "positions": [{}] * 50}] * 5000
    body = {"version": 1, "mark": 10, "comment": "", "annotations": annotations}

    response = put_json(
        client, f"/submissions/{row_ids['submission_id']}/correction", json.dumps(body)
    )

    assert response.status_code == 422


def test_oversized_frame_closes_the_socket(server, school):
    url = server.build_socket_url(school.create_access_token(school.students[0]))

    with connect(url, proxy=None) as socket:
        # Compressed to 15 KB on the wire.
        socket.send("[" + "{}," * 5_000_000 + "{}]")

        with pytest.raises(ConnectionClosedError, match="1009"):
            socket.recv(timeout=30)


@pytest.mark.parametrize("name", REFUSED_EXAMPLES)
def test_example_file_is_refused(client, row_ids, name):
    path = f"/book/{row_ids['chapter_id']}/examples/new"

    response = post_console_file(client, path, REFUSED_EXAMPLES[name]())

    assert "This is not a MusicXML score" in response.text


@pytest.mark.parametrize("name", REFUSED_ROSTERS)
def test_roster_file_is_refused(client, name):
    build_content, expected_message = REFUSED_ROSTERS[name]

    assert expected_message in post_console_file(client, "/roster", build_content()).text
