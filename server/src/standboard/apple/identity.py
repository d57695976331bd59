from typing import Protocol

from standboard.settings import Settings


class AppleIdentityProvider(Protocol):
    pass


def create_apple_identity_provider(settings: Settings) -> AppleIdentityProvider | None:
    return None
