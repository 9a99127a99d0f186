import re
from html import unescape

from tests.factories import PASSWORD


class Console:
    """Uses the console as a browser does: it keeps cookies and sends the CSRF token."""

    def __init__(self, client):
        self.client = client

    async def get_page(self, path, **params):
        return await self.client.get(f"/admin{path}", params=params, follow_redirects=True)

    async def get_text(self, path, **params):
        return unescape((await self.get_page(path, **params)).text)

    async def submit_form(self, path, file=None, **fields):
        csrf_token = find_field_value(await self.get_page("/sign-in"), "csrf_token")
        return await self.client.post(
            f"/admin{path}",
            data={"csrf_token": csrf_token} | fields,
            files=file and {"file": file},
            follow_redirects=True,
        )

    async def sign_in(self, user, password=PASSWORD):
        return await self.submit_form("/sign-in", identifier=user.identifier, password=password)


def find_field_value(response, name):
    return unescape(re.search(rf'name="{name}"[^>]* value="([^"]*)"', response.text)[1])


def find_printed_code(response):
    return re.search(r"<code>(.+)</code>", response.text)[1]
