from pathlib import Path

from pydantic import SecretStr

from dev.databases import DEV_DATA_DIRECTORY, get_dev_database_url
from standboard.settings import Settings


def build_dev_settings(
    database_url: str, media_directory: Path, public_url: str = "http://localhost:8000"
) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        secret_key=SecretStr("development-only-secret-key"),
        media_url=media_directory.as_uri(),
        smtp_host="127.0.0.1",
        smtp_port=1025,
        smtp_from="Standboard <standboard@example.com>",
        smtp_security="none",
        app_store_product_ids=["unlock.1", "unlock.2", "unlock.3"],
    )


def load_dev_settings() -> Settings:
    return build_dev_settings(get_dev_database_url(), DEV_DATA_DIRECTORY / "media")
