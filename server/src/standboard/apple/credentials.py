"""The operator's key for Sign in with Apple."""

from dataclasses import dataclass
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from standboard.settings import Settings

INVALID_KEY_MESSAGE = "APPLE_PRIVATE_KEY_FILE: expected an unencrypted EC private key in PEM format"


@dataclass(frozen=True)
class AppleCredentials:
    bundle_id: str
    team_id: str
    key_id: str
    private_key: EllipticCurvePrivateKey


def load_private_key(path: Path) -> EllipticCurvePrivateKey:
    try:
        private_key = load_pem_private_key(path.read_bytes(), password=None)
    except (TypeError, ValueError):
        raise SystemExit(INVALID_KEY_MESSAGE) from None
    if not isinstance(private_key, EllipticCurvePrivateKey):
        raise SystemExit(INVALID_KEY_MESSAGE)
    return private_key


def load_apple_credentials(settings: Settings) -> AppleCredentials | None:
    """Return None if no key is configured. Exit if the key's settings are incomplete."""
    bundle_id, team_id = settings.apple_bundle_id, settings.apple_team_id
    key_id, key_file = settings.apple_key_id, settings.apple_private_key_file
    if key_id is None and key_file is None:
        return None
    if not (bundle_id and team_id and key_id and key_file):
        raise SystemExit(
            "Sign in with Apple needs all of APPLE_BUNDLE_ID, APPLE_TEAM_ID, APPLE_KEY_ID "
            "and APPLE_PRIVATE_KEY_FILE"
        )
    return AppleCredentials(bundle_id, team_id, key_id, load_private_key(key_file))
