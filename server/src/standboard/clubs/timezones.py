from functools import cache
from importlib.resources import files


def read_timezone_table(file_name: str) -> list[list[str]]:
    text = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8")
    return [line.split() for line in text.splitlines() if not line.startswith("#")]


@cache
def load_canonical_names() -> dict[str, str]:
    """Map every IANA name, aliases included, to its canonical name."""
    records = read_timezone_table("tzdata.zi")
    zones = {record[1]: record[1] for record in records if record[0] == "Z"}
    aliases = {record[2]: record[1] for record in records if record[0] == "L"}
    # A country's own zone, such as Europe/Oslo, stays valid although IANA stores it as a link.
    country_zones = {record[2]: record[2] for record in read_timezone_table("zone.tab")}
    # Factory is IANA's placeholder for an unset zone; phones do not support it.
    del zones["Factory"]
    return zones | aliases | country_zones | {"UTC": "UTC"}


def canonicalize_timezone(timezone: str) -> str:
    """Resolve aliases such as US/Eastern, which the app's JavaScript engine rejects."""
    canonical_name = load_canonical_names().get(timezone)
    if canonical_name is None:
        raise ValueError(f"timezone={timezone} is not an IANA timezone name")
    return canonical_name
