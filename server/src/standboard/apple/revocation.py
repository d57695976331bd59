import logging
from contextlib import suppress

from sqlalchemy import delete, select

from standboard.apple.identity import AppleUnavailableError, InvalidAppleCredentialError
from standboard.apple.models import AppleRefreshToken
from standboard.context import AppContext

logger = logging.getLogger(__name__)


async def revoke_orphaned_refresh_tokens(context: AppContext) -> None:
    """Revoke the refresh tokens of purged accounts. Revoking one twice is harmless."""
    provider = context.adapters.apple_identity_provider
    if provider is None:
        return
    async with context.session_factory() as session:
        result = await session.scalars(
            select(AppleRefreshToken).where(AppleRefreshToken.user_id.is_(None))
        )
        refresh_tokens = result.all()

    revoked_ids = []
    for refresh_token in refresh_tokens:
        try:
            # A token that is already invalid needs no revocation.
            with suppress(InvalidAppleCredentialError):
                await provider.revoke_refresh_token(refresh_token.token)
        except AppleUnavailableError as error:
            logger.warning("Apple refresh token not revoked: detail=%s", error.detail)
        else:
            revoked_ids.append(refresh_token.id)

    async with context.session_factory.begin() as session:
        await session.execute(
            delete(AppleRefreshToken).where(AppleRefreshToken.id.in_(revoked_ids))
        )
