import pytest

from tests.admin.console import Console
from tierce.models import Role


@pytest.fixture
async def admin(factory):
    return await factory.create_user(role=Role.ADMIN)


@pytest.fixture
async def signed_out_console(create_client):
    return Console(await create_client())


@pytest.fixture
async def console(signed_out_console, admin):
    await signed_out_console.sign_in(admin)
    return signed_out_console
