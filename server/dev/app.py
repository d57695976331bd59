from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import FakeAdapters
from dev.routers import DEV_ROUTERS
from standboard.app import create_app
from standboard.settings import Settings


def create_dev_app(settings: Settings) -> FastAPI:
    """Create the API with fake adapters, the /dev routes and CORS for the local preview."""
    app = create_app(settings, FakeAdapters())
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev", include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
