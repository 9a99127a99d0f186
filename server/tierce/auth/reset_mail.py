"""The text of the password reset message."""

from tierce.mail import Mail
from tierce.models import User
from tierce.schemas import Language

SUBJECTS: dict[Language, str] = {
    "en": "Your Tierce password code",
    "fr": "Votre code de mot de passe Tierce",
}
BODIES: dict[Language, str] = {
    "en": (
        "Hello {name},\n\n"
        "To choose a new password for {identifier}, enter this code in Tierce:\n\n"
        "    {code}\n\n"
        "It works once, for 30 minutes. If you did not ask for it, ignore this message.\n"
    ),
    "fr": (
        "Bonjour {name},\n\n"
        "Pour choisir un nouveau mot de passe pour {identifier}, "
        "saisissez ce code dans Tierce :\n\n"
        "    {code}\n\n"
        "Il est valable une fois, pendant 30 minutes. "
        "Si vous ne l’avez pas demandé, ignorez ce message.\n"
    ),
}


def build_reset_mail(user: User, code: str, language: Language) -> Mail:
    body = BODIES[language].format(name=user.first_name, identifier=user.identifier, code=code)
    return Mail(recipient=user.email, subject=SUBJECTS[language], body=body)
