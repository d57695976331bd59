import * as L from 'leaflet';
import {getFitTarget} from '../fitTarget';
import type {MapInsets, MapState} from '../messages';

export const POSITION_ZOOM = 16.5;
// Leaves room for a pin's disc and label.
export const PIN_PADDING = L.point(56, 52);
const RING_PADDING = L.point(26, 22);
const MAX_FIT_ZOOM = 18;
// Where the chrome leaves less, the target extends under it instead of shrinking further.
const MIN_FIT_SIZE = 120;

export interface View {
  center: L.LatLng;
  zoom: number;
}

/** Returns the view that shows `position` midway between the insets. */
export function computeCenteredView(
  map: L.Map,
  position: L.LatLngExpression,
  zoom: number,
  insets: MapInsets,
): View {
  const offset = L.point(0, (insets.bottom - insets.top) / 2);
  const center = map.unproject(map.project(position, zoom).add(offset), zoom);
  return {center, zoom};
}

/** Unlike that of `fitBounds`, the zoom has no rounding error that depends on the current view. */
export function computeFitView(map: L.Map, state: MapState): View {
  const {insets} = state;
  const {points, kind} = getFitTarget(state);
  const bounds = L.bounds(points.map(point => map.project(point, 0)));
  const center = map.unproject(bounds.getCenter(), 0);
  const extent = bounds.getSize();
  const listAxisZooms = (size: L.Point): number[] =>
    (['x', 'y'] as const).map(axis =>
      Math.log2(Math.max(size[axis], MIN_FIT_SIZE) / extent[axis]),
    );

  if (extent.equals([0, 0])) {
    return computeCenteredView(map, center, POSITION_ZOOM, insets);
  }
  if (kind === 'imagery') {
    return {center, zoom: Math.max(...listAxisZooms(map.getSize()))};
  }
  const padding = kind === 'ring' ? RING_PADDING : PIN_PADDING;
  const availableSize = map
    .getSize()
    .subtract(padding.multiplyBy(2))
    .subtract([0, insets.top + insets.bottom]);
  const zoom = Math.min(...listAxisZooms(availableSize), MAX_FIT_ZOOM);
  return computeCenteredView(map, center, zoom, insets);
}
