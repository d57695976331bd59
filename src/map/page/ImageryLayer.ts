import * as L from 'leaflet';
import type {Tileset} from '../messages';
import {listSourceTiles} from '../tileGrid';
import {TILE_PIXEL_COUNT, TileCanvas} from './TileCanvas';

// A high-density screen shows the next zoom level at half size.
const ZOOM_OFFSET = L.Browser.retina ? 1 : 0;

export function getTilesetBounds({bounds}: Tileset): L.LatLngBounds {
  return L.latLngBounds(
    [bounds.south, bounds.west],
    [bounds.north, bounds.east],
  );
}

export class ImageryLayer extends L.GridLayer {
  private tilesets: Tileset[] = [];
  private readonly canvasesByElement = new Map<HTMLElement, TileCanvas>();

  constructor() {
    super({
      tileSize: TILE_PIXEL_COUNT / 2 ** ZOOM_OFFSET,
      updateWhenIdle: false,
      updateWhenZooming: false,
    });
    this.on('tileunload', ({tile}) => this.canvasesByElement.delete(tile));
  }

  setTilesets(tilesets: Tileset[]): void {
    this.tilesets = tilesets;
    // `redraw` does not round a fractional zoom level in Leaflet 1.9, so the layer is added again.
    const map = this._map;
    this.remove().addTo(map);
  }

  retryFailedTiles(): void {
    this.canvasesByElement.forEach(canvas => canvas.loadSources());
  }

  /** Returns the credits of the tilesets that are in view. */
  getVisibleAttribution(): string {
    const attributions = this.tilesets
      .filter(tileset =>
        getTilesetBounds(tileset).intersects(this._map.getBounds()),
      )
      .flatMap(tileset => tileset.attribution ?? []);
    return [...new Set(attributions)].join(' · ');
  }

  protected createTile({z, x, y}: L.Coords, done: L.DoneCallback): HTMLElement {
    const target = {z: z + ZOOM_OFFSET, x, y};
    let isShown = false;
    const showTile = (): void => {
      if (!isShown) {
        isShown = true;
        done(undefined, canvas.element);
      }
    };
    const canvas = new TileCanvas(
      target,
      listSourceTiles(target, this.tilesets),
      showTile,
    );
    this.canvasesByElement.set(canvas.element, canvas);
    canvas.loadSources().then(showTile);
    return canvas.element;
  }
}
