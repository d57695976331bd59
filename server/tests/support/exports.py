import csv
from io import BytesIO, StringIO
from zipfile import ZipFile


async def download_export(actor, file_name, **params):
    response = await actor.get(f"{actor.club_path}/exports/{file_name}", params=params)
    return response.raise_for_status()


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


async def download_rows(actor, file_name, **params):
    return parse_csv((await download_export(actor, file_name, **params)).content)


def extract_zip(response):
    with ZipFile(BytesIO(response.raise_for_status().content)) as archive:
        return {path: archive.read(path) for path in archive.namelist()}


def get_column(rows, column_name):
    return [row[column_name] for row in rows]
