from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from standboard.database import Base


class AppleNonce(Base):
    __tablename__ = "apple_nonces"

    nonce_hash: Mapped[bytes] = mapped_column(primary_key=True)
    client_ip: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class AppleRefreshToken(Base):
    """Stored only so that it can be revoked when its account is deleted."""

    __tablename__ = "apple_refresh_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null from the account's purge until the revocation, so an outage at Apple delays no purge.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    token: Mapped[str]
