import asyncio
from contextlib import contextmanager

from sqlalchemy import event, text

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01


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


async def wait_for_backend(engine, condition):
    """Return the pid of a connection whose pg_stat_activity row matches the SQL `condition`."""
    query = text(
        f"SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND {condition}"
    )
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            async with engine.connect() as connection:
                if pid := await connection.scalar(query):
                    return pid
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
