from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from standboard.database import Base

Role = Literal["owner", "admin", "member"]
Units = Literal["imperial", "metric"]

ClubForeignKey = Annotated[UUID, mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"))]
# The value of `clubs.change_version` in the transaction that last changed the row.
Version = Annotated[int, mapped_column(BigInteger)]


class Club(Base):
    __tablename__ = "clubs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Month and day, as MM-DD.
    season_start: Mapped[str] = mapped_column(default="07-01")
    units: Mapped[Units] = mapped_column(default="imperial")
    timezone: Mapped[str]
    unlocked_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # A new epoch makes every device rebuild its replica.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
    # Incremented by every write to any row of the club.
    change_version: Mapped[int] = mapped_column(BigInteger, default=1)
    version: Mapped[Version] = mapped_column(default=1)

    @property
    def unlocked(self) -> bool:
        return self.unlocked_at is not None


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("club_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    club_id: Mapped[ClubForeignKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    role: Mapped[Role]
    joined_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]
    version: Mapped[Version]


class Boundary(Base):
    __tablename__ = "boundaries"

    club_id: Mapped[ClubForeignKey] = mapped_column(primary_key=True)
    # An open ring of `{lat, lng}` vertices.
    ring: Mapped[list[dict[str, float]]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]
    version: Mapped[Version]
