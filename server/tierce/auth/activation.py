"""Activation codes, with which a new or reset account chooses its password."""

import logging
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from tierce.auth.code_mail import build_code_mail
from tierce.auth.codes import issue_code
from tierce.config import Settings
from tierce.mail import Mailer
from tierce.models import CodePurpose, User
from tierce.schemas import Language

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Activation:
    user: User
    code: str


async def issue_activations(
    session: AsyncSession, settings: Settings, users: list[User]
) -> list[Activation]:
    return [
        Activation(user, await issue_code(session, settings, user.id, CodePurpose.ACTIVATION))
        for user in users
    ]


async def mail_activation(mailer: Mailer, activation: Activation, language: Language) -> bool:
    """Return whether the mail server accepted the message."""
    mail = build_code_mail(activation.user, activation.code, CodePurpose.ACTIVATION, language)
    try:
        await mailer.send_mail(mail)
    except OSError as error:
        logger.warning(
            "Activation mail was not sent: user_id=%s error_type=%s",
            activation.user.id,
            type(error).__name__,
        )
        return False
    return True
