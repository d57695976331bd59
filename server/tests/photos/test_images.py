from io import BytesIO

import pytest
from PIL import ExifTags, Image

from standboard.errors import InvalidInputError, PayloadTooLargeError
from standboard.photos.images import process_image
from tests.support.logs import build_jpeg, encode_image


def open_processed_image(content, size="full"):
    return Image.open(BytesIO(process_image(content).content_by_size[size]))


def build_rotated_jpeg_with_metadata():
    """Build an 80x40 image with a white left half, tagged to be shown turned clockwise."""
    image = Image.new("RGB", (80, 40), "black")
    image.paste("white", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "private artist"
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (37.0, 59.0, 52.8),
    }
    return encode_image(image, exif=exif, comment="private comment", xmp=b"<private/>")


def test_orientation_is_applied_to_pixels():
    image = open_processed_image(build_rotated_jpeg_with_metadata())

    assert image.size == (40, 80)
    assert (image.getpixel((20, 10)), image.getpixel((20, 70))) == ((255, 255, 255), (0, 0, 0))


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_metadata_is_stripped(size):
    source = build_rotated_jpeg_with_metadata() + b"private trailer"

    content = process_image(source).content_by_size[size]

    assert dict(Image.open(BytesIO(content)).getexif()) == {}
    assert b"private" not in content


@pytest.mark.parametrize(
    ("source_size", "size", "expected_size"),
    [
        ((4096, 3072), "full", (2048, 1536)),
        ((1536, 2048), "thumbnail", (360, 480)),
        ((64, 48), "thumbnail", (64, 48)),
        ((5000, 1), "full", (2048, 1)),
    ],
)
def test_long_edge_is_limited(source_size, size, expected_size):
    assert open_processed_image(build_jpeg(*source_size), size).size == expected_size


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("RGB", "WEBP")]
)
def test_accepted_input_becomes_rgb_jpeg(mode, image_format):
    image = open_processed_image(encode_image(Image.new(mode, (8, 8)), image_format))

    assert (image.format, image.mode) == ("JPEG", "RGB")


def test_transparent_pixels_become_white():
    image = open_processed_image(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert image.getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="text"),
        pytest.param(build_jpeg(640, 480)[:2000], id="truncated"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="other format"),
    ],
)
def test_invalid_image_is_refused(content):
    with pytest.raises(InvalidInputError, match="accepted_formats=JPEG,PNG,WEBP"):
        process_image(content)


@pytest.mark.parametrize("source_size", [(10_000, 5_001), (14_000, 14_000)])
def test_image_over_pixel_limit_is_refused(source_size):
    content = encode_image(Image.new("1", source_size), "PNG")

    with pytest.raises(PayloadTooLargeError, match="max_megapixels=50"):
        process_image(content)
