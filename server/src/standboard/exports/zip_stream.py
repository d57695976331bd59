import asyncio
from collections.abc import AsyncIterable, AsyncIterator
from datetime import datetime
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo
from zlib import Z_DEFAULT_COMPRESSION, Z_NO_COMPRESSION

# A path and its content.
ArchiveEntry = tuple[str, bytes]


class ChunkBuffer:
    """A write-only file. Without `seek`, `ZipFile` never revisits bytes that were sent."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: bytes, /) -> int:
        self._chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def drain_bytes(self) -> bytes:
        content = b"".join(self._chunks)
        self._chunks.clear()
        return content


async def stream_zip(entries: AsyncIterable[ArchiveEntry], now: datetime) -> AsyncIterator[bytes]:
    """Yield a ZIP archive, with one entry in memory at a time."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        async for path, content in entries:
            # Streaming readers cannot find the end of a stored entry, so JPEGs use level 0.
            level = Z_NO_COMPRESSION if path.endswith(".jpg") else Z_DEFAULT_COMPRESSION
            entry = ZipInfo(path, now.timetuple()[:6])
            await asyncio.to_thread(archive.writestr, entry, content, ZIP_DEFLATED, level)
            yield buffer.drain_bytes()
    yield buffer.drain_bytes()
