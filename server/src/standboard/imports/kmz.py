import zlib
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo, is_zipfile

from standboard.imports.errors import MalformedFileError, TruncatedFileError, UnsupportedFormatError
from standboard.imports.limits import enforce_unpacked_size

ZIP_SIGNATURE = b"PK\x03\x04"
ENCRYPTION_FLAG = 0x1


def is_kml_entry(entry: ZipInfo) -> bool:
    # macOS stores each file's metadata under `__MACOSX/`, with the same extension.
    return entry.filename.lower().endswith(".kml") and not entry.filename.startswith("__MACOSX/")


def read_entry(archive: ZipFile, entry: ZipInfo) -> bytes:
    # `zipfile` decompresses the other methods without an output limit.
    if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise UnsupportedFormatError(f"ZIP compression method={entry.compress_type}")
    if entry.flag_bits & ENCRYPTION_FLAG:
        raise UnsupportedFormatError("the ZIP archive is encrypted")
    with archive.open(entry) as file:
        # An explicit size also bounds an entry whose header understates `file_size`.
        return file.read(entry.file_size)


def extract_kml_documents(content: bytes) -> list[bytes]:
    """Return every KML document, because some writers put each layer in its own file."""
    try:
        if not is_zipfile(BytesIO(content)):
            raise TruncatedFileError("ZIP")
        with ZipFile(BytesIO(content)) as archive:
            enforce_unpacked_size(sum(entry.file_size for entry in archive.infolist()))
            entries = filter(is_kml_entry, archive.infolist())
            documents = [read_entry(archive, entry) for entry in entries]
    except (BadZipFile, EOFError, NotImplementedError, ValueError, zlib.error) as error:
        raise MalformedFileError(f"invalid ZIP archive: {str(error)[:200]}") from error
    if not documents:
        raise UnsupportedFormatError("the ZIP archive has no .kml entry")
    return documents
