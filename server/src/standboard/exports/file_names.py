import re
import unicodedata


def convert_to_slug(name: str) -> str:
    """Reduce `name` to ASCII that is safe in a header and as a path segment."""
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return "-".join(re.findall(r"[a-z0-9]+", ascii_name.lower())) or "club"
