from dataclasses import replace

import jwt
import pytest

from standboard.unlock.verifier import InvalidReceiptError, create_receipt_verifier
from tests.support.app_store import (
    create_intermediate,
    create_leaf,
    create_signer,
    get_timestamp_ms,
    sign_transaction,
)

CLUB_ID = "7b0e2f0c-3c55-4a53-9f4e-2d6a1c8b9e10"


def assert_refused(verifier, signed_transaction, expected_message):
    with pytest.raises(InvalidReceiptError, match=expected_message):
        verifier.verify_transaction(signed_transaction)


def test_valid_transaction_is_decoded(verifier, leaf):
    transaction = verifier.verify_transaction(sign_transaction(leaf, CLUB_ID))

    assert transaction.original_transaction_id == "2000000001"
    assert transaction.product_id == "unlock.1"
    assert str(transaction.club_id) == CLUB_ID


def test_chain_with_own_root_is_refused(verifier):
    leaf = create_leaf(create_intermediate(create_signer("Root")))

    assert_refused(verifier, sign_transaction(leaf, CLUB_ID), "validation failed")


def test_foreign_chain_that_lists_configured_root_is_refused(verifier, root):
    leaf = create_leaf(create_intermediate(create_signer("Root")))
    leaf = replace(leaf, chain=[*leaf.chain[:2], *root.chain])

    assert_refused(verifier, sign_transaction(leaf, CLUB_ID), "validation failed")


def test_leaf_without_app_store_extension_is_refused(verifier, root):
    leaf = create_leaf(create_intermediate(root), extension_oid="1.2.3.4")

    assert_refused(verifier, sign_transaction(leaf, CLUB_ID), "oid=1.2.840.113635.100.6.11.1")


def test_intermediate_without_app_store_extension_is_refused(verifier, root):
    leaf = create_leaf(create_intermediate(root, extension_oid="1.2.3.4"))

    assert_refused(verifier, sign_transaction(leaf, CLUB_ID), "oid=1.2.840.113635.100.6.2.1")


def test_intermediate_that_is_not_an_authority_is_refused(verifier, root):
    leaf = create_leaf(create_intermediate(root, is_authority=False))

    assert_refused(verifier, sign_transaction(leaf, CLUB_ID), "validation failed")


def test_leaf_issued_directly_by_root_is_refused(verifier, root):
    leaf = create_leaf(root)
    leaf = replace(leaf, chain=[leaf.chain[0], *create_intermediate(root).chain])

    assert_refused(verifier, sign_transaction(leaf, CLUB_ID), "not issued by intermediate")


@pytest.mark.parametrize("certificate_count", [0, 2, 4])
def test_chain_must_have_three_certificates(verifier, leaf, certificate_count):
    leaf = replace(leaf, chain=(leaf.chain * 2)[:certificate_count])

    assert_refused(verifier, sign_transaction(leaf, CLUB_ID), "x5c")


def test_signature_of_another_key_is_refused(verifier, leaf):
    leaf = replace(leaf, private_key=create_signer("Other").private_key)

    assert_refused(verifier, sign_transaction(leaf, CLUB_ID), "Signature verification failed")


def test_unsigned_token_with_valid_chain_is_refused(verifier, leaf):
    token = jwt.decode_complete(
        sign_transaction(leaf, CLUB_ID), options={"verify_signature": False}
    )
    unsigned_token = jwt.encode(token["payload"], None, "none", {"x5c": token["header"]["x5c"]})

    assert_refused(verifier, unsigned_token, "alg value is not allowed")


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"bundleId": "com.example.other"}, "bundleId=com.example.other"),
        ({"environment": "Sandbox"}, "environment=Sandbox"),
        ({"type": "Consumable"}, "type: Input should be 'Non-Consumable'"),
        ({"appAccountToken": None}, "appAccountToken"),
        ({"signedDate": get_timestamp_ms(offset_days=31)}, "not valid at validation time"),
        ({"signedDate": get_timestamp_ms(offset_days=-31)}, "not valid at validation time"),
        ({"signedDate": 10**30}, "signedDate"),
    ],
)
def test_invalid_claim_is_refused(verifier, leaf, overrides, expected_message):
    assert_refused(verifier, sign_transaction(leaf, CLUB_ID, **overrides), expected_message)


@pytest.mark.parametrize("signed_transaction", ["", "a.b.c", "é.é.é", '{"productId": "unlock.1"}'])
def test_malformed_token_is_refused(verifier, signed_transaction):
    assert_refused(verifier, signed_transaction, "signedTransaction is invalid")


def test_sandbox_transaction_is_accepted_when_configured(settings, leaf):
    settings.app_store_environments = ["Production", "Sandbox"]
    signed_transaction = sign_transaction(leaf, CLUB_ID, environment="Sandbox")

    transaction = create_receipt_verifier(settings).verify_transaction(signed_transaction)

    assert transaction.product_id == "unlock.1"


def test_verifier_is_absent_without_store_settings(settings):
    settings.app_store_root_certificate_file = None
    settings.app_store_product_ids = []

    assert create_receipt_verifier(settings) is None


@pytest.mark.parametrize(
    "setting_name", ["app_store_root_certificate_file", "app_store_product_ids", "apple_bundle_id"]
)
def test_partial_store_settings_stop_startup(settings, setting_name):
    setattr(settings, setting_name, None)

    with pytest.raises(SystemExit, match=setting_name.upper()):
        create_receipt_verifier(settings)


def test_invalid_root_certificate_stops_startup(settings):
    settings.app_store_root_certificate_file.write_text("<html>Not found</html>")

    with pytest.raises(SystemExit, match="is not a DER certificate"):
        create_receipt_verifier(settings)
