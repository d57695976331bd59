import type {Bounds} from '../domain/geometry';
import type {Coordinates} from '../domain/records';
import type {MapState, Tileset} from './messages';

// The contiguous United States.
const WIDE_BOUNDS: Bounds = {west: -125, south: 25, east: -66, north: 50};

interface FitTarget {
  points: Coordinates[];
  /** A `ring` and `pins` get their own padding. `imagery` fills the whole map instead. */
  kind: 'ring' | 'pins' | 'imagery';
}

function listCorners({west, south, east, north}: Bounds): Coordinates[] {
  return [
    {lat: south, lng: west},
    {lat: north, lng: east},
  ];
}

function isWideTileset({bounds}: Tileset): boolean {
  return bounds.west <= WIDE_BOUNDS.west && bounds.east >= WIDE_BOUNDS.east;
}

function getWideTarget(tilesets: Tileset[]): FitTarget {
  if (tilesets.length === 0 || tilesets.some(isWideTileset)) {
    return {points: listCorners(WIDE_BOUNDS), kind: 'ring'};
  }
  return {
    points: tilesets.flatMap(({bounds}) => listCorners(bounds)),
    kind: tilesets.length === 1 ? 'imagery' : 'pins',
  };
}

/** Returns the focus points, else the boundary, else the pins, else the user, else a wide view. */
export function getFitTarget(state: MapState): FitTarget {
  const {focusPoints, editableRing, boundary, pins, userPosition} = state;
  const targets: FitTarget[] = [
    {points: focusPoints ?? [], kind: editableRing ? 'ring' : 'pins'},
    {points: boundary ?? [], kind: 'ring'},
    {points: pins, kind: 'pins'},
    {points: userPosition ? [userPosition] : [], kind: 'pins'},
  ];
  return (
    targets.find(({points}) => points.length > 0) ??
    getWideTarget(state.tilesets)
  );
}
