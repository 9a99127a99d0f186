import re
from uuid import uuid4

import pytest

from tests.admin.console import find_printed_code
from tests.factories import PASSWORD
from tierce.admin.app import PAGE_MODULES
from tierce.models import User

PUBLIC_PATHS = {"/sign-in", "/activate", "/language/{language}"}
PRIVATE_ROUTES = [
    (method, route.path)
    for module in PAGE_MODULES
    for route in module.router.routes
    for method in sorted(route.methods)
    if route.path not in PUBLIC_PATHS
]


@pytest.mark.parametrize(("method", "route_path"), PRIVATE_ROUTES)
async def test_anonymous_visitor_is_sent_to_sign_in(client, method, route_path):
    path = re.sub(r"\{.+?\}", str(uuid4()), route_path)

    response = await client.request(method, f"/admin{path}")

    assert response.headers["Location"] == "/admin/sign-in"


async def test_console_address_opens_the_people_list(console):
    assert (await console.get_page("")).url.path == "/admin/people"


async def test_teacher_cannot_sign_in(signed_out_console, teacher):
    await signed_out_console.sign_in(teacher)

    assert (await signed_out_console.get_page("/people")).url.path == "/admin/sign-in"


async def test_sign_in_is_rate_limited(signed_out_console, admin):
    for _ in range(10):
        await signed_out_console.sign_in(admin, password="incorrect")

    response = await signed_out_console.sign_in(admin)

    assert "Too many tries" in response.text


async def test_cookie_is_secure(client):
    cookie = (await client.get("/admin/sign-in")).headers["Set-Cookie"].lower()

    assert {"httponly", "secure", "samesite=lax", "path=/admin"} <= set(cookie.split("; "))


async def test_pages_allow_no_script(client):
    policy = (await client.get("/admin/sign-in")).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'")
    assert "script-src" not in policy


async def test_form_with_a_wrong_csrf_token_changes_nothing(console, factory, student):
    response = await console.submit_form(f"/people/{student.id}/erase", csrf_token="incorrect")

    assert response.status_code == 403
    assert await factory.list_rows(User, id=student.id)


async def test_cookie_is_useless_after_sign_out(console):
    cookies = dict(console.client.cookies)
    await console.submit_form("/sign-out")

    console.client.cookies = cookies

    assert (await console.get_page("/people")).url.path == "/admin/sign-in"


async def test_new_admin_activates_in_the_console(console):
    sheet = await console.submit_form(
        "/people/new/admin",
        first_name="Anne",
        last_name="Roy",
        email="anne@example.org",
        delivery="sheet",
    )
    await console.submit_form("/sign-out")

    response = await console.submit_form(
        "/activate", identifier="anne.roy", code=find_printed_code(sheet), password=PASSWORD
    )

    assert response.url.path == "/admin/people"


async def test_pages_follow_the_language_of_the_browser(client):
    response = await client.get("/admin/sign-in", headers={"Accept-Language": "fr-BE,fr;q=0.9"})

    assert "Console de l’école" in response.text
