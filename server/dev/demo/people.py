"""The demo school's classes and accounts, from `dev/accounts.json`."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from uuid import NAMESPACE_DNS, UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from tierce.auth.passwords import hash_password
from tierce.config import Settings
from tierce.models import ClassTeacher, Role, SchoolClass, User
from tierce.school.schemas import SchoolSettingsFields
from tierce.school.school_year import get_school_year

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"
# Preparatory has no sessions, homework or discussions, so its student shows the empty states.
CLASS_NAMES = ["Harmony I", "Harmony II", "Preparatory"]


@dataclass(frozen=True)
class DemoPeople:
    classes_by_name: dict[str, SchoolClass]
    users_by_identifier: dict[str, User]


def derive_demo_id(name: str) -> UUID:
    return uuid5(NAMESPACE_DNS, f"{name}.demo.tierce.example")


DEMO_MARKER_CLASS_ID = derive_demo_id(CLASS_NAMES[0])


async def create_people(session: AsyncSession, settings: Settings) -> DemoPeople:
    school_year = get_current_school_year()
    classes = {
        name: SchoolClass(id=derive_demo_id(name), name=name, school_year=school_year)
        for name in CLASS_NAMES
    }
    session.add_all(classes.values())
    await session.flush()

    accounts = json.loads(ACCOUNTS_PATH.read_bytes())
    password_hashes = {
        password: await hash_password(password, settings.bcrypt_cost)
        for password in {account["password"] for account in accounts}
    }
    users: dict[str, User] = {}
    for account in accounts:
        user = User(
            id=derive_demo_id(account["identifier"]),
            identifier=account["identifier"],
            email=f"{account['identifier']}@example.org",
            first_name=account["firstName"],
            last_name=account["lastName"],
            role=Role(account["role"]),
            active=account["active"],
            password_hash=password_hashes[account["password"]],
        )
        if user.role == Role.STUDENT:
            user.class_id = classes[account["class"]].id
            user.teacher_id = users[account["teacher"]].id
        session.add(user)
        await session.flush()
        session.add_all(
            ClassTeacher(class_id=classes[name].id, teacher_id=user.id)
            for name in account.get("classes", [])
        )
        users[user.identifier] = user
    return DemoPeople(classes, users)


def get_current_school_year() -> str:
    return get_school_year(SchoolSettingsFields(), datetime.now(UTC)).label
