"""Reads the MusicXML file of a chapter's example."""

import io
from xml.etree.ElementTree import Element, tostring
from zipfile import is_zipfile

from defusedxml.ElementTree import fromstring

from tierce.archives import extract_archive

MAX_EXAMPLE_BYTES = 1024 * 1024
# An `.mxl` file can also contain parts and images.
MAX_EXPANDED_BYTES = 10 * 1024 * 1024


def parse_example_file(content: bytes) -> str:
    """Return the text of a `.musicxml` or `.mxl` file, or raise `ValueError`."""
    try:
        root = _parse_xml(_extract_score(content) if is_zipfile(io.BytesIO(content)) else content)
        if root.tag != "score-partwise":
            raise ValueError(f"root tag={root.tag!r}, expected score-partwise")
        return tostring(root, encoding="unicode")
    except (LookupError, RecursionError, SyntaxError) as error:
        raise ValueError("content is not MusicXML") from error


def _extract_score(content: bytes) -> bytes:
    entries = extract_archive(content, MAX_EXPANDED_BYTES)
    root_file = _parse_xml(entries["META-INF/container.xml"]).find(".//{*}rootfile")
    return entries["" if root_file is None else root_file.attrib["full-path"]]


def _parse_xml(content: bytes) -> Element:
    if len(content) > MAX_EXAMPLE_BYTES:
        raise ValueError(f"content exceeds MAX_EXAMPLE_BYTES={MAX_EXAMPLE_BYTES}")
    root: Element = fromstring(content)
    return root
