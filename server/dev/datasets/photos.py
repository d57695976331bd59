import asyncio
from itertools import cycle
from typing import get_args
from uuid import UUID, uuid4

from fsspec import AbstractFileSystem

from dev.pictures.canvas import HEIGHT, WIDTH
from dev.pictures.files import load_pictures
from dev.seed.context import Row
from standboard.photos.storage import (
    PhotoSize,
    build_file_name,
    run_in_club_directory,
    write_photo_files,
)


def build_photo_row(log_row: Row) -> Row:
    return {
        "id": uuid4(),
        "club_id": log_row["club_id"],
        "log_id": log_row["id"],
        "uploader_id": log_row["user_id"],
        "file_id": uuid4(),
        "width": WIDTH,
        "height": HEIGHT,
        "created_at": log_row["updated_at"],
    }


async def store_photo_files(media_url: str, club_id: UUID, file_ids: list[UUID]) -> None:
    """Write each demo picture once, and store the remaining `file_ids` as hard links."""
    pictures = await asyncio.to_thread(load_pictures)
    source_ids, link_ids = file_ids[: len(pictures)], file_ids[len(pictures) :]
    for file_id, content_by_size in zip(source_ids, pictures.values(), strict=False):
        await write_photo_files(media_url, club_id, file_id, content_by_size)

    def link_files(filesystem: AbstractFileSystem, directory: str) -> None:
        for source_id, link_id in zip(cycle(source_ids), link_ids):
            for size in get_args(PhotoSize):
                filesystem.link(
                    f"{directory}/{build_file_name(source_id, size)}",
                    f"{directory}/{build_file_name(link_id, size)}",
                )

    await run_in_club_directory(media_url, club_id, link_files)
