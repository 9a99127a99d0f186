import re
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from tests.auth.requests import post_login, post_refresh
from tierce.auth.codes import issue_code
from tierce.models import CodePurpose, PasswordCode

NEW_PASSWORD = "a new passphrase"


async def post_forgot(client, identifier, **fields):
    return await client.post("/auth/forgot", json={"identifier": identifier, **fields})


async def post_reset(client, user, code, password=NEW_PASSWORD):
    body = {"identifier": user.identifier, "code": code, "password": password}
    return await client.post("/auth/reset", json=body)


@pytest.fixture
async def code(client, mailer, student):
    await post_forgot(client, student.identifier)
    return re.search(r"\w{4}-\w{4}-\w{4}", mailer.sent_mails[0].body).group()


async def test_forgot_mails_the_address_of_the_account(client, mailer, student):
    await post_forgot(client, student.identifier)

    assert [mail.recipient for mail in mailer.sent_mails] == [student.email]


async def test_forgot_writes_in_the_requested_language(client, mailer, student):
    await post_forgot(client, student.identifier, language="fr")

    assert mailer.sent_mails[0].body.startswith("Bonjour Léa")


async def test_forgot_gives_202_for_an_unknown_identifier(client):
    response = await post_forgot(client, "nobody")

    assert response.status_code == 202


async def test_forgot_gives_202_when_smtp_is_down(client, mailer, student):
    mailer.error = ConnectionRefusedError()

    response = await post_forgot(client, student.identifier)

    assert response.status_code == 202


async def test_forgot_sends_at_most_five_mails_an_hour(client, mailer, student):
    for _ in range(7):
        await post_forgot(client, student.identifier)

    assert len(mailer.sent_mails) == 5


async def test_code_is_stored_as_a_digest(session_factory, code):
    async with session_factory() as session:
        code_hash = await session.scalar(select(PasswordCode.code_hash))

    assert re.fullmatch(r"[0-9a-f]{64}", code_hash)


async def test_reset_sets_the_password(client, student, code):
    await post_reset(client, student, code)

    response = await post_login(client, student.identifier, NEW_PASSWORD)

    assert response.status_code == 200


async def test_code_ignores_case_and_grouping(client, student, code):
    response = await post_reset(client, student, f" {code.lower().replace('-', ' ')} ")

    assert response.status_code == 200


async def test_code_works_once(client, student, code):
    await post_reset(client, student, code)

    response = await post_reset(client, student, code)

    assert (response.status_code, response.json()["code"]) == (400, "invalidCode")


async def test_code_expires_after_30_minutes(client, student, code, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=31))

    response = await post_reset(client, student, code)

    assert response.status_code == 400


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(client, student, code, failure_count, expected_status):
    for _ in range(failure_count):
        await post_reset(client, student, "2222-2222-2222")

    response = await post_reset(client, student, code)

    assert response.status_code == expected_status


async def test_password_under_ten_characters_is_refused(client, student, code):
    response = await post_reset(client, student, code, password="too short")

    assert response.status_code == 422


async def test_reset_revokes_other_devices(client, factory, student, code):
    other_tokens = await factory.create_tokens(student)
    await post_reset(client, student, code)

    response = await post_refresh(client, other_tokens)

    assert response.status_code == 401


async def test_reset_request_keeps_an_activation_code_valid(
    client, factory, session_factory, settings
):
    user = await factory.create_user(password=None)
    async with session_factory.begin() as session:
        activation_code = await issue_code(session, settings, user.id, CodePurpose.ACTIVATION)
    await post_forgot(client, user.identifier)

    response = await post_reset(client, user, activation_code)

    assert response.status_code == 200
