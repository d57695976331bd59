from standboard.errors import InvalidInputError


class UnsupportedFormatError(InvalidInputError):
    default_code = "import_unsupported_format"

    def __init__(self, reason: str) -> None:
        super().__init__(f"file is not GPX, KML, KMZ or GeoJSON: {reason}")


class TruncatedFileError(InvalidInputError):
    default_code = "import_truncated"

    def __init__(self, syntax: str) -> None:
        super().__init__(f"file is truncated: the {syntax} data ends prematurely")


class MalformedFileError(InvalidInputError):
    default_code = "import_malformed"


class InvalidEncodingError(InvalidInputError):
    default_code = "import_invalid_encoding"

    def __init__(self, line_number: int) -> None:
        super().__init__(
            f"line={line_number} has bytes that are invalid in the file's encoding; "
            "save the file as UTF-8"
        )
