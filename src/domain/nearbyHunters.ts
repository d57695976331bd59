import {getBearingDeg, getDistanceMeters} from './geometry';
import type {Stand, Units, WindSector} from './records';
import {getWindSector} from './wind';

const METERS_PER_YARD = 0.9144;
const MAX_DISTANCE_METERS = 200 * METERS_PER_YARD;

export interface Occupant {
  userId: string;
  presence: 'booked' | 'checkedIn' | 'unresolved';
}

export interface NearbyHunter extends Occupant {
  stand: Stand;
  distanceMeters: number;
  direction: WindSector;
}

/** Returns the occupants of the other stands within 200 yards of `origin`, nearest first. */
export function listNearbyHunters(
  origin: Stand,
  stands: Stand[],
  findOccupant: (standId: string) => Occupant | undefined,
): NearbyHunter[] {
  return stands
    .flatMap(stand => {
      const occupant = stand.id !== origin.id && findOccupant(stand.id);
      if (!occupant) {
        return [];
      }
      return {
        ...occupant,
        stand,
        distanceMeters: getDistanceMeters(origin, stand),
        direction: getWindSector(getBearingDeg(origin, stand)),
      };
    })
    .filter(hunter => hunter.distanceMeters <= MAX_DISTANCE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Returns whole yards or whole meters. */
export function convertDistance(distanceMeters: number, units: Units): number {
  return Math.round(
    units === 'imperial' ? distanceMeters / METERS_PER_YARD : distanceMeters,
  );
}
