import itertools
import unicodedata
from collections.abc import Container

MAX_GENERATED_LENGTH = 60
LIGATURES = str.maketrans({"œ": "oe", "æ": "ae"})


def fold_text(text: str) -> str:
    """Return the letters and digits of `text`, in lower case and without accents."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold().translate(LIGATURES))
    return "".join(filter(str.isalnum, decomposed_text))


def generate_identifier(first_name: str, last_name: str, taken_identifiers: Container[str]) -> str:
    """Return `first.last`, with a number after it if that is taken."""
    base = f"{fold_text(first_name)}.{fold_text(last_name)}"[:MAX_GENERATED_LENGTH]
    candidates = itertools.chain([base], (f"{base}{number}" for number in itertools.count(2)))
    return next(candidate for candidate in candidates if candidate not in taken_identifiers)
