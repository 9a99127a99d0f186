import re
from itertools import product
from uuid import uuid4

import pytest

from tests.robustness.generated_input import (
    generate_valid_input,
    generate_variants,
    list_operations,
    send_input,
)

PUBLIC_PATHS = {
    "/auth/forgot",
    "/auth/login",
    "/auth/logout",
    "/auth/refresh",
    "/auth/reset",
    "/crash-reports",
    "/health",
}
# Their generated input has a wrong password, code or token.
CREDENTIAL_PATHS = {
    "/auth/login",
    "/auth/logout",
    "/auth/password",
    "/auth/refresh",
    "/auth/reset",
    "/videos/{file_ref}",
}


@pytest.fixture
async def clients(create_client, school):
    (teacher,) = school.teachers_by_class_id.values()
    return [await create_client(account.user) for account in (school.students[0], teacher)]


@pytest.fixture
def valid_requests(school, row_ids):
    known_values = row_ids | {
        "annotated_ref": None,
        "attachment_ref": None,
        "end_time": "11:00",
        "exercise_id": school.exercise_id,
        "identifier": school.students[0].user.identifier,
        "start_time": "10:00",
    }
    # The student hands in a score for new homework, so that the correction's version stays valid.
    new_homework = {"homework_id": uuid4(), "file_ref": None}
    overrides_by_path = {"/homework/{homework_id}": new_homework, "/submissions": new_homework}
    return [
        (
            method,
            path,
            generate_valid_input(operation, known_values | overrides_by_path.get(path, {})),
        )
        for method, path, operation in list_operations()
    ]


async def test_generated_input_is_accepted_before_it_is_varied(clients, valid_requests):
    refused_routes = {(method, path) for method, path, _ in valid_requests}

    for (method, path, valid_input), client in product(valid_requests, clients):
        if (await send_input(client, method, path, valid_input)).is_success:
            refused_routes.discard((method, path))

    # The new homework has a submission, which prevents its deletion.
    refused_routes.remove(("DELETE", "/homework/{homework_id}"))
    assert {path for _, path in refused_routes} == CREDENTIAL_PATHS


async def test_no_generated_input_gives_a_server_error(clients, valid_requests):
    for (method, path, valid_input), client in product(valid_requests, clients):
        if (await send_input(client, method, path, valid_input)).status_code == 403:
            continue
        for variant in generate_variants(valid_input):
            response = await send_input(client, method, path, variant)

            assert not response.is_server_error, (method, path, variant)


async def test_only_public_routes_accept_an_anonymous_caller(client):
    open_paths = set()

    for method, path, _ in list_operations():
        url = re.sub(r"\{.+?\}", str(uuid4()), path)
        if (await client.request(method, url, params={"token": ""})).status_code != 401:
            open_paths.add(path)

    assert open_paths == PUBLIC_PATHS
