from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends

from dev.fakes.clock import FakeClock
from dev.fakes.email_sender import FakeEmailSender
from standboard.adapters import Adapters
from standboard.dependencies import Context
from standboard.tiles.sources import CompositeTileSource, TileSource


@dataclass(frozen=True)
class FakeAdapters(Adapters):
    clock: FakeClock = field(default_factory=FakeClock)
    email_sender: FakeEmailSender = field(default_factory=FakeEmailSender)
    tile_source: TileSource = field(default_factory=lambda: CompositeTileSource([]))


async def get_fake_adapters(context: Context) -> FakeAdapters:
    assert isinstance(context.adapters, FakeAdapters)
    return context.adapters


Fakes = Annotated[FakeAdapters, Depends(get_fake_adapters)]
