"""The application with development stand-ins handed in."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from tierce.config import Settings
from tierce.mail import Mail
from tierce.main import create_app

DEVELOPMENT_SECRET_KEY = SecretStr("development-only-key-0123456789-not-a-secret")


class PrintingMailer:
    """Prints each message and keeps it for `GET /dev/mail`."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)


def build_dev_settings(database_url: str) -> Settings:
    return Settings(database_url=database_url, secret_key=DEVELOPMENT_SECRET_KEY)


def create_dev_app(settings: Settings) -> FastAPI:
    mailer = PrintingMailer()
    app = create_app(settings, mailer)
    # The browser preview is served from another port; phones need no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

    @app.get("/dev/mail")
    async def list_sent_mails() -> list[Mail]:
        return mailer.sent_mails

    return app
