"""Generates a valid request from an OpenAPI operation, then variants with extreme values."""

import json
from copy import deepcopy
from functools import reduce
from operator import getitem
from random import Random
from urllib.parse import quote, urlencode
from uuid import UUID

from pydantic.alias_generators import to_snake

from dev.benchmark.routes import get_openapi_document

SEED = 9
COMBINED_VARIANT_COUNT = 5
EXTREME_STRINGS = ["", "a\x00b", "\ud800", "𝄞İﷺ" * 40, "x" * 6000]
EXTREME_NUMBERS = [-1, 2**31 - 1, 2**63, 10**400, float("nan"), float("inf")]
EXTREME_VALUES_BY_TYPE = {
    str: [None, *EXTREME_STRINGS],
    int: EXTREME_NUMBERS,
    bool: [None],
    list: [None, [], [None]],
    dict: [None, {}, "text"],
    UUID: [None, "\x00", UUID(int=0)],
}
VALID_VALUES_BY_FORMAT = {
    "boolean": True,
    "date": "2030-03-31",
    "date-time": "2030-01-01T00:00:00Z",
    "integer": 1,
    "number": 1,
    "string": "abcdefghij",
    "uuid": UUID(int=1),
}
EXTREME_DATES_BY_FORMAT = {
    "date": ["0001-01-01", "2000-01-01", "2200-01-01", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "1900-01-01T00:00:00Z",
        "9000-01-01T00:00:00Z",
        "9999-12-31T23:59:59-23:59",
        1e18,
    ],
}


def list_operations():
    """Returns each (method, path, operation). Deletions come last, since they remove rows."""
    operations = [
        (method.upper(), path, operation)
        for path, operations_by_method in get_openapi_document()["paths"].items()
        for method, operation in operations_by_method.items()
    ]
    return sorted(operations, key=lambda item: item[0] == "DELETE")


def generate_valid_input(operation, known_values):
    """`known_values` gives, by snake_case name, the values that no schema implies."""
    request_input = {"path": {}, "query": {}}
    for parameter in operation.get("parameters", []):
        name = parameter["name"]
        request_input[parameter["in"]][name] = _generate_value(
            parameter["schema"], name, known_values
        )
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        request_input[media_type] = {"body": _generate_value(content["schema"], "", known_values)}
    return request_input


def generate_variants(valid_input):
    """Yields each single replacement by an extreme value, then seeded pairs of them."""
    replacements = [
        replacement
        for location, values in valid_input.items()
        for name, value in values.items()
        for replacement in _list_replacements(value, (location, name))
    ]
    for replacement in replacements:
        yield _apply_replacements(valid_input, [replacement])
    random = Random(SEED)
    for _ in range(COMBINED_VARIANT_COUNT if replacements else 0):
        yield _apply_replacements(valid_input, random.sample(replacements, 2))


async def send_input(client, method, path, request_input):
    segments = {
        name: quote(str(value), errors="surrogatepass")
        for name, value in request_input["path"].items()
    }
    url = f"{path.format_map(segments)}?{urlencode(request_input['query'], errors='surrogatepass')}"
    if "multipart/form-data" in request_input:
        body = request_input["multipart/form-data"]["body"]
        fields = body if isinstance(body, dict) else {}
        content, name = (
            str(fields.get(key)).encode(errors="surrogatepass") for key in ("file", "name")
        )
        return await client.request(method, url, files={"file": content}, data={"name": name})
    content = json.dumps(request_input.get("application/json", {}).get("body"), default=str)
    return await client.request(
        method, url, content=content, headers={"Content-Type": "application/json"}
    )


def _generate_value(schema, name, known_values):
    if to_snake(name) in known_values:
        return known_values[to_snake(name)]
    if "$ref" in schema:
        schemas = get_openapi_document()["components"]["schemas"]
        return _generate_value(schemas[schema["$ref"].rpartition("/")[2]], name, known_values)
    if "anyOf" in schema:
        return _generate_value(schema["anyOf"][0], name, known_values)
    if "const" in schema:
        return schema["const"]
    if "enum" in schema:
        return schema["enum"][0]
    if schema["type"] == "object":
        return {
            key: _generate_value(item, key, known_values)
            for key, item in schema["properties"].items()
        }
    if schema["type"] == "array":
        items = schema.get("prefixItems") or schema["items"].get("oneOf") or [schema["items"]]
        return [_generate_value(item, name.removesuffix("s"), known_values) for item in items]
    return VALID_VALUES_BY_FORMAT[schema.get("format", schema["type"])]


def _list_replacements(value, key_path):
    extreme_values = EXTREME_VALUES_BY_TYPE.get(
        UUID if isinstance(value, UUID) else type(value), []
    )
    for date_format, extreme_dates in EXTREME_DATES_BY_FORMAT.items():
        if value == VALID_VALUES_BY_FORMAT[date_format]:
            extreme_values = extreme_dates
    replacements = [(key_path, extreme_value) for extreme_value in extreme_values]
    if isinstance(value, dict | list):
        for key, child in value.items() if isinstance(value, dict) else enumerate(value):
            replacements += _list_replacements(child, (*key_path, key))
    return replacements


def _apply_replacements(valid_input, replacements):
    variant = deepcopy(valid_input)
    # Deepest first, because replacing a parent removes its children.
    for key_path, value in sorted(replacements, key=lambda item: -len(item[0])):
        reduce(getitem, key_path[:-1], variant)[key_path[-1]] = value
    return variant
