from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from standboard.clubs.models import ClubForeignKey, Version
from standboard.database import Base
from standboard.schemas import Slot
from standboard.stands.models import build_stand_foreign_key

BookingStatus = Literal["confirmed", "cancelled", "rejected"]

IS_CONFIRMED = text("status = 'confirmed'")


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        build_stand_foreign_key(),
        Index(None, "stand_id", "date", "slot", unique=True, postgresql_where=IS_CONFIRMED),
        Index(
            None, "club_id", "user_id", "date", "slot", unique=True, postgresql_where=IS_CONFIRMED
        ),
        Index(None, "club_id", "version"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    club_id: Mapped[ClubForeignKey]
    stand_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    date: Mapped[date]
    slot: Mapped[Slot]
    status: Mapped[BookingStatus]
    companions: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    version: Mapped[Version]
