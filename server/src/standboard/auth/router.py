from fastapi import APIRouter, Depends

from standboard.auth import codes, tokens
from standboard.auth.dependencies import TokenHash, require_user
from standboard.auth.rate_limits import ClientIp
from standboard.auth.schemas import (
    SignInCodeRequest,
    SignInMethodsResponse,
    TokenRequest,
    TokenResponse,
)
from standboard.dependencies import Context, CurrentTime, Session
from standboard.errors import ServiceUnavailableError, UnauthorizedError
from standboard.users.schemas import UserResponse
from standboard.users.service import get_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/methods")
async def get_sign_in_methods(context: Context) -> SignInMethodsResponse:
    """Report the optional sign-in methods. Sign-in by e-mail code is always available."""
    return SignInMethodsResponse(apple=context.adapters.apple_identity_provider is not None)


@router.post("/codes", status_code=204)
async def send_sign_in_code(
    body: SignInCodeRequest,
    client_ip: ClientIp,
    context: Context,
    session: Session,
    now: CurrentTime,
) -> None:
    code = codes.generate_code()
    code_hash = codes.hash_code(context.settings.secret_key, body.email, code)
    stored_code = await codes.store_code(session, body.email, code_hash, client_ip, now)
    # Commit first, so that no lock or connection is held during the SMTP exchange.
    await session.commit()
    try:
        await context.adapters.email_sender.send(codes.build_code_email(body.email, code))
    except ServiceUnavailableError:
        # An undelivered code must not count toward the rate limit or replace the previous code.
        await session.delete(stored_code)
        await session.commit()
        raise


@router.post("/tokens")
async def create_token(
    body: TokenRequest, context: Context, session: Session, now: CurrentTime
) -> TokenResponse:
    code_hash = codes.hash_code(context.settings.secret_key, body.email, body.code)
    if not await codes.redeem_code(session, body.email, code_hash, now):
        # Commit the attempt counter, which the rollback after an error would reset.
        await session.commit()
        raise UnauthorizedError("code is incorrect, expired or already used", code="invalid_code")

    user = await get_or_create_user(session, body.email, now)
    token = tokens.issue_token(session, user.id, now)
    return TokenResponse(token=token, user=UserResponse.model_validate(user))


@router.delete("/tokens/current", status_code=204, dependencies=[Depends(require_user)])
async def revoke_current_token(token_hash: TokenHash, session: Session) -> None:
    await tokens.revoke_token(session, token_hash)
