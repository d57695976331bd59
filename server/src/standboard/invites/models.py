from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from standboard.clubs.models import ClubForeignKey
from standboard.database import Base

JoinRequestStatus = Literal["pending", "approved", "denied", "cancelled"]


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    club_id: Mapped[ClubForeignKey] = mapped_column(index=True)
    # Not hashed, because admins share an active link again. It grants no access without approval.
    token: Mapped[str] = mapped_column(unique=True)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    expires_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)


class JoinRequest(Base):
    __tablename__ = "join_requests"
    __table_args__ = (
        Index(None, "club_id", "user_id", unique=True, postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    club_id: Mapped[ClubForeignKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    invite_id: Mapped[UUID] = mapped_column(ForeignKey("invites.id", ondelete="CASCADE"))
    status: Mapped[JoinRequestStatus] = mapped_column(default="pending")
    created_at: Mapped[datetime]
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # The time of the approval, denial or cancellation.
    decided_at: Mapped[datetime | None]
