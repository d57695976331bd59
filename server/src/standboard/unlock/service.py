from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clubs.models import Club
from standboard.clubs.writes import ClubWrite, MemberWrite
from standboard.errors import ConflictError
from standboard.unlock.models import Purchase
from standboard.unlock.schemas import UnlockOfferResponse
from standboard.unlock.verifier import InvalidReceiptError, StoreTransaction, require_allowed_value


async def get_unlock_offer(
    session: AsyncSession, club_id: UUID, product_ids: Sequence[str]
) -> UnlockOfferResponse:
    """Offer the owner's first unused product, because a store account can buy each only once."""
    club = await session.get_one(Club, club_id)
    if club.unlocked:
        return UnlockOfferResponse(status="already_unlocked")
    if not product_ids:
        return UnlockOfferResponse(status="not_configured")

    used_product_ids = set(
        await session.scalars(select(Purchase.product_id).where(Purchase.user_id == club.owner_id))
    )
    for product_id in product_ids:
        if product_id not in used_product_ids:
            return UnlockOfferResponse(status="available", product_id=product_id)
    return UnlockOfferResponse(status="products_exhausted")


def unlock_club(write: ClubWrite) -> None:
    if not write.club.unlocked:
        write.club.unlocked_at = write.now
        write.club.version = write.version


async def record_purchase(write: MemberWrite, transaction: StoreTransaction) -> Purchase:
    """Store the purchase under this user. A repeated submission keeps the first `club_id`."""
    purchases = await write.session.scalars(
        insert(Purchase)
        .values(
            original_transaction_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            club_id=select(Club.id).where(Club.id == transaction.club_id).scalar_subquery(),
            user_id=write.user_id,
            created_at=write.now,
        )
        .on_conflict_do_update(
            index_elements=[Purchase.original_transaction_id], set_={"user_id": write.user_id}
        )
        .returning(Purchase)
    )
    return purchases.one()


async def redeem_transaction(
    write: MemberWrite, transaction: StoreTransaction, product_ids: Sequence[str]
) -> None:
    """Unlock the club with a verified transaction. Redeeming it again for this club succeeds."""
    require_allowed_value("productId", transaction.product_id, product_ids)
    if transaction.revocation_date is not None:
        raise InvalidReceiptError(
            f"the transaction has revocationDate={transaction.revocation_date.isoformat()}",
            code="purchase_refunded",
        )

    purchase = await record_purchase(write, transaction)
    if purchase.club_id != write.club.id:
        # Keep the record despite the error, so that the next offer skips this product.
        await write.session.commit()
        raise ConflictError(
            f"originalTransactionId={purchase.original_transaction_id} belongs to another club",
            code="purchase_already_used",
        )
    unlock_club(write)
