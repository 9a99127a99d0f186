"""The demo school's threads."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.people import DemoPeople
from tierce.models import Message, Thread, ThreadRead

MESSAGE_INTERVAL = timedelta(minutes=7)

# Class, title, age of the last message in hours, and each message with its author.
THREADS = [
    (
        "Harmony II",
        "Chorale homework",
        0.3,
        [
            ("jonas.berg", "In bar 1 the soprano C is the seventh, but it goes up to D. Allowed?"),
            ("lea.moreau", "I think so, because it moves in tenths with the bass."),
            ("claire.vidal", "Léa is right. The bass takes the B, so the seventh is free to rise."),
            ("tomas.ruiz", "Anyone free to sing it through after class? We still need an alto."),
        ],
    ),
    (
        "Harmony II",
        "Telling the three sixths apart",
        26,
        [
            ("mei.chen", "How do you hear the difference between the French and the German?"),
            ("marc.oliveira", "The German sounds like a dominant seventh. The French is harsher."),
        ],
    ),
    (
        "Harmony II",
        "End-of-term concert",
        120,
        [
            ("claire.vidal", "We will sing four of your chorales. Tell me which one you offer."),
            ("amira.aziz", "Mine in G minor, once the tenor is fixed."),
            ("lea.moreau", "I can play the piano for the rehearsals."),
        ],
    ),
    (
        "Harmony I",
        "Reading the alto clef",
        5,
        [
            ("luca.bianchi", "Is there a trick for the alto clef? I keep counting lines."),
            ("sara.okafor", "Learn three notes first: F on line 1, C on line 3, G on line 5."),
        ],
    ),
]


async def create_discussions(session: AsyncSession, people: DemoPeople) -> None:
    users = people.users_by_identifier
    for class_name, title, age_hours, lines in THREADS:
        thread = Thread(
            class_id=people.classes_by_name[class_name].id,
            title=title,
            created_by=users[lines[0][0]].id,
            last_message_at=datetime.now(UTC) - timedelta(hours=age_hours),
            message_count=len(lines),
        )
        session.add(thread)
        await session.flush()
        for sequence, (identifier, text) in enumerate(lines, start=1):
            author_id = users[identifier].id
            message = Message(
                thread_id=thread.id,
                sequence=sequence,
                author_id=author_id,
                client_id=f"{thread.id}-{sequence}",
                text=text,
                created_at=thread.last_message_at - (len(lines) - sequence) * MESSAGE_INTERVAL,
            )
            session.add(message)
            session.add(ThreadRead(user_id=author_id, thread_id=thread.id, sequence=sequence))
