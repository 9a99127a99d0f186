"""Administration commands: `python -m tierce --help`."""

import asyncio
import json
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import Annotated, TypeVar

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.api import build_openapi_document
from tierce.auth.passwords import hash_password
from tierce.auth.schemas import NewPassword
from tierce.config import DatabaseSettings
from tierce.curriculum.loader import install_curriculum
from tierce.database import open_transaction
from tierce.errors import DomainError
from tierce.models import Role
from tierce.progress import ranking
from tierce.roster.parsing import parse_roster
from tierce.roster.problems import RosterError
from tierce.roster.tables import MAX_FILE_BYTES
from tierce.users.schemas import UserCreate
from tierce.users.service import create_user

Result = TypeVar("Result")

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@contextmanager
def exit_on_invalid_input() -> Iterator[None]:
    """Replace the traceback of a validation or domain error with one line and exit status 1."""
    try:
        yield
    except ValidationError as error:
        first_error = error.errors()[0]
        raise SystemExit(": ".join([*map(str, first_error["loc"]), first_error["msg"]])) from error
    except DomainError as error:
        raise SystemExit(error.detail) from error


def run_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    async def run_operation() -> Result:
        async with open_transaction(DatabaseSettings().database_url) as session:
            return await operation(session)

    with exit_on_invalid_input():
        return asyncio.run(run_operation())


@cli.command()
def create_admin(
    identifier: Annotated[str, typer.Option(prompt=True)],
    email: Annotated[str, typer.Option(prompt=True)],
    first_name: Annotated[str, typer.Option(prompt=True)],
    last_name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create an administrator account."""

    async def insert_admin(session: AsyncSession) -> None:
        TypeAdapter(dict[str, NewPassword]).validate_python({"password": password})
        fields = UserCreate(
            identifier=identifier,
            email=email,
            first_name=first_name,
            last_name=last_name,
            role=Role.ADMIN,
        )
        admin = await create_user(session, fields)
        admin.password_hash = await hash_password(password, DatabaseSettings().bcrypt_cost)

    run_transaction(insert_admin)
    typer.echo(f"Created administrator {identifier}.")


@cli.command()
def compute_grades() -> None:
    """Compute the yearly grades now, without waiting for the night."""
    run_transaction(lambda session: ranking.compute_grades(session, datetime.now(UTC)))
    typer.echo("The grades are up to date.")


@cli.command()
def load_curriculum() -> None:
    """Install or update the curriculum. Running it again changes nothing."""
    run_transaction(install_curriculum)
    typer.echo("The curriculum is up to date.")


@cli.command()
def check_roster(file: typer.FileBinaryRead) -> None:
    """Print the normalised rows of a roster as JSON. It needs no database or settings."""
    try:
        rows = parse_roster(file.read(MAX_FILE_BYTES + 1))
    except RosterError as error:
        raise SystemExit(str(error)) from error
    records = [row.model_dump(exclude={"line_number"}) for row in rows]
    typer.echo(json.dumps(records, ensure_ascii=False, indent=2))


@cli.command()
def print_openapi() -> None:
    """Print the OpenAPI document of the app's API."""
    typer.echo(json.dumps(build_openapi_document(), indent=2))
