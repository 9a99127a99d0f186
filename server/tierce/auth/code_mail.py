"""The messages that carry a reset or activation code."""

from tierce.mail import Mail
from tierce.models import CodePurpose, User
from tierce.schemas import Language
from tierce.translation import mark_translatable as _
from tierce.translation import translate_message

SUBJECTS = {
    CodePurpose.RESET: _("Your Tierce password code"),
    CodePurpose.ACTIVATION: _("Activate your Tierce account"),
}
VALIDITY_NOTES = {
    CodePurpose.RESET: _("It works once, for 30 minutes. If you did not ask for it, ignore it."),
    CodePurpose.ACTIVATION: _("The code works once, for 14 days."),
}


def build_code_mail(user: User, code: str, purpose: CodePurpose, language: Language) -> Mail:
    paragraphs = [
        _("Hello {name},"),
        _("In the Tierce app, tap “I have a code” and choose your password."),
        _("Identifier: {identifier}"),
        _("Code: {code}"),
        VALIDITY_NOTES[purpose],
    ]
    values = {"name": user.first_name, "identifier": user.identifier, "code": code}
    body = "\n\n".join(translate_message(language, text, **values) for text in paragraphs)
    return Mail(user.email, translate_message(language, SUBJECTS[purpose]), body)
