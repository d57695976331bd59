import type {Tile, TileOrigin, TileResult} from '../messages';
import {getTileKey} from '../tileGrid';
import {sendEvent} from './bridge';

const resultsByKey = new Map<string, Promise<TileResult>>();
const resolversByKey = new Map<string, (result: TileResult) => void>();

/** Asks the app for a tile. Concurrent requests for the same tile share one message. */
export function requestTile(
  tile: Tile,
  origin: TileOrigin,
): Promise<TileResult> {
  const requestKey = `${origin}:${getTileKey(tile)}`;
  let result = resultsByKey.get(requestKey);
  if (!result) {
    result = new Promise(resolve => resolversByKey.set(requestKey, resolve));
    resultsByKey.set(requestKey, result);
    sendEvent({type: 'tileRequest', requestKey, tile, origin});
  }
  return result;
}

export function resolveTile(requestKey: string, result: TileResult): void {
  resolversByKey.get(requestKey)?.(result);
  resolversByKey.delete(requestKey);
  resultsByKey.delete(requestKey);
}
