import hashlib
import inspect
from collections.abc import Callable
from pathlib import Path
from tempfile import TemporaryDirectory

from filelock import FileLock

from dev.databases import DEV_DATA_DIRECTORY

CACHE_DIRECTORY = DEV_DATA_DIRECTORY / "cache"


def ensure_generated_files(generate_files: Callable[[Path], None]) -> Path:
    """Return a directory filled by `generate_files`, which runs again if its package changes."""
    package_directory = Path(inspect.getfile(generate_files)).parent
    source = b"".join(path.read_bytes() for path in sorted(package_directory.glob("*.py")))
    name = f"{package_directory.name}-{hashlib.sha256(source).hexdigest()[:12]}"
    output_directory = CACHE_DIRECTORY / name

    # Parallel servers wait for one result instead of competing for the processor.
    with FileLock(CACHE_DIRECTORY / f"{package_directory.name}.lock"):
        if not output_directory.exists():
            with TemporaryDirectory(dir=CACHE_DIRECTORY) as temporary_directory:
                generate_files(Path(temporary_directory))
                # The rename is atomic, so an interrupted run leaves no partial result.
                Path(temporary_directory).rename(output_directory)
    return output_directory
