import * as L from 'leaflet';
import type {MapState, Tileset} from '../messages';
import {getTilesetBounds} from './ImageryLayer';
import {createButtonMarker, createElement} from './markers';

// Beyond this many zoom levels below its own range, a tileset is too small to see or is not drawn.
const MAX_VISIBLE_ZOOM_GAP = 3;

/** Marks each tileset that cannot be seen at the current zoom with a button that zooms to it. */
export class CoverageLayer {
  private readonly layers = L.layerGroup();
  private markersByTileset = new Map<Tileset, L.Marker>();

  constructor(private readonly map: L.Map) {
    this.layers.addTo(map);
    map.on('zoomend', () => this.updateVisibility());
  }

  setTilesets({tilesets, coverageLabel}: MapState): void {
    this.markersByTileset = new Map(
      coverageLabel === null
        ? []
        : tilesets.map(tileset => [
            tileset,
            this.createMarker(tileset, coverageLabel),
          ]),
    );
    this.updateVisibility();
  }

  private createMarker(tileset: Tileset, label: string): L.Marker {
    const bounds = getTilesetBounds(tileset);
    const element = createElement('coverage');
    createElement('pin-label', element).textContent = label;
    const zoomToTileset = (): void => {
      this.map.setView(
        bounds.getCenter(),
        Math.max(this.map.getBoundsZoom(bounds), tileset.minZoom),
      );
    };
    return createButtonMarker(bounds.getCenter(), element, zoomToTileset, {
      pane: 'shadowPane',
    });
  }

  private updateVisibility(): void {
    this.layers.clearLayers();
    this.markersByTileset.forEach((marker, {minZoom}) => {
      if (this.map.getZoom() < minZoom - MAX_VISIBLE_ZOOM_GAP) {
        this.layers.addLayer(marker);
      }
    });
  }
}
