from sqlalchemy import func, select

from standboard.database import Base


async def read_tables(engine):
    """Return the rows of every table, with each table after those that it refers to."""
    async with engine.connect() as connection:
        return {
            table: (await connection.execute(select(table))).mappings().all()
            for table in Base.metadata.sorted_tables
        }


async def replace_tables(engine, rows_by_table):
    """Empty every table, then insert `rows_by_table`, which `read_tables` returned."""
    async with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
        for table, rows in rows_by_table.items():
            if rows:
                await connection.execute(table.insert(), rows)


async def list_tables_containing(engine, *texts):
    """Return the names of the tables in which any value contains one of `texts`."""
    return {
        table.name
        for table, rows in (await read_tables(engine)).items()
        if any(text in str(rows) for text in texts)
    }


def list_referring_tables(model):
    """Return the names of the tables that have a foreign key to `model`."""
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if any(key.references(model.__table__) for key in table.foreign_keys)
    }


async def count_rows(engine, model):
    async with engine.connect() as connection:
        return await connection.scalar(select(func.count()).select_from(model))
