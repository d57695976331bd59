"""The production entry point: `uvicorn --factory standboard.main:create_production_app`."""

from fastapi import FastAPI

from standboard.adapters import Adapters
from standboard.app import create_app
from standboard.apple.identity import create_apple_identity_provider
from standboard.clock import SystemClock
from standboard.mail.sender import SmtpEmailSender
from standboard.notifications.push import create_push_gateway
from standboard.settings import Settings, load_settings
from standboard.tiles.factory import create_tile_source
from standboard.unlock.verifier import create_receipt_verifier
from standboard.weather.source import create_weather_source


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    adapters = Adapters(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        tile_source=create_tile_source(settings),
        push_gateway=create_push_gateway(settings),
        weather_source=create_weather_source(settings),
        receipt_verifier=create_receipt_verifier(settings),
        apple_identity_provider=create_apple_identity_provider(settings),
    )
    return create_app(settings, adapters)
