import unicodedata
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from standboard.clubs.models import Club, Membership
from standboard.clubs.schemas import ClubCreateRequest, ClubSummaryResponse, ClubUpdateRequest
from standboard.clubs.writes import ClubWrite
from standboard.errors import InvalidInputError

# The iOS keyboard substitutes typographic quotation marks, and other keyboards do not.
ASCII_QUOTATION_MARKS = str.maketrans("\u2018\u2019\u201c\u201d", "''\"\"")


async def create_club(
    session: AsyncSession, owner_id: UUID, request: ClubCreateRequest, now: datetime
) -> Club:
    club = Club(name=request.name, timezone=request.timezone, owner_id=owner_id, created_at=now)
    session.add(club)
    await session.flush()
    session.add(
        Membership(
            club_id=club.id, user_id=owner_id, role="owner", joined_at=now, version=club.version
        )
    )
    return club


async def list_clubs(session: AsyncSession, user_id: UUID) -> list[ClubSummaryResponse]:
    roster = aliased(Membership)
    member_count = (
        select(func.count())
        .where(roster.club_id == Club.id, roster.removed_at.is_(None))
        .scalar_subquery()
    )
    rows = await session.execute(
        select(Club.id, Club.name, Membership.role, member_count.label("member_count"))
        .join(Membership)
        .where(
            Membership.user_id == user_id,
            Membership.removed_at.is_(None),
            Club.deleted_at.is_(None),
        )
        .order_by(func.lower(Club.name))
    )
    return [ClubSummaryResponse.model_validate(row) for row in rows]


def update_club(write: ClubWrite, request: ClubUpdateRequest) -> None:
    for field_name, value in request.model_dump(exclude_none=True).items():
        setattr(write.club, field_name, value)
    write.club.version = write.version


def normalize_club_name(name: str) -> str:
    """Remove the differences in case, spacing and encoding that depend on the keyboard."""
    text = unicodedata.normalize("NFKC", name).translate(ASCII_QUOTATION_MARKS)
    return " ".join(text.casefold().split())


def delete_club(write: ClubWrite, confirmation_name: str) -> None:
    """End all access to the club. `purge_deleted_clubs` deletes its rows and files later."""
    if normalize_club_name(confirmation_name) != normalize_club_name(write.club.name):
        raise InvalidInputError("name does not match the club's name", code="club_name_mismatch")
    write.club.deleted_at = write.now
