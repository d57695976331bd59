"""Converts names and notes from a file to text that a stand accepts."""

import re
import unicodedata

from standboard.html_text import convert_html_to_text

# Control characters other than tab and line feed, and the lone surrogates that JSON can encode.
INVALID_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff]")
# onX's web export wraps notes in `name=`, `notes=` and `id=` lines, again on each round trip.
ONX_WRAPPER_PATTERN = re.compile(r"name=[^\n]*\n(?:notes=(.*)\n)?id=[\w-]*(?:\n.*)?", re.DOTALL)
HTML_PATTERN = re.compile(r"</\w+>|<(br|hr|img|p)\b|&#?\w+;", re.IGNORECASE)
# A Garmin handheld fills the comment with the creation time: `05-AUG-10 4:58:37PM`.
GARMIN_TIMESTAMP_PATTERN = re.compile(r"\d\d-[A-Z]{3}-\d\d \d\d?:\d\d(:\d\d)?([AP]M)?")


def normalize_text(text: str) -> str:
    lines = unicodedata.normalize("NFC", text).replace("\N{NO-BREAK SPACE}", " ").splitlines()
    return INVALID_CHARACTER_PATTERN.sub("", "\n".join(lines))


def convert_description_to_text(description: str) -> str:
    """A KML or GeoJSON description is either HTML or plain text."""
    return convert_html_to_text(description) if HTML_PATTERN.search(description) else description


def normalize_name(text: str) -> str:
    return re.sub(r"[\t\n]\s*", " ", normalize_text(text)).strip()


def normalize_notes(text: str) -> str:
    notes = normalize_text(text)
    while wrapper := ONX_WRAPPER_PATTERN.fullmatch(notes):
        notes = wrapper[1] or ""
    return "" if GARMIN_TIMESTAMP_PATTERN.fullmatch(notes) else notes.strip()


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"
