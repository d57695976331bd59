import asyncio
from http import HTTPStatus

import httpx

from standboard.html_text import convert_html_to_text
from standboard.tiles.grid import WORLD_BOUNDS
from standboard.tiles.schemas import Tileset
from standboard.tiles.sources import Tile, TilesUnavailableError

TIMEOUT_SECONDS = 5.0
MISSING_TILE_STATUSES = (HTTPStatus.NO_CONTENT, HTTPStatus.NOT_FOUND)


class UpstreamTileSource:
    """Proxies an XYZ server, so that a key in `url_template` never reaches a device."""

    def __init__(
        self, client: httpx.AsyncClient, url_template: str, max_zoom: int, attribution: str | None
    ) -> None:
        self._client = client
        self._url_template = url_template
        self._tileset = Tileset(
            bounds=WORLD_BOUNDS,
            min_zoom=0,
            max_zoom=max_zoom,
            attribution=convert_html_to_text(attribution or "") or None,
        )

    def list_tilesets(self) -> list[Tileset]:
        return [self._tileset]

    async def get_tile(self, zoom: int, x: int, y: int) -> Tile | None:
        if zoom > self._tileset.max_zoom:
            return None
        try:
            # The client's own timeout applies to each read, not to the whole response.
            async with asyncio.timeout(TIMEOUT_SECONDS):
                response = await self._client.get(self._url_template.format(z=zoom, x=x, y=y))
        except (TimeoutError, httpx.HTTPError) as error:
            # The exception's message can contain the URL and its key.
            raise TilesUnavailableError(
                f"the upstream request failed: error_type={type(error).__name__}"
            ) from None

        if response.status_code in MISSING_TILE_STATUSES:
            return None
        media_type = response.headers.get("content-type", "")
        if not (response.is_success and media_type.startswith("image/") and response.content):
            raise TilesUnavailableError(
                f"the upstream returned status={response.status_code}, "
                f"content_type={media_type}, byte_count={len(response.content)}"
            )
        return Tile(response.content, media_type)
