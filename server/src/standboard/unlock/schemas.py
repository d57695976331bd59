from typing import Annotated, Literal

from pydantic import Field

from standboard.schemas import ApiModel, SingleLineText

# A signed transaction with its three certificates has about 6,000 characters.
MAX_SIGNED_TRANSACTION_LENGTH = 32_000


class UnlockOfferResponse(ApiModel, json_schema_serialization_defaults_required=True):
    status: Literal["available", "already_unlocked", "not_configured", "products_exhausted"]
    product_id: str | None = Field(default=None, description="Set for `available`")


class UnlockRequest(ApiModel):
    signed_transaction: Annotated[SingleLineText, Field(max_length=MAX_SIGNED_TRANSACTION_LENGTH)]
