from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from standboard.database import Base


class Purchase(Base):
    """A verified store purchase. The row outlives its club and its buyer, which prevents reuse."""

    __tablename__ = "purchases"

    original_transaction_id: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[str]
    # Null once the club is purged.
    club_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("clubs.id", ondelete="SET NULL"), index=True
    )
    # The last user who submitted the transaction, and whose store account thus owns the product.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
