from standboard.body_limit import BYTES_PER_MEGABYTE
from standboard.errors import PayloadTooLargeError

MAX_FILE_MEGABYTES = 10
MAX_UNPACKED_MEGABYTES = 50
MAX_FEATURE_COUNT = 10_000
MAX_AREA_VERTEX_COUNT = 200_000
# Bounds the memory of a parsed tree, which is many times the size of its source.
MAX_TAG_COUNT = 2_000_000


def enforce_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE:
        raise PayloadTooLargeError(
            f"file size={byte_count} bytes exceeds max_size={MAX_FILE_MEGABYTES} MB",
            code="import_too_large",
        )


def enforce_unpacked_size(byte_count: int) -> None:
    if byte_count > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE:
        raise PayloadTooLargeError(
            f"unpacked size={byte_count} bytes exceeds max_size={MAX_UNPACKED_MEGABYTES} MB",
            code="import_unpacked_too_large",
        )


def enforce_count(name: str, count: int, max_count: int) -> None:
    if count > max_count:
        raise PayloadTooLargeError(
            f"{name}={count} exceeds max_{name}={max_count}", code="import_too_many_features"
        )
