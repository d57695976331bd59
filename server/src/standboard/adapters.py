from dataclasses import dataclass

from standboard.clock import Clock
from standboard.mail.sender import EmailSender
from standboard.tiles.sources import TileSource


@dataclass(frozen=True)
class Adapters:
    """The server's external dependencies. Each entry point passes its own to `create_app`."""

    clock: Clock
    email_sender: EmailSender
    tile_source: TileSource
