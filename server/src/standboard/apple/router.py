from typing import Annotated

from fastapi import APIRouter, Depends

from standboard.apple import service
from standboard.apple.identity import AppleIdentityProvider, AppleUnavailableError
from standboard.apple.models import AppleRefreshToken
from standboard.apple.schemas import AppleNonceResponse, AppleTokenRequest
from standboard.auth.rate_limits import ClientIp
from standboard.auth.schemas import TokenResponse
from standboard.auth.tokens import issue_token
from standboard.dependencies import Context, CurrentTime, Session
from standboard.users.schemas import UserResponse

router = APIRouter(prefix="/auth/apple", tags=["apple"])


async def require_provider(context: Context) -> AppleIdentityProvider:
    provider = context.adapters.apple_identity_provider
    if provider is None:
        raise AppleUnavailableError("Sign in with Apple is not configured on this server")
    return provider


Provider = Annotated[AppleIdentityProvider, Depends(require_provider)]


@router.post("/nonces", dependencies=[Depends(require_provider)])
async def create_apple_nonce(
    client_ip: ClientIp, session: Session, now: CurrentTime
) -> AppleNonceResponse:
    return AppleNonceResponse(nonce=await service.issue_nonce(session, client_ip, now))


@router.post("/tokens")
async def create_apple_token(
    body: AppleTokenRequest, provider: Provider, session: Session, now: CurrentTime
) -> TokenResponse:
    await service.redeem_nonce(session, body.nonce, now)
    # Commit first, so that no lock or connection is held during the requests to Apple.
    await session.commit()
    identity = await provider.verify_identity_token(body.identity_token, body.nonce)
    refresh_token = await provider.exchange_authorization_code(body.authorization_code)

    user = await service.get_or_create_apple_user(session, identity, now)
    session.add(AppleRefreshToken(user_id=user.id, token=refresh_token))
    token = issue_token(session, user.id, now)
    return TokenResponse(token=token, user=UserResponse.model_validate(user))
