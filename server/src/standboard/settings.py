from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    DirectoryPath,
    Field,
    FilePath,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_comma_separated(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]
WebUrl = Annotated[str, Field(pattern=r"^https?://\S+$")]
BaseUrl = Annotated[WebUrl, AfterValidator(lambda url: url.rstrip("/"))]
DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://")]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    public_url: BaseUrl
    secret_key: Annotated[SecretStr, Field(min_length=16)]
    media_url: Annotated[str, Field(pattern=r"^(file|s3)://")]

    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)]
    smtp_from: str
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
