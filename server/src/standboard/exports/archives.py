"""Lists the entries of the club's and the user's ZIP archives."""

import asyncio
from collections.abc import AsyncIterator, Mapping

from standboard.clubs.schemas import ClubResponse
from standboard.exports import club_tables, log_tables
from standboard.exports.csv_files import Row, encode_csv
from standboard.exports.file_names import convert_to_slug
from standboard.exports.map_files import encode_gpx, encode_kml
from standboard.exports.records import ClubRecords, Encoder
from standboard.exports.zip_stream import ArchiveEntry
from standboard.photos.storage import read_photo_file
from standboard.schemas import ApiModel
from standboard.users.models import User
from standboard.users.schemas import UserResponse


def encode_json(model: ApiModel) -> bytes:
    return model.model_dump_json(by_alias=True, indent=2).encode()


def encode_club_settings(records: ClubRecords) -> bytes:
    return encode_json(ClubResponse.model_validate(records.club))


MEMBER_FILES: dict[str, Encoder] = {
    "club.json": encode_club_settings,
    "members.csv": club_tables.encode_members,
    "hunts.csv": log_tables.encode_hunts,
    "sightings.csv": log_tables.encode_sightings,
    "harvests.csv": log_tables.encode_harvests,
    "bookings.csv": club_tables.encode_bookings,
    "check-ins.csv": club_tables.encode_check_ins,
}
ADMIN_FILES: dict[str, Encoder] = {
    **MEMBER_FILES,
    "stands.csv": club_tables.encode_stands,
    "stands.gpx": encode_gpx,
    "stands.kml": encode_kml,
}


async def generate_photo_entries(
    records: ClubRecords, media_url: str
) -> AsyncIterator[ArchiveEntry]:
    index_rows: list[Row] = []
    for photo, log_date in records.photos:
        content = await read_photo_file(media_url, photo.club_id, photo.file_id, "full")
        # None for a photo that was deleted after the query.
        if content is not None:
            path = f"photos/{log_date}-{photo.id}.jpg"
            index_rows.append([path, log_date.isoformat(), str(photo.log_id)])
            yield path, content
    yield "photos.csv", encode_csv(["File", "Date", "Hunt ID"], index_rows)


async def generate_club_entries(
    records: ClubRecords, files: Mapping[str, Encoder], media_url: str
) -> AsyncIterator[ArchiveEntry]:
    for path, encode_file in files.items():
        yield path, await asyncio.to_thread(encode_file, records)
    async for entry in generate_photo_entries(records, media_url):
        yield entry


async def generate_user_entries(
    user: User, clubs: list[ClubRecords], media_url: str
) -> AsyncIterator[ArchiveEntry]:
    yield "account.json", encode_json(UserResponse.model_validate(user))
    for number, records in enumerate(clubs, start=1):
        # The number separates clubs whose names have the same slug.
        directory = f"{number}-{convert_to_slug(records.club.name)}"
        async for path, content in generate_club_entries(records, MEMBER_FILES, media_url):
            yield f"{directory}/{path}", content
