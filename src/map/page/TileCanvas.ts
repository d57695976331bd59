import type {Tile, TileOrigin, TileResult} from '../messages';
import {getTileKey} from '../tileGrid';
import {requestTile} from './tileRequests';

export const TILE_PIXEL_COUNT = 256;

/** One displayed tile, composed of source tiles from any zoom level. */
export class TileCanvas {
  readonly element = document.createElement('canvas');
  private readonly imagesByKey = new Map<
    string,
    {tile: Tile; image: HTMLImageElement}
  >();

  constructor(
    private readonly target: Tile,
    private pendingSources: Tile[],
    private readonly onDraw: () => void,
  ) {
    this.element.width = TILE_PIXEL_COUNT;
    this.element.height = TILE_PIXEL_COUNT;
  }

  /** Loads the pending sources. A source whose request fails stays pending for the next call. */
  async loadSources(): Promise<void> {
    const sources = this.pendingSources;
    this.pendingSources = [];
    await Promise.all(sources.map(source => this.loadSource(source)));
  }

  private async loadSource(source: Tile): Promise<void> {
    // A cached ancestor is drawn first, so that a request that hangs leaves no gap.
    const cached = await this.loadImage(source, 'cache');
    if (cached.status === 'loaded' && cached.tile.z === source.z) {
      return;
    }
    const fetched = await this.loadImage(source, 'api');
    if (fetched.status === 'failed') {
      this.pendingSources.push(source);
    }
  }

  private async loadImage(
    source: Tile,
    origin: TileOrigin,
  ): Promise<TileResult> {
    const result = await requestTile(source, origin);
    if (result.status !== 'loaded') {
      return result;
    }
    const image = new Image();
    image.src = result.dataUrl;
    try {
      await image.decode();
    } catch {
      return {status: 'failed'};
    }
    this.imagesByKey.set(getTileKey(result.tile), {tile: result.tile, image});
    this.drawImages();
    return result;
  }

  private drawImages(): void {
    const context = this.element.getContext('2d');
    const coarsestFirst = [...this.imagesByKey.values()].sort(
      (a, b) => a.tile.z - b.tile.z,
    );
    for (const {tile, image} of coarsestFirst) {
      const size = TILE_PIXEL_COUNT * 2 ** (this.target.z - tile.z);
      const left = tile.x * size - this.target.x * TILE_PIXEL_COUNT;
      const top = tile.y * size - this.target.y * TILE_PIXEL_COUNT;
      context?.drawImage(image, left, top, size, size);
    }
    this.onDraw();
  }
}
