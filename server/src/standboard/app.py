from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from standboard.adapters import Adapters
from standboard.body_limit import BodyLimitMiddleware
from standboard.context import AppContext
from standboard.database import create_database_engine, create_session_factory
from standboard.error_handlers import ERROR_RESPONSES, register_error_handlers
from standboard.live.listener import run_version_relay
from standboard.request_log import RequestLogMiddleware
from standboard.routers import ROUTERS
from standboard.scheduler import run_scheduler
from standboard.settings import Settings


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    context = AppContext(
        settings, adapters, create_session_factory(engine), adapters.clock.get_current_time()
    )

    @asynccontextmanager
    async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
        async with run_scheduler(context), run_version_relay(context) as version_relay:
            app.state.version_relay = version_relay
            yield
        await engine.dispose()

    app = FastAPI(
        title="Standboard",
        version=version("standboard"),
        lifespan=run_background_tasks,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = context
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
