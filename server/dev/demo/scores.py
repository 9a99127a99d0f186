from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.people import DemoPeople, derive_demo_id
from tierce.models import Score

SCORE_DIRECTORY = Path(__file__).with_name("musicxml")
# (file stem, title, staff count) by owner, last edited first.
DEMO_SCORES = {
    "lea.moreau": [
        ("chorale", "Chorale in G", 2),
        ("german-sixth", "German sixth", 2),
        ("minuet", "Minuet in F", 2),
        ("cadences", "Cadences in D", 2),
        ("sketch", "Sketch in B♭", 1),
    ],
    "claire.vidal": [
        ("figured-bass", "Figured bass in A minor", 2),
        ("chorale", "Chorale in G", 2),
    ],
}


def read_demo_score(stem: str) -> str:
    return (SCORE_DIRECTORY / f"{stem}.musicxml").read_text(encoding="utf-8")


def create_scores(session: AsyncSession, people: DemoPeople) -> None:
    for identifier, scores in DEMO_SCORES.items():
        session.add_all(
            Score(
                id=derive_demo_id(f"{stem}.{identifier}"),
                owner_id=people.users_by_identifier[identifier].id,
                title=title,
                content=read_demo_score(stem),
                staves=staff_count,
                updated_at=datetime.now(UTC) - timedelta(days=index**2, hours=1),
            )
            for index, (stem, title, staff_count) in enumerate(scores)
        )
