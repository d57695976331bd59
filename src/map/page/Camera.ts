import * as L from 'leaflet';
import type {Coordinates} from '../../domain/records';
import type {MapState} from '../messages';
import {getTilesetBounds} from './ImageryLayer';

const WIDE_BOUNDS = L.latLngBounds([25, -125], [50, -66]);
const MAX_FIT_ZOOM = 18;
const POSITION_ZOOM = 16.5;
const MIN_CENTER_ZOOM = 14;
const BOUNDARY_PADDING = L.point(26, 22);
// Leaves room for a pin's disc and label.
const PIN_PADDING = L.point(56, 52);

function getFitTarget(state: MapState): {
  bounds: L.LatLngBounds;
  padding: L.Point;
} {
  const {focusPoints, boundary, pins, userPosition, tilesets} = state;
  const points = [
    focusPoints,
    boundary,
    pins,
    userPosition && [userPosition],
  ].find(candidate => candidate?.length);
  if (points) {
    return {
      bounds: L.latLngBounds(points),
      padding: points === boundary ? BOUNDARY_PADDING : PIN_PADDING,
    };
  }
  const bounds =
    tilesets.length > 0
      ? tilesets.map(getTilesetBounds).reduce((a, b) => a.extend(b))
      : WIDE_BOUNDS;
  return {bounds, padding: L.point(0, 0)};
}

/** Positions the view within the part of the map that the app's chrome leaves uncovered. */
export class Camera {
  // True until the user or the app moves the view away from the fitted one.
  private isFitted = true;

  constructor(
    private readonly map: L.Map,
    private readonly animation: L.ZoomPanOptions,
  ) {
    for (const eventName of ['pointerdown', 'wheel', 'keydown']) {
      map
        .getContainer()
        .addEventListener(eventName, () => (this.isFitted = false), {
          capture: true,
        });
    }
  }

  resumeFit(): void {
    this.isFitted = true;
  }

  /** Fits the view again after a change of size or state, unless the view has been moved. */
  maintainFit(state: MapState): void {
    if (this.isFitted) {
      this.fitProperty(state, {animate: false});
    }
  }

  fitProperty(state: MapState, animation = this.animation): void {
    this.resumeFit();
    const {bounds, padding} = getFitTarget(state);
    const paddingTopLeft = padding.add([0, state.insets.top]);
    const paddingBottomRight = padding.add([0, state.insets.bottom]);
    const availableSize = this.map
      .getSize()
      .subtract(paddingTopLeft)
      .subtract(paddingBottomRight);
    if (availableSize.x > 0 && availableSize.y > 0) {
      const isPoint = bounds.getNorthEast().equals(bounds.getSouthWest());
      const maxZoom = isPoint ? POSITION_ZOOM : MAX_FIT_ZOOM;
      this.map.fitBounds(bounds, {
        ...animation,
        paddingTopLeft,
        paddingBottomRight,
        maxZoom,
      });
    }
  }

  changeZoom(delta: number, {insets}: MapState): void {
    this.isFitted = false;
    const center = this.map
      .getSize()
      .add([0, insets.top - insets.bottom])
      .divideBy(2);
    const zoom = this.map.getZoom() + delta;
    // `setZoomAround` would shift the view by the part of `delta` that exceeds the limits.
    const limitedZoom = Math.min(
      Math.max(zoom, this.map.getMinZoom()),
      this.map.getMaxZoom(),
    );
    this.map.setZoomAround(center, limitedZoom, this.animation);
  }

  centerOn(position: Coordinates, {insets}: MapState): void {
    this.isFitted = false;
    const zoom =
      this.map.getZoom() < MIN_CENTER_ZOOM ? POSITION_ZOOM : this.map.getZoom();
    const center = this.map
      .project(position, zoom)
      .add([0, (insets.bottom - insets.top) / 2]);
    this.map.setView(this.map.unproject(center, zoom), zoom, this.animation);
  }

  revealPosition(
    position: Coordinates,
    bottomInset: number,
    {insets}: MapState,
  ): void {
    this.isFitted = false;
    const bottomPadding = bottomInset + PIN_PADDING.y;
    // Where a tall sheet leaves no room below the top chrome, staying above the sheet takes precedence.
    const topPadding = Math.min(
      insets.top + PIN_PADDING.y,
      this.map.getSize().y - bottomPadding,
    );
    this.map.panInside(position, {
      ...this.animation,
      paddingTopLeft: [PIN_PADDING.x, topPadding],
      paddingBottomRight: [PIN_PADDING.x, bottomPadding],
    });
  }
}
