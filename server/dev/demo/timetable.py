"""A term of weekly sessions. Days count from today, so that today always has sessions."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.people import DemoPeople, derive_demo_id
from tierce.models import ClassSession
from tierce.school.service import get_school_settings
from tierce.timetable.scheduling import create_sessions
from tierce.timetable.schemas import ClassSessionCreate

PAST_WEEK_COUNT = 11
TERM_WEEK_COUNT = 20
MEETING_URL = "https://meet.example.org/ear-training"
# Days from today, times, title, location, class and teacher.
WEEKLY_SESSIONS = [
    (0, "10:00-11:30", "Harmony II", "Room 204", "Harmony II", "claire.vidal"),
    (0, "14:00-15:30", "Ear training", MEETING_URL, "Harmony II", "marc.oliveira"),
    (0, "18:00-19:30", "Harmony I", "Room 204", "Harmony I", "claire.vidal"),
    (1, "11:00-12:30", "Sight reading", "Room 108", "Harmony II", "marc.oliveira"),
    (3, "09:00-10:30", "Analysis", "Room 112", "Harmony II", "marc.oliveira"),
    (3, "16:00-17:30", "Figured bass", "Room 108", "Harmony I", "claire.vidal"),
    (4, "10:00-11:30", "Harmony II", "Room 204", "Harmony II", "claire.vidal"),
    (4, "14:30-16:30", "Writing studio", "Room 301", "Harmony II", "claire.vidal"),
    (5, "13:00-14:30", "Tutorial", "Room 204", "Harmony II", "claire.vidal"),
    (6, "18:00-20:00", "Choir", "Main hall", "Harmony II", "marc.oliveira"),
]
# These apply to the next occurrence, by days from today and title.
NOTES = {
    (0, "Harmony II"): "We start on augmented sixths. Bring your chorale draft.",
    (0, "Ear training"): "Headphones, please: we compare the four kinds of seventh chord.",
    (0, "Harmony I"): "Cadences at the keyboard, in C, G and F major.",
    (3, "Analysis"): "Mozart, Sonata K. 545: number the bars of the first movement.",
    (5, "Tutorial"): "I am on an examination panel. Ask your questions in Discussions.",
}
CANCELLED_SESSION = (5, "Tutorial")


async def create_timetable(session: AsyncSession, people: DemoPeople) -> None:
    today = datetime.now((await get_school_settings(session)).time_zone).date()
    for day_offset, times, title, location, class_name, teacher in WEEKLY_SESSIONS:
        start_time, end_time = times.split("-")
        fields = ClassSessionCreate(
            request_id=derive_demo_id(f"session-{day_offset}-{title}"),
            class_id=people.classes_by_name[class_name].id,
            title=title,
            day=today + timedelta(days=day_offset, weeks=-PAST_WEEK_COUNT),
            start_time=start_time,
            end_time=end_time,
            location=location,
            week_count=TERM_WEEK_COUNT,
        )
        session_ids = await create_sessions(session, people.users_by_identifier[teacher], fields)
        next_session = await session.get_one(ClassSession, session_ids[PAST_WEEK_COUNT])
        next_session.note = NOTES.get((day_offset, title), "")
        next_session.is_cancelled = (day_offset, title) == CANCELLED_SESSION
