from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from standboard.adapters import Adapters
from standboard.database import SessionFactory
from standboard.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The per-worker objects that request handlers and jobs share."""

    settings: Settings
    adapters: Adapters
    session_factory: SessionFactory


Job = Callable[[AppContext], Awaitable[None]]
