"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from tempfile import gettempdir

from dev.adapters import FakeAdapters
from dev.databases import DEFAULT_DATABASE_URL, SERVER_DIRECTORY
from dev.settings import build_dev_settings
from standboard.app import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    app = create_app(build_dev_settings(DEFAULT_DATABASE_URL, Path(gettempdir())), FakeAdapters())
    OPENAPI_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    main()
