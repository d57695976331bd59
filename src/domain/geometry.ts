import {area} from '@turf/area';
import {bearing} from '@turf/bearing';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {distance} from '@turf/distance';
import {kinks} from '@turf/kinks';
import type {Polygon, Position} from 'geojson';
import type {Coordinates, Schemas} from './records';

export const MIN_VERTEX_COUNT = 3;
const MAX_VERTEX_COUNT = 2000;
export const METERS_PER_YARD = 0.9144;
// Equals the server's threshold. Collinear vertices leave a smaller area through rounding.
const MIN_AREA_SQUARE_DEGREES = 1e-12;
const METERS_PER_DEGREE = 111_195;

export type Bounds = Schemas['Bounds'];

export type RingError =
  | {
      code:
        'ring_too_few_vertices' | 'ring_too_many_vertices' | 'ring_zero_area';
    }
  | {code: 'ring_self_intersection'; crossing: Coordinates};

function convertToPosition({lat, lng}: Coordinates): Position {
  return [lng, lat];
}

function convertToPolygon(ring: Coordinates[]): Polygon {
  return {
    type: 'Polygon',
    coordinates: [[...ring, ring[0]].map(convertToPosition)],
  };
}

function isSamePosition(a: Coordinates, b: Coordinates): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}

function isCollinear([a, b, ...others]: Coordinates[]): boolean {
  return others.every(c => {
    const crossProduct =
      (b.lng - a.lng) * (c.lat - a.lat) - (b.lat - a.lat) * (c.lng - a.lng);
    return Math.abs(crossProduct) / 2 < MIN_AREA_SQUARE_DEGREES;
  });
}

/** Tests only edges whose bounds overlap: `kinks` on a whole ring is quadratic in its length. */
function findCrossing(vertices: Coordinates[]): Coordinates | null {
  const edges = vertices
    .map((vertex, index) => {
      const ends = [vertex, vertices[(index + 1) % vertices.length]];
      return {index, line: ends.map(convertToPosition), ...getBounds(ends)};
    })
    .sort((a, b) => a.west - b.west);
  let activeEdges: typeof edges = [];
  for (const edge of edges) {
    activeEdges = activeEdges.filter(({east}) => east >= edge.west);
    for (const {index, line, south, north} of activeEdges) {
      const indexGap = Math.abs(index - edge.index);
      const isAdjacent = indexGap === 1 || indexGap === edges.length - 1;
      if (isAdjacent || south > edge.north || north < edge.south) {
        continue;
      }
      const [intersection] = kinks({
        type: 'MultiLineString',
        coordinates: [line, edge.line],
      }).features;
      if (intersection) {
        const [lng, lat] = intersection.geometry.coordinates;
        return {lat, lng};
      }
    }
    activeEdges.push(edge);
  }
  return null;
}

/** Removes consecutive duplicate vertices and the closing vertex. */
export function normalizeRing(ring: Coordinates[]): Coordinates[] {
  const vertices = ring.filter(
    (vertex, index) => index === 0 || !isSamePosition(vertex, ring[index - 1]),
  );
  const isClosed =
    vertices.length > 1 &&
    isSamePosition(vertices[0], vertices[vertices.length - 1]);
  return isClosed ? vertices.slice(0, -1) : vertices;
}

/** Returns null if the normalized `ring` is a simple polygon within the vertex limits. */
export function findRingError(ring: Coordinates[]): RingError | null {
  const vertices = normalizeRing(ring);
  if (vertices.length < MIN_VERTEX_COUNT) {
    return {code: 'ring_too_few_vertices'};
  }
  if (vertices.length > MAX_VERTEX_COUNT) {
    return {code: 'ring_too_many_vertices'};
  }
  if (isCollinear(vertices)) {
    return {code: 'ring_zero_area'};
  }
  const crossing = findCrossing(vertices);
  return crossing && {code: 'ring_self_intersection', crossing};
}

/** A `position` on an edge is inside. */
export function isInsideRing(
  position: Coordinates,
  ring: Coordinates[],
): boolean {
  return booleanPointInPolygon(
    convertToPosition(position),
    convertToPolygon(ring),
  );
}

export function getRingAreaSquareMeters(ring: Coordinates[]): number {
  return ring.length < MIN_VERTEX_COUNT ? 0 : area(convertToPolygon(ring));
}

export function getDistanceMeters(a: Coordinates, b: Coordinates): number {
  return distance(convertToPosition(a), convertToPosition(b), {
    units: 'meters',
  });
}

/** Returns degrees clockwise from north, in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  return (bearing(convertToPosition(from), convertToPosition(to)) + 360) % 360;
}

/** `points` must not be empty. */
export function getBounds(points: Coordinates[]): Bounds {
  const lats = points.map(point => point.lat);
  const lngs = points.map(point => point.lng);
  return {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
}

/** Returns the center of the bounding box of `points`, which must not be empty. */
export function getCenter(points: Coordinates[]): Coordinates {
  const {west, south, east, north} = getBounds(points);
  return {lat: (south + north) / 2, lng: (west + east) / 2};
}

/** Extends `bounds` by `marginMeters` on each side. */
export function padBounds(bounds: Bounds, marginMeters: number): Bounds {
  const latMargin = marginMeters / METERS_PER_DEGREE;
  const lngMargin = latMargin / Math.cos((bounds.north * Math.PI) / 180);
  return {
    west: bounds.west - lngMargin,
    south: bounds.south - latMargin,
    east: bounds.east + lngMargin,
    north: bounds.north + latMargin,
  };
}

export function isInsideBounds(
  {lat, lng}: Coordinates,
  bounds: Bounds,
): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
}
