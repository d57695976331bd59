"""Re-encodes an uploaded image as upright JPEGs without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from standboard.errors import InvalidInputError, PayloadTooLargeError
from standboard.photos.storage import PhotoSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
LONG_EDGE_BY_SIZE: dict[PhotoSize, int] = {"full": 2048, "thumbnail": 480}
JPEG_QUALITY = 85


class PixelLimitError(PayloadTooLargeError):
    def __init__(self) -> None:
        super().__init__(f"file exceeds max_megapixels={MAX_MEGAPIXELS}", code="photo_too_large")


@dataclass(frozen=True)
class ProcessedImage:
    width: int
    height: int
    content_by_size: dict[PhotoSize, bytes]


def calculate_dimensions(image: Image.Image, size: PhotoSize) -> tuple[int, int]:
    # `Image.thumbnail` can round the short edge of a very narrow image down to zero.
    scale = min(LONG_EDGE_BY_SIZE[size] / max(image.size), 1)
    return max(round(image.width * scale), 1), max(round(image.height * scale), 1)


def decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        # `open` reads only the header, so this check precedes the allocation of pixels.
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise PixelLimitError
        dimensions = calculate_dimensions(source, "full")
        source.draft(None, dimensions)
        upright = ImageOps.exif_transpose(source.convert("RGBA").resize(dimensions))
    # A new image inherits no EXIF, XMP, comment or colour profile.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def encode_jpeg(image: Image.Image, size: PhotoSize) -> bytes:
    output = BytesIO()
    image.resize(calculate_dimensions(image, size)).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def process_image(content: bytes) -> ProcessedImage:
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        raise PixelLimitError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            f"file is not a complete image in accepted_formats={','.join(ACCEPTED_FORMATS)}",
            code="invalid_image",
        ) from error
    content_by_size = {size: encode_jpeg(image, size) for size in LONG_EDGE_BY_SIZE}
    return ProcessedImage(image.width, image.height, content_by_size)
