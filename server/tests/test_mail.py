import asyncio
import email
import email.policy
import smtplib

import pytest

from tierce.config import SmtpSettings
from tierce.mail import Mail, SmtpMailer

MAIL = Mail(recipient="lea@example.org", subject="Chœur en fa♯", body="Bonjour Léa\n")


class SmtpListener:
    """The subset of RFC 5321 that an unencrypted delivery uses."""

    def __init__(self):
        self.messages = []
        self.port = None

    async def handle_connection(self, reader, writer):
        writer.write(b"220 localhost\r\n")
        while (command := (await reader.readline()).upper()) and not command.startswith(b"QUIT"):
            if command.startswith(b"DATA"):
                writer.write(b"354 send the message\r\n")
                content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
            writer.write(b"250 OK\r\n")
        writer.write(b"221 closing\r\n")
        writer.close()


@pytest.fixture
async def listener():
    listener = SmtpListener()
    async with await asyncio.start_server(listener.handle_connection, "127.0.0.1", 0) as server:
        listener.port = server.sockets[0].getsockname()[1]
        yield listener


def create_mailer(listener, **overrides):
    return SmtpMailer(
        SmtpSettings(host="127.0.0.1", port=listener.port, sender="school@example.org", **overrides)
    )


async def test_mail_arrives_with_its_accents(listener):
    await create_mailer(listener, security="none").send_mail(MAIL)

    [message] = listener.messages
    assert (message["To"], message["Subject"], message.get_content().strip()) == (
        "lea@example.org",
        "Chœur en fa♯",
        "Bonjour Léa",
    )


async def test_default_security_refuses_a_server_without_starttls(listener):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        await create_mailer(listener).send_mail(MAIL)
