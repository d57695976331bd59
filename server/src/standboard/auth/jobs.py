from sqlalchemy import delete

from standboard.apple.models import AppleNonce
from standboard.auth.models import SignInCode
from standboard.auth.rate_limits import RATE_LIMIT_WINDOW
from standboard.context import AppContext, Job


async def delete_expired_codes(context: AppContext) -> None:
    """Delete the sign-in codes and nonces that no longer count toward a rate limit."""
    cutoff = context.adapters.clock.get_current_time() - RATE_LIMIT_WINDOW
    async with context.session_factory.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.created_at <= cutoff))
        await session.execute(delete(AppleNonce).where(AppleNonce.created_at <= cutoff))


INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {delete_expired_codes: 600}
