from typing import Protocol

from standboard.settings import Settings


class ReceiptVerifier(Protocol):
    pass


def create_receipt_verifier(settings: Settings) -> ReceiptVerifier | None:
    return None
