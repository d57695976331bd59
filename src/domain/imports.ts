import {groupBy} from './collections';
import {getBounds, getDistanceMeters} from './geometry';
import type {Coordinates, Schemas, Stand} from './records';

export const MAX_IMPORT_BYTE_COUNT = 10 * 1024 * 1024;
// Covers the rounding of coordinates by other apps.
const SAME_POSITION_METERS = 3;
// Covers a pin that was dragged after its import.
const SAME_NAME_METERS = 100;
// Slightly more than `SAME_NAME_METERS` of latitude.
const BAND_DEGREES = 0.001;

export type ImportPreview = Schemas['ImportPreviewResponse'];
export type ImportedWaypoint = Schemas['ImportedWaypoint'];
export type ImportedArea = Schemas['ImportedArea'];
export type OmissionKind = Schemas['Omission']['kind'] | 'area';

export interface Omission {
  kind: OmissionKind;
  name: string | null;
}

export interface StandCandidate extends ImportedWaypoint {
  /** The waypoint's index in the preview. */
  index: number;
  matchingStand?: Stand;
  /** Whether an earlier waypoint of the file has the same name and position. */
  isDuplicate: boolean;
  isSelected: boolean;
}

function isSameStand(waypoint: ImportedWaypoint, stand: Stand): boolean {
  const hasSameName = waypoint.name.toLowerCase() === stand.name.toLowerCase();
  return (
    getDistanceMeters(waypoint, stand) <=
    (hasSameName ? SAME_NAME_METERS : SAME_POSITION_METERS)
  );
}

function getLatitudeBand({lat}: Coordinates): number {
  return Math.floor(lat / BAND_DEGREES);
}

function createStandMatcher(
  stands: Stand[],
): (waypoint: ImportedWaypoint) => Stand | undefined {
  const standsByBand = groupBy(stands, getLatitudeBand);
  return waypoint =>
    [0, -1, 1]
      .flatMap(
        offset => standsByBand.get(getLatitudeBand(waypoint) + offset) ?? [],
      )
      .find(stand => isSameStand(waypoint, stand));
}

export function isNewStand({
  matchingStand,
  isDuplicate,
}: Pick<StandCandidate, 'matchingStand' | 'isDuplicate'>): boolean {
  return !matchingStand && !isDuplicate;
}

/** Selects each likely stand that `stands`, archived ones included, does not have yet. */
export function buildCandidates(
  waypoints: ImportedWaypoint[],
  stands: Stand[],
): StandCandidate[] {
  const findMatchingStand = createStandMatcher(stands);
  const seenKeys = new Set<string>();
  return waypoints.map((waypoint, index) => {
    const key = [
      waypoint.lat.toFixed(5),
      waypoint.lng.toFixed(5),
      waypoint.name,
    ].join();
    const match = {
      matchingStand: findMatchingStand(waypoint),
      isDuplicate: seenKeys.has(key),
    };
    seenKeys.add(key);
    return {
      ...waypoint,
      ...match,
      index,
      isSelected: waypoint.isLikelyStand && isNewStand(match),
    };
  });
}

/** A self-intersecting area is usable once it is corrected in the Boundary editor. */
function isUsableArea({isValid, errorCode}: ImportedArea): boolean {
  return isValid || errorCode === 'ring_self_intersection';
}

/** Largest first, by bounding box, because a self-intersecting ring has no defined area. */
export function listUsableAreas(areas: ImportedArea[]): ImportedArea[] {
  return areas
    .filter(isUsableArea)
    .map(area => {
      const {west, south, east, north} = getBounds(area.ring);
      return {area, size: (east - west) * (north - south)};
    })
    .sort((first, second) => second.size - first.size)
    .map(({area}) => area);
}

export function listOmissions(
  {areas, omissions}: ImportPreview,
  selectedArea: ImportedArea | null,
): Omission[] {
  const otherAreas = areas
    .filter(area => area !== selectedArea)
    .map((area): Omission => ({
      kind: isUsableArea(area) ? 'area' : 'invalid_geometry',
      name: area.name,
    }));
  return [...otherAreas, ...omissions];
}
