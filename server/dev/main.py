"""The development entry point: `python -m dev.main`. Run `dev.prepare` first."""

import uvicorn
from fastapi import FastAPI

from dev.app import create_dev_app
from dev.databases import SERVER_DIRECTORY
from dev.settings import load_dev_settings

HOST = "127.0.0.1"
PORT = 8000


def create_reloadable_app() -> FastAPI:
    """The factory that uvicorn calls in a new process after each source change."""
    return create_dev_app(load_dev_settings())


def main() -> None:
    uvicorn.run(
        "dev.main:create_reloadable_app",
        factory=True,
        host=HOST,
        port=PORT,
        reload=True,
        reload_dirs=[str(SERVER_DIRECTORY / name) for name in ("src", "dev")],
        # Request paths contain invite tokens and coordinates.
        access_log=False,
        log_level="warning",
    )


if __name__ == "__main__":
    main()
