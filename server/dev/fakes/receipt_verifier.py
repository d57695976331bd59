from pydantic import ValidationError

from standboard.unlock.verifier import InvalidReceiptError, StoreTransaction


class FakeReceiptVerifier:
    """Accepts the unsigned JSON `{originalTransactionId, productId, appAccountToken}`."""

    def verify_transaction(self, signed_transaction: str) -> StoreTransaction:
        try:
            return StoreTransaction.model_validate_json(signed_transaction)
        except ValidationError as error:
            raise InvalidReceiptError("signedTransaction is not a JSON transaction") from error
