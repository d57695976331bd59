import type {Bounds} from '../domain/geometry';
import type {Tile, Tileset} from './messages';

const MAX_MERCATOR_LAT = 85.0511;
// Limits the requests for one displayed tile when the map is zoomed out beyond a tileset's range.
const MAX_SOURCE_TILE_COUNT = 16;

/** A rectangle of tiles at zoom `z`. The limits are inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getTileKey({z, x, y}: Tile): string {
  return `${z}-${x}-${y}`;
}

/** Returns the Web Mercator tiles that cover `bounds` at zoom `z`. */
export function getTileRange(bounds: Bounds, z: number): TileRange {
  const getIndex = (fraction: number): number =>
    clampValue(Math.floor(fraction * 2 ** z), 0, 2 ** z - 1);
  const getColumn = (lng: number): number => getIndex((lng + 180) / 360);
  const getRow = (lat: number): number => {
    const radians =
      (clampValue(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * Math.PI) / 180;
    return getIndex((1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2);
  };
  return {
    z,
    minX: getColumn(bounds.west),
    maxX: getColumn(bounds.east),
    minY: getRow(bounds.north),
    maxY: getRow(bounds.south),
  };
}

export function clipRange(range: TileRange, bounds: Bounds): TileRange {
  const limits = getTileRange(bounds, range.z);
  return {
    z: range.z,
    minX: Math.max(range.minX, limits.minX),
    maxX: Math.min(range.maxX, limits.maxX),
    minY: Math.max(range.minY, limits.minY),
    maxY: Math.min(range.maxY, limits.maxY),
  };
}

export function countTiles({minX, maxX, minY, maxY}: TileRange): number {
  return Math.max(maxX - minX + 1, 0) * Math.max(maxY - minY + 1, 0);
}

export function listTiles(range: TileRange): Tile[] {
  const columnCount = range.maxX - range.minX + 1;
  return Array.from({length: countTiles(range)}, (_, index) => ({
    z: range.z,
    x: range.minX + (index % columnCount),
    y: range.minY + Math.floor(index / columnCount),
  }));
}

function deduplicateTiles(tiles: Tile[]): Tile[] {
  return [...new Map(tiles.map(tile => [getTileKey(tile), tile])).values()];
}

/** Returns `tile`, then its ancestors from the nearest, up to `maxDepth` zoom levels above it. */
export function listTileWithAncestors(
  {z, x, y}: Tile,
  maxDepth: number,
): Tile[] {
  return Array.from({length: Math.min(maxDepth, z) + 1}, (_, depth) => ({
    z: z - depth,
    x: Math.floor(x / 2 ** depth),
    y: Math.floor(y / 2 ** depth),
  }));
}

function getCoveringRange(tile: Tile, z: number): TileRange {
  const scale = 2 ** (z - tile.z);
  return {
    z,
    minX: Math.floor(tile.x * scale),
    maxX: Math.ceil((tile.x + 1) * scale) - 1,
    minY: Math.floor(tile.y * scale),
    maxY: Math.ceil((tile.y + 1) * scale) - 1,
  };
}

/** Returns the tiles to scale onto `target`, at each tileset's nearest zoom level, coarsest first. */
export function listSourceTiles(target: Tile, tilesets: Tileset[]): Tile[] {
  const tiles = tilesets
    .map(({bounds, minZoom, maxZoom}) =>
      clipRange(
        getCoveringRange(target, clampValue(target.z, minZoom, maxZoom)),
        bounds,
      ),
    )
    .filter(range => countTiles(range) <= MAX_SOURCE_TILE_COUNT)
    .flatMap(listTiles);
  return deduplicateTiles(tiles).sort((a, b) => a.z - b.z);
}
