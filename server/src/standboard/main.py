"""The production entry point, which `standboard serve` runs."""

import uvicorn
from fastapi import FastAPI

from standboard.adapters import Adapters
from standboard.app import create_app
from standboard.apple.identity import create_apple_identity_provider
from standboard.clock import SystemClock
from standboard.garbage_collection import configure_garbage_collection
from standboard.log_format import configure_logging
from standboard.mail.sender import SmtpEmailSender
from standboard.notifications.push import create_push_gateway
from standboard.settings import Settings, load_settings
from standboard.tiles.factory import create_tile_source
from standboard.unlock.verifier import create_receipt_verifier
from standboard.weather.source import create_weather_source

# Longer than a proxy's idle timeout, so that no connection closes while the proxy reuses it.
KEEP_ALIVE_TIMEOUT_SECONDS = 150
REQUEST_DRAIN_TIMEOUT_SECONDS = 20
# A worker answers no health check until it has imported its modules.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60
# A device sends only its subscription message.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def create_adapters(settings: Settings) -> Adapters:
    """Create the real adapters. Exit if their settings or files are invalid."""
    return Adapters(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        tile_source=create_tile_source(settings),
        push_gateway=create_push_gateway(settings),
        weather_source=create_weather_source(settings),
        receipt_verifier=create_receipt_verifier(settings),
        apple_identity_provider=create_apple_identity_provider(settings),
    )


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    configure_garbage_collection()
    return create_app(settings, create_adapters(settings))


def run_server(settings: Settings, host: str, port: int, worker_count: int) -> None:
    # Fail in this process, because uvicorn restarts a worker that exits on an invalid setting.
    create_adapters(settings)
    configure_logging(settings.log_level)
    run_workers("standboard.main:create_production_app", host, port, worker_count)


def run_workers(app_factory_path: str, host: str, port: int, worker_count: int) -> None:
    uvicorn.run(
        app_factory_path,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=None,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=REQUEST_DRAIN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression state would be most of an idle socket's memory.
        ws_per_message_deflate=False,
    )
