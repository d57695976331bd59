from typing import Literal, Protocol

from standboard.settings import Settings

Platform = Literal["ios", "android"]


class PushGateway(Protocol):
    pass


def create_push_gateway(settings: Settings) -> PushGateway | None:
    return None
