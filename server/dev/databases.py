"""Creates, migrates and drops databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.environment import load_environment

SERVER_DIRECTORY = Path(__file__).parents[1]
DEV_DATA_DIRECTORY = SERVER_DIRECTORY / ".dev-data"
DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/standboard_dev"


def get_dev_database_url() -> str:
    load_environment(SERVER_DIRECTORY.parent)
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def execute_maintenance_statement(database_url: str, statement: sql.SQL) -> None:
    """Execute `statement` with the database name of `database_url` as its placeholder."""
    url = make_url(database_url)
    maintenance_url = replace_database_name(database_url, "postgres")
    try:
        connection = psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}: start it, or set DATABASE_URL in .env "
            "(see .env.example)."
        ) from None
    with connection:
        connection.execute(statement.format(sql.Identifier(str(url.database))))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply all migrations."""
    with suppress(psycopg.errors.DuplicateDatabase):
        execute_maintenance_statement(
            database_url, sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        )
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty, migrated database that is dropped on exit."""
    database_url = replace_database_name(get_dev_database_url(), f"standboard_test_{uuid4().hex}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        execute_maintenance_statement(
            database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        )
