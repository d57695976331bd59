from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from standboard.clubs.models import ClubForeignKey, Version
from standboard.database import Base
from standboard.photos.models import Photo
from standboard.schemas import Slot
from standboard.stands.models import build_stand_foreign_key


class HuntLog(Base):
    __tablename__ = "hunt_logs"
    __table_args__ = (
        build_stand_foreign_key(),
        Index(None, "club_id", "version"),
        Index(None, "weather_queued_at", postgresql_where=text("weather_queued_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    club_id: Mapped[ClubForeignKey]
    stand_id: Mapped[UUID]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    date: Mapped[date]
    slot: Mapped[Slot]
    # HH:MM on the club's wall clock.
    start_time: Mapped[str]
    end_time: Mapped[str]
    # A log is always written and read whole, so its nested records are stored in their API form.
    sightings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    harvests: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    weather: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Not null while the log awaits `fill_queued_weather`, which processes logs in this order.
    weather_queued_at: Mapped[datetime | None]
    notes: Mapped[str | None]
    deleted: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]
    version: Mapped[Version]

    photos: Mapped[list[Photo]] = relationship(
        lazy="raise", order_by=(Photo.created_at, Photo.id), viewonly=True
    )
