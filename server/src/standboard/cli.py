"""The `standboard` command for operators. It needs only DATABASE_URL."""

import asyncio
from argparse import ArgumentParser, Namespace
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clock import SystemClock
from standboard.clubs.models import Club
from standboard.clubs.writes import begin_club_write
from standboard.database import create_database_engine, create_session_factory
from standboard.settings import DatabaseSettings, load_settings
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


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(
        prog="standboard", description="Operator commands for the database at DATABASE_URL."
    )
    commands = parser.add_subparsers(title="commands", required=True)

    list_parser = commands.add_parser("list-clubs", help="show the ids of one owner's clubs")
    list_parser.add_argument("owner_email")
    list_parser.set_defaults(handler=run_list_clubs)

    unlock_parser = commands.add_parser("unlock-club", help="remove a club's member cap")
    unlock_parser.add_argument("club_id", type=UUID)
    unlock_parser.set_defaults(handler=run_unlock_club)

    epochs_parser = commands.add_parser(
        "replace-epochs", help="make every device rebuild its replica after a database restore"
    )
    epochs_parser.set_defaults(handler=run_replace_epochs)
    return parser


async def run_command(arguments: Namespace, database_url: str) -> None:
    """Run the selected command in one transaction, and print its output after the commit."""
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            output = await arguments.handler(session, arguments)
    except DBAPIError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
    finally:
        await engine.dispose()
    print(output)


def main(argv: Sequence[str] | None = None) -> None:
    arguments = build_parser().parse_args(argv)
    asyncio.run(run_command(arguments, load_settings(DatabaseSettings).database_url))
