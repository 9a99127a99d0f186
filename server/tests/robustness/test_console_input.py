from html.parser import HTMLParser

FORM_PATHS = [
    "/activate",
    "/book/{chapter_id}",
    "/book/{chapter_id}/examples/new",
    "/book/{chapter_id}/video/new",
    "/classes/new",
    "/classes/sessions/{session_id}",
    "/classes/{class_id}/move",
    "/classes/{class_id}/sessions/new",
    "/people/new/student",
    "/people/{student_id}",
    "/ranking",
    "/roster",
    "/sign-in",
]
EXTREME_VALUES = [None, "", "a\x00b", "\ud800", "𝄞İﷺ" * 40, "9" * 6000, "-1", "NaN", "9999-12-31"]
VALID_VALUES_BY_NAME = {
    "day": "2030-03-31",
    "email": "anne@example.org",
    "end_time": "11:00",
    "start_time": "10:00",
}
# With UTF-7, a multipart field can decode to a lone surrogate.
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part; charset=utf-7"}


class FormFiller(HTMLParser):
    """Collects a valid value for each field of a page."""

    def __init__(self):
        super().__init__()
        self.values = {}
        self.field_name = None

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        if tag in ("input", "select", "textarea", "option"):
            self.field_name = attributes.get("name", self.field_name)
            page_value = attributes.get("value") or "abcdefghij"
            self.values[self.field_name] = VALID_VALUES_BY_NAME.get(self.field_name, page_value)


async def post_multipart(console, path, values):
    parts = {
        name: (None, value.encode("utf-7")) for name, value in values.items() if value is not None
    }
    return await console.client.post(f"/admin{path}", files=parts, headers=MULTIPART_HEADERS)


async def test_no_extreme_field_value_gives_a_server_error(console, row_ids):
    for path in (template.format_map(row_ids) for template in FORM_PATHS):
        form = FormFiller()
        form.feed((await console.get_page(path)).raise_for_status().text)
        for name in form.values:
            for value in EXTREME_VALUES:
                response = await post_multipart(console, path, form.values | {name: value})

                assert not response.is_server_error, (path, name, value)


async def test_no_extreme_list_parameter_gives_a_server_error(console):
    for query in ["search=%00", "search=%ED%A0%80", "search=%25%5C(", "page=0", f"page={2**63}"]:
        assert not (await console.client.get(f"/admin/people?{query}")).is_server_error
