"""Settings, read from `FAREFOLD_*` environment variables."""

from contextlib import suppress
from typing import Literal

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
SECRET_KEY_HINT = "generate one with `openssl rand -hex 32`"


class DatabaseConfig(BaseSettings):
    """The settings of the commands that need only the database."""

    model_config = SettingsConfigDict(
        env_prefix="FAREFOLD_", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: str = "sqlite:///farefold.sqlite3"

    @field_validator("database_url")
    @classmethod
    def refuse_unsupported_database_url(cls, database_url: str) -> str:
        with suppress(ArgumentError, ValueError):
            url = make_url(database_url)
            has_file = bool(url.database) and url.database != ":memory:"
            is_sqlite_file = url.drivername == "sqlite" and has_file
            if is_sqlite_file or url.get_backend_name() in {"postgresql", "postgres"}:
                return database_url
        raise ValueError("must be sqlite:///PATH or postgresql://USER:PASSWORD@HOST/DATABASE")


class ServerConfig(DatabaseConfig):
    secret_key: SecretStr = Field(description=SECRET_KEY_HINT)
    smtp_host: str = Field(description="the host name of the SMTP server")
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr = Field(description="the address that emails are sent from")
    smtp_timeout_seconds: float = Field(default=60, gt=0, le=120)
    support_email: EmailStr | None = None
    trusted_proxies: str = "127.0.0.1"

    @field_validator("secret_key")
    @classmethod
    def refuse_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; {SECRET_KEY_HINT}"
            )
        return secret_key

    @property
    def support_address(self) -> str:
        return self.support_email or self.smtp_sender
