"""Validates the certificate chain of an App Store signature, without network access."""

from datetime import datetime

from cryptography import x509
from cryptography.x509.verification import (
    ExtensionPolicy,
    PolicyBuilder,
    Store,
    VerificationError,
)

# Apple's root also certifies developers' own keys. These extensions identify the App Store's.
LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


def require_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> None:
    if all(extension.oid != oid for extension in certificate.extensions):
        raise VerificationError(f"certificate lacks extension oid={oid.dotted_string}")


def verify_certificate_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root: x509.Certificate,
    validation_time: datetime,
) -> None:
    """Raise `VerificationError` unless `leaf` could sign transactions at `validation_time`."""
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(validation_time)
        # The leaf is not a TLS certificate, so the Web PKI's end-entity rules do not apply.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root]:
        raise VerificationError("leaf is not issued by intermediate")
    require_extension(leaf, LEAF_EXTENSION_OID)
    require_extension(intermediate, INTERMEDIATE_EXTENSION_OID)
