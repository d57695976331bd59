import type {Tile} from './messages';
import type {OfflinePlan} from './offlinePlan';
import type {TileCache} from './TileCache';

export const MAX_OFFLINE_BYTE_COUNT = 250e6;
// The limit for tiles that were only viewed.
const MAX_UNRETAINED_BYTE_COUNT = 30e6;

type TileIndex = Pick<TileCache, 'byteCountsByKey' | 'missingKeys'>;

export interface OfflineProgress {
  /** The stored tiles of the plan, up to the size cap. */
  retainedKeys: Set<string>;
  pendingTiles: Tile[];
  missingCount: number;
  byteCount: number;
  percent: number;
  isCapped: boolean;
}

/** Compares `plan` with the stored tiles. Tiles after the size cap is reached are not required. */
export function computeProgress(
  plan: OfflinePlan,
  index: TileIndex,
): OfflineProgress {
  const retainedKeys = new Set<string>();
  const pendingTiles: Tile[] = [];
  let missingCount = 0;
  let byteCount = 0;
  for (const [key, tile] of plan.tilesByKey) {
    if (byteCount >= MAX_OFFLINE_BYTE_COUNT) {
      break;
    }
    const tileByteCount = index.byteCountsByKey.get(key);
    if (tileByteCount !== undefined) {
      retainedKeys.add(key);
      byteCount += tileByteCount;
    } else if (index.missingKeys.has(key)) {
      missingCount++;
    } else {
      pendingTiles.push(tile);
    }
  }
  const resolvedCount = retainedKeys.size + missingCount;
  const requiredCount = resolvedCount + pendingTiles.length;
  return {
    retainedKeys,
    pendingTiles,
    missingCount,
    byteCount,
    percent: Math.floor((100 * resolvedCount) / Math.max(requiredCount, 1)),
    isCapped: plan.isCapped || requiredCount < plan.tilesByKey.size,
  };
}

/** Returns the oldest tiles outside `retainedKeys` that exceed the limit for such tiles. */
export function listEvictableKeys(
  byteCountsByKey: TileIndex['byteCountsByKey'],
  retainedKeys: Set<string>,
): string[] {
  const evictableKeys: string[] = [];
  let totalByteCount = 0;
  for (const [key, byteCount] of [...byteCountsByKey].reverse()) {
    if (!retainedKeys.has(key)) {
      totalByteCount += byteCount;
      if (totalByteCount > MAX_UNRETAINED_BYTE_COUNT) {
        evictableKeys.push(key);
      }
    }
  }
  return evictableKeys;
}
