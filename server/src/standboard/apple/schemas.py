from typing import Annotated

from pydantic import Field

from standboard.schemas import ApiModel

Credential = Annotated[str, Field(pattern=r"^[!-~]+$", max_length=4096)]


class AppleNonceResponse(ApiModel):
    nonce: str


class AppleTokenRequest(ApiModel):
    identity_token: Credential
    authorization_code: Credential
    nonce: Credential = Field(description="As the server issued it, not its hash")
