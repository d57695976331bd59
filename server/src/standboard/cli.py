"""The `standboard` command for operators. Only `serve` needs more than DATABASE_URL."""

import asyncio
from argparse import ArgumentParser, ArgumentTypeError, Namespace
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from standboard.database import create_database_engine, create_session_factory
from standboard.main import run_server
from standboard.operator_commands import run_list_clubs, run_replace_epochs, run_unlock_club
from standboard.schema_check import list_outdated_tables
from standboard.settings import MAX_PORT, DatabaseSettings, Settings, load_settings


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
