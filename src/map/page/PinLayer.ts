import type * as L from 'leaflet';
import type {MapPin, MapState} from '../messages';
import {
  computePinDetails,
  getPinPriority,
  isHideablePin,
  type PinMetrics,
} from '../pinLayout';
import {PinMarker} from './PinMarker';

const LABEL_FONT_SIZE = 12;
const NIGHT_LABEL_FONT_SIZE = 16;
const MAX_FONT_SCALE = 1.3;
// In em, as `.pin-label` sets them.
const LABEL_PADDING = 1.3;
const LABEL_HEIGHT = 1.5;
const MAX_LABEL_WIDTH = 13;
// Pins stay in the DOM up to this fraction of the view's size beyond each edge.
const VIEW_MARGIN_RATIO = 0.25;

const textContext = document.createElement('canvas').getContext('2d')!;

/** Keeps one marker per pin, and shows each with as much detail as its neighbours allow. */
export class PinLayer {
  private markersById = new Map<string, PinMarker>();
  private fontSize = LABEL_FONT_SIZE;

  constructor(private readonly map: L.Map) {
    map.on('moveend', () => this.updateLayout());
    document.fonts
      .load(`${LABEL_FONT_SIZE}px Poppins`)
      .then(() => this.updateLayout());
  }

  setLabelSize({theme, fontScale}: MapState): void {
    this.fontSize =
      (theme === 'night' ? NIGHT_LABEL_FONT_SIZE : LABEL_FONT_SIZE) *
      Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
    this.map
      .getContainer()
      .style.setProperty('--label-size', `${this.fontSize}px`);
    this.updateLayout();
  }

  setPins(pins: MapPin[]): void {
    const previousMarkers = this.markersById;
    this.markersById = new Map();
    for (const pin of pins) {
      const pinMarker = previousMarkers.get(pin.id) ?? new PinMarker(pin);
      pinMarker.setPin(pin);
      previousMarkers.delete(pin.id);
      this.markersById.set(pin.id, pinMarker);
    }
    previousMarkers.forEach(({marker}) => marker.remove());
    this.updateLayout();
  }

  private updateLayout(): void {
    const bounds = this.map.getBounds().pad(VIEW_MARGIN_RATIO);
    const visibleMarkers: PinMarker[] = [];
    for (const pinMarker of this.markersById.values()) {
      if (
        pinMarker.pin.isDraggable ||
        bounds.contains([pinMarker.pin.lat, pinMarker.pin.lng])
      ) {
        visibleMarkers.push(pinMarker);
      } else {
        pinMarker.marker.remove();
      }
    }
    visibleMarkers.sort(
      (a, b) => getPinPriority(b.pin) - getPinPriority(a.pin),
    );

    textContext.font = `${this.fontSize}px Poppins, sans-serif`;
    const details = computePinDetails(
      visibleMarkers.map(({pin}) => this.measurePin(pin)),
    );
    visibleMarkers.forEach((pinMarker, index) => {
      if (details[index] === 'hidden') {
        pinMarker.marker.remove();
      } else {
        pinMarker.setDetail(details[index]);
        pinMarker.marker.addTo(this.map);
      }
    });
  }

  private measurePin(pin: MapPin): PinMetrics {
    const {x, y} = this.map.project(pin);
    const width =
      textContext.measureText(pin.label).width + LABEL_PADDING * this.fontSize;
    return {
      x,
      y,
      labelWidth: Math.min(width, MAX_LABEL_WIDTH * this.fontSize),
      labelHeight: LABEL_HEIGHT * this.fontSize,
      isHideable: isHideablePin(pin),
    };
  }
}
