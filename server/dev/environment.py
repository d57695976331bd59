import os
from pathlib import Path

from dotenv import load_dotenv


def load_environment(project_directory: Path) -> None:
    """Load the .env of `project_directory`, and resolve TILES_DIRECTORY against that directory."""
    load_dotenv(project_directory / ".env")
    if configured_path := os.environ.get("TILES_DIRECTORY"):
        tiles_directory = (project_directory / Path(configured_path).expanduser()).resolve()
        if not tiles_directory.is_dir():
            raise SystemExit(f"TILES_DIRECTORY: {tiles_directory} is not a directory")
        os.environ["TILES_DIRECTORY"] = str(tiles_directory)
