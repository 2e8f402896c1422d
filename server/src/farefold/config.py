"""Settings, read from `FAREFOLD_*` environment variables."""

from typing import Literal

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class DatabaseConfig(BaseSettings):
    """The settings of the commands that need only the database."""

    model_config = SettingsConfigDict(
        env_prefix="FAREFOLD_", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: str = "sqlite:///farefold.sqlite3"


class ServerConfig(DatabaseConfig):
    secret_key: SecretStr
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr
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
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @property
    def support_address(self) -> str:
        return self.support_email or self.smtp_sender
