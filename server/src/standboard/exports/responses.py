from fastapi import Response
from fastapi.responses import StreamingResponse

from standboard.exports.file_names import convert_to_slug


class GpxResponse(Response):
    media_type = "application/gpx+xml"


class KmlResponse(Response):
    media_type = "application/vnd.google-earth.kml+xml"


class CsvResponse(Response):
    media_type = "text/csv"


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


def build_download_headers(owner_name: str, file_suffix: str) -> dict[str, str]:
    file_name = f"{convert_to_slug(owner_name)}-{file_suffix}"
    return {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "private, no-store",
    }
