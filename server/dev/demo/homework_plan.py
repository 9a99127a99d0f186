"""The demo school's term of homework."""

from dataclasses import dataclass


@dataclass(frozen=True)
class PlannedHomework:
    title: str
    instructions: str
    due_in_days: int
    # One character per student, in the order of accounts.json: "-" missing, "s" submitted,
    # "l" late, "f" submitted as a file, "C" corrected, "L" late and corrected.
    statuses: str
    # File stems, which the students hand in by turns.
    answer_stems: tuple[str, ...]
    # The file stem and the title of the attached score.
    given_score: tuple[str, str] | None = None
    class_name: str = "Harmony II"
    teacher_identifier: str = "claire.vidal"


PLANNED_HOMEWORK = [
    PlannedHomework(
        "Resolving the German sixth",
        "Write the three upper voices over this bass. Reach V through the cadential six-four.",
        6,
        "---s------",
        ("german-sixth",),
        ("german-sixth-given", "Bass in C minor"),
    ),
    PlannedHomework(
        "Chorale in G",
        "Write a four-bar chorale phrase in G major, with a half cadence in bar 2.",
        1,
        "----s-----",
        ("chorale",),
    ),
    PlannedHomework(
        "Melodic dictation",
        "Write out from memory the melody that we sang in class.",
        -1,
        "-sCCs-C-sC",
        ("sketch",),
        teacher_identifier="marc.oliveira",
    ),
    PlannedHomework(
        "Figured bass in A minor",
        "Realise this bass in four parts. Take care at the interrupted cadence.",
        -3,
        "lslCsfC-sC",
        ("figured-bass-faulty", "figured-bass-model"),
        ("figured-bass", "Bass in A minor"),
    ),
    PlannedHomework(
        "Cadences in D",
        "Add soprano, alto and tenor. Use root position throughout.",
        -6,
        "CCLCCCCCCC",
        ("cadences", "cadences-model"),
        ("cadences-given", "Bass in D"),
    ),
    PlannedHomework(
        "The dominant seventh",
        "Write a phrase that uses an inversion of V7, and resolve its seventh.",
        -20,
        "CCCCCLCCCC",
        ("chorale",),
    ),
    PlannedHomework(
        "A minuet phrase",
        "Compose the opening of a minuet in two parts.",
        -34,
        "CCCCCCCCCC",
        ("minuet",),
    ),
    PlannedHomework(
        "A first melody",
        "Write a melody that moves mostly by step and ends on the tonic.",
        4,
        "--s-",
        ("sketch",),
        class_name="Harmony I",
    ),
    PlannedHomework(
        "Primary triads",
        "Harmonise this bass with I, IV and V. Keep the common tones.",
        -2,
        "sC-l",
        ("cadences", "cadences-model"),
        ("cadences-given", "Bass in D"),
        class_name="Harmony I",
    ),
]
