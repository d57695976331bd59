from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from standboard.clubs.models import ClubForeignKey
from standboard.database import Base


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    club_id: Mapped[ClubForeignKey] = mapped_column(index=True)
    log_id: Mapped[UUID] = mapped_column(ForeignKey("hunt_logs.id", ondelete="CASCADE"), index=True)
    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Unique to one upload attempt, so that a concurrent retry never overwrites a served file.
    file_id: Mapped[UUID] = mapped_column(default=uuid4)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime]


class PhotoTombstone(Base):
    """A deleted photo id, which no later upload may use."""

    __tablename__ = "photo_tombstones"

    club_id: Mapped[ClubForeignKey] = mapped_column(primary_key=True)
    photo_id: Mapped[UUID] = mapped_column(primary_key=True)


class UnreferencedFile(Base):
    """Files that no photo refers to: those of a deleted photo, or of an unfinished upload."""

    __tablename__ = "unreferenced_files"

    file_id: Mapped[UUID] = mapped_column(primary_key=True)
    club_id: Mapped[ClubForeignKey]
    delete_after: Mapped[datetime]
