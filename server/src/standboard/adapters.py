from dataclasses import dataclass

from standboard.apple.identity import AppleIdentityProvider
from standboard.clock import Clock
from standboard.mail.sender import EmailSender
from standboard.notifications.push import PushGateway
from standboard.tiles.sources import TileSource
from standboard.unlock.verifier import ReceiptVerifier
from standboard.weather.source import WeatherSource


@dataclass(frozen=True)
class Adapters:
    """The server's external dependencies. Each entry point passes its own to `create_app`."""

    clock: Clock
    email_sender: EmailSender
    tile_source: TileSource
    # Each of the following is None when the operator has not configured it.
    push_gateway: PushGateway | None
    weather_source: WeatherSource | None
    receipt_verifier: ReceiptVerifier | None
    apple_identity_provider: AppleIdentityProvider | None
