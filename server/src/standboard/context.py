from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime

from standboard.adapters import Adapters
from standboard.database import SessionFactory
from standboard.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The per-worker objects that request handlers and jobs share."""

    settings: Settings
    adapters: Adapters
    session_factory: SessionFactory
    started_at: datetime


Job = Callable[[AppContext], Awaitable[None]]
