"""The `standboard` command for operators. Only `serve` needs more than DATABASE_URL."""

import asyncio
from argparse import ArgumentParser, ArgumentTypeError, Namespace
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import Connection, func, inspect, select, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.clock import SystemClock
from standboard.clubs.models import Club
from standboard.clubs.writes import begin_club_write
from standboard.database import Base, create_database_engine, create_session_factory
from standboard.main import run_server
from standboard.settings import MAX_PORT, DatabaseSettings, Settings, load_settings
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


def parse_port(text: str) -> int:
    if not (text.isdecimal() and 1 <= int(text) <= MAX_PORT):
        raise ArgumentTypeError(f"port={text} is not an integer from 1 to {MAX_PORT}")
    return int(text)


def parse_worker_count(text: str) -> int:
    if not (text.isdecimal() and int(text) >= 1):
        raise ArgumentTypeError(f"workers={text} is not a positive integer")
    return int(text)


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(
        prog="standboard", description="Runs and maintains a Standboard server."
    )
    commands = parser.add_subparsers(title="commands", dest="command", required=True)

    serve_parser = commands.add_parser("serve", help="run the API and its periodic jobs")
    serve_parser.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve_parser.add_argument("--port", type=parse_port, default=8000, help="default: %(default)s")
    serve_parser.add_argument(
        "--workers", type=parse_worker_count, default=2, help="default: %(default)s"
    )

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


@asynccontextmanager
async def begin_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    engine = create_database_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    except DBAPIError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
    finally:
        await engine.dispose()


def list_outdated_tables(connection: Connection) -> list[str]:
    """List the tables that are missing from the database or lack a column of their model."""
    column_names_by_table = {
        table_name: {column["name"] for column in columns}
        for (_, table_name), columns in inspect(connection).get_multi_columns().items()
    }
    return [
        name
        for name, table in Base.metadata.tables.items()
        if not column_names_by_table.get(name, set()).issuperset(table.columns.keys())
    ]


async def require_migrated_database(database_url: str) -> None:
    async with begin_transaction(database_url) as session:
        connection = await session.connection()
        table_names = await connection.run_sync(list_outdated_tables)
    if table_names:
        raise SystemExit(
            f"The database at DATABASE_URL has outdated_table_count={len(table_names)}: "
            "run `alembic upgrade head`"
        )


async def run_command(arguments: Namespace, database_url: str) -> None:
    """Run the selected command in one transaction, and print its output after the commit."""
    async with begin_transaction(database_url) as session:
        output = await arguments.handler(session, arguments)
    print(output)


def main(argv: Sequence[str] | None = None) -> None:
    arguments = build_parser().parse_args(argv)
    if arguments.command == "serve":
        settings = load_settings(Settings)
        asyncio.run(require_migrated_database(settings.database_url))
        run_server(settings, arguments.host, arguments.port, arguments.workers)
    else:
        asyncio.run(run_command(arguments, load_settings(DatabaseSettings).database_url))
