"""A term of attempts, drawn from the output of `npm run generate:demo-answers`."""

import json
from datetime import UTC, datetime, timedelta
from pathlib import Path
from random import Random
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.people import DemoPeople, derive_demo_id
from tierce.models import Attempt, ExerciseFamily, Role, User
from tierce.progress.ranking import compute_grades
from tierce.school.school_year import get_school_year
from tierce.school.service import get_school_settings

ANSWERS_PATH = Path(__file__).parent / "answers.generated.json"
TERM_DURATION = timedelta(weeks=11)
LEVELS_REACHED = 4
# One student has not started, and one has too few exercises to be ranked.
ATTEMPT_COUNTS = {"lea.moreau": 64, "noe.petit": 0, "hugo.dumas": 3}


async def create_attempts(session: AsyncSession, people: DemoPeople) -> None:
    now = datetime.now(UTC)
    year = get_school_year(await get_school_settings(session), now)
    term_start = max(now - TERM_DURATION, year.starts_at.astimezone(UTC))
    answers = json.loads(ANSWERS_PATH.read_bytes())
    for user in people.users_by_identifier.values():
        if user.role == Role.STUDENT:
            session.add_all(_build_attempts(user, answers, term_start, now))
    await compute_grades(session, now)


def _build_attempts(
    student: User, answers: list[dict[str, Any]], term_start: datetime, now: datetime
) -> list[Attempt]:
    """The student takes the families in turn, climbs the levels and slowly improves."""
    random = Random(student.identifier)
    attempt_count = ATTEMPT_COUNTS.get(student.identifier, random.randint(25, 70))
    initial_score = random.uniform(45, 75)
    families = list(ExerciseFamily)
    attempts = []
    for index in range(attempt_count):
        term_fraction = (index + random.random()) / attempt_count
        level = 1 + int(term_fraction * LEVELS_REACHED)
        exercise_id = f"{families[index % len(families)]}-{level}"
        target_score = random.gauss(initial_score + 30 * term_fraction, sigma=4)
        candidates = [answer for answer in answers if answer["exerciseId"] == exercise_id]
        distances = [abs(candidate["score"] - target_score) for candidate in candidates]
        answer = candidates[distances.index(min(distances))]
        attempts.append(
            Attempt(
                id=derive_demo_id(f"attempt-{index}.{student.identifier}"),
                user_id=student.id,
                exercise_id=exercise_id,
                seed=answer["seed"],
                grader_version=answer["graderVersion"],
                answer=answer["answer"],
                score=answer["score"],
                errors=answer["errors"],
                duration_sec=random.randint(90, 600),
                created_at=term_start + (now - term_start) * term_fraction,
            )
        )
    return attempts
