"""The support commands. Each runs in one transaction and returns its output."""

from argparse import Namespace

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clock import SystemClock
from standboard.clubs.models import Club
from standboard.clubs.writes import begin_club_write
from standboard.unlock.service import unlock_club
from standboard.users.models import User


def format_club(club: Club) -> str:
    return f"{club.id}  {'unlocked' if club.unlocked else 'locked':8}  {club.name}"


async def run_list_clubs(session: AsyncSession, arguments: Namespace) -> str:
    clubs = await session.scalars(
        select(Club)
        .join(User)
        .where(User.email == arguments.owner_email.strip().lower(), Club.deleted_at.is_(None))
        .order_by(Club.name)
    )
    lines = [format_club(club) for club in clubs]
    if not lines:
        raise SystemExit(f"owner_email={arguments.owner_email} matches no club")
    return "\n".join(lines)


async def run_unlock_club(session: AsyncSession, arguments: Namespace) -> str:
    club = await session.get(Club, arguments.club_id)
    if club is None or club.deleted_at is not None:
        raise SystemExit(f"club_id={arguments.club_id} matches no club")
    write = await begin_club_write(session, club.id, SystemClock().get_current_time())
    unlock_club(write)
    return format_club(write.club)


async def run_replace_epochs(session: AsyncSession, _: Namespace) -> str:
    club_ids = await session.scalars(
        update(Club).values(epoch=func.gen_random_uuid()).returning(Club.id)
    )
    return f"Replaced epochs: club_count={len(club_ids.all())}"
