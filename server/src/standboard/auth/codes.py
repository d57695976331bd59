import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.auth.models import SignInCode
from standboard.auth.rate_limits import enforce_rate_limit
from standboard.mail.sender import Email

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
MAX_CODES_PER_EMAIL = 5
MAX_CODES_PER_CLIENT_IP = 60


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def hash_code(secret_key: SecretStr, email: str, code: str) -> bytes:
    return hmac.digest(secret_key.get_secret_value().encode(), f"{email}:{code}".encode(), "sha256")


def build_code_email(email: str, code: str) -> Email:
    return Email(
        recipient=email,
        subject=f"{code} is your Standboard code",
        body=(
            f"Your Standboard sign-in code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this message.\n"
        ),
    )


async def store_code(
    session: AsyncSession, email: str, code_hash: bytes, client_ip: str, now: datetime
) -> SignInCode:
    await enforce_rate_limit(session, SignInCode.email, email, MAX_CODES_PER_EMAIL, now)
    await enforce_rate_limit(session, SignInCode.client_ip, client_ip, MAX_CODES_PER_CLIENT_IP, now)
    stored_code = SignInCode(email=email, client_ip=client_ip, code_hash=code_hash, created_at=now)
    session.add(stored_code)
    return stored_code


async def redeem_code(session: AsyncSession, email: str, code_hash: bytes, now: datetime) -> bool:
    """Count one attempt against the newest code of `email`, and return whether it matched."""
    # The row lock serializes concurrent attempts, so `attempt_count` never exceeds its limit.
    stored_code = await session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email)
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    if (
        stored_code is None
        or stored_code.used_at is not None
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
        or now >= stored_code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    ):
        return False

    stored_code.attempt_count += 1
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        return False
    stored_code.used_at = now
    return True
