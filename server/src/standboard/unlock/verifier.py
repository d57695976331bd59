"""Verifies App Store signed transactions offline."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import VerificationError
from pydantic import Base64Bytes, BaseModel, Field, ValidationError

from standboard.error_handlers import format_validation_errors
from standboard.errors import InvalidInputError
from standboard.schemas import ApiModel, Instant, SingleLineText
from standboard.settings import Settings
from standboard.unlock.certificates import verify_certificate_chain


class InvalidReceiptError(InvalidInputError):
    default_code = "receipt_invalid"


class StoreTransaction(ApiModel):
    # Unlike `transactionId`, this stays the same when the purchase is restored.
    original_transaction_id: SingleLineText
    product_id: str
    club_id: UUID = Field(alias="appAccountToken")
    revocation_date: Instant | None = None


class ReceiptVerifier(Protocol):
    def verify_transaction(self, signed_transaction: str) -> StoreTransaction:
        """Decode a transaction that the store signed for this app, or raise `receipt_invalid`."""


class AppStoreHeader(BaseModel):
    # Leaf, intermediate and root, in DER. The sender's root is never trusted.
    x5c: tuple[Base64Bytes, Base64Bytes, Base64Bytes]


class AppStoreTransaction(StoreTransaction):
    bundle_id: str
    environment: str
    type: Literal["Non-Consumable"]
    signed_date: Instant


def require_allowed_value(field_name: str, value: str, allowed_values: Sequence[str]) -> None:
    if value not in allowed_values:
        raise InvalidReceiptError(
            f"{field_name}={value} is not in allowed_values={','.join(allowed_values)}"
        )


@dataclass(frozen=True)
class AppStoreReceiptVerifier:
    root_certificate: x509.Certificate
    bundle_id: str
    environments: Sequence[str]

    def verify_transaction(self, signed_transaction: str) -> StoreTransaction:
        try:
            transaction = self._verify_signature(signed_transaction)
        except ValidationError as error:
            raise InvalidReceiptError(format_validation_errors(error.errors())) from error
        except (jwt.PyJWTError, x509.InvalidVersion, VerificationError, ValueError) as error:
            raise InvalidReceiptError(f"signedTransaction is invalid: {error}") from error
        require_allowed_value("bundleId", transaction.bundle_id, [self.bundle_id])
        require_allowed_value("environment", transaction.environment, self.environments)
        return transaction

    def _verify_signature(self, signed_transaction: str) -> AppStoreTransaction:
        # The key and the validation time are inside the token, so it is parsed first.
        token = jwt.decode_complete(signed_transaction, options={"verify_signature": False})
        header = AppStoreHeader.model_validate(token["header"])
        transaction = AppStoreTransaction.model_validate(token["payload"])

        leaf, intermediate = map(x509.load_der_x509_certificate, header.x5c[:2])
        verify_certificate_chain(leaf, intermediate, self.root_certificate, transaction.signed_date)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise VerificationError("leaf has no elliptic-curve public key")
        jwt.decode(signed_transaction, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
        return transaction


def create_receipt_verifier(settings: Settings) -> ReceiptVerifier | None:
    """Return None when purchases are not configured. Exit when they are configured in part."""
    certificate_file = settings.app_store_root_certificate_file
    if not (certificate_file or settings.app_store_product_ids):
        return None
    if not (certificate_file and settings.app_store_product_ids and settings.apple_bundle_id):
        raise SystemExit(
            "Purchases require all of APP_STORE_ROOT_CERTIFICATE_FILE, APP_STORE_PRODUCT_IDS "
            "and APPLE_BUNDLE_ID"
        )
    try:
        root_certificate = x509.load_der_x509_certificate(certificate_file.read_bytes())
    except ValueError:
        raise SystemExit(
            f"APP_STORE_ROOT_CERTIFICATE_FILE={certificate_file} is not a DER certificate"
        ) from None
    return AppStoreReceiptVerifier(
        root_certificate, settings.apple_bundle_id, settings.app_store_environments
    )
