import type * as L from 'leaflet';
import type {Coordinates} from '../../domain/records';
import type {MapState, RevealTarget} from '../messages';
import {
  computeCenteredView,
  computeFitView,
  PIN_PADDING,
  POSITION_ZOOM,
  type View,
} from './views';

const MIN_CENTER_ZOOM = 14;
const NO_ANIMATION = {animate: false};

function isPinPress({isPrimary, target}: PointerEvent): boolean {
  const pin = (target as Element).closest('.pin[data-draggable="false"]');
  return isPrimary && pin !== null;
}

/** Positions the view within the part of the map that the app's chrome leaves uncovered. */
export class Camera {
  private state!: MapState;
  // True until the user or the app moves the view away from the fitted one.
  private isFitted = true;
  private centerBeforeReveal: L.LatLng | null = null;
  private readonly animation: L.ZoomPanOptions;

  constructor(
    private readonly map: L.Map,
    isAnimated: boolean,
  ) {
    this.animation = isAnimated ? {} : NO_ANIMATION;
    const stopFitting = (): void => {
      this.isFitted = false;
    };
    const container = map.getContainer();
    // A press on an editor's map counts too, so that the view holds still while points are placed.
    container.addEventListener(
      'pointerdown',
      event => !isPinPress(event) && stopFitting(),
      {capture: true},
    );
    container.addEventListener('wheel', stopFitting);
    map.on('dragstart keydown', stopFitting);
  }

  setState(state: MapState, hasNewBoundary: boolean): void {
    const isFirstState = !this.state;
    this.state = state;
    this.isFitted ||= hasNewBoundary;
    if (isFirstState) {
      this.setView(computeFitView(this.map, state), NO_ANIMATION);
      // Leaflet ignores a view that is set during a zoom animation, so it is set again afterwards.
      this.map.on('resize zoomend', () => this.updateView());
    }
    this.updateView();
  }

  fitProperty(): void {
    this.isFitted = true;
    this.updateView();
  }

  changeZoom(delta: number): void {
    this.isFitted = false;
    const {insets} = this.state;
    const center = this.map
      .getSize()
      .add([0, insets.top - insets.bottom])
      .divideBy(2);
    // `setZoomAround` would shift the view by the part of `delta` that exceeds the limits.
    const zoom = Math.min(
      Math.max(this.map.getZoom() + delta, this.map.getMinZoom()),
      this.map.getMaxZoom(),
    );
    this.map.setZoomAround(center, zoom, this.animation);
  }

  centerOn(position: Coordinates): void {
    this.isFitted = false;
    const zoom =
      this.map.getZoom() < MIN_CENTER_ZOOM ? POSITION_ZOOM : this.map.getZoom();
    this.setView(
      computeCenteredView(this.map, position, zoom, this.state.insets),
    );
  }

  private setView({center, zoom}: View, animation = this.animation): void {
    this.map.setView(center, zoom, animation);
  }

  private updateView(): void {
    const {centerBeforeReveal, state} = this;
    if (state.revealTarget) {
      this.centerBeforeReveal ??= this.map.getCenter();
      return this.revealPosition(state.revealTarget);
    }
    this.centerBeforeReveal = null;
    if (this.isFitted) {
      this.setView(computeFitView(this.map, state));
    } else if (centerBeforeReveal) {
      this.map.panTo(centerBeforeReveal, this.animation);
    }
  }

  private revealPosition({position, sheetHeight}: RevealTarget): void {
    const bottomPadding = sheetHeight + PIN_PADDING.y;
    // Where a tall sheet leaves no room below the top chrome, staying above the sheet takes precedence.
    const topPadding = Math.min(
      this.state.insets.top + PIN_PADDING.y,
      this.map.getSize().y - bottomPadding,
    );
    this.map.panInside(position, {
      ...this.animation,
      paddingTopLeft: [PIN_PADDING.x, topPadding],
      paddingBottomRight: [PIN_PADDING.x, bottomPadding],
    });
  }
}
