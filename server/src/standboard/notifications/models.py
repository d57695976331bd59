import datetime as dt
from typing import Annotated, Literal
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from standboard.clubs.models import ClubForeignKey, Version
from standboard.database import Base
from standboard.notifications.kinds import NotificationGroup, NotificationKind
from standboard.notifications.push import Platform
from standboard.schemas import Slot
from standboard.stands.models import build_stand_foreign_key

Channel = Literal["push", "email"]
DeliveryStatus = Literal["pending", "sent", "failed", "obsolete"]

SerialPrimaryKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]
UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]

IS_EMAIL = text("channel = 'email'")
IS_PENDING = text("status = 'pending'")


class Notification(Base):
    """One event for one recipient. It stores references only, so no name outlives its user."""

    __tablename__ = "notifications"
    __table_args__ = (
        build_stand_foreign_key(),
        Index(None, "user_id", "id"),
        Index(None, "club_id", "stand_id"),
        Index(None, "id", postgresql_where=text("NOT is_dispatched")),
    )

    id: Mapped[SerialPrimaryKey]
    user_id: Mapped[UserForeignKey]
    club_id: Mapped[ClubForeignKey]
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    stand_id: Mapped[UUID | None]
    date: Mapped[dt.date | None]
    slot: Mapped[Slot | None]
    check_in_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[dt.datetime]
    read_at: Mapped[dt.datetime | None]
    # Whether its `Delivery` rows were created.
    is_dispatched: Mapped[bool] = mapped_column(default=False)


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    # Revoking the bearer token that registered the device also deletes this row.
    bearer_token_hash: Mapped[bytes] = mapped_column(
        ForeignKey("bearer_tokens.token_hash", ondelete="CASCADE"), index=True
    )
    platform: Mapped[Platform]
    token: Mapped[str] = mapped_column(unique=True)
    updated_at: Mapped[dt.datetime]


class Delivery(Base):
    """The sending of one notification to one device or to the recipient's e-mail address."""

    __tablename__ = "deliveries"
    __table_args__ = (
        Index(None, "notification_id", "channel", unique=True, postgresql_where=IS_EMAIL),
        Index(None, "channel", "next_attempt_at", postgresql_where=IS_PENDING),
    )

    id: Mapped[SerialPrimaryKey]
    notification_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("notifications.id", ondelete="CASCADE"), index=True
    )
    channel: Mapped[Channel]
    # Null for an e-mail, and for a push whose device token was deleted.
    device_token_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("device_tokens.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[DeliveryStatus] = mapped_column(default="pending")
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[dt.datetime]


class GroupPreference(Base):
    """A user's toggle for push and e-mail. A group without a row is enabled."""

    __tablename__ = "group_preferences"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    group: Mapped[NotificationGroup] = mapped_column(primary_key=True)
    is_enabled: Mapped[bool]


class ClubPreference(Base):
    """The optional alerts that a member receives from one club. Without a row, there are none."""

    __tablename__ = "club_preferences"

    club_id: Mapped[ClubForeignKey] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
    booking_alerts: Mapped[bool] = mapped_column(default=False)
    overdue_alerts: Mapped[bool] = mapped_column(default=False)


class RefreshCursor(Base):
    """The club version up to which booking changes were announced by a silent push."""

    __tablename__ = "refresh_cursors"

    club_id: Mapped[ClubForeignKey] = mapped_column(primary_key=True)
    version: Mapped[Version]
    sent_at: Mapped[dt.datetime]
