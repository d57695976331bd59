from sqlalchemy import Connection, inspect

from standboard.database import Base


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
