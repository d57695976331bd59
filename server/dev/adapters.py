from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends

from dev.fakes.apple_identity_provider import FakeAppleIdentityProvider
from dev.fakes.clock import FakeClock
from dev.fakes.email_sender import FakeEmailSender
from dev.fakes.push_gateway import FakePushGateway
from dev.fakes.receipt_verifier import FakeReceiptVerifier
from dev.fakes.weather_source import FakeWeatherSource
from standboard.adapters import Adapters
from standboard.dependencies import Context
from standboard.tiles.sources import CompositeTileSource, TileSource


@dataclass(frozen=True)
class FakeAdapters(Adapters):
    clock: FakeClock = field(default_factory=FakeClock)
    email_sender: FakeEmailSender = field(default_factory=FakeEmailSender)
    tile_source: TileSource = field(default_factory=lambda: CompositeTileSource([]))
    push_gateway: FakePushGateway = field(default_factory=FakePushGateway)
    weather_source: FakeWeatherSource = field(default_factory=FakeWeatherSource)
    receipt_verifier: FakeReceiptVerifier = field(default_factory=FakeReceiptVerifier)
    apple_identity_provider: FakeAppleIdentityProvider = field(
        default_factory=FakeAppleIdentityProvider
    )


async def get_fake_adapters(context: Context) -> FakeAdapters:
    assert isinstance(context.adapters, FakeAdapters)
    return context.adapters


Fakes = Annotated[FakeAdapters, Depends(get_fake_adapters)]
