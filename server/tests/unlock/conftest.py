"""These tests use the production verifier, configured with a generated root certificate."""

from dataclasses import replace

import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from standboard.unlock.verifier import create_receipt_verifier
from tests.support.app_store import create_intermediate, create_leaf, create_signer


@pytest.fixture
def root():
    return create_signer("Root")


@pytest.fixture
def leaf(root):
    return create_leaf(create_intermediate(root))


@pytest.fixture
def settings(settings, root, tmp_path):
    settings.apple_bundle_id = "app.standboard"
    settings.app_store_root_certificate_file = tmp_path / "root.cer"
    settings.app_store_root_certificate_file.write_bytes(root.chain[0].public_bytes(Encoding.DER))
    return settings


@pytest.fixture
def verifier(settings):
    return create_receipt_verifier(settings)


@pytest.fixture
def adapters(adapters, verifier):
    return replace(adapters, receipt_verifier=verifier)
