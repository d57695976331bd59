from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from standboard.clubs.models import ClubForeignKey
from standboard.database import Base


class OperationResult(Base):
    """The stored outcome of an operation, which a replay returns unchanged."""

    __tablename__ = "operation_results"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    operation_id: Mapped[UUID] = mapped_column(primary_key=True)
    club_id: Mapped[ClubForeignKey]
    # Both are null for an applied operation.
    error_code: Mapped[str | None]
    error_detail: Mapped[str | None]
    created_at: Mapped[datetime]
