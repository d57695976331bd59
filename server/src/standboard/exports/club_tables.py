"""The tables that only the ZIP archives contain."""

from datetime import datetime
from zoneinfo import ZoneInfo

from standboard.exports.csv_files import Row, encode_csv
from standboard.exports.log_tables import LEADING_HEADER, build_leading_row
from standboard.exports.records import ClubRecords


def format_instant(instant: datetime | None, records: ClubRecords) -> str | None:
    """Format club time without an offset, which spreadsheets would read as text."""
    if instant is None:
        return None
    return f"{instant.astimezone(ZoneInfo(records.club.timezone)):%Y-%m-%d %H:%M:%S}"


def encode_stands(records: ClubRecords) -> bytes:
    header = ["Stand", "Type", "Latitude", "Longitude", "Best winds", "Notes", "Archived"]
    rows: list[Row] = [
        [
            stand.name,
            stand.type.replace("_", " "),
            stand.lat,
            stand.lng,
            " ".join(stand.preferred_wind_sectors),
            stand.notes,
            "yes" if stand.archived else None,
        ]
        for stand in records.stands.values()
    ]
    return encode_csv(header, rows)


def encode_members(records: ClubRecords) -> bytes:
    rows = [
        [
            records.get_member_name(membership.user_id),
            membership.role,
            format_instant(membership.joined_at, records),
        ]
        for membership in records.memberships
    ]
    return encode_csv(["Member", "Role", "Joined"], rows)


def encode_bookings(records: ClubRecords) -> bytes:
    header = [*LEADING_HEADER, "Companions", "Status", "Booked", "Cancelled"]
    rows = (
        [
            *build_leading_row(records, booking),
            ", ".join(booking.companions),
            booking.status,
            format_instant(booking.created_at, records),
            format_instant(booking.cancelled_at, records),
        ]
        for booking in records.bookings
    )
    return encode_csv(header, rows)


def encode_check_ins(records: ClubRecords) -> bytes:
    header = [*LEADING_HEADER, "Checked in", "Checked out", "Latitude", "Longitude"]
    rows = (
        [
            *build_leading_row(records, check_in),
            format_instant(check_in.started_at, records),
            format_instant(check_in.checked_out_at, records),
            check_in.lat,
            check_in.lng,
        ]
        for check_in in records.check_ins
    )
    return encode_csv(header, rows)
