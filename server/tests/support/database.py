from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

from sqlalchemy import event, text

from standboard.clubs.writes import begin_club_write
from tests.support.polling import wait_until


@contextmanager
def record_statements(engine):
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", append_statement)


@asynccontextmanager
async def lock_club(context, club_id):
    """Yield a club write that holds the club's lock, and commit it when the block exits."""
    now = context.adapters.clock.get_current_time()
    async with context.session_factory.begin() as session:
        yield await begin_club_write(session, UUID(club_id), now)


async def wait_for_backends(engine, condition, min_count=1):
    """Wait until `min_count` rows of pg_stat_activity match `condition`, and return their pids."""
    query = text(
        f"SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND {condition}"
    )

    async def find_enough_pids():
        async with engine.connect() as connection:
            pids = (await connection.scalars(query)).all()
        return pids if len(pids) >= min_count else None

    return await wait_until(find_enough_pids)


async def wait_for_blocked_backends(engine, min_count):
    await wait_for_backends(engine, "wait_event_type = 'Lock'", min_count)
