from typing import Annotated, Literal, TypeVar

from fsspec import get_filesystem_class
from pydantic import (
    AfterValidator,
    BeforeValidator,
    DirectoryPath,
    Field,
    FilePath,
    HttpUrl,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MAX_PORT = 65535


def split_comma_separated(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def validate_web_url(url: str) -> str:
    # The parsed URL is discarded, because it percent-encodes a template's placeholders.
    HttpUrl(url)
    return url


def validate_database_url(url: str) -> str:
    try:
        make_url(url)
    except ArgumentError:
        # The original message can quote a part of the password.
        raise ValueError("expected postgresql://user:password@host:port/database") from None
    return url


def validate_media_url(url: str) -> str:
    try:
        get_filesystem_class(url.partition(":")[0])
    except ImportError:
        raise ValueError("an s3:// address needs `poetry install --extras s3`") from None
    return url


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]
WebUrl = Annotated[str, Field(pattern=r"^https?://\S+$"), AfterValidator(validate_web_url)]
BaseUrl = Annotated[WebUrl, AfterValidator(lambda url: url.rstrip("/"))]
DatabaseUrl = Annotated[
    str, Field(pattern=r"^postgres(ql)?://"), AfterValidator(validate_database_url)
]
MediaUrl = Annotated[str, Field(pattern=r"^(file:///|s3://)."), AfterValidator(validate_media_url)]
LogLevel = Literal["info", "warning", "error"]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    public_url: BaseUrl
    secret_key: Annotated[SecretStr, Field(min_length=16)]
    media_url: MediaUrl
    log_level: LogLevel = "info"

    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=MAX_PORT)]
    smtp_from: Annotated[str, Field(pattern=r"^.+@.+$")]
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"

    tiles_directory: DirectoryPath | None = None
    tiles_upstream_url: BaseUrl | None = None
    tiles_upstream_max_zoom: Annotated[int, Field(ge=0, le=22)] = 18
    tiles_attribution: str | None = None
    weather_url: BaseUrl | None = None
    push_relay_url: BaseUrl | None = None

    apple_bundle_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_file: FilePath | None = None
    apple_auth_url: BaseUrl = "https://appleid.apple.com"

    app_store_root_certificate_file: FilePath | None = None
    app_store_product_ids: CommaSeparatedList = []
    app_store_environments: CommaSeparatedList = ["Production"]

    android_package_name: str | None = None
    android_certificate_fingerprints: CommaSeparatedList = []

    # The invite page links to these store listings.
    ios_download_url: WebUrl | None = None
    android_download_url: WebUrl | None = None


SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
