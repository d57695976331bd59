from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from standboard.clubs.models import ClubForeignKey, Version
from standboard.database import Base
from standboard.schemas import Slot
from standboard.stands.models import build_stand_foreign_key

IS_OPEN = text("ended_at IS NULL")
IS_UNRESOLVED = text("checked_out_at IS NULL")


class CheckIn(Base):
    __tablename__ = "check_ins"
    __table_args__ = (
        build_stand_foreign_key(),
        Index(None, "club_id", "user_id", unique=True, postgresql_where=IS_OPEN),
        Index(None, "club_id", postgresql_where=IS_UNRESOLVED),
        Index(None, "user_id", "started_at"),
        Index(None, "club_id", "version"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    club_id: Mapped[ClubForeignKey]
    stand_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    date: Mapped[date]
    slot: Mapped[Slot]
    started_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    checked_out_at: Mapped[datetime | None]
    expected_check_out_at: Mapped[datetime]
    is_check_out_time_chosen: Mapped[bool] = mapped_column(default=False)
    last_contact_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # Each is null once its notification has been created.
    reminder_due_at: Mapped[datetime | None]
    alert_due_at: Mapped[datetime | None]
    # The recipients of an overdue alert that no `overdue_resolved` has followed yet.
    alerted_user_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    version: Mapped[Version]
