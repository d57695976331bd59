import {
  getBounds,
  isInsideBounds,
  padBounds,
  type Bounds,
} from '../domain/geometry';
import type {Coordinates} from '../domain/records';
import type {Tile, Tileset} from './messages';
import {
  clipRange,
  countTiles,
  getTileKey,
  getTileRange,
  listTiles,
  type TileRange,
} from './tileGrid';

const MARGIN_METERS = 400;
const MAX_TILE_COUNT = 5000;
// About 0.5 m per pixel, which shows single trees.
const FULL_DETAIL_ZOOM = 18;

/** The tiles that a club needs offline. */
export interface OfflinePlan {
  tilesets: Tileset[];
  hasArea: boolean;
  /** Coarsest first, so that an interrupted download still covers the whole area. */
  tilesByKey: Map<string, Tile>;
  /** True if the tile limit has excluded the finest zoom levels. */
  isCapped: boolean;
}

/** A distant stand has its own area, so that it does not add the land in between. */
function listAreas(
  ring: Coordinates[] | null,
  stands: Coordinates[],
): Bounds[] {
  const ringAreas = ring ? [getBounds(ring)] : [];
  const standAreas = stands
    .filter(stand => !ringAreas.some(area => isInsideBounds(stand, area)))
    .map(stand => getBounds([stand]));
  return [...ringAreas, ...standAreas].map(area =>
    padBounds(area, MARGIN_METERS),
  );
}

function getFinestZoom({minZoom, maxZoom}: Tileset): number {
  return Math.max(minZoom, Math.min(maxZoom, FULL_DETAIL_ZOOM));
}

/** Returns the distinct tiles of `ranges`, or null if there are more than `maxCount`. */
function collectTiles(
  ranges: TileRange[],
  maxCount: number,
): Map<string, Tile> | null {
  const tilesByKey = new Map<string, Tile>();
  for (const range of ranges) {
    if (countTiles(range) > maxCount) {
      return null;
    }
    listTiles(range).forEach(tile => tilesByKey.set(getTileKey(tile), tile));
    if (tilesByKey.size > maxCount) {
      return null;
    }
  }
  return tilesByKey;
}

export function buildOfflinePlan(
  ring: Coordinates[] | null,
  stands: Coordinates[],
  tilesets: Tileset[],
): OfflinePlan {
  const areas = listAreas(ring, stands);
  const tilesByKey = new Map<string, Tile>();
  const plan = {tilesets, hasArea: areas.length > 0, tilesByKey};
  for (let z = 0; z <= Math.max(...tilesets.map(getFinestZoom)); z++) {
    const ranges = tilesets
      .filter(tileset => z >= tileset.minZoom && z <= getFinestZoom(tileset))
      .flatMap(({bounds}) =>
        areas.map(area => clipRange(getTileRange(area, z), bounds)),
      );
    const levelTiles = collectTiles(ranges, MAX_TILE_COUNT - tilesByKey.size);
    if (!levelTiles) {
      return {...plan, isCapped: true};
    }
    levelTiles.forEach((tile, key) => tilesByKey.set(key, tile));
  }
  return {...plan, isCapped: false};
}
