from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from standboard.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Lower case. Null for an Apple identity that has no verified address, and after deletion.
    email: Mapped[str | None] = mapped_column(unique=True)
    # The `sub` claim of the user's Apple identity.
    auth_subject: Mapped[str | None] = mapped_column(unique=True)
    # Null until the user completes the first sign-in.
    display_name: Mapped[str | None]
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]
