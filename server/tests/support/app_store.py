"""Generates certificate chains with the structure of the App Store's, and signs transactions."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.builders import START_TIME
from tests.support.clubs import build_transaction

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
ASN1_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Signer:
    private_key: ec.EllipticCurvePrivateKey
    # The signer's own certificate comes first, and the root last.
    chain: list[x509.Certificate]


def build_key_usage(is_authority):
    return x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


def create_signer(common_name, issuer=None, extension_oid=None, is_authority=True):
    """Create a key and a certificate that is valid for 30 days on each side of `START_TIME`."""
    private_key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.private_key if issuer else private_key
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.chain[0].subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(START_TIME - timedelta(days=30))
        .not_valid_after(START_TIME + timedelta(days=30))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(build_key_usage(is_authority), critical=True)
        .add_extension(issuer_key_id, critical=False)
    )
    if extension_oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(extension_oid), ASN1_NULL)
        builder = builder.add_extension(extension, critical=False)
    issuer_chain = issuer.chain if issuer else []
    return Signer(private_key, [builder.sign(issuer_key, SHA256()), *issuer_chain])


def create_intermediate(root, extension_oid=INTERMEDIATE_OID, is_authority=True):
    return create_signer("Intermediate", root, extension_oid, is_authority)


def create_leaf(issuer, extension_oid=LEAF_OID):
    return create_signer("Leaf", issuer, extension_oid, is_authority=False)


def get_timestamp_ms(offset_days=0):
    return int((START_TIME + timedelta(days=offset_days)).timestamp() * 1000)


def sign_transaction(leaf, club_id, **overrides):
    payload = {
        **build_transaction(club_id),
        "transactionId": "2000000001",
        "bundleId": "app.standboard",
        "environment": "Production",
        "type": "Non-Consumable",
        "signedDate": get_timestamp_ms(),
        **overrides,
    }
    x5c = [b64encode(certificate.public_bytes(Encoding.DER)).decode() for certificate in leaf.chain]
    return jwt.encode(payload, jwt.Key.load(leaf.private_key, "ES256"), headers={"x5c": x5c})
