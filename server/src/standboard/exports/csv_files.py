"""Writes CSV that spreadsheets open correctly."""

import csv
import re
from collections.abc import Iterable, Sequence
from io import StringIO

Cell = str | int | float | None
Row = Sequence[Cell]

# The formula prefixes of Excel, Numbers and Sheets, with their full-width forms.
FORMULA_PATTERN = re.compile(r"\s*[=+\-@\uff1d\uff0b\uff0d\uff20]|[\t\r]")


def escape_formula(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and FORMULA_PATTERN.match(cell) else cell


def encode_csv(header: Row, rows: Iterable[Row]) -> bytes:
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows(map(escape_formula, row) for row in rows)
    # Without a byte-order mark, Excel decodes the file with the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")
