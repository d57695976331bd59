from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response

from standboard.auth.dependencies import require_user
from standboard.dependencies import Context, Session
from standboard.errors import NotFoundError
from standboard.tiles.schemas import Tileset

MAX_ZOOM = 22

router = APIRouter(tags=["tiles"], dependencies=[Depends(require_user)])

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]


@router.get("/tilesets")
async def list_tilesets(context: Context) -> list[Tileset]:
    return context.adapters.tile_source.list_tilesets()


@router.get(
    "/tiles/{z}/{x}/{y}", response_class=Response, responses={200: {"content": {"image/*": {}}}}
)
async def get_tile(
    z: Annotated[int, Path(ge=0, le=MAX_ZOOM)],
    x: TileIndex,
    y: TileIndex,
    context: Context,
    session: Session,
) -> Response:
    # Return the connection to the pool before a slow upstream request.
    await session.close()
    is_in_grid = max(x, y) < 2**z
    tile = await context.adapters.tile_source.get_tile(z, x, y) if is_in_grid else None
    if tile is None:
        raise NotFoundError(f"no tile at z={z}, x={x}, y={y}")
    return Response(tile.content, media_type=tile.media_type)
