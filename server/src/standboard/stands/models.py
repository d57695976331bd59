from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKeyConstraint, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from standboard.clubs.models import ClubForeignKey, Version
from standboard.database import Base

StandType = Literal["ladder", "box", "ground_blind", "tripod", "other"]
WindSector = Literal["N", "NE", "E", "SE", "S", "SW", "W", "NW"]


class Stand(Base):
    __tablename__ = "stands"
    __table_args__ = (
        UniqueConstraint("club_id", "id"),
        Index(None, "club_id", "version"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    club_id: Mapped[ClubForeignKey]
    name: Mapped[str]
    type: Mapped[StandType]
    lat: Mapped[float]
    lng: Mapped[float]
    notes: Mapped[str | None]
    preferred_wind_sectors: Mapped[list[WindSector]] = mapped_column(ARRAY(Text), default=list)
    archived: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[datetime]
    version: Mapped[Version]


def build_stand_foreign_key() -> ForeignKeyConstraint:
    """Build the composite key that keeps a row and its stand in the same club."""
    return ForeignKeyConstraint(
        ["club_id", "stand_id"], ["stands.club_id", "stands.id"], ondelete="CASCADE"
    )
