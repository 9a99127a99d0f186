"""The server's user-facing text. English is the source; French is in `locales/fr.po`."""

from functools import cache
from pathlib import Path

from babel.messages.pofile import read_po

from tierce.schemas import Language

FRENCH_CATALOG_PATH = Path(__file__).parent / "locales" / "fr.po"


def mark_translatable(message: str) -> str:
    """Imported as `_`, it marks text for extraction. A template translates it when it is shown."""
    return message


@cache
def load_french_messages() -> dict[str, str]:
    with FRENCH_CATALOG_PATH.open("rb") as file:
        return {str(entry.id): str(entry.string) for entry in read_po(file) if entry.id}


def translate_message(language: Language, message: str, /, **values: object) -> str:
    template = load_french_messages().get(message, message) if language == "fr" else message
    return template.format(**values) if values else template
