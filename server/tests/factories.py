import secrets
from uuid import uuid4

from sqlalchemy import select, text, update

from tierce.auth.passwords import hash_password
from tierce.auth.service import start_device_session
from tierce.models import Base, ClassTeacher, Role, SchoolClass, User
from tierce.school.schemas import SchoolSettingsFields
from tierce.school.service import save_school_settings

PASSWORD = secrets.token_urlsafe(12)
DELETE_STATEMENTS = [
    f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)
]
DELETE_ALL_ROWS = text(f"DO $$ BEGIN {' '.join(DELETE_STATEMENTS)} END $$")
TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


class RecordingMailer:
    def __init__(self):
        self.sent_mails = []
        self.error = None

    async def send_mail(self, mail):
        if self.error:
            raise self.error
        self.sent_mails.append(mail)


class Factory:
    """Inserts committed rows. A feature's own factories live beside its tests."""

    def __init__(self, session_factory, settings):
        self.session_factory = session_factory
        self.settings = settings

    async def insert_row(self, row):
        async with self.session_factory.begin() as session:
            session.add(row)
        return row

    async def update_row(self, row, **values):
        model = type(row)
        async with self.session_factory.begin() as session:
            await session.execute(update(model).where(model.id == row.id).values(values))

    async def list_rows(self, model, **filters):
        async with self.session_factory() as session:
            return list(await session.scalars(select(model).filter_by(**filters)))

    async def delete_all_rows(self):
        async with self.session_factory.begin() as session:
            await session.execute(DELETE_ALL_ROWS)

    async def drop_database_connections(self):
        """Terminates the other connections to the scratch database."""
        async with self.session_factory() as session:
            await session.execute(TERMINATE_CONNECTIONS)

    async def create_user(self, password=PASSWORD, **overrides):
        identifier = f"user-{uuid4().hex[:8]}"
        defaults = {
            "identifier": identifier,
            "email": f"{identifier}@example.org",
            "first_name": "Test",
            "last_name": identifier,
            "role": Role.STUDENT,
            "password_hash": password and await hash_password(password, self.settings.bcrypt_cost),
        }
        return await self.insert_row(User(**defaults | overrides))

    async def create_class(self, teachers=(), **overrides):
        defaults = {"name": f"Class {uuid4().hex[:8]}", "school_year": "2026-2027"}
        school_class = await self.insert_row(SchoolClass(**defaults | overrides))
        for teacher in teachers:
            await self.insert_row(ClassTeacher(class_id=school_class.id, teacher_id=teacher.id))
        return school_class

    async def create_tokens(self, user):
        async with self.session_factory.begin() as session:
            return await start_device_session(session, self.settings, user)

    async def save_school_settings(self, **fields):
        async with self.session_factory.begin() as session:
            await save_school_settings(session, SchoolSettingsFields(**fields))
