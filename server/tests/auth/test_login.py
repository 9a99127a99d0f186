import asyncio
from datetime import UTC, datetime, timedelta

import bcrypt
import pytest

from tests.auth.requests import get_profile, post_login


async def fail_logins(client, identifier, count):
    return [await post_login(client, identifier, "wrong password") for _ in range(count)]


async def test_access_token_from_login_identifies_the_user(client, student):
    tokens = (await post_login(client, student.identifier)).json()

    response = await get_profile(client, tokens["accessToken"])

    assert response.json()["displayName"] == "Léa Moreau"


@pytest.mark.parametrize("typed_identifier", ["LÉA.Moreau", " léa.moreau ", "le\u0301a.moreau"])
async def test_identifier_ignores_case_padding_and_composition(client, factory, typed_identifier):
    await factory.create_user(identifier="léa.moreau")

    response = await post_login(client, typed_identifier)

    assert response.status_code == 200


async def test_wrong_password_gives_401(client, student):
    response = await post_login(client, student.identifier, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalidCredentials")


async def test_unknown_identifier_gets_the_response_of_a_wrong_password(client, student):
    known_response = await post_login(client, student.identifier, "wrong password")

    unknown_response = await post_login(client, "nobody", "wrong password")

    assert unknown_response.content == known_response.content


async def test_unknown_identifier_costs_one_bcrypt_hash(client, monkeypatch):
    salts = []
    monkeypatch.setattr(bcrypt, "hashpw", lambda _, salt: salts.append(salt) or b"")

    await post_login(client, "nobody")

    assert [salt[:7] for salt in salts] == [b"$2b$04$"]


async def test_inactive_account_with_correct_password_gives_403(client, factory):
    user = await factory.create_user(active=False)

    response = await post_login(client, user.identifier)

    assert (response.status_code, response.json()["code"]) == (403, "accountInactive")


async def test_inactive_account_with_wrong_password_gives_401(client, factory):
    user = await factory.create_user(active=False)

    response = await post_login(client, user.identifier, "wrong password")

    assert response.status_code == 401


async def test_account_without_password_cannot_log_in(client, factory):
    user = await factory.create_user(password=None)

    response = await post_login(client, user.identifier, "")

    assert response.status_code == 401


async def test_password_bytes_after_the_72nd_are_significant(client, factory):
    user = await factory.create_user(password="é" * 40 + "a")

    response = await post_login(client, user.identifier, "é" * 40 + "b")

    assert response.status_code == 401


async def test_ten_failures_block_the_correct_password(client, student):
    await fail_logins(client, student.identifier, 10)

    response = await post_login(client, student.identifier)

    assert response.status_code == 429


async def test_block_expires_after_15_minutes(client, student, time_machine):
    await fail_logins(client, student.identifier, 10)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    response = await post_login(client, student.identifier)

    assert response.status_code == 200


async def test_block_does_not_affect_a_classmate_at_the_same_address(client, student, factory):
    classmate = await factory.create_user()
    await fail_logins(client, student.identifier, 10)

    response = await post_login(client, classmate.identifier)

    assert response.status_code == 200


async def test_one_address_cannot_block_the_identifier_elsewhere(client, create_client, student):
    await fail_logins(client, student.identifier, 101)

    response = await post_login(await create_client(address="192.0.2.2"), student.identifier)

    assert response.status_code == 200


async def test_100_failures_block_the_identifier_at_every_address(create_client, student):
    for index in range(10):
        await fail_logins(await create_client(address=f"192.0.2.{index}"), student.identifier, 10)

    response = await post_login(await create_client(address="192.0.2.99"), student.identifier)

    assert response.status_code == 429


async def test_concurrent_guesses_get_at_most_ten_verdicts(client, student):
    guesses = [post_login(client, student.identifier, f"guess {index}") for index in range(25)]

    responses = await asyncio.gather(*guesses)

    assert [response.status_code for response in responses].count(401) == 10


async def test_validation_error_does_not_echo_the_password(client):
    response = await client.post("/auth/login", json={"password": "my secret phrase"})

    assert response.json() == {
        "code": "invalidRequest",
        "detail": "body.identifier: Field required",
    }


async def test_nul_character_in_identifier_gives_422(client):
    response = await post_login(client, "lea\x00")

    assert response.status_code == 422


async def test_body_over_256_kilobytes_gives_413(client):
    response = await post_login(client, "x" * 300_000)

    assert response.status_code == 413
