from typing import Protocol

from standboard.settings import Settings


class PushGateway(Protocol):
    pass


def create_push_gateway(settings: Settings) -> PushGateway | None:
    return None
