"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from fastapi.telemetry import TelemetryConfig
from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 12
# The product promises no measurement, whatever OTEL_* variables the host sets.
NO_TELEMETRY: TelemetryConfig = {
    "auto_configure": False,
    "tracing": False,
    "metrics": False,
    "logs": False,
}


class DatabaseSettings(BaseSettings):
    """The settings that migrations and most commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    bcrypt_cost: int = Field(default=12, ge=4, le=31)
    # Uploaded files. All workers must share it.
    media_directory: Path = Path("media")


class Settings(DatabaseSettings):
    secret_key: SecretStr

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        is_short = len(value) < MIN_SECRET_KEY_LENGTH
        is_repetitive = len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        if is_short or is_repetitive:
            raise ValueError(
                f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate it with `openssl rand -base64 48`"
            )
        return secret_key


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: EmailStr
