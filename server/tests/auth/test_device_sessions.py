from datetime import UTC, datetime, timedelta

import pytest

from tests.auth.requests import get_profile, post_refresh
from tierce.errors import AuthenticationError


@pytest.fixture
async def tokens(factory, student):
    return await factory.create_tokens(student)


async def test_access_token_expires_after_15_minutes(client, tokens, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    response = await get_profile(client, tokens.access_token)

    assert response.status_code == 401


async def test_refresh_token_is_not_an_access_token(client, tokens):
    response = await get_profile(client, tokens.refresh_token)

    assert response.status_code == 401


async def test_refresh_token_works_again_after_a_lost_response(client, tokens):
    await post_refresh(client, tokens)

    response = await post_refresh(client, tokens)

    assert response.status_code == 200


async def test_refresh_token_expires_after_30_unused_days(client, tokens, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=31))

    response = await post_refresh(client, tokens)

    assert response.status_code == 401


async def test_refresh_extends_the_session_by_30_days(client, tokens, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=29))
    await post_refresh(client, tokens)
    time_machine.shift(timedelta(days=29))

    response = await post_refresh(client, tokens)

    assert response.status_code == 200


async def test_logout_revokes_the_access_token(client, tokens):
    await client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    response = await get_profile(client, tokens.access_token)

    assert response.status_code == 401


async def test_logout_keeps_other_devices_signed_in(client, factory, student, tokens):
    other_tokens = await factory.create_tokens(student)
    await client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    response = await post_refresh(client, other_tokens)

    assert response.status_code == 200


async def test_deactivated_user_gets_401_with_a_valid_token(client, factory, student, tokens):
    await factory.update_row(student, active=False)

    response = await get_profile(client, tokens.access_token)

    assert response.status_code == 401


async def test_deactivated_user_gets_403_at_refresh(client, factory, student, tokens):
    await factory.update_row(student, active=False)

    response = await post_refresh(client, tokens)

    assert (response.status_code, response.json()["code"]) == (403, "accountInactive")


async def test_password_change_during_sign_in_starts_no_session(factory, student):
    await factory.update_row(student, password_hash="changed")

    with pytest.raises(AuthenticationError):
        await factory.create_tokens(student)
