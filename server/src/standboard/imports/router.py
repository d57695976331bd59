import asyncio
from concurrent.futures import ThreadPoolExecutor

from fastapi import APIRouter, UploadFile

from standboard.clubs.dependencies import ReadAsAdmin
from standboard.dependencies import Session
from standboard.imports.limits import enforce_file_size
from standboard.imports.schemas import ImportPreviewResponse
from standboard.imports.service import build_preview

router = APIRouter(tags=["imports"])

# Parsing one file can take hundreds of megabytes, so the worker count bounds memory use.
PARSER_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="import")


@router.post("/clubs/{clubId}/imports/preview")
async def preview_import(
    file: UploadFile, _: ReadAsAdmin, session: Session
) -> ImportPreviewResponse:
    """Parse a GPX, KML, KMZ or GeoJSON file. Nothing is stored."""
    enforce_file_size(file.size or 0)
    # Release the connection before parsing.
    await session.commit()
    return await asyncio.get_running_loop().run_in_executor(
        PARSER_EXECUTOR, lambda: build_preview(file.file.read())
    )
