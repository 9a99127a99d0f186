from datetime import UTC, datetime, time, timedelta
from io import BytesIO
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.homework_plan import PLANNED_HOMEWORK, PlannedHomework
from dev.demo.people import DemoPeople, derive_demo_id
from dev.demo.scores import read_demo_score
from tierce.config import Settings
from tierce.files.storage import store_upload
from tierce.models import Homework, HomeworkDraft, Submission, User
from tierce.school.schemas import SchoolSettingsFields

ANALYSIS_PDF = Path(__file__).with_name("analysis.pdf").read_bytes()
# The app's unit of musical time.
TICKS_PER_QUARTER = 2**10 * 9 * 5 * 7 * 11 * 13 * 17 * 19
MARKS_AND_COMMENTS = [
    (17, "Well heard, and every line can be sung."),
    (13, "Correct, but cautious. Give the top line one clear high point."),
    (14.5, "Sound work. Play it through once more before you hand it in."),
    (18, "Nothing to correct, and the ending is convincing."),
    (16, "Clean writing. Next time, try a wider range in the melody."),
]


async def create_homework(session: AsyncSession, settings: Settings, people: DemoPeople) -> None:
    for plan in PLANNED_HOMEWORK:
        homework = _build_homework(plan, people)
        session.add(homework)
        await session.flush()
        students = [
            user
            for user in people.users_by_identifier.values()
            if user.class_id == homework.class_id and user.active
        ]
        for index, (student, status) in enumerate(zip(students, plan.statuses, strict=True)):
            # A student does not receive homework that was over before they enrolled.
            student.enrolled_at = min(student.enrolled_at, homework.created_at)
            if status == "-":
                continue
            submission = _build_submission(plan, homework, student, index)
            if status == "f":
                submission.score_content = None
                submission.file_id = await _store_analysis(session, settings, student)
            session.add(submission)
    session.add(
        HomeworkDraft(
            homework_id=derive_demo_id("homework.Chorale in G"),
            student_id=people.users_by_identifier["lea.moreau"].id,
            score_id=derive_demo_id("chorale.lea.moreau"),
        )
    )


def _build_homework(plan: PlannedHomework, people: DemoPeople) -> Homework:
    due_day = datetime.now(UTC).date() + timedelta(days=plan.due_in_days)
    due_at = datetime.combine(due_day, time(18), SchoolSettingsFields().time_zone)
    homework = Homework(
        id=derive_demo_id(f"homework.{plan.title}"),
        teacher_id=people.users_by_identifier[plan.teacher_identifier].id,
        class_id=people.classes_by_name[plan.class_name].id,
        is_for_whole_class=True,
        title=plan.title,
        instructions=plan.instructions,
        due_at=due_at,
        created_at=due_at - timedelta(days=10),
    )
    if plan.given_score:
        stem, homework.score_title = plan.given_score
        homework.score_content = read_demo_score(stem)
    return homework


def _build_submission(
    plan: PlannedHomework, homework: Homework, student: User, index: int
) -> Submission:
    now = datetime.now(UTC)
    status = plan.statuses[index]
    stem = plan.answer_stems[index % len(plan.answer_stems)]
    is_late = status in "lL"
    delay = (
        timedelta(hours=20 + index) if is_late else -timedelta(hours=1 + index, minutes=7 * index)
    )
    submission = Submission(
        homework_id=homework.id,
        student_id=student.id,
        score_content=read_demo_score(stem),
        submitted_at=min(homework.due_at, now) + delay,
        is_late=is_late,
    )
    if status not in "CL":
        return submission

    submission.corrector_id = homework.teacher_id
    submission.corrected_at = min(homework.due_at + timedelta(days=5), now - timedelta(hours=1))
    feedback_index = (index + plan.due_in_days) % len(MARKS_AND_COMMENTS)
    submission.mark, submission.comment = MARKS_AND_COMMENTS[feedback_index]
    if stem == "cadences":
        submission.mark = 15
        submission.comment = (
            "A firm cadence. Going into V, lead the upper voices down against the bass."
        )
        submission.annotations = [
            _build_parallel_finding("parallelFifths", "alto", "DE"),
            _build_parallel_finding("parallelOctaves", "soprano", "GA"),
        ]
    return submission


def _build_parallel_finding(rule: str, upper_voice: str, upper_steps: str) -> dict[str, Any]:
    """A parallel with the bass between beats 2 and 3 of `cadences.musicxml`."""
    # Voice, steps, octave, staff index and voice index.
    lines = [(upper_voice, upper_steps, 4, 0, int(upper_voice == "alto")), ("bass", "GA", 2, 1, 1)]
    notes, positions = [], []
    for beat_index in (1, 2):
        beat_time = {"measureIndex": 0, "offset": beat_index * TICKS_PER_QUARTER}
        for voice, steps, octave, staff_index, voice_index in lines:
            pitch = {"step": steps[beat_index - 1], "alter": 0, "octave": octave}
            notes.append({"position": beat_index, "voice": voice, "pitch": pitch})
            positions.append(beat_time | {"staffIndex": staff_index, "voiceIndex": voice_index})
    violation = {"rule": rule, "position": 2, "voices": [upper_voice, "bass"], "notes": notes}
    return {"kind": "finding", "violation": violation, "time": beat_time, "positions": positions}


async def _store_analysis(session: AsyncSession, settings: Settings, student: User) -> UUID:
    async with store_upload(
        settings.media_directory,
        BytesIO(ANALYSIS_PDF),
        name="Basse chiffrée.pdf",
        uploader_id=student.id,
        max_bytes=len(ANALYSIS_PDF),
    ) as stored_file:
        session.add(stored_file)
        await session.flush()
    return stored_file.id
