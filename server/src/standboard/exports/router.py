import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from standboard.auth.dependencies import CurrentUserId
from standboard.clubs.dependencies import ReadAsAdmin
from standboard.clubs.models import Club
from standboard.clubs.slots import get_local_date
from standboard.dependencies import Context, CurrentTime, Session
from standboard.exports import log_tables, service
from standboard.exports.archives import ADMIN_FILES, generate_club_entries, generate_user_entries
from standboard.exports.map_files import encode_gpx, encode_kml
from standboard.exports.records import Encoder
from standboard.exports.responses import (
    CsvResponse,
    GpxResponse,
    KmlResponse,
    ZipResponse,
    build_download_headers,
)
from standboard.exports.zip_stream import stream_zip
from standboard.schemas import MAX_DATE, MIN_DATE
from standboard.users.models import User

router = APIRouter(tags=["exports"])

SEASON_QUERY = Query(
    ge=MIN_DATE.year - 1,
    le=MAX_DATE.year,
    description="The year in which the season starts. Defaults to the current season",
)


async def get_administered_club(access: ReadAsAdmin, session: Session) -> Club:
    return await session.get_one(Club, access.club_id)


AdministeredClub = Annotated[Club, Depends(get_administered_club)]


async def resolve_season(
    club: AdministeredClub, now: CurrentTime, season: Annotated[int | None, SEASON_QUERY] = None
) -> int:
    return season or service.get_season(club, get_local_date(now, club.timezone))


Season = Annotated[int, Depends(resolve_season)]


async def export_season_table(
    session: Session, club: Club, season: int, table_name: str, encode_table: Encoder
) -> CsvResponse:
    records = await service.read_season_records(session, club, season)
    headers = build_download_headers(club.name, f"{table_name}-{season}.csv")
    return CsvResponse(await asyncio.to_thread(encode_table, records), headers=headers)


@router.get("/clubs/{clubId}/exports/hunts.csv", response_class=CsvResponse)
async def export_hunts(club: AdministeredClub, season: Season, session: Session) -> CsvResponse:
    return await export_season_table(session, club, season, "hunts", log_tables.encode_hunts)


@router.get("/clubs/{clubId}/exports/sightings.csv", response_class=CsvResponse)
async def export_sightings(club: AdministeredClub, season: Season, session: Session) -> CsvResponse:
    return await export_season_table(
        session, club, season, "sightings", log_tables.encode_sightings
    )


@router.get("/clubs/{clubId}/exports/harvests.csv", response_class=CsvResponse)
async def export_harvests(club: AdministeredClub, season: Season, session: Session) -> CsvResponse:
    return await export_season_table(session, club, season, "harvests", log_tables.encode_harvests)


@router.get("/clubs/{clubId}/exports/stands.gpx", response_class=GpxResponse)
async def export_gpx(club: AdministeredClub, session: Session) -> GpxResponse:
    content = await asyncio.to_thread(encode_gpx, await service.read_map_records(session, club))
    return GpxResponse(content, headers=build_download_headers(club.name, "stands.gpx"))


@router.get("/clubs/{clubId}/exports/stands.kml", response_class=KmlResponse)
async def export_kml(club: AdministeredClub, session: Session) -> KmlResponse:
    content = await asyncio.to_thread(encode_kml, await service.read_map_records(session, club))
    return KmlResponse(content, headers=build_download_headers(club.name, "stands.kml"))


@router.get("/clubs/{clubId}/exports/club.zip", response_class=ZipResponse)
async def export_club(
    club: AdministeredClub, session: Session, context: Context, now: CurrentTime
) -> ZipResponse:
    records = await service.read_club_records(session, club)
    entries = generate_club_entries(records, ADMIN_FILES, context.settings.media_url)
    headers = build_download_headers(club.name, "club.zip")
    return ZipResponse(stream_zip(entries, now), headers=headers)


@router.get("/me/exports/records.zip", response_class=ZipResponse)
async def export_own_records(
    user_id: CurrentUserId, session: Session, context: Context, now: CurrentTime
) -> ZipResponse:
    user = await session.get_one(User, user_id)
    clubs = await service.read_user_records(session, user_id)
    entries = generate_user_entries(user, clubs, context.settings.media_url)
    headers = build_download_headers("Standboard", "records.zip")
    return ZipResponse(stream_zip(entries, now), headers=headers)
