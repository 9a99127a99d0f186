"""Reads the MusicXML file of a chapter's example."""

import io
from xml.etree.ElementTree import tostring
from zipfile import BadZipFile, ZipFile, is_zipfile

from defusedxml.ElementTree import fromstring

MAX_EXAMPLE_BYTES = 1024 * 1024


def parse_example_file(content: bytes) -> str:
    """Return the text of a `.musicxml` or `.mxl` file, or raise `ValueError`."""
    try:
        if is_zipfile(io.BytesIO(content)):
            content = _extract_score(ZipFile(io.BytesIO(content)))
        if len(content) > MAX_EXAMPLE_BYTES:
            raise ValueError(f"content exceeds MAX_EXAMPLE_BYTES={MAX_EXAMPLE_BYTES}")
        root = fromstring(content)
        if root.tag != "score-partwise":
            raise ValueError(f"root tag={root.tag!r}, expected score-partwise")
        return tostring(root, encoding="unicode")
    except (BadZipFile, KeyError, RecursionError, SyntaxError) as error:
        raise ValueError("content is not MusicXML") from error


def _extract_score(archive: ZipFile) -> bytes:
    def read_entry(name: str) -> bytes:
        with archive.open(name) as entry:
            return entry.read(MAX_EXAMPLE_BYTES + 1)

    root_file = fromstring(read_entry("META-INF/container.xml")).find(".//{*}rootfile")
    return read_entry("" if root_file is None else root_file.attrib["full-path"])
