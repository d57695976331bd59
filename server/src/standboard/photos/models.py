from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from standboard.clubs.models import ClubForeignKey
from standboard.database import Base


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    club_id: Mapped[ClubForeignKey]
    log_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_logs.id", ondelete="CASCADE"), index=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]
