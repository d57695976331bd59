from fastapi import APIRouter

from standboard.clubs.dependencies import ReadAsOwner, WriteAsOwner
from standboard.clubs.schemas import ClubResponse
from standboard.dependencies import Context, Session
from standboard.errors import ServiceUnavailableError
from standboard.unlock import service
from standboard.unlock.schemas import UnlockOfferResponse, UnlockRequest

router = APIRouter(prefix="/clubs/{clubId}/unlock", tags=["unlock"])


@router.get("")
async def get_unlock_offer(
    access: ReadAsOwner, session: Session, context: Context
) -> UnlockOfferResponse:
    product_ids = context.settings.app_store_product_ids
    return await service.get_unlock_offer(session, access.club_id, product_ids)


@router.post("")
async def unlock_club(body: UnlockRequest, write: WriteAsOwner, context: Context) -> ClubResponse:
    verifier = context.adapters.receipt_verifier
    if verifier is None:
        raise ServiceUnavailableError(
            "APP_STORE_PRODUCT_IDS is unset", code="purchase_not_configured"
        )
    transaction = verifier.verify_transaction(body.signed_transaction)
    await service.redeem_transaction(write, transaction, context.settings.app_store_product_ids)
    return ClubResponse.model_validate(write.club)
