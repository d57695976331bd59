import pLimit from 'p-limit';
import type {FileStore} from '../platform/files';
import {buildAuthorizedRequest, type ApiClient} from '../services/client';
import type {Tile, TileOrigin, TileResult} from './messages';
import {getTileKey, listTileWithAncestors} from './tileGrid';

const MAX_CONCURRENT_DOWNLOADS = 6;
const MAX_ANCESTOR_DEPTH: Record<TileOrigin, number> = {cache: 6, api: 3};

/** One club's tile files. The directory listing is the only index, so it cannot disagree with them. */
export class TileCache {
  /** The tiles for which the API has returned 404. */
  readonly missingKeys = new Set<string>();
  /** The stored tiles, oldest first. Complete once `loadIndex` resolves. */
  readonly byteCountsByKey = new Map<string, number>();

  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);
  private readonly downloadsByKey = new Map<string, Promise<void>>();
  private abortController = new AbortController();
  private indexLoad: Promise<void> | null = null;

  constructor(
    private readonly files: FileStore,
    private readonly client: ApiClient,
    private readonly directory: string,
  ) {}

  loadIndex(): Promise<void> {
    this.indexLoad ??= this.files.listFiles(this.directory).then(
      entries =>
        entries
          .sort((a, b) => a.modifiedAtMs - b.modifiedAtMs)
          .forEach(entry =>
            this.byteCountsByKey.set(entry.name, entry.byteCount),
          ),
      error => {
        this.indexLoad = null;
        throw error;
      },
    );
    return this.indexLoad;
  }

  /** Returns `tile`, or its nearest ancestor that `origin` has. It never rejects. */
  loadTile(tile: Tile, origin: TileOrigin): Promise<TileResult> {
    return this.findTile(tile, origin).catch(() => ({status: 'failed'}));
  }

  /** Resolves when `tile` is stored or known to be missing, and rejects otherwise. */
  downloadTile(tile: Tile): Promise<void> {
    const key = getTileKey(tile);
    const {signal} = this.abortController;
    const download =
      this.downloadsByKey.get(key) ??
      this.limitConcurrency(() => this.storeTile(tile, signal)).finally(() =>
        this.downloadsByKey.delete(key),
      );
    this.downloadsByKey.set(key, download);
    return download;
  }

  /** Makes the unfinished downloads reject and leave no file. */
  abortDownloads(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  async removeTile(key: string): Promise<void> {
    this.byteCountsByKey.delete(key);
    await this.files.removePath(this.getPath(key));
  }

  async removeAllTiles(): Promise<void> {
    this.abortDownloads();
    try {
      await this.files.removePath(this.directory);
    } finally {
      this.missingKeys.clear();
      this.byteCountsByKey.clear();
      this.indexLoad = null;
    }
  }

  private getPath(key: string): string {
    return `${this.directory}/${key}`;
  }

  private async findTile(
    requestedTile: Tile,
    origin: TileOrigin,
  ): Promise<TileResult> {
    await this.loadIndex();
    for (const tile of listTileWithAncestors(
      requestedTile,
      MAX_ANCESTOR_DEPTH[origin],
    )) {
      const key = getTileKey(tile);
      // The page asks the API for a stored tile only if it cannot decode the file.
      const isReusable =
        tile.z < requestedTile.z && this.byteCountsByKey.has(key);
      if (origin === 'api' && !isReusable && !this.missingKeys.has(key)) {
        await this.downloadTile(tile);
      }
      if (this.byteCountsByKey.has(key)) {
        const base64 = await this.files.readBase64(this.getPath(key));
        // A web view detects the image format from the content, whatever the declared subtype.
        return {
          status: 'loaded',
          tile,
          dataUrl: `data:image/png;base64,${base64}`,
        };
      }
    }
    return {status: 'missing'};
  }

  private async storeTile(tile: Tile, signal: AbortSignal): Promise<void> {
    const key = getTileKey(tile);
    if (signal.aborted) {
      throw new Error(
        `the download of tile=${key} was aborted before it began`,
      );
    }
    const {isStored, status, mediaType, byteCount} =
      await this.files.downloadFile({
        ...buildAuthorizedRequest(
          this.client,
          `/tiles/${tile.z}/${tile.x}/${tile.y}`,
        ),
        path: this.getPath(key),
        mediaTypePrefix: 'image/',
      });
    if (signal.aborted) {
      await this.removeTile(key);
      throw new Error(`the download of tile=${key} was aborted`);
    }
    if (isStored) {
      this.byteCountsByKey.set(key, byteCount);
    } else if (status === 404 && mediaType.startsWith('application/json')) {
      // The media type tells the API's 404 from a proxy's or a captive portal's.
      this.missingKeys.add(key);
    } else {
      throw new Error(
        `tile=${key} failed with status=${status}, mediaType=${mediaType}`,
      );
    }
  }
}
