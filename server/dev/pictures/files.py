from pathlib import Path
from typing import Literal, get_args

from dev.cache import ensure_generated_files
from dev.pictures import scenes
from standboard.photos.images import encode_jpeg
from standboard.photos.storage import PhotoSize

PictureName = Literal["dawn_field", "foggy_woods", "dusk_pond", "trail_camera"]


def build_path(directory: Path, name: str, size: PhotoSize) -> Path:
    return directory / f"{name}-{size}.jpg"


def write_pictures(output_directory: Path) -> None:
    image_by_name = {
        "dawn_field": scenes.render_dawn_field(),
        "foggy_woods": scenes.render_foggy_woods(),
        "dusk_pond": scenes.render_dusk_pond(),
        "trail_camera": scenes.render_trail_camera(),
    }
    for name, image in image_by_name.items():
        for size in get_args(PhotoSize):
            build_path(output_directory, name, size).write_bytes(encode_jpeg(image, size))


def load_pictures() -> dict[PictureName, dict[PhotoSize, bytes]]:
    """Return the JPEG of every picture in every size."""
    directory = ensure_generated_files(write_pictures)
    return {
        name: {size: build_path(directory, name, size).read_bytes() for size in get_args(PhotoSize)}
        for name in get_args(PictureName)
    }
