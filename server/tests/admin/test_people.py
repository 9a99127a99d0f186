import pytest

from tests.admin.console import find_field_value, find_printed_code
from tests.auth.requests import post_login
from tests.factories import PASSWORD
from tierce.admin.listing import PAGE_SIZE
from tierce.models import Role, User

NEW_STUDENT = {
    "first_name": "Anaïs",
    "last_name": "Lebœuf",
    "email": "anais@example.org",
    "class_id": "",
    "teacher_id": "",
    "delivery": "sheet",
}


async def create_student(console, **overrides):
    return await console.submit_form("/people/new/student", **NEW_STUDENT | overrides)


async def activate_account(client, code):
    body = {"identifier": "anais.leboeuf", "code": code, "password": PASSWORD}
    return await client.post("/auth/reset", json=body)


async def test_printed_code_activates_the_account(console, client):
    await activate_account(client, find_printed_code(await create_student(console)))

    assert (await post_login(client, "anais.leboeuf")).status_code == 200


async def test_activation_code_works_once(console, client):
    code = find_printed_code(await create_student(console))
    await activate_account(client, code)

    assert (await activate_account(client, code)).is_client_error


async def test_code_is_mailed_to_the_new_person(console, mailer):
    await create_student(console, delivery="email")

    assert [mail.recipient for mail in mailer.sent_mails] == ["anais@example.org"]


async def test_code_is_printed_when_the_mail_server_is_down(console, client, mailer):
    mailer.error = ConnectionRefusedError()

    response = await create_student(console, delivery="email")

    assert (await activate_account(client, find_printed_code(response))).is_success


async def test_refused_form_keeps_its_input(console):
    response = await create_student(console, email="not an address")

    assert find_field_value(response, "last_name") == "Lebœuf"


async def test_taken_identifier_is_refused(console, student):
    response = await create_student(console, identifier=student.identifier.upper())

    assert "This identifier is already in use." in response.text


async def test_student_gets_a_teacher(console, factory, student, teacher):
    fields = NEW_STUDENT | {"teacher_id": str(teacher.id)}

    await console.submit_form(f"/people/{student.id}", **fields)

    assert [user.id for user in await factory.list_rows(User, teacher_id=teacher.id)] == [
        student.id
    ]


async def test_name_stays_text_in_the_page(console, factory):
    await factory.create_user(last_name="<b>Bold</b>")

    assert "&lt;b&gt;Bold&lt;/b&gt;" in (await console.get_page("/people")).text


async def test_search_ignores_case_and_accents(console, student):
    text = await console.get_text("/people", search="MOREAU lea")

    assert ("Léa Moreau" in text, "Claire Vidal" in text) == (True, False)


async def test_long_list_continues_on_the_next_page(console, factory):
    for index in range(PAGE_SIZE + 1):
        await factory.create_user(last_name=f"Name{index:02}", password=None)

    text = await console.get_text("/people", search="name", page=2)

    assert ("Name49" in text, "Name50" in text) == (False, True)


async def test_deactivation_ends_the_session_in_the_app(console, student, student_client):
    await console.submit_form(f"/people/{student.id}/deactivate")

    assert (await student_client.get("/me")).is_client_error


async def test_reactivated_person_can_log_in(console, client, student):
    await console.submit_form(f"/people/{student.id}/deactivate")

    await console.submit_form(f"/people/{student.id}/reactivate")

    assert (await post_login(client, student.identifier)).status_code == 200


async def test_credentials_reset_revokes_the_password(console, client, student):
    await console.submit_form(f"/people/{student.id}/credentials", delivery="sheet")

    assert (await post_login(client, student.identifier)).is_client_error


@pytest.mark.parametrize("action", ["credentials", "deactivate", "erase"])
async def test_opening_a_destructive_page_only_asks(console, student, student_client, action):
    text = await console.get_text(f"/people/{student.id}/{action}")

    assert "Léa Moreau" in text
    assert (await student_client.get("/me")).status_code == 200


@pytest.mark.parametrize("action", ["deactivate", "erase"])
async def test_last_admin_cannot_be_removed(console, admin, action):
    response = await console.submit_form(f"/people/{admin.id}/{action}")

    assert "The last administrator cannot be removed." in response.text


async def test_one_of_two_admins_can_be_removed(console, factory, admin):
    other_admin = await factory.create_user(role=Role.ADMIN)

    await console.submit_form(f"/people/{other_admin.id}/erase")

    assert [user.id for user in await factory.list_rows(User, role=Role.ADMIN)] == [admin.id]
