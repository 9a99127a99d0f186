"""Routes that only the scratch server of the browser tests has."""

import secrets
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, FastAPI
from fastapi.staticfiles import StaticFiles

from dev.demo.people import get_current_school_year
from tierce.auth.passwords import hash_password
from tierce.dependencies import AppSettings, DatabaseSession
from tierce.models import ClassTeacher, Role, SchoolClass
from tierce.progress import ranking
from tierce.schemas import ApiModel
from tierce.users.schemas import UserCreate
from tierce.users.service import create_user

PREVIEW_DIRECTORY = Path(__file__).parents[2] / "dev" / "dist"
STUDENT_NAMES = [("Alice", "Martin"), ("Bruno", "Keller"), ("Chloé", "Rossi"), ("David", "Novak")]

router = APIRouter(prefix="/dev")


class AccountResponse(ApiModel):
    id: UUID
    identifier: str
    password: str
    display_name: str


class ClassroomResponse(ApiModel):
    class_id: UUID
    class_name: str
    teacher: AccountResponse
    students: list[AccountResponse]


@router.post("/classrooms")
async def create_classroom(session: DatabaseSession, settings: AppSettings) -> ClassroomResponse:
    """Create a class with a teacher and four students, so that tests share no rows."""
    suffix = secrets.token_hex(3)
    school_class = SchoolClass(name=f"Class {suffix}", school_year=get_current_school_year())
    session.add(school_class)

    async def create_account(
        first_name: str, last_name: str, teacher_id: UUID | None = None
    ) -> AccountResponse:
        identifier = f"{last_name.lower()}.{suffix}"
        fields = UserCreate(
            identifier=identifier,
            email=f"{identifier}@example.org",
            first_name=first_name,
            last_name=last_name,
            role=Role.STUDENT if teacher_id else Role.TEACHER,
            class_id=school_class.id if teacher_id else None,
            teacher_id=teacher_id,
        )
        user = await create_user(session, fields)
        password = secrets.token_urlsafe(12)
        user.password_hash = await hash_password(password, settings.bcrypt_cost)
        return AccountResponse(
            id=user.id, identifier=identifier, password=password, display_name=user.display_name
        )

    teacher = await create_account("Irène", "Fabre")
    session.add(ClassTeacher(class_id=school_class.id, teacher_id=teacher.id))
    students = [await create_account(first, last, teacher.id) for first, last in STUDENT_NAMES]
    return ClassroomResponse(
        class_id=school_class.id, class_name=school_class.name, teacher=teacher, students=students
    )


@router.post("/grades")
async def compute_grades(session: DatabaseSession) -> None:
    await ranking.compute_grades(session, datetime.now(UTC))


def add_test_support(app: FastAPI) -> None:
    """Add the routes above, and serve the exported browser preview from the same origin."""
    app.include_router(router)
    app.mount("/", StaticFiles(directory=PREVIEW_DIRECTORY, html=True, check_dir=False))
