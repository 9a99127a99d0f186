from tests.auth.requests import post_login, post_refresh
from tests.factories import PASSWORD

NEW_PASSWORD = f"new-{PASSWORD}"


async def post_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body)


async def test_new_password_signs_in(client, student_client, student):
    await post_password(student_client)

    assert (await post_login(client, student.identifier, NEW_PASSWORD)).status_code == 200


async def test_wrong_current_password_is_refused(student_client):
    response = await post_password(student_client, current_password="wrong")

    assert response.json()["code"] == "wrongPassword"


async def test_short_new_password_is_refused(student_client):
    response = await post_password(student_client, new_password="short")

    assert response.json()["code"] == "invalidRequest"


async def test_other_devices_are_signed_out(client, student_client, factory, student):
    other_tokens = await factory.create_tokens(student)

    await post_password(student_client)

    assert (await post_refresh(client, other_tokens)).status_code == 401


async def test_this_device_stays_signed_in(student_client):
    await post_password(student_client)

    assert (await student_client.get("/me")).status_code == 200


async def test_correct_password_is_refused_after_ten_failures(student_client):
    for _ in range(10):
        await post_password(student_client, current_password="wrong")

    assert (await post_password(student_client)).status_code == 429
