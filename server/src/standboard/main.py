"""The production entry point: `uvicorn --factory standboard.main:create_production_app`."""

from fastapi import FastAPI

from standboard.adapters import Adapters
from standboard.app import create_app
from standboard.clock import SystemClock
from standboard.mail.sender import SmtpEmailSender
from standboard.settings import Settings, load_settings
from standboard.tiles.sources import CompositeTileSource


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    adapters = Adapters(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        tile_source=CompositeTileSource([]),
    )
    return create_app(settings, adapters)
