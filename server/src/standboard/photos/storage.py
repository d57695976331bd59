"""Photo files under `MEDIA_URL`, at `clubs/{club_id}/{file_id}-{size}.jpg`."""

import asyncio
import logging
from collections.abc import Callable, Iterable, Mapping
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import Literal, TypeVar, get_args
from uuid import UUID

from fsspec import AbstractFileSystem, url_to_fs

from standboard.errors import ServiceUnavailableError

PhotoSize = Literal["full", "thumbnail"]
Result = TypeVar("Result")

# s3fs retries an unresponsive server for minutes. Deletions run in jobs and have no timeout.
TRANSFER_TIMEOUT_SECONDS = 15
# Separate from the default executor, so that an unresponsive store cannot block tile reads.
STORAGE_EXECUTOR = ThreadPoolExecutor(max_workers=16, thread_name_prefix="storage")

logger = logging.getLogger(__name__)


class StorageUnavailableError(ServiceUnavailableError):
    default_code = "storage_unavailable"


def build_file_name(file_id: UUID, size: PhotoSize) -> str:
    return f"{file_id}-{size}.jpg"


async def run_in_club_directory(
    media_url: str,
    club_id: UUID,
    operation: Callable[[AbstractFileSystem, str], Result],
    timeout_seconds: float | None = None,
) -> Result:
    """Call `operation(filesystem, directory)` in a thread, because fsspec blocks."""

    def run_operation() -> Result:
        return operation(*url_to_fs(f"{media_url.rstrip('/')}/clubs/{club_id}"))

    try:
        async with asyncio.timeout(timeout_seconds):
            return await asyncio.get_running_loop().run_in_executor(STORAGE_EXECUTOR, run_operation)
    # The backends share no base class: s3fs lets botocore's connection errors through.
    except Exception as error:
        logger.error("Photo storage unavailable: error=%r", error)
        raise StorageUnavailableError("the photo store at MEDIA_URL is unavailable") from error


async def write_photo_files(
    media_url: str, club_id: UUID, file_id: UUID, content_by_size: Mapping[PhotoSize, bytes]
) -> None:
    def write_files(filesystem: AbstractFileSystem, directory: str) -> None:
        filesystem.makedirs(directory, exist_ok=True)
        for size, content in content_by_size.items():
            filesystem.pipe_file(f"{directory}/{build_file_name(file_id, size)}", content)

    await run_in_club_directory(media_url, club_id, write_files, TRANSFER_TIMEOUT_SECONDS)


async def read_photo_file(
    media_url: str, club_id: UUID, file_id: UUID, size: PhotoSize
) -> bytes | None:
    """Return the JPEG, or None if the file does not exist."""

    def read_file(filesystem: AbstractFileSystem, directory: str) -> bytes | None:
        try:
            return bytes(filesystem.cat_file(f"{directory}/{build_file_name(file_id, size)}"))
        except FileNotFoundError:
            return None

    return await run_in_club_directory(media_url, club_id, read_file, TRANSFER_TIMEOUT_SECONDS)


async def delete_photo_files(media_url: str, club_id: UUID, file_ids: Iterable[UUID]) -> None:
    """Delete every size of each file id. A missing file is not an error."""
    names = [build_file_name(file_id, size) for file_id in file_ids for size in get_args(PhotoSize)]

    def delete_files(filesystem: AbstractFileSystem, directory: str) -> None:
        for name in names:
            with suppress(FileNotFoundError):
                filesystem.rm_file(f"{directory}/{name}")

    await run_in_club_directory(media_url, club_id, delete_files)


async def delete_club_files(media_url: str, club_id: UUID) -> None:
    """Delete the club's directory. A missing directory is not an error."""

    def delete_directory(filesystem: AbstractFileSystem, directory: str) -> None:
        # Another worker may have written files since this one cached the listing.
        filesystem.invalidate_cache(directory)
        with suppress(FileNotFoundError):
            filesystem.rm(directory, recursive=True)

    await run_in_club_directory(media_url, club_id, delete_directory)
