"""The demo school. Each feature adds its rows in a module of this package."""

from sqlalchemy import func, select

from dev.demo.attempts import create_attempts
from dev.demo.book import create_book_activity
from dev.demo.discussions import create_discussions
from dev.demo.homework import create_homework
from dev.demo.people import DEMO_MARKER_CLASS_ID, create_people
from dev.demo.scores import create_scores
from dev.demo.timetable import create_timetable
from tierce.config import Settings
from tierce.curriculum.loader import install_curriculum
from tierce.database import open_transaction
from tierce.models import SchoolClass, User


async def load_demo_school(settings: Settings) -> None:
    """Update the curriculum, and load the demo school unless it is already there."""
    async with open_transaction(settings.database_url) as session:
        await install_curriculum(session)
        if await session.get(SchoolClass, DEMO_MARKER_CLASS_ID):
            return
        people = await create_people(session, settings)
        await create_timetable(session, people)
        create_scores(session, people)
        await create_book_activity(session, settings)
        await create_attempts(session, people)
        await create_discussions(session, people)
        await create_homework(session, settings, people)


async def refuse_real_school(database_url: str) -> None:
    """Exit if the database has users but no demo school. Runs before any migration."""
    async with open_transaction(database_url) as session:
        if await session.scalar(select(func.to_regclass(User.__tablename__))) is None:
            return
        has_users = await session.scalar(select(User.id).limit(1))
        has_demo_school = await session.scalar(
            select(SchoolClass.id).where(SchoolClass.id == DEMO_MARKER_CLASS_ID)
        )
    if has_users and not has_demo_school:
        raise SystemExit(
            "This database has users but no demo school: set DATABASE_URL to another database."
        )
