import asyncio
from datetime import timedelta
from itertools import chain, cycle
from uuid import uuid4

from dev.pictures.canvas import HEIGHT, WIDTH
from dev.pictures.files import PictureName, load_pictures
from dev.seed.context import Row, SeedContext
from standboard.photos.models import Photo
from standboard.photos.storage import write_photo_files
from standboard.schemas import Slot

PICTURE_NAMES_BY_SLOT: dict[Slot, tuple[PictureName, ...]] = {
    "am": ("dawn_field", "foggy_woods"),
    "pm": ("dusk_pond", "trail_camera"),
}
# The photo count of each log, newest first. `OLDER_PHOTO_COUNTS` repeats.
NEWEST_PHOTO_COUNTS = (2, 1, 0, 1, 1)
OLDER_PHOTO_COUNTS = (0, 0, 0, 0, 0, 0, 0, 1)


async def seed_photos(seed: SeedContext, log_rows: list[Row], media_url: str) -> None:
    """Add photos to some of `log_rows`, which are ordered newest first."""
    pictures = await asyncio.to_thread(load_pictures)
    names_by_slot = {slot: cycle(names) for slot, names in PICTURE_NAMES_BY_SLOT.items()}
    photo_counts = chain(NEWEST_PHOTO_COUNTS, cycle(OLDER_PHOTO_COUNTS))
    for log_row, photo_count in zip(log_rows, photo_counts, strict=False):
        for index in range(photo_count):
            photo = Photo(
                id=uuid4(),
                club_id=log_row["club_id"],
                log_id=log_row["id"],
                uploader_id=log_row["user_id"],
                file_id=uuid4(),
                width=WIDTH,
                height=HEIGHT,
                created_at=log_row["updated_at"] + timedelta(seconds=index),
            )
            content_by_size = pictures[next(names_by_slot[log_row["slot"]])]
            await write_photo_files(media_url, photo.club_id, photo.file_id, content_by_size)
            seed.write.session.add(photo)
