import type {
  ImportedArea,
  ImportedWaypoint,
  ImportPreview,
} from '../src/domain/imports';

export function buildWaypoint(
  fields: Partial<ImportedWaypoint> = {},
): ImportedWaypoint {
  return {
    name: 'Beaver Pond',
    lat: 37.997,
    lng: -78.937,
    notes: null,
    type: 'tripod',
    preferredWindSectors: [],
    isLikelyStand: true,
    ...fields,
  };
}

/** A square that is 1,112 m by 876 m at the default size: 241 acres. */
export function buildSquareRing(sizeDeg = 0.01) {
  return [
    {lat: 38, lng: -78.94},
    {lat: 38, lng: -78.94 + sizeDeg},
    {lat: 38 - sizeDeg, lng: -78.94 + sizeDeg},
    {lat: 38 - sizeDeg, lng: -78.94},
  ];
}

export function buildArea(fields: Partial<ImportedArea> = {}): ImportedArea {
  return {
    name: 'Home Farm',
    ring: buildSquareRing(),
    isValid: true,
    errorCode: null,
    isSimplified: false,
    ...fields,
  };
}

export function buildSelfIntersectingArea(): ImportedArea {
  const [a, b, c, d] = buildSquareRing();
  return buildArea({
    ring: [a, b, d, c],
    isValid: false,
    errorCode: 'ring_self_intersection',
  });
}

export function buildPreview(
  fields: Partial<ImportPreview> = {},
): ImportPreview {
  return {waypoints: [buildWaypoint()], areas: [], omissions: [], ...fields};
}
