import asyncio
from datetime import timedelta

import pytest

from standboard.clubs.jobs import purge_deleted_clubs
from tests.support.app_store import get_timestamp_ms, sign_transaction
from tests.support.clubs import delete_club, post_receipt
from tests.support.responses import get_error


async def purchase_unlock(owner, leaf, **overrides):
    return await post_receipt(owner, sign_transaction(leaf, owner.club_id, **overrides))


async def get_offer(owner):
    return (await owner.get(f"{owner.club_path}/unlock")).json()


async def is_unlocked(actor):
    return (await actor.pull_changes())["club"]["unlocked"]


async def test_purchase_unlocks_club_for_every_member(owner, member, leaf):
    cursor = (await member.pull_changes())["cursor"]

    await purchase_unlock(owner, leaf)

    assert (await member.pull_changes(since=cursor))["club"]["unlocked"] is True


async def test_unlocked_club_is_offered_no_product(owner, leaf):
    await purchase_unlock(owner, leaf)

    assert await get_offer(owner) == {"status": "already_unlocked", "productId": None}


async def test_restore_succeeds_after_certificate_expiry(owner, leaf, clock):
    await purchase_unlock(owner, leaf)
    clock.advance_time(timedelta(days=365))

    response = await purchase_unlock(owner, leaf, transactionId="2000000099")

    assert response.json()["unlockedAt"] == "2026-11-14T10:00:00Z"


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"bundleId": "com.example.other"}, "receipt_invalid"),
        ({"productId": "sticker.pack"}, "receipt_invalid"),
        ({"revocationDate": get_timestamp_ms()}, "purchase_refunded"),
    ],
)
async def test_refused_transaction_leaves_club_locked(owner, leaf, overrides, expected_code):
    response = await purchase_unlock(owner, leaf, **overrides)

    assert get_error(response) == (422, expected_code)
    assert not await is_unlocked(owner)


async def test_transaction_unlocks_only_club_that_it_names(owner, non_member, leaf):
    signed_transaction = sign_transaction(leaf, owner.club_id)

    foreign_response = await post_receipt(non_member, signed_transaction)
    await post_receipt(owner, signed_transaction)

    assert get_error(foreign_response) == (409, "purchase_already_used")
    assert (await is_unlocked(owner), await is_unlocked(non_member)) == (True, False)


async def test_transaction_cannot_be_reused_after_club_is_purged(owner, leaf, context):
    await purchase_unlock(owner, leaf)
    await delete_club(owner)
    await purge_deleted_clubs(context)
    await owner.create_club("North Farm")

    response = await purchase_unlock(owner, leaf, transactionId="2000000099")

    assert get_error(response) == (409, "purchase_already_used")


async def test_concurrent_reuse_unlocks_one_club(owner, non_member, leaf):
    responses = await asyncio.gather(
        purchase_unlock(owner, leaf), purchase_unlock(non_member, leaf)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_offer_is_first_product_that_owner_has_not_used(owner, non_member, leaf):
    await purchase_unlock(owner, leaf)

    await owner.create_club("North Farm")

    assert await get_offer(owner) == {"status": "available", "productId": "unlock.2"}
    assert await get_offer(non_member) == {"status": "available", "productId": "unlock.1"}


async def test_offer_skips_product_of_refused_restore(owner, non_member, leaf):
    await post_receipt(owner, sign_transaction(leaf, non_member.club_id))

    assert await get_offer(owner) == {"status": "available", "productId": "unlock.2"}


async def test_offer_reports_exhausted_products(owner, leaf, settings):
    settings.app_store_product_ids = ["unlock.1"]
    await purchase_unlock(owner, leaf)

    await owner.create_club("North Farm")

    assert await get_offer(owner) == {"status": "products_exhausted", "productId": None}


async def test_offer_reports_missing_configuration(owner, settings):
    settings.app_store_product_ids = []

    assert await get_offer(owner) == {"status": "not_configured", "productId": None}


@pytest.mark.parametrize("verifier", [None])
async def test_purchase_without_verifier_is_unavailable(owner, leaf):
    response = await purchase_unlock(owner, leaf)

    assert get_error(response) == (503, "purchase_not_configured")
